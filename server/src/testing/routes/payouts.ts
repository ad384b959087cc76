import type { Json } from '../api';
import { type Expectations, asksOnly, fresh, note, of, once, reason } from '../attempts';

const sendNow = (r: Json): object =>
  fresh({ channel: 'mobile_money', net: r.payout.net, confirmBy: 'staff' });

export default (r: Json): Expectations => ({
  'PUT /gateway/callback/:id/:secret': ['public', of(r.stuck, {})],
  'POST /gateway/callback/:id/:secret': ['public', of(r.stuck, {})],
  'GET /applications/:id/disbursement': ['ma', of(r.approved)],
  'POST /applications/:id/payout-quote': ['ma', asksOnly(of(r.approved, { channel: 'mobile_money' }))],
  'POST /applications/:id/disburse': [
    'ma',
    {
      ...of(r.approved, {
        id: r.payout.id,
        channel: 'mobile_money',
        net: r.payout.net,
        confirmBy: 'customer',
      }),
      given: async (lender) => ({ id: (await lender.approve()).id, body: sendNow(r) }),
    },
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
  'POST /payouts/:id/settle': [
    'ma',
    {
      ...of(r.payout, note),
      async given(lender) {
        const { id } = await lender.approve();
        await lender.demo.standIn.script({ nextWrongAmount: 5000 });
        const payout = await lender.manager.post(`/applications/${id}/disburse`, sendNow(r));
        return of(payout, { ...note, outcome: 'sent' });
      },
    },
  ],
  'GET /stray-payouts': ['ma', {}],
  'POST /applications/:id/stray-payout': [
    'ma',
    {
      ...of(r.approved, fresh({ outcome: 'repaid', amount: 1000, ...note })),
      async given(lender) {
        const { id } = await lender.approve();
        const { accountId } = await lender.manager.post(`/applications/${id}/disburse`, sendNow(r));
        await lender.pay(accountId, 1000);
        const sent = (await lender.standIn('/payouts')).at(-1);
        await lender.standIn(`/payouts/${sent.id}`, { outcome: 'reverse' });
        await lender.work();
        return { id };
      },
    },
  ],
  'POST /accounts/:id/cancel': ['ma', { id: r.payout.accountId, body: reason }],
});
