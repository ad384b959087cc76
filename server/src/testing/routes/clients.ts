import type { Json } from '../api';
import { type Expectations, fresh, inBranch, of, once, person, reason, searches } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /clients': ['oma', {}, inBranch(r), ...searches(r)],
  'POST /clients': [
    'oma',
    {
      body: {
        fullName: 'New Person',
        phone: person.phone,
        nationalId: 'NEW1',
        dob: '1990-01-01',
        branchId: r.branchId,
      },
    },
  ],
  'GET /repeated-ids': ['ma', {}],
  'POST /repeated-ids/:id/accept': ['ma', once(of(r.client))],
  'GET /clients/:id': ['oma', of(r.client)],
  'PATCH /clients/:id': ['oma', of(r.client, { employer: 'Tailor' })],
  'GET /clients/:id/checks': ['oma', of(r.client)],
  'POST /clients/:id/checks': [
    'oma',
    of(r.client, fresh({ kind: 'id' })),
    of(r.client, { id: r.check.id, kind: 'credit' }),
  ],
  'POST /checks/:id/waive': ['ma', once(of(r.check, reason))],
});
