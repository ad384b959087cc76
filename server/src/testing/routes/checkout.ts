import type { Json } from '../api';
import { type Expectations, fresh, of, reason } from '../attempts';

export default (r: Json): Expectations => ({
  'POST /checkout/quote': ['coma', { body: { accountId: r.account.id } }],
  'POST /checkout/confirm': ['coma', { body: fresh({ quoteId: r.quote.quoteId, total: 1 }) }],
  'POST /accounts/:id/payment-requests': ['oma', of(r.account, fresh())],
  'GET /accounts/:id/payment-requests/latest': ['oma', of(r.account)],
  'POST /payment-requests/:id/decline': ['c', of(r.request)],
  'GET /stuck-payments': ['ma', {}],
  'POST /stuck-payments/:id/resolve': ['ma', of(r.stuck, { outcome: 'not_received', ...reason })],
});
