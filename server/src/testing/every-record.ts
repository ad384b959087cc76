import { randomUUID } from 'node:crypto';
import type { Json } from './api';
import { makeCoverRecords } from './cover-records';
import type { TestLender } from './lender';
import { makeBulkRecords } from './statements';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function uploadOf(content: Buffer | string = Buffer.from(ONE_PIXEL_PNG, 'base64')): FormData {
  const form = new FormData();
  form.set('file', new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), 'file');
  return form;
}

export const TERMS = { product: 'cash_loan', principal: 1_000_000, termMonths: 4, monthlyRatePct: 5 };

export const LOAN_TYPE = {
  name: 'Market loan',
  product: 'cash_loan',
  frequency: 'weekly',
  method: 'flat',
  monthlyRatePct: 5,
};

/** One client in the first branch who has one of every kind of record. */
export async function makeEveryRecord(lender: TestLender): Promise<Json> {
  const { admin, manager, officer, demo } = lender;
  const client = await lender.addClient({ fullName: 'Private Person', nationalId: 'PRIVATE123' });
  const clientId = client.id;
  const customer = lender.customer(clientId);
  const prompt = async (accountId: string): Promise<Json> => {
    const { quoteId, total } = await customer.post('/checkout/quote', { accountId });
    return customer.post('/checkout/confirm', { id: randomUUID(), quoteId, total });
  };
  const answer = (): Promise<unknown> =>
    demo.standIn.answerPrompt(demo.standIn.prompts().at(-1)!.id, 'approve');
  const apply = (more = {}): Promise<Json> => officer.post('/applications', { ...TERMS, clientId, ...more });

  const paidOff = await lender.lend({ clientId });
  await prompt(paidOff.id);
  await lender.pay(paidOff.id, paidOff.balance);
  await answer();
  const refused = { id: randomUUID(), channel: 'cash', amount: 100, recordedOffline: true };
  await officer.try.post(`/accounts/${paidOff.id}/payments`, refused);

  const [account, otherAccount] = [await lender.lend({ clientId }), await lender.lend({ clientId })];
  const byBank = { channel: 'bank', reference: 'PRIVATE-REF' };
  const payment = await lender.pay(account.id, 1000, byBank);
  const repeated = await lender.pay(otherAccount.id, 1000, byBank);
  await demo.standIn.script({ nextWrongAmount: 5000 });
  const stuck = await prompt(account.id);
  await answer();

  const cashPayment = await lender.pay(otherAccount.id, 900);
  const count = await manager.post('/cash-counts', {
    id: randomUUID(),
    staffId: lender.staffIds.officer,
    counted: 5,
  });

  const approved = await lender.approve({ clientId });
  const channel = 'mobile_money';
  const { net } = await manager.post(`/applications/${approved.id}/payout-quote`, { channel });
  const offer = { id: randomUUID(), channel, net, confirmBy: 'customer' };
  const collateral = await officer.post('/collateral', {
    clientId,
    type: 'other',
    description: 'Private item',
    estimatedValue: 1,
  });
  await officer.request({ method: 'POST', url: `/collateral/${collateral.id}/photo`, payload: uploadOf() });

  await admin.patch('/organization', { savingsOn: true });
  await officer.post(`/clients/${clientId}/membership`);
  await officer.post(`/clients/${clientId}/pots/savings/payments`, {
    id: randomUUID(),
    channel: 'bank',
    amount: 500_000,
    reference: 'PRIVATE-POT',
  });

  const { body: attachment } = await officer.request({
    method: 'POST',
    url: `/applications/${account.applicationId}/attachments?kind=id`,
    payload: uploadOf(),
  });

  const fromSavings = (what: string, to: object): Promise<Json> =>
    officer.post(`/clients/${clientId}/pots/savings/${what}`, { id: randomUUID(), amount: 1000, ...to });

  const penalized = await lender.lend({ clientId });
  const loanChange = { id: randomUUID(), amount: 700, reason: 'Private cause' };
  await manager.post(`/accounts/${penalized.id}/penalties`, loanChange);

  const records = {
    loanChange,
    ...(await makeBulkRecords(lender, otherAccount.id)),
    potWithdrawal: await fromSavings('withdrawals', { channel: 'cash' }),
    potTransfer: await fromSavings('transfers', { accountId: account.id }),
    ...(await makeCoverRecords(lender, clientId)),
    paidOff,
    attachment,
    client,
    account,
    payment,
    repeated,
    cashPayment,
    count,
    stuck,
    refused,
    approved,
    collateral,
    payout: await manager.post(`/applications/${approved.id}/disburse`, offer),
    submitted: await apply(),
    payCode: await admin.post('/pay-codes', { name: 'Wallet', kind: 'pay_bill', code: '123456' }),
    group: await manager.post('/groups', { name: 'Owino market' }),
    bookEntry: await admin.post('/books/entries', {
      id: randomUUID(),
      kind: 'expense',
      amount: 700,
      channel: 'cash',
      note: 'Private rent',
    }),
    loanType: await admin.post('/loan-types', LOAN_TYPE),
    held: (await manager.get('/held-money')).items[0],
    check: await officer.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'credit' }),
    request: await officer.post(`/accounts/${otherAccount.id}/payment-requests`, { id: randomUUID() }),
    quote: await customer.post('/checkout/quote', { accountId: account.id }),
    sms: (await officer.get(`/clients/${clientId}/sms`)).items[0],
    colleague: await admin.post('/staff', {
      name: 'Private Colleague',
      phone: '0701999888',
      role: 'officer',
      branchIds: [client.branchId],
    }),
  };
  const book =
    'Name,Phone,Branch,Date issued,Amount,Monthly rate,Months,Paid\nPrivate Borrower,0772999001,Kampala,2020-01-10,1000,5,2,0';
  const { body: imported } = await admin.request({
    method: 'POST',
    url: '/imports',
    payload: uploadOf(book),
  });
  return {
    imported,
    ...records,
    branchId: client.branchId,
    newDraft: () => apply({ draft: true }),
  };
}
