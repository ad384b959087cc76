import { allocate, buildSchedule, type Day, oldestUnpaid, totalDueOf } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import type { Row, Tables } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { statusAt } from './balance';

type Lent = Pick<
  Row<'applications'>,
  'id' | 'orgId' | 'branchId' | 'clientId' | 'product' | 'principal' | 'termMonths' | 'monthlyRatePct'
>;

function accountOf(change: Change, application: Lent): Insertable<Tables['accounts']> {
  const { id, orgId, branchId, clientId, product, principal, termMonths, monthlyRatePct } = application;
  const totalDue = totalDueOf(application);
  return {
    id: newId(),
    orgId,
    branchId,
    clientId,
    applicationId: id,
    product,
    principal,
    termMonths,
    monthlyRatePct,
    totalDue,
    balance: totalDue,
    status: 'active',
    disbursedBranchId: branchId,
    createdAt: change.now,
  };
}

/** The account awaits its payout: it has no due dates and takes no payments until `startAccount`. */
export async function createAccount(
  change: Change,
  application: Lent,
  id = newId(),
): Promise<Row<'accounts'>> {
  const account = await change.tx
    .insertInto('accounts')
    .values({ ...accountOf(change, application), id })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { principal, totalDue } = account;
  await recordAudit(change, {
    entity: 'account',
    entityId: id,
    action: 'created',
    after: { principal, totalDue },
  });
  return account;
}

/** The money or the goods have reached the client, so the schedule runs from today. */
export async function startAccount(change: Change, account: Row<'accounts'>): Promise<Row<'accounts'>> {
  const { tx, now, today } = change;
  const instalments = allocate(buildSchedule(account, today), 0);
  await tx
    .insertInto('instalments')
    .values(instalments.map((instalment) => ({ ...instalment, accountNumber: account.number })))
    .execute();
  const edits = {
    disbursedAt: now,
    disbursedOn: today,
    bookedOn: today,
    oldestUnpaidDue: oldestUnpaid(instalments)?.dueDate ?? null,
  };
  await tx.updateTable('accounts').set(edits).where('number', '=', account.number).execute();
  await recordAudit(change, {
    entity: 'account',
    entityId: account.id,
    action: 'disbursed',
    after: { disbursedOn: today, balance: account.balance },
  });
  return { ...account, ...edits };
}

/** The payout came back before anything was paid in, so the account awaits its payout again and nothing falls due. */
export async function suspendAccount(
  change: Change,
  account: Row<'accounts'>,
  reason: string,
): Promise<void> {
  const { tx } = change;
  await tx.deleteFrom('instalments').where('accountNumber', '=', account.number).execute();
  await tx
    .updateTable('accounts')
    .set({ disbursedAt: null, disbursedOn: null, bookedOn: null, oldestUnpaidDue: null })
    .where('number', '=', account.number)
    .execute();
  await recordAudit(change, {
    entity: 'account',
    entityId: account.id,
    action: 'disbursement_reversed',
    reason,
    before: { disbursedOn: account.disbursedOn },
    after: { disbursedOn: null },
  });
}

/** Closes an account that was never paid out. */
export async function cancelAccount(change: Change, account: Row<'accounts'>, reason: string): Promise<void> {
  await change.tx
    .updateTable('accounts')
    .set({ status: 'closed', balance: 0, cancelledAt: change.now })
    .where('number', '=', account.number)
    .execute();
  await recordAudit(change, {
    entity: 'account',
    entityId: account.id,
    action: 'cancelled',
    reason,
    before: { balance: account.balance },
    after: { balance: 0 },
  });
}

interface ImportedLoan {
  application: Lent;
  loanNo: string;
  disbursedOn: Day;
  paidToDate: number;
}

/** Opens accounts on their original dates, each with one opening entry for what was already paid. */
export async function openImportedAccounts(change: Change, loans: readonly ImportedLoan[]): Promise<void> {
  const { tx, now, today } = change;
  const opened = loans.map(({ application, loanNo, disbursedOn, paidToDate }) => {
    const instalments = allocate(buildSchedule(application, disbursedOn), paidToDate);
    const fresh = accountOf(change, application);
    const balance = fresh.totalDue - paidToDate;
    const account = Object.assign(fresh, {
      loanNo,
      balance,
      status: statusAt(balance, { defaultedAt: null }),
      // Only the day is known. Noon in UTC falls on that day almost everywhere.
      disbursedAt: `${disbursedOn}T12:00:00.000Z`,
      disbursedOn,
      bookedOn: today,
      oldestUnpaidDue: oldestUnpaid(instalments)?.dueDate ?? null,
    });
    return { account, instalments, paidToDate };
  });
  const inserted = await insertMany(
    tx,
    'accounts',
    opened.map(({ account }) => account),
  )
    .returning(['id', 'number'])
    .execute();
  const numbers = new Map(inserted.map(({ id, number }) => [id, number]));
  const numbered = opened.map((loan) => ({ accountNumber: numbers.get(loan.account.id) as number, ...loan }));

  await insertMany(
    tx,
    'instalments',
    numbered.flatMap(({ instalments, accountNumber }) =>
      instalments.map((row) => ({ accountNumber, ...row })),
    ),
  ).execute();
  await insertMany(
    tx,
    'ledger',
    numbered.map(({ account: { orgId, branchId }, accountNumber, paidToDate }) => ({
      orgId,
      branchId,
      accountNumber,
      kind: 'opening' as const,
      amount: paidToDate,
      day: today,
      createdAt: now,
    })),
  ).execute();
  await recordAudit(
    change,
    ...opened.map(({ account: { id, loanNo, totalDue, balance } }) => ({
      entity: 'account',
      entityId: id,
      action: 'imported',
      after: { loanNo, totalDue, balance },
    })),
  );
}
