import { ACCOUNT_FILTERS, listCopied, summarizeCopied, instalmentsOwed, unpackAccount } from '@lending/core';
import { expect, test } from 'vitest';
import { wholeOrganization } from '../../../db/scope';
import type { Api } from '../../../testing/api';
import { startLender } from '../../../testing/lender';
import { readCopy } from './service';

/** Keeps a copy as the app does. */
function phoneOf(api: Api) {
  const parts = new Map();
  let version = '';
  return {
    accounts: () =>
      [...parts.values()]
        .flatMap((part) => part.accounts.map(unpackAccount))
        .sort((a, b) => b.number - a.number),
    /** Returns how many accounts came down. */
    async refresh() {
      if ((await api.get('/offline-copy/version')).version === version) return 0;
      const digests = Array.from({ length: 256 }, (_, index) => parts.get(index)?.digest ?? '');
      const reply = await api.post('/offline-copy/changes', { digests });
      for (const part of reply.parts) parts.set(part.index, part);
      version = reply.version;
      return reply.parts.flatMap((part: { accounts: unknown[] }) => part.accounts).length;
    },
  };
}

test("holds only the caller's open accounts, and only the end of a national ID", async () => {
  const lender = await startLender();
  const client = await lender.addClient({ nationalId: 'CM9001234567XY' });
  const mine = await lender.lend({ clientId: client.id });
  const elsewhere = await lender.lend({
    clientId: (await lender.addClient({ branchId: lender.branches[1].id })).id,
  });
  await lender.pay((await lender.lend()).id, 1_200_000);
  await (await lender.addOrganization()).lend();

  const [officer, manager] = [phoneOf(lender.officer), phoneOf(lender.manager)];
  await Promise.all([officer.refresh(), manager.refresh()]);
  expect(officer.accounts()).toMatchObject([{ id: mine.id, nationalIdEnd: '67XY', balance: 1_200_000 }]);
  expect(manager.accounts().map(({ id }) => id)).toEqual([elsewhere.id, mine.id]);
  expect(JSON.stringify(await lender.officer.post('/offline-copy/changes', {}))).not.toContain('CM900');
  expect((await lender.customer(client.id).try.get('/offline-copy/version')).status).toBe(403);
  expect(
    (await lender.officer.try.post('/offline-copy/changes', { digests: Array(257).fill('') })).status,
  ).toBe(400);
});

test('a refresh brings every kind of change, and nothing else', async () => {
  const lender = await startLender();
  const [{ id, clientId }, untouched] = [await lender.lend(), await lender.lend()];
  const phone = phoneOf(lender.officer);
  const copied = async () => {
    expect(await phone.refresh()).toBeLessThanOrEqual(1);
    return phone.accounts().find((account) => account.id === id);
  };
  expect(await phone.refresh()).toBe(2);
  expect(await phone.refresh()).toBe(0);

  await lender.pay(id, 200_000);
  expect(await copied()).toMatchObject({ balance: 1_000_000 });
  await lender.manager.patch(`/clients/${clientId}`, { fullName: 'Rose Auma', phone: '+256779000111' });
  expect(await copied()).toMatchObject({ clientName: 'Rose Auma', clientPhone: '+256779000111' });
  await lender.officer.post(`/accounts/${id}/default`, { reason: 'Left the market' });
  expect(await copied()).toMatchObject({ status: 'defaulted' });
  const last = await lender.pay(id, 1_000_000);
  expect(await copied()).toBeUndefined();
  await lender.manager.post(`/payments/${last.id}/reverse`, { reason: 'Wrong account' });
  expect(await copied()).toMatchObject({ balance: 1_000_000 });
  await lender.manager.patch(`/clients/${clientId}`, { branchId: lender.branches[1].id });
  expect(await copied()).toBeUndefined();
  expect(phone.accounts()).toMatchObject([{ id: untouched.id }]);

  await lender.manager.patch(`/staff/${lender.staffIds.officer}`, { branchIds: [lender.branches[1].id] });
  await phone.refresh();
  expect(phone.accounts()).toMatchObject([{ id }]);
});

