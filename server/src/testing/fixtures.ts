import { randomUUID } from 'node:crypto';
import type { DemoLender, StaffKey } from '../demo/lender';
import type { Api, Json } from './api';

export interface Fixtures {
  /** In the first branch, with a phone and national ID of their own. */
  addClient(fields?: object): Promise<Json>;
  /** An approved application: by default a cash loan of 1,000,000 at 5% over 4 months, to a new client. */
  approve(terms?: { clientId?: string } & Record<string, unknown>): Promise<Json>;
  /** The same, paid out. Returns the account. */
  lend(terms?: { clientId?: string } & Record<string, unknown>): Promise<Json>;
  /** The same, on a loan type's terms. */
  lendOn(
    type: Json,
    terms: { principal: number; instalmentCount: number } & Record<string, unknown>,
  ): Promise<Json>;
  /** Cash, recorded by the first officer. */
  pay(accountId: string, amount: number, fields?: object): Promise<Json>;
}

let clientCount = 0;

export function fixturesOf(
  { branches }: DemoLender,
  { admin, manager, officer }: Record<StaffKey, Api>,
  work: () => Promise<void>,
): Fixtures {
  function addClient(fields = {}): Promise<Json> {
    const serial = String(++clientCount).padStart(6, '0');
    return admin.post('/clients', {
      fullName: `Client ${serial}`,
      phone: `+256772${serial}`,
      nationalId: `CM90${serial}AB`,
      dob: '1990-04-12',
      address: 'Plot 4, Market Street',
      employer: 'Produce stall',
      branchId: branches[0].id,
      ...fields,
    });
  }

  const approve: Fixtures['approve'] = async (terms = {}) => {
    const clientId = terms.clientId ?? (await addClient()).id;
    const usual = { product: 'cash_loan', principal: 1_000_000, termMonths: 4, monthlyRatePct: 5 };
    const { id } = await admin.post('/applications', { ...usual, ...terms, clientId });
    return manager.post(`/applications/${id}/approve`);
  };

  const lend: Fixtures['lend'] = async (terms) => {
    const { id, product } = await approve(terms);
    // A transfer made outside the app has no minimum and needs no gateway, so any principal can be lent.
    const payout = product === 'cash_loan' && {
      channel: 'bank',
      reference: `OUT-${id}`,
      charge: 0,
      confirmBy: 'staff',
    };
    const { accountId } = await manager.post(`/applications/${id}/disburse`, { id: randomUUID(), ...payout });
    await work();
    return manager.get(`/accounts/${accountId}`);
  };

  return {
    addClient,
    approve,
    lend,
    lendOn: ({ id, product }, terms) =>
      lend({ loanTypeId: id, product, termMonths: null, monthlyRatePct: null, ...terms }),
    pay: (accountId, amount, fields) =>
      officer.post(`/accounts/${accountId}/payments`, {
        id: randomUUID(),
        channel: 'cash',
        amount,
        ...fields,
      }),
  };
}
