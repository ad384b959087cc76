import type { Json } from '../api';
import { type Expectations, fresh, inBranch, of } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /portfolios': ['oma', {}],
  'GET /portfolios/count': ['ma', {}, inBranch(r), { query: { groupId: r.group.id } }],
  'POST /portfolios/reassign': ['ma', { body: { from: { clientIds: [r.client.id] }, groupId: r.group.id } }],
  'POST /groups': ['ma', { body: { name: 'Another market' } }],
  'PATCH /groups/:id': ['ma', of(r.group, { name: 'Renamed market' })],
  'GET /accounts/:id/notes': ['oma', of(r.account)],
  'POST /accounts/:id/notes': ['oma', of(r.account, fresh({ text: 'Stall was shut' }))],
  'GET /pay-codes': ['coma', {}],
  'POST /pay-codes': ['a', { body: { name: 'Another wallet', kind: 'merchant', code: '654321' } }],
  'PATCH /pay-codes/:id': ['a', of(r.payCode, { code: '111222' })],
  'GET /messages': ['a', {}],
  'PUT /messages/:id': [
    'a',
    {
      id: 'reversal',
      ownerless: true,
      body: { wording: 'Risiti {receipt} ya {amount} imefutwa. Salio la {account}: {balance}.' },
    },
  ],
});
