import { DEMO_PASSWORD } from '../../demo/people';
import type { Json } from '../api';
import { type Expectations, of, once } from '../attempts';

const SPENDS_A_CODE = {
  body: { password: DEMO_PASSWORD, code: '1' },
  unseen: 'It needs a code of the present authenticator',
  repeats: 'A code works once, and the screen then shows how things stand',
};

export default (r: Json): Expectations => ({
  'GET /auth/authenticator': ['oma', {}],
  'POST /auth/authenticator/start': [
    'oma',
    { body: { password: DEMO_PASSWORD }, repeats: 'Each try makes a new secret' },
  ],
  'POST /auth/authenticator/confirm': ['oma', SPENDS_A_CODE],
  'POST /auth/authenticator/recovery-codes': ['oma', SPENDS_A_CODE],
  'POST /auth/authenticator/remove': ['oma', SPENDS_A_CODE],
  'POST /staff/:id/remove-authenticator': ['ma', once(of(r.colleague))],
});
