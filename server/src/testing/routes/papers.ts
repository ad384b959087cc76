import type { Json } from '../api';
import { type Expectations, of, once, reason } from '../attempts';
import { uploadOf } from '../every-record';

export default (r: Json): Expectations => ({
  'GET /applications/:id/agreement': ['coma', { id: r.account.applicationId }],
  'GET /accounts/:id/clearance': ['coma', of(r.paidOff)],
  'GET /accounts/:id/guarantors': ['oma', of(r.account)],
  'GET /agreement-wording': ['a', {}],
  'PATCH /agreement-wording': ['a', { body: { cashLoan: 'Pay on time.' } }],
  'GET /applications/:id/attachments': ['oma', { id: r.account.applicationId }],
  'POST /applications/:id/attachments': [
    'oma',
    { ...of(r.submitted, uploadOf()), query: { kind: 'id' }, unseen: 'Only adds a photo' },
  ],
  'GET /attachments/:id': ['oma', of(r.attachment)],
  'POST /attachments/:id/remove': ['ma', once(of(r.attachment, reason))],
});
