import type { Json } from '../api';
import { type Expectations, inBranch, of, ofClient, reason } from '../attempts';
import { TERMS } from '../every-record';

export default (r: Json): Expectations => ({
  'GET /applications': ['oma', {}, ofClient(r), inBranch(r)],
  'POST /applications': [
    'oma',
    {
      body: { ...TERMS, clientId: r.client.id },
      given: async () => ({
        body: { ...TERMS, clientId: r.client.id, draft: true, collateralIds: [r.collateral.id] },
      }),
    },
  ],
  'GET /applications/:id': ['oma', of(r.submitted)],
  'POST /applications/:id/approve': ['ma', of(r.submitted, {})],
  'POST /applications/:id/reject': ['ma', of(r.submitted, reason)],
  'POST /applications/:id/withdraw': [
    'oma',
    { ...of(r.submitted, reason), given: async ({ officer }) => ({ by: officer }) },
  ],
  'PATCH /applications/:id': ['oma', of(r.submitted, { termMonths: 5 })],
  'POST /applications/:id/submit': ['oma', of(r.submitted)],
  'DELETE /applications/:id': [
    'oma',
    {
      id: async () => (await r.newDraft()).id,
      unseen: 'A draft binds nobody, and one that was submitted meanwhile is refused',
    },
  ],
});
