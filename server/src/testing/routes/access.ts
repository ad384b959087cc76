import { DEMO_PASSWORD } from '../../demo/people';
import type { Json } from '../api';
import { type Attempt, type Expectations, code, of, once, person } from '../attempts';

const ANY_TIME = { unseen: 'It ends whichever sessions there are', repeats: 'Each ending is audited' };

const anotherSession =
  ({ client }: Json): Attempt['given'] =>
  async (lender) => {
    const { items } = await lender.customer(client.id).get('/auth/sessions');
    return { id: items.find(({ current }: Json) => current).id };
  };

export default (r: Json): Expectations => ({
  'GET /about': ['public', {}],
  'GET /setup': ['public', { query: { token: 'none' } }],
  'POST /setup': [
    'public',
    {
      body: {
        ...person,
        token: 'none',
        password: DEMO_PASSWORD,
        organizationName: 'New',
        country: 'UG',
        currency: 'UGX',
        timezone: 'Africa/Kampala',
        branchName: 'New',
        branchCode: 'NEW',
      },
    },
  ],
  'POST /auth/sign-in': ['public', { body: { identifier: '0701000111', password: 'wrong' } }],
  'POST /auth/verify-code': ['public', { body: code }],
  'POST /auth/resend-code': ['public', { body: code }],
  'GET /auth/code-status': ['public', { query: { challengeId: 'none' } }],
  'POST /auth/activate': ['public', { body: { identifier: '0701000222', setupCode: 'AAAA-AAAA' } }],
  'POST /auth/set-password': ['public', { body: { ...code, password: DEMO_PASSWORD } }],
  'POST /auth/confirm-password': ['coma', { body: { password: DEMO_PASSWORD } }],
  'POST /auth/change-password': [
    'coma',
    {
      body: { currentPassword: DEMO_PASSWORD, newPassword: 'password' },
      given: async () => ({ body: { currentPassword: DEMO_PASSWORD, newPassword: 'mango boda sunrise' } }),
    },
  ],
  'POST /auth/sign-out': ['coma', { repeats: 'The session that a repeat would come from has ended' }],
  'GET /auth/sessions': ['coma', {}],
  'DELETE /auth/sessions/:id': ['coma', once({ id: r.ownSession, given: anotherSession(r) })],
  'POST /auth/change-phone': [
    'coma',
    { body: { phone: '12', password: DEMO_PASSWORD }, repeats: 'Each try sends a new code' },
  ],
  'POST /auth/confirm-phone': [
    'coma',
    {
      body: { ...code, code: '1' },
      repeats: 'A code works once, and the app says that the first try may have used it',
    },
  ],
  'GET /me': ['coma', {}],
  'PATCH /me': ['c', { body: { address: 'Kalerwe' } }],
  'GET /staff': ['ma', {}],
  'POST /staff': ['ma', { body: { ...person, role: 'officer', branchIds: [r.branchId] } }],
  'GET /staff/:id': ['ma', of(r.colleague)],
  'PATCH /staff/:id': ['ma', of(r.colleague, { email: 'colleague@example.com' })],
  'POST /staff/:id/setup-code': ['ma', of(r.colleague, { seen: { codeWaiting: false } })],
  'POST /staff/:id/end-sessions': ['ma', { ...of(r.colleague), ...ANY_TIME }],
  'GET /audit': [
    'oma',
    ...[r.client, r.account, r.payment, r.submitted, r.check, r.collateral].map(({ id }) => ({
      query: { entityId: id },
    })),
  ],
  'POST /clients/:id/setup-code': ['oma', of(r.client, { seen: { codeWaiting: false } })],
  'POST /clients/:id/end-sessions': ['ma', { ...of(r.client), ...ANY_TIME }],
});
