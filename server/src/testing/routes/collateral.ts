import type { Json } from '../api';
import { type Expectations, of, ofClient, reason } from '../attempts';
import { uploadOf } from '../every-record';

export default (r: Json): Expectations => ({
  'GET /collateral': ['oma', {}, ofClient(r)],
  'POST /collateral': [
    'oma',
    { body: { clientId: r.client.id, type: 'other', description: 'Bicycle', estimatedValue: 1 } },
  ],
  'GET /collateral/:id': ['oma', of(r.collateral)],
  'PATCH /collateral/:id': ['oma', of(r.collateral, { estimatedValue: 2 })],
  'GET /collateral/:id/photo': ['oma', of(r.collateral)],
  'POST /collateral/:id/photo': [
    'oma',
    { ...of(r.collateral, uploadOf()), unseen: 'The earlier photo is kept' },
  ],
  'POST /collateral/:id/move': [
    'ma',
    {
      ...of(r.collateral, { accountId: null, ...reason }),
      given: async () => ({ body: { accountId: r.account.id, ...reason } }),
    },
  ],
  'POST /collateral/:id/custody': ['ma', of(r.collateral, { custody: 'released', ...reason })],
});
