import { addDays, buildSchedule } from '@lending/core';
import { expect, test } from 'vitest';
import { makeChange } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import { netsOf } from '../../../testing/book';
import { startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';
import { lockAccount } from './balance';
import { replaceSchedule } from './schedule';

test('a payment goes to interest before principal, and a reversal splits the rest again', async () => {
  const lender = await startLender();
  const { id } = await lender.lend();
  await lender.pay(id, 300_000);
  const second = await lender.pay(id, 70_000);
  const account = await lender.manager.get(`/accounts/${id}`);
  expect(account).toMatchObject({
    balance: 830_000,
    principalBalance: 730_000,
    penaltiesDue: 0,
    closedAs: null,
  });
  expect(account.instalments[1]).toMatchObject({
    principalDue: 250_000,
    interestDue: 50_000,
    amountPaid: 70_000,
  });
  expect(await netsOf(lender)).toEqual({
    bank: -1_000_000,
    cash: 370_000,
    loans: 730_000,
    interest: -100_000,
  });

  await lender.pay(id, 30_000);
  await lender.manager.post(`/payments/${second.id}/reverse`, { reason: 'Entered by mistake' });
  expect(await netsOf(lender)).toEqual({
    bank: -1_000_000,
    cash: 330_000,
    loans: 750_000,
    interest: -80_000,
  });
  await lender.pay(id, 870_000);
  expect(await lender.manager.get(`/accounts/${id}`)).toMatchObject({
    principalBalance: 0,
    closedAs: 'repaid',
  });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('with 730 daily instalments stored, lists count the account once and add up all that is due', async () => {
  const lender = await startLender({ now: '2027-01-15T05:00:00Z' });
  const { organization, manager } = lender;
  const { id } = await lender.lend({ principal: 730_000 });
  await makeChange(
    lender.demo.context,
    { organization, actor: { kind: 'system', id: null } },
    async (change) => {
      const account = await lockAccount(change.tx, wholeOrganization(organization.id), id);
      const terms = {
        principal: 730_000,
        termRatePct: 20,
        frequency: 'daily',
        instalmentCount: 730,
      } as const;
      const entry = { kind: 'resplit', amount: 0, postings: [] } as const;
      await replaceSchedule(change, account, buildSchedule(terms, change.today), entry);
    },
  );
  await lender.moveTo(addDays('2027-01-15', 11));
  const mistake = await lender.pay(id, 500_000);
  await lender.pay(id, 3_000);
  await manager.post(`/payments/${mistake.id}/reverse`, { reason: 'Entered by mistake' });

  const standing = { daysOverdue: 8, overdueAmount: 9_000, dueToday: 1_200, dueThisWeek: 8_400 };
  for (const [filter, amount] of Object.entries({ overdue: 9_000, due_today: 1_200, due_week: 8_400 })) {
    expect(await manager.get(`/accounts?filter=${filter}`)).toMatchObject({
      items: [{ id, ...standing }],
      totals: { count: 1, amount },
    });
  }
  const kept = await lender.demo.context.store.db.selectFrom('pastInstalments').select('dueDate').execute();
  expect(kept).toHaveLength(4);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('a statement and an account page read during payments agree with their own balance', async () => {
  const lender = await startLender();
  const { id } = await lender.lend();
  for (let round = 0; round < 15; round++) {
    const [, statement, page] = await Promise.all([
      lender.pay(id, 100),
      lender.manager.get(`/accounts/${id}/statement`),
      lender.manager.get(`/accounts/${id}`),
      lender.pay(id, 100),
    ]);
    expect(statement.lines.at(-1)?.balance ?? statement.startingBalance).toBe(statement.account.balance);
    expect(page.instalments[0].amountPaid).toBe(page.totalDue - page.balance);
    expect(page.payments).toHaveLength(page.instalments[0].amountPaid / 100);
  }
});
