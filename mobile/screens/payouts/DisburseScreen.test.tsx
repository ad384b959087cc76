import { screen } from '@testing-library/react-native';
import { plainTermsOf } from '@lending/core';
import { openApp, press, type } from '@/testing/app';
import { refusal } from '@/testing/server';

const DISBURSE = 'POST /applications/a1/disburse';
const QUOTE = 'POST /applications/a1/payout-quote';
const quote = (charge) => ({ fee: 0, refinanced: 0, gross: 100_000, charge, net: 100_000 - charge });
const PAYOUT = {
  ...quote(1500),
  id: 'p1',
  reference: null,
  handedOverByName: null,
  createdAt: '2027-01-15T06:00:00Z',
};

function openDisburse(loan, replies) {
  return openApp({
    role: 'manager',
    link: 'applications/a1/disburse',
    replies: {
      'GET /applications/a1/disbursement': {
        applicationId: 'a1',
        clientName: 'Grace Nakato',
        product: 'cash_loan',
        ...plainTermsOf({ principal: 100_000, termMonths: 4, monthlyRatePct: 5 }),
        appliedOn: '2027-01-15',
        depositPaymentId: null,
        walletPhone: '+256772000001',
        bankAccount: null,
        gatewayConnected: true,
        stage: 'ready',
        accountId: null,
        revision: 2,
        attempts: 0,
        stray: 0,
        refinanced: 0,
        payouts: [],
        ...loan,
      },
      // Home lies underneath, and with no answer the app would take itself to be offline.
      'GET /home': refusal('unavailable', 'Not part of this test'),
      'GET /branches': { items: [], nextCursor: null },
      [QUOTE]: quote(1500),
      ...replies,
    },
  });
}

async function sendNow(amount) {
  await press(`Send ${amount}`);
  await press('Yes, send');
}

test('a payout with no clear answer is sent again under the same id, and never as an outside transfer', async () => {
  const server = await openDisburse({}, { [DISBURSE]: refusal('internal', 'Try again') });
  await press('Already sent', 'radio');
  await type('Reference', 'SLIP-1');
  await press('Send now', 'radio');
  await sendNow('UGX 98,500');
  await sendNow('UGX 98,500');
  const [first, second] = server.sent(DISBURSE).map(({ body }) => body);
  expect(first).toEqual({
    id: expect.any(String),
    channel: 'mobile_money',
    confirmBy: 'staff',
    net: 98_500,
    seen: { revision: 2, attempts: 0 },
  });
  expect(second).toEqual(first);
});

test('a changed charge is marked, and waits for another tap', async () => {
  const server = await openDisburse(
    {},
    { [DISBURSE]: refusal('quote_changed', 'The charge is now UGX 2,000') },
  );
  await screen.findByText('UGX 98,500');
  server.replies[QUOTE] = quote(2000);
  await sendNow('UGX 98,500');
  await screen.findByRole('button', { name: 'Send UGX 98,000' });
  expect(screen.getAllByText('Changed')).toHaveLength(2);
  expect(server.sent(DISBURSE)).toHaveLength(1);
});

test('a declined bank payout is offered again as it was, and not sent to the wallet', async () => {
  const bankAccount = { bankName: 'Sample Bank', accountNumber: '0100200', accountName: 'Grace Nakato' };
  const declined = {
    ...PAYOUT,
    channel: 'bank',
    bankAccount,
    confirmBy: 'customer',
    status: 'failed',
    failureReason: 'Declined by the customer',
    problem: null,
  };
  const loan = { stage: 'failed', bankAccount, payouts: [declined] };
  const server = await openDisburse(loan, { [DISBURSE]: { accountId: 'x' } });
  await screen.findByText('Customer receives');
  await press('Ask the customer to confirm');
  expect(server.sent(DISBURSE)[0].body).toMatchObject({ channel: 'bank', confirmBy: 'customer' });
});

test('a payout that the provider is silent about is not said to have moved', async () => {
  const silent = {
    ...PAYOUT,
    channel: 'mobile_money',
    walletPhone: '+256772000001',
    status: 'pending',
    problem: 'The provider has given no final answer',
    needsOutcome: true,
  };
  await openDisburse({ stage: 'sending', payouts: [silent] }, {});
  await screen.findByText(/^We cannot tell what reached the customer/);
  expect(screen.queryByText(/Money moved/)).toBeNull();
});

test('with no gateway it says so, and records a transfer made outside the app', async () => {
  const server = await openDisburse({ gatewayConnected: false }, { [DISBURSE]: { accountId: 'x' } });
  await screen.findByText('Payouts are not connected');
  await type('Reference', 'SLIP-1');
  await press('Record transfer');
  await press('Yes, record it');
  expect(server.sent(DISBURSE)[0].body).toMatchObject({ reference: 'SLIP-1', charge: 0 });
  expect(server.sent(QUOTE)).toEqual([]);
});
