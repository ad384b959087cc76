import type { Json } from '../api';
import { type Expectations, inBranch, of } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /portfolios': ['oma', {}],
  'GET /portfolios/count': ['ma', {}, inBranch(r), { query: { groupId: r.group.id } }],
  'POST /portfolios/reassign': ['ma', { body: { from: { clientIds: [r.client.id] }, groupId: r.group.id } }],
  'POST /groups': ['ma', { body: { name: 'Another market' } }],
  'PATCH /groups/:id': ['ma', of(r.group, { name: 'Renamed market' })],
});
