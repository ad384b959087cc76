import type { Json } from '../api';
import { type Expectations, fresh, note, of, once, reason } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /cash-counts': ['oma', {}],
  'POST /cash-counts': ['ma', { body: fresh({ staffId: r.colleague.id, counted: 0 }) }],
  'GET /cash-counts/:id': ['oma', of(r.count)],
  'GET /cash-counts/:id/movements': ['oma', of(r.count)],
  'POST /cash-counts/:id/recounts': ['ma', of(r.count, fresh({ counted: 6, ...reason }))],
  'GET /staff/:id/cash': ['oma', { id: r.count.staffId }],
  'GET /staff/:id/cash/movements': ['oma', { id: r.count.staffId }],
  'POST /staff/:id/cash/write-offs': ['ma', { id: r.count.staffId, body: fresh({ amount: 1, ...reason }) }],
  'POST /cash-floats': ['ma', { body: fresh({ staffId: r.colleague.id, amount: 5000 }) }],
  'GET /refused-cash': ['ma', {}],
  'GET /refused-cash/:id': ['oma', of(r.refused)],
  'POST /refused-cash/:id/move': ['ma', once(of(r.refused, { accountId: r.account.id }))],
  'POST /refused-cash/:id/apply': ['ma', of(r.refused, {})],
  'POST /refused-cash/:id/return': ['ma', once(of(r.refused, note))],
});
