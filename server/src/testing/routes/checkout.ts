import type { Json } from '../api';
import { type Attempt, type Expectations, asksOnly, fresh, of, once, reason } from '../attempts';

const freshQuote: Attempt['given'] = async ({ lend, officer }) => {
  const { quoteId, total } = await officer.post('/checkout/quote', { accountId: (await lend()).id });
  return { by: officer, body: { quoteId, total } };
};

export default (r: Json): Expectations => ({
  'POST /checkout/quote': ['coma', asksOnly({ body: { accountId: r.account.id } })],
  'POST /checkout/confirm': [
    'coma',
    { body: fresh({ quoteId: r.quote.quoteId, total: 1 }), given: freshQuote },
  ],
  'POST /accounts/:id/payment-requests': ['oma', of(r.account, fresh())],
  'GET /accounts/:id/payment-requests/latest': ['oma', of(r.account)],
  'POST /payment-requests/:id/decline': ['c', once(of(r.request))],
  'GET /stuck-payments': ['ma', {}],
  'POST /stuck-payments/:id/resolve': ['ma', of(r.stuck, { outcome: 'not_received', ...reason })],
});
