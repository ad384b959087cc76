import type { Json } from '../api';
import { type Attempt, type Expectations, fresh, of, reason } from '../attempts';

export default (r: Json): Expectations => {
  const change = (body = {}): Attempt => of(r.account, fresh({ ...reason, ...body }));
  return {
    'GET /accounts/:id/payoff': ['coma', of(r.account)],
    'POST /accounts/:id/penalties': ['ma', change({ amount: 1_000 })],
    'POST /accounts/:id/waivers': ['ma', change({ amount: 1_000 })],
    'POST /accounts/:id/reschedule': ['ma', change({ instalmentCount: 5, monthlyRatePct: 2 })],
    'POST /accounts/:id/roll-over': [
      'ma',
      { ...change(), given: async (lender) => ({ id: (await lender.lend({ termMonths: 1 })).id }) },
    ],
    'POST /accounts/:id/write-off': [
      'ma',
      {
        ...change(),
        given: async ({ officer }) => void (await officer.post(`/accounts/${r.account.id}/default`, reason)),
      },
    ],
    'POST /loan-changes/:id/undo': [
      'ma',
      {
        ...of(r.loanChange, reason),
        async given(lender) {
          const { id } = await lender.lend();
          const { changes } = await lender.manager.post(
            `/accounts/${id}/penalties`,
            change({ amount: 700 }).body,
          );
          return { id: changes[0].id };
        },
      },
    ],
  };
};
