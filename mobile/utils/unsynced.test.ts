import { listedAccount, shownFromServer } from './unsynced';

const terms = {
  id: 'account-1',
  principal: 1_000_000,
  termMonths: 4,
  monthlyRatePct: 5,
  disbursedOn: '2027-02-01',
};
const item = { id: 'a', accountId: 'account-1', amount: 300_000, balanceAfter: 900_000, refusal: null };
const payment = { id: 'a', accountId: 'account-1', balanceAfter: 900_000, reversedAt: null };
const phone = (changes) => ({ queued: [], sent: [], today: '2027-03-01', ...changes });
const row = (balance, from, known) =>
  listedAccount({ ...terms, balance }, { from, fetchedAt: 100 }, phone(known));

test('cash whose reply was lost counts once, whether or not the server’s figure includes it', () => {
  for (const [balance, payments] of [
    [1_200_000, []],
    [900_000, [payment]],
  ]) {
    expect(row(balance, 'server', { queued: [item] })).toMatchObject({ balance: 900_000, dueToday: 0 });
    expect(shownFromServer({ ...terms, balance, payments }, phone({ queued: [item] })).balance).toBe(900_000);
  }
});

test('a confirmed payment corrects only figures that are older than it', () => {
  expect(row(1_200_000, 'copy', { sent: [{ payment, sentAt: 101 }], queued: [item] }).balance).toBe(900_000);
  // Read afterwards, a higher balance means that the payment was reversed.
  expect(row(1_200_000, 'copy', { sent: [{ payment, sentAt: 99 }] }).balance).toBe(1_200_000);
});

test('refused cash is shown on the row but not counted', () => {
  const refused = { ...item, refusal: { message: 'Refused', kept: true } };
  expect(row(1_200_000, 'copy', { queued: [refused] })).toMatchObject({
    balance: 1_200_000,
    queued: [refused],
  });
});

test('a confirmed payment that a later record lacks was lost by the server, and is not counted', () => {
  const known = phone({ sent: [{ payment, sentAt: 100_000 }] });
  const readAt = (fetchedAt) =>
    shownFromServer({ ...terms, balance: 1_200_000, payments: [] }, known, fetchedAt);
  expect(readAt(101_000).balance).toBe(900_000);
  expect(readAt(200_000)).toMatchObject({ balance: 1_200_000, payments: [] });
});
