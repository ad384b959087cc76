import { randomUUID } from 'node:crypto';
import type { Json } from './api';
import type { TestLender } from './lender';

export const POOL = { pot: 'deposits', basis: 'pool', from: '2026-12-01', to: '2026-12-31', pool: 100 };

export const MEMBERS_LOAN = {
  name: 'Members’ loan',
  product: 'cash_loan',
  frequency: 'monthly',
  method: 'flat',
  monthlyRatePct: 0,
  savingsMultiple: 3,
};

/** A request that this member guarantee someone, and a return that is declared on their deposits. */
export async function makeCoverRecords(lender: TestLender, clientId: string): Promise<Json> {
  const { officer, secondManager } = lender;
  const deposit = { channel: 'bank', amount: 5000, reference: 'PRIVATE-DEPOSIT', paidOn: POOL.from };
  await officer.post(`/clients/${clientId}/pots/deposits/payments`, { id: randomUUID(), ...deposit });
  const { id } = await officer.post('/applications', {
    clientId: (await lender.addClient()).id,
    product: 'cash_loan',
    principal: 1000,
    termMonths: 1,
    monthlyRatePct: 0,
    guarantors: [{ clientId, amount: 1000 }],
  });
  return {
    guarantee: (await officer.get(`/applications/${id}`)).guarantors[0],
    memberReturn: await secondManager.post('/member-returns', { id: randomUUID(), ...POOL }),
  };
}
