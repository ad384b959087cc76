import type { Json } from '../api';
import { type Expectations, fresh, note, of } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /cash-counts': ['oma', {}],
  'POST /cash-counts': ['ma', { body: fresh({ staffId: r.colleague.id, recorded: 0, counted: 0 }) }],
  'GET /refused-cash': ['ma', {}],
  'POST /refused-cash/:id/move': ['ma', of(r.refused, { accountId: r.account.id })],
  'POST /refused-cash/:id/apply': ['ma', of(r.refused)],
  'POST /refused-cash/:id/return': ['ma', of(r.refused, note)],
});
