import type { Json } from '../api';
import { asksOnly, cash, type Expectations, fresh, inBranch, of, ofClient, once, reason } from '../attempts';

export default (r: Json): Expectations => ({
  'POST /clients/:id/membership': [
    'oma',
    once({ ...of(r.client, {}), given: async (lender) => ({ id: (await lender.addClient()).id }) }),
  ],
  'PATCH /clients/:id/membership': ['oma', of(r.client, { monthlyDeposit: 5000 })],
  'GET /members': ['oma', {}, { query: { search: 'private' } }],
  'GET /reports/savings': ['ma', {}, inBranch(r)],
  'POST /clients/:id/withdrawal-quote': ['coma', asksOnly(of(r.client, cash))],
  'POST /clients/:id/pots/:pot/withdrawals': ['coma', of(r.client, fresh(cash))],
  'POST /clients/:id/membership/leave': [
    'oma',
    {
      ...of(r.client, fresh({ channel: 'cash' })),
      async given({ addClient, officer }) {
        const { id } = await addClient();
        await officer.post(`/clients/${id}/membership`);
        await officer.post(`/clients/${id}/pots/shares/payments`, fresh(cash));
        return { id };
      },
    },
  ],
  'GET /pot-withdrawals': ['oma', {}, ofClient(r)],
  'GET /pot-withdrawals/:id': ['oma', of(r.potWithdrawal)],
  'POST /pot-withdrawals/:id/approve': ['ma', once(of(r.potWithdrawal, { net: 1000 }))],
  'POST /pot-withdrawals/:id/decline': ['oma', once(of(r.potWithdrawal, reason))],
  'POST /clients/:id/pots/:pot/transfers': [
    'coma',
    of(r.client, fresh({ amount: 10, accountId: r.account.id })),
  ],
  'GET /pot-transfers': ['oma', {}, ofClient(r)],
  'POST /pot-transfers/:id/approve': ['ma', once(of(r.potTransfer))],
  'POST /pot-transfers/:id/decline': ['oma', once(of(r.potTransfer, reason))],
  'GET /clients/:id/pots': ['coma', of(r.client)],
  'GET /clients/:id/pots/:pot/statement': ['coma', of(r.client)],
  'POST /clients/:id/pots/:pot/payments': [
    'oma',
    of(r.client, fresh(cash)),
    of(r.client, fresh({ ...cash, recordedOffline: true })),
  ],
});
