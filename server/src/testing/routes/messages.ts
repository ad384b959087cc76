import type { Json } from '../api';
import { type Expectations, of, once } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /clients/:id/sms': ['oma', of(r.client)],
  'POST /sms/:id/resend': ['oma', once(of(r.sms))],
  'GET /failed-sms': ['ma', {}],
  'POST /failed-sms/resend': ['ma', {}],
  'POST /failed-sms/dismiss': ['ma', {}],
});
