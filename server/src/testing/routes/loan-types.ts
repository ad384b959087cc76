import type { Json } from '../api';
import { type Expectations, of } from '../attempts';
import { LOAN_TYPE } from '../every-record';

export default (r: Json): Expectations => ({
  'GET /loan-types': ['oma', {}],
  'POST /loan-types': ['a', { body: { ...LOAN_TYPE, name: 'Another loan' } }],
  'GET /loan-types/:id': ['oma', of(r.loanType)],
  'PATCH /loan-types/:id': ['a', of(r.loanType, { name: 'Renamed loan' })],
});
