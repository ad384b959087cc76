import type { Json } from '../api';
import { type Expectations, fresh, of, reason } from '../attempts';
import type { TestLender } from '../lender';

const condition = { ...reason, condition: 'Scratched' };
const sell = (lender: TestLender): Promise<Json> =>
  lender.lend({ product: 'credit_sale', itemDescription: 'Sofa' });
const given = async (lender: TestLender): Promise<{ id: string }> => ({ id: (await sell(lender)).id });

export default (r: Json): Expectations => ({
  'GET /accounts/:id/goods': ['ma', of(r.account)],
  'POST /accounts/:id/return': ['ma', { ...of(r.account, fresh(reason)), given }],
  'POST /accounts/:id/repossess': ['ma', { ...of(r.account, fresh(condition)), given }],
  'POST /accounts/:id/proceeds': [
    'ma',
    {
      ...of(r.account, fresh({ ...reason, price: 9000 })),
      async given(lender) {
        const { id } = await sell(lender);
        await lender.manager.post(`/accounts/${id}/repossess`, condition);
        return { id };
      },
    },
  ],
});
