import { type Expectations } from '../attempts';

export default (): Expectations => ({
  'GET /offline-copy/version': ['oma', {}],
  'POST /offline-copy/changes': ['oma', { body: {} }],
});