test('every list and search made from the copy equals the server’s', async () => {
  const lender = await startLender();
  const loans = [
    ['2027-01-31', 'Zoë O’Kello', 0],
    ['2027-02-20', 'Sarah Namubiru', 400_000],
    ['2027-03-20', 'Sarah Akello', 100_000],
    ['2027-03-23', 'John Okot', 0],
    ['2027-05-20', 'Mary Atim', 0],
  ] as const;
  const ids = [];
  for (const [index, [day, fullName, paid]] of loans.entries()) {
    await lender.moveTo(day);
    const client = await lender.addClient({
      fullName,
      phone: `+25675511122${index}`,
      nationalId: `CF7700${index}55QZ`,
    });
    const { id } = await lender.lend({
      clientId: client.id,
      principal: 1_000_001,
      termMonths: 7,
      monthlyRatePct: 2.75,
    });
    if (paid) await lender.pay(id, paid);
    ids.push(id);
  }
  await lender.officer.post(`/accounts/${ids[0]}/default`, { reason: 'Left the market' });
  const today = '2027-06-20';
  await lender.moveTo(today);
  const phone = phoneOf(lender.officer);
  await phone.refresh();

  for (const account of phone.accounts()) {
    const { instalments } = await lender.officer.get(`/accounts/${account.id}`);
    const unpaid = instalments.filter(({ amountDue, amountPaid }) => amountPaid < amountDue);
    expect(unpaid).toMatchObject(instalmentsOwed(account));
  }
  const figures = ({
    id,
    accountNo,
    statusLabel,
    balance,
    daysOverdue,
    overdueAmount,
    nextDueDate,
    toCollect,
  }: Record<string, unknown>) => [
    id,
    accountNo,
    statusLabel,
    balance,
    daysOverdue,
    overdueAmount,
    nextDueDate,
    toCollect,
  ];
  const searches = [
    '',
    'sarah',
    'KELLO zoe',
    "o'kello",
    '0755 111 223',
    'cf7700255qz',
    '55qz',
    'a10002',
    'nobody',
  ];
  for (const filter of ACCOUNT_FILTERS.filter((name) => name !== 'closed')) {
    for (const search of searches) {
      const online = await lender.officer.get(`/accounts?${new URLSearchParams({ filter, search })}`);
      const summarize = (account: ReturnType<typeof unpackAccount>) => summarizeCopied(account, today);
      const offline = listCopied(
        phone.accounts(),
        { filter, search, branchId: undefined, limit: 50 },
        { today, country: 'UG', summarize },
      );
      // All five national IDs end alike, and the copy knows only the end.
      if (search === 'cf7700255qz') {
        expect(offline.items.map(figures)).toEqual(expect.arrayContaining(online.items.map(figures)));
        continue;
      }
      expect([filter, search, offline.items.map(figures), offline.totals]).toEqual([
        filter,
        search,
        online.items.map(figures),
        online.totals,
      ]);
    }
  }
});

test('past its limits the copy keeps the newest accounts and says how many it left out', async () => {
  const lender = await startLender();
  const accounts = [await lender.lend(), await lender.lend(), await lender.lend()];
  const scope = wholeOrganization((await lender.manager.get('/me')).organization.id);
  for (const limits of [
    { accounts: 1, bytes: 10_000 },
    { accounts: 10, bytes: 300 },
  ]) {
    const { parts, leftOut } = await readCopy(lender.demo.context.store.reader, scope, limits);
    expect(parts.flatMap((part) => part.accounts.map(unpackAccount))).toMatchObject([{ id: accounts[2].id }]);
    expect(leftOut).toBe(2);
  }
});

test('names a client who left the branch without an open account, to the old officer alone', async () => {
  const { addClient, officer, secondOfficer, manager, branches } = await startLender();
  const { id } = await addClient();
  const { version } = await officer.get('/offline-copy/version');
  const moved = async (api: Api) => (await api.post('/offline-copy/changes', {})).movedClientIds;
  await manager.patch(`/clients/${id}`, { branchId: branches[1].id });
  expect((await officer.get('/offline-copy/version')).version).not.toBe(version);
  expect(await Promise.all([officer, secondOfficer, manager].map(moved))).toEqual([[id], [], []]);
  await manager.patch(`/clients/${id}`, { branchId: branches[0].id });
  expect(await Promise.all([officer, secondOfficer].map(moved))).toEqual([[], [id]]);
});
