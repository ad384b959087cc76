import { randomUUID } from 'node:crypto';
import { type Expectations } from '../attempts';
import { uploadOf } from '../every-record';

export default (): Expectations => ({
  'POST /imports': ['a', { body: uploadOf('Not a book'), repeats: 'Its own tests import a book twice' }],
  'GET /imports/:id/progress': ['a', { id: randomUUID() }],
  'GET /imports/template.csv': ['a', {}],
});
