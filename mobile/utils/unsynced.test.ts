import { allocate, buildSchedule, summarizeCopied } from '@lending/core';
import { COPIED_ACCOUNT } from '@/testing/copy';
import { listedFromCopy, listedFromServer, shownFromServer } from './unsynced';

const today = '2027-03-01';
const item = { id: 'a', accountId: 'account-1', amount: 300_000, balanceAfter: 900_000, refusal: null };
const payment = { id: 'a', accountId: 'account-1', balanceAfter: 900_000, entryNumber: 2, reversedAt: null };
const phone = (changes) => ({ queued: [], sent: [], today, ...changes });
const recordAt = (balance, payments = []) => ({
  ...summarizeCopied({ ...COPIED_ACCOUNT, balance }, today),
  instalments: allocate(buildSchedule(COPIED_ACCOUNT, '2027-02-01'), 1_200_000 - balance),
  payments,
});
const copiedRow = (known, changes) => listedFromCopy(100, phone(known))({ ...COPIED_ACCOUNT, ...changes });

test('cash whose reply was lost counts once, whether or not the server’s figure includes it', () => {
  for (const [balance, payments] of [
    [1_200_000, []],
    [900_000, [payment]],
  ]) {
    expect(listedFromServer(recordAt(balance), 100, phone({ queued: [item] }))).toMatchObject({
      balance: 900_000,
      dueToday: 0,
    });
    expect(shownFromServer(recordAt(balance, payments), phone({ queued: [item] })).balance).toBe(900_000);
  }
});

test('a confirmed payment corrects only figures that are older than it', () => {
  expect(copiedRow({ sent: [{ payment, sentAt: 101 }], queued: [item] }).balance).toBe(900_000);
  // Read afterwards, a higher balance means that the payment was reversed.
  expect(copiedRow({ sent: [{ payment, sentAt: 99 }] }).balance).toBe(1_200_000);
});

test('the newer balance is the one with the later entry, even where it is higher', () => {
  const penalized = { balance: 1_250_000, penaltiesDue: 50_000, lastEntry: 3 };
  const sent = [{ payment, sentAt: 101 }];
  expect(copiedRow({ sent }, penalized).balance).toBe(1_250_000);
  const later = { payment: { ...payment, id: 'b', balanceAfter: 940_000, entryNumber: 4 }, sentAt: 102 };
  expect(copiedRow({ sent: [later, ...sent] })).toMatchObject({ balance: 940_000 });
});

test('refused cash is shown on the row but not counted', () => {
  const refused = { ...item, refusal: { message: 'Refused', kept: true } };
  expect(copiedRow({ queued: [refused] })).toMatchObject({
    balance: 1_200_000,
    queued: [refused],
  });
});

test('a confirmed payment that a later record lacks was lost by the server, and is not counted', () => {
  const known = phone({ sent: [{ payment, sentAt: 100_000 }] });
  const readAt = (fetchedAt) => shownFromServer(recordAt(1_200_000), known, fetchedAt);
  expect(readAt(101_000).balance).toBe(900_000);
  expect(readAt(200_000)).toMatchObject({ balance: 1_200_000, payments: [] });
});
