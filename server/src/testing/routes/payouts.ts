import type { Json } from '../api';
import { type Expectations, asksOnly, note, of, once, reason } from '../attempts';

export default (r: Json): Expectations => ({
  'PUT /gateway/callback/:id/:secret': ['public', of(r.stuck, {})],
  'POST /gateway/callback/:id/:secret': ['public', of(r.stuck, {})],
  'GET /applications/:id/disbursement': ['ma', of(r.approved)],
  'POST /applications/:id/payout-quote': ['ma', asksOnly(of(r.approved, { channel: 'mobile_money' }))],
  'POST /applications/:id/disburse': [
    'ma',
    of(r.approved, { id: r.payout.id, channel: 'mobile_money', net: r.payout.net, confirmBy: 'customer' }),
  ],
  'GET /withdrawals': ['c', {}],
  'GET /withdrawals/:id': ['c', of(r.payout)],
  'POST /withdrawals/:id/confirm': [
    'c',
    {
      ...of(r.payout, { net: 1 }),
      unseen: 'Its `net` must equal a fresh quote',
      given: async () => ({ body: { net: r.payout.net } }),
    },
  ],
  'POST /withdrawals/:id/decline': ['c', once(of(r.payout))],
  'GET /stuck-payouts': ['ma', {}],
  'POST /payouts/:id/ask-again': ['ma', asksOnly(of(r.payout))],
  'POST /payouts/:id/settle': ['ma', once(of(r.payout, note))],
  'POST /accounts/:id/cancel': ['ma', once({ id: r.payout.accountId, body: reason })],
});
