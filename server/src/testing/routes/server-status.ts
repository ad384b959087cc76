import { type Expectations, once } from '../attempts';

export default (): Expectations => ({
  'GET /server-status': ['a', {}],
  'GET /checklist': ['a', {}],
  'POST /checklist/skip': ['a', once({ body: { step: 'import' } })],
});
