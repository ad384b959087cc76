import { randomUUID } from 'node:crypto';
import type { Lender } from './lender';
import { PASSWORD } from './people';
import { jsonApi } from './api';

let clientCount = 0;

/** A new client in the first officer's branch, approved for 1,000,000 at 5% over 4 months. */
export async function approveFor(lender: Lender, fullName: string, terms: object = {}) {
  const [officer, manager] = [await lender.as('officer'), await lender.as('manager')];
  const serial = String(++clientCount).padStart(6, '0');
  const client = await officer.post('/clients', {
    fullName,
    phone: `+256773${serial}`,
    nationalId: `CF85${serial}KL`,
    dob: '1985-06-02',
    address: 'Owino Market',
    employer: 'Fruit stall',
    branchId: (await officer.get('/me')).branchIds[0],
  });
  const usual = { product: 'cash_loan', principal: 1_000_000, termMonths: 4, monthlyRatePct: 5 };
  const { id } = await officer.post('/applications', { ...usual, ...terms, clientId: client.id });
  return { ...(await manager.post(`/applications/${id}/approve`)), clientPhone: client.phone };
}

/** The same, paid out today. Returns the account. */
export async function lendTo(lender: Lender, fullName: string, terms: object = {}) {
  const { id, principal, clientPhone } = await approveFor(lender, fullName, terms);
  const [officer, manager] = [await lender.as('officer'), await lender.as('manager')];
  const transfer = {
    channel: 'bank',
    reference: `OUT-${clientPhone.slice(-6)}`,
    charge: 0,
    net: principal,
    confirmBy: 'staff',
  };
  const { accountId } = await manager.post(`/applications/${id}/disburse`, { id: randomUUID(), ...transfer });
  return officer.get(`/accounts/${accountId}`);
}

/** Gives the account's client a login, and returns what they sign in with. */
export async function loginFor(lender: Lender, { clientId, clientPhone: phone }: Record<string, string>) {
  const { setupCode } = await (await lender.as('officer')).post(`/clients/${clientId}/setup-code`);
  const anyone = jsonApi(lender.url);
  let challengeId;
  const code = await lender.standIn.codeSentBy(phone!, async () => {
    ({ challengeId } = await anyone.post('/auth/activate', { identifier: phone, setupCode }));
  });
  await anyone.post('/auth/set-password', { challengeId, code, password: PASSWORD });
  return { phone: phone!, password: PASSWORD };
}
