import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { approveFor, lendTo, loginFor } from './accounts';
import type { Lender } from './lender';
import type { Who } from './people';

/** The name of a sheet or dialog, the address of its screen, and the button that opens it. */
type Way = [name: string, address: string, button: string | RegExp];

const SMALL = { principal: 100_000, termMonths: 1 };

async function applicationWays(lender: Lender): Promise<Way[]> {
  const [officer, manager] = [await lender.as('officer'), await lender.as('manager')];
  const loan = await approveFor(lender, 'Peter Wasswa');
  const sale = await approveFor(lender, 'Ruth Akello', { product: 'credit_sale', itemDescription: 'Oven' });
  const { clientId } = loan;
  const terms = { ...SMALL, clientId, product: 'cash_loan', monthlyRatePct: 5 };
  const apply = async (draft: boolean) => (await officer.post('/applications', { ...terms, draft })).id;
  const [draft, submitted, rejected] = [await apply(true), await apply(false), await apply(false)];
  await manager.post(`/applications/${rejected}/reject`, { reason: 'Too much at once' });
  const item = { clientId, type: 'other', description: 'Sewing machine', estimatedValue: 400_000 };
  const collateral = await officer.post('/collateral', item);
  await officer.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'credit' });
  return [
    ['approve', `applications/${submitted}`, 'Approve'],
    ['reject', `applications/${submitted}`, 'Reject'],
    ['discard-draft', `applications/${draft}`, 'Discard'],
    ['submit-again', `applications/${rejected}`, 'Submit again'],
    ['send-payout', `applications/${loan.id}/disburse`, /^Send UGX/],
    ['hand-over', `applications/${sale.id}/disburse`, 'Hand over goods'],
    ['release', `collateral/${collateral.id}`, 'Release'],
    ['seize', `collateral/${collateral.id}`, 'Seize'],
    ['run-check', `clients/${clientId}`, 'Run check'],
    ['waive-fee', `clients/${clientId}/checks`, 'Waive fee'],
    ['setup-code', `clients/${clientId}`, 'Give setup code'],
  ];
}

async function cashWays(lender: Lender): Promise<Way[]> {
  const officer = await lender.as('officer');
  const { id, clientId } = await lendTo(lender, 'Sarah Nambi', SMALL);
  const pay = (amount: number) =>
    officer.post(`/accounts/${id}/payments`, {
      id: randomUUID(),
      channel: 'cash',
      amount,
      recordedOffline: true,
    });
  const payment = await pay(105_000);
  await expect(pay(50_000)).rejects.toThrow('refused_cash');
  return [
    ['reverse', `receipts/${payment.id}`, 'Reverse payment'],
    ['hold-cash', 'refused-cash', 'Hold for the client'],
    ['move-cash', 'refused-cash', 'Move'],
    ['return-cash', 'refused-cash', 'Cash returned'],
    ['count-cash', `cash-holders/${payment.recordedBy}`, 'Count cash'],
    ['end-sessions', `clients/${clientId}`, 'End sessions'],
    ['audit-filter', 'audit', 'Filter by day or person'],
    ['sign-out', 'more', 'Sign out'],
  ];
}

/** Gives an empty lender the records that its sheets and dialogs need, and says who opens each and how. */
export async function waysToSheets(lender: Lender): Promise<[Who, Way[]][]> {
  const manager = await lender.as('manager');
  const account = await lendTo(lender, 'Grace Nakato');
  const customer = await loginFor(lender, account);
  await manager.post(`/accounts/${account.id}/payment-requests`, { id: randomUUID() });
  const terms = { ...SMALL, clientId: account.clientId, product: 'cash_loan', monthlyRatePct: 5 };
  const second = await (await lender.as('officer')).post('/applications', terms);
  await manager.post(`/applications/${second.id}/approve`);
  await lender.standIn.script({ payoutCharge: 1_500 });
  const offer = { id: randomUUID(), channel: 'mobile_money', net: 98_500, confirmBy: 'customer' };
  await manager.post(`/applications/${second.id}/disburse`, offer);
  return [
    [
      'manager',
      [
        ...(await applicationWays(lender)),
        ...(await cashWays(lender)),
        ['cancel-payout', `applications/${second.id}/disburse`, 'Cancel this payout'],
      ],
    ],
    [
      customer,
      [
        ['other-wallet', `accounts/${account.id}/checkout`, /^Pay from/],
        ['decline-request', '', 'Decline'],
        ['decline-withdrawal', `withdrawals/${offer.id}`, 'Decline'],
      ],
    ],
  ];
}
