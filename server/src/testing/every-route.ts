import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '../demo/people';
import type { Json } from './api';
import { TERMS, uploadOf } from './every-record';

interface Attempt {
  /** Fills `:id` in the path. */
  id?: string | (() => Promise<string>);
  query?: Record<string, string>;
  body?: object;
}

/** Who may call a route: customer, officer, manager, administrator, or the public. Written apart from the routes' own roles, on purpose. */
type Allowed = 'public' | 'c' | 'coma' | 'oma' | 'ma' | 'a';

/** What each route must allow, and valid calls to it. `r` holds the records of `makeEveryRecord`. */
export function expectationsFor(r: Json): Record<string, [Allowed, ...Attempt[]]> {
  const of = ({ id }: Json, body?: object): Attempt => ({ id, body });
  const fresh = (body = {}): object => ({ id: randomUUID(), ...body });
  const [clientId, accountId, { branchId }] = [r.client.id, r.account.id, r];
  const reason = { reason: 'A good reason' };
  const note = { note: 'A good reason' };
  const reference = { reference: 'FT-1' };
  const code = { challengeId: 'none', code: '123456' };
  const person = { phone: '0701999777', name: 'New Person' };
  const cash = { channel: 'cash', amount: 10 };
  const searches = ['private', r.client.phone, 'PRIVATE123', r.account.accountNo].map((search) => ({
    query: { search },
  }));
  const inBranch = { query: { branchId } };
  const ofClient = { query: { clientId } };

  return {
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
    'PUT /gateway/callback/:id/:secret': ['public', of(r.stuck, {})],
    'POST /gateway/callback/:id/:secret': ['public', of(r.stuck, {})],
    'POST /auth/sign-in': ['public', { body: { identifier: '0701000111', password: 'wrong' } }],
    'POST /auth/verify-code': ['public', { body: code }],
    'POST /auth/resend-code': ['public', { body: code }],
    'POST /auth/activate': ['public', { body: { identifier: '0701000222', setupCode: 'AAAA-AAAA' } }],
    'POST /auth/set-password': ['public', { body: { ...code, password: DEMO_PASSWORD } }],
    'POST /auth/confirm-password': ['coma', { body: { password: DEMO_PASSWORD } }],
    'POST /auth/change-password': [
      'coma',
      { body: { currentPassword: DEMO_PASSWORD, newPassword: 'password' } },
    ],
    'POST /auth/sign-out': ['coma', {}],
    'GET /auth/sessions': ['coma', {}],
    'DELETE /auth/sessions/:id': ['coma', { id: r.ownSession }],
    'POST /auth/change-phone': ['c', { body: { phone: '12', password: DEMO_PASSWORD } }],
    'POST /auth/confirm-phone': ['c', { body: { ...code, code: '1' } }],
    'GET /me': ['coma', {}],
    'PATCH /me': ['c', { body: { address: 'Kalerwe' } }],
    'GET /home': ['coma', {}, inBranch],
    'GET /offline-copy/version': ['oma', {}],
    'POST /offline-copy/changes': ['oma', { body: {} }],

    'PATCH /organization': ['a', { body: { bankName: 'Bank' } }],
    'GET /plan': ['ma', {}],
    'GET /plan/checks': ['a', {}],
    'GET /branches': ['oma', {}],
    'POST /branches': ['ma', { body: { name: 'Gulu', code: 'GUL' } }],
    'GET /branches/:id': ['oma', { id: branchId }],
    'PATCH /branches/:id': ['ma', { id: branchId, body: { name: 'Kampala' } }],
    'GET /staff': ['ma', {}],
    'POST /staff': ['ma', { body: { ...person, role: 'officer', branchIds: [branchId] } }],
    'GET /staff/:id': ['ma', of(r.colleague)],
    'PATCH /staff/:id': ['ma', of(r.colleague, { active: true })],
    'POST /staff/:id/setup-code': ['ma', of(r.colleague)],
    'POST /staff/:id/end-sessions': ['ma', of(r.colleague)],
    'GET /audit': [
      'oma',
      ...[r.client, r.account, r.payment, r.submitted, r.check, r.collateral].map(({ id }) => ({
        query: { entityId: id },
      })),
    ],

    'GET /clients': ['oma', {}, inBranch, ...searches],
    'POST /clients': [
      'oma',
      {
        body: {
          fullName: 'New Person',
          phone: person.phone,
          nationalId: 'NEW1',
          dob: '1990-01-01',
          branchId,
        },
      },
    ],
    'GET /clients/:id': ['oma', of(r.client)],
    'PATCH /clients/:id': ['oma', of(r.client, { employer: 'Tailor' })],
    'POST /clients/:id/setup-code': ['oma', of(r.client)],
    'POST /clients/:id/end-sessions': ['ma', of(r.client)],
    'GET /clients/:id/sms': ['oma', of(r.client)],
    'POST /sms/:id/resend': ['oma', of(r.sms)],
    'GET /clients/:id/checks': ['oma', of(r.client)],
    'POST /clients/:id/checks': [
      'oma',
      of(r.client, fresh({ kind: 'id' })),
      of(r.client, { id: r.check.id, kind: 'credit' }),
    ],
    'POST /checks/:id/waive': ['ma', of(r.check, reason)],
    'GET /collateral': ['oma', {}, ofClient],
    'POST /collateral': [
      'oma',
      { body: { clientId, type: 'other', description: 'Bicycle', estimatedValue: 1 } },
    ],
    'GET /collateral/:id': ['oma', of(r.collateral)],
    'PATCH /collateral/:id': ['oma', of(r.collateral, { estimatedValue: 2 })],
    'GET /collateral/:id/photo': ['oma', of(r.collateral)],
    'POST /collateral/:id/photo': ['oma', of(r.collateral, uploadOf())],
    'POST /collateral/:id/custody': ['ma', of(r.collateral, { custody: 'released', ...reason })],

    'GET /applications': ['oma', {}, ofClient, inBranch],
    'POST /applications': ['oma', { body: { ...TERMS, clientId } }],
    'GET /applications/:id': ['oma', of(r.submitted)],
    'POST /applications/:id/approve': ['ma', of(r.submitted, {})],
    'POST /applications/:id/reject': ['ma', of(r.submitted, reason)],
    'PATCH /applications/:id': ['oma', of(r.submitted, { termMonths: 5 })],
    'POST /applications/:id/submit': ['oma', of(r.submitted)],
    'DELETE /applications/:id': ['oma', { id: async () => (await r.newDraft()).id }],
    'GET /applications/:id/disbursement': ['ma', of(r.approved)],
    'POST /applications/:id/payout-quote': ['ma', of(r.approved, { channel: 'mobile_money' })],
    'POST /applications/:id/disburse': [
      'ma',
      of(r.approved, { id: r.payout.id, channel: 'mobile_money', net: r.payout.net, confirmBy: 'customer' }),
    ],
    'GET /withdrawals': ['c', {}],
    'GET /withdrawals/:id': ['c', of(r.payout)],
    'POST /withdrawals/:id/confirm': ['c', of(r.payout, { net: 1 })],
    'POST /withdrawals/:id/decline': ['c', of(r.payout)],
    'GET /stuck-payouts': ['ma', {}],
    'POST /payouts/:id/ask-again': ['ma', of(r.payout)],
    'POST /payouts/:id/settle': ['ma', of(r.payout, note)],
    'POST /accounts/:id/cancel': ['ma', { id: r.payout.accountId, body: reason }],

    'GET /accounts': ['coma', {}, ofClient, inBranch, ...searches],
    'GET /accounts/:id': ['coma', of(r.account)],
    'GET /accounts/:id/statement': ['coma', of(r.account)],
    'POST /accounts/:id/payments': [
      'oma',
      of(r.account, fresh(cash)),
      of(r.account, fresh({ ...cash, recordedOffline: true })),
      of(r.account, { id: r.payment.id, channel: 'bank', amount: 1000, reference: 'PRIVATE-REF' }),
    ],
    'POST /accounts/:id/default': ['oma', of(r.account, reason)],
    'POST /accounts/:id/clear-default': ['oma', of(r.account, note)],
    'GET /payments': ['coma', ofClient, { query: { accountId } }],
    'GET /payments/:id': ['coma', of(r.payment)],
    'GET /repeated-references': ['ma', {}],
    'POST /repeated-references/:id/accept': ['ma', of(r.repeated)],
    'POST /payments/:id/reverse': ['ma', of(r.payment, reason)],
    'GET /collections': ['oma', {}, inBranch],
    'GET /cash-counts': ['oma', {}],
    'POST /cash-counts': ['ma', { body: fresh({ staffId: r.colleague.id, recorded: 0, counted: 0 }) }],
    'GET /refused-cash': ['ma', {}],
    'POST /refused-cash/:id/move': ['ma', of(r.refused, { accountId })],
    'POST /refused-cash/:id/apply': ['ma', of(r.refused)],
    'POST /refused-cash/:id/return': ['ma', of(r.refused, note)],

    'POST /checkout/quote': ['coma', { body: { accountId } }],
    'POST /checkout/confirm': ['coma', { body: fresh({ quoteId: r.quote.quoteId, total: 1 }) }],
    'POST /accounts/:id/payment-requests': ['oma', of(r.account, fresh())],
    'GET /accounts/:id/payment-requests/latest': ['oma', of(r.account)],
    'POST /payment-requests/:id/decline': ['c', of(r.request)],
    'GET /stuck-payments': ['ma', {}],
    'POST /stuck-payments/:id/resolve': ['ma', of(r.stuck, { outcome: 'not_received', ...reason })],
    'GET /held-money': ['ma', {}, ofClient],
    'POST /held-money/:id/apply': ['ma', of(r.held, { accountId })],
    'POST /held-money/:id/refund': ['ma', of(r.held, reference)],
    'POST /held-money/:id/recover': ['ma', of(r.held, reference)],
    'GET /attention': ['ma', {}],
    'GET /failed-sms': ['ma', {}],
    'POST /failed-sms/resend': ['ma', {}],
    'POST /failed-sms/dismiss': ['ma', {}],

    'GET /reports/portfolio': ['ma', {}, inBranch],
    'GET /reports/portfolio.csv': ['ma', {}, inBranch],
    'POST /imports': ['a', { body: uploadOf('Not a book') }],
    'GET /imports/:id/progress': ['a', { id: randomUUID() }],
    'GET /imports/template.csv': ['a', {}],
  };
}

export async function urlOf(path: string, { id, query }: Attempt): Promise<string> {
  const value = typeof id === 'function' ? await id() : id;
  return `${path.replace(':id', encodeURIComponent(value ?? '')).replace(':secret', 'wrong')}?${new URLSearchParams(query)}`;
}
