import { randomUUID } from 'node:crypto';
import { type Expectations, of, once, reason } from '../attempts';
import type { Json } from '../api';
import { uploadOf } from '../every-record';

export default (records: Json): Expectations => ({
  'POST /imports': ['a', { body: uploadOf('Not a book'), repeats: 'Its own tests import a book twice' }],
  'GET /imports': ['a', {}],
  'POST /imports/:id/undo': ['a', once(of(records.imported, reason))],
  'GET /imports/:id/progress': ['a', { id: randomUUID(), ownerless: true }],
  'GET /imports/template.csv': ['a', {}],
});
