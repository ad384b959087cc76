import type { Json } from '../api';
import { type Expectations } from '../attempts';

export default (r: Json): Expectations => ({
  'PATCH /organization': ['a', { body: { bankName: 'Bank' } }],
  'GET /plan': ['ma', {}],
  'GET /plan/checks': ['a', {}],
  'GET /branches': ['oma', {}],
  'POST /branches': ['ma', { body: { name: 'Gulu', code: 'GUL' } }],
  'GET /branches/:id': ['oma', { id: r.branchId }],
  'PATCH /branches/:id': ['ma', { id: r.branchId, body: { name: 'Kampala East' } }],
});
