import assert from 'node:assert';
import { buildSchedule, credit, type Day, debit, type ScheduledInstalment, totalDueOf } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import type { Row, Tables } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { takeNumbers } from '../../base/numbers/runs';
import { concludeAgreement } from '../agreements/particulars';
import { mirrorOf } from '../journal/post';
import { readStandingEntries } from '../journal/queries';
import { postStrayPayout } from '../journal/stray-payouts';
import { editAccount, type LockedAccount } from './balance';
import { replaceSchedule } from './schedule';
import { loanTermsOf, type StoredTerms, storedTerms } from './terms';

type Account = Row<'accounts'>;

export type Lent = StoredTerms &
  Pick<Row<'applications'>, 'id' | 'orgId' | 'branchId' | 'clientId' | 'product'>;

export type StartedAccount = LockedAccount & { firstInstalment: ScheduledInstalment };

export function accountOf(
  change: Change,
  application: Lent,
  schedule: readonly ScheduledInstalment[],
): Insertable<Tables['accounts']> {
  const { id, orgId, branchId, clientId, product, principal } = application;
  const totalDue = totalDueOf(schedule);
  return {
    id: newId(),
    orgId,
    branchId,
    clientId,
    applicationId: id,
    product,
    ...storedTerms(loanTermsOf(application)),
    totalDue,
    balance: totalDue,
    principalBalance: principal,
    status: 'active',
    disbursedBranchId: branchId,
    createdAt: change.now,
  };
}

/** The account awaits its payout: it has no due dates, takes no payments and is in no book until `startAccount`. */
export async function createAccount(change: Change, application: Lent, id = newId()): Promise<Account> {
  const [number] = await takeNumbers(change, 'accounts', 1);
  const account = await change.tx
    .insertInto('accounts')
    .values({
      ...accountOf(change, application, buildSchedule(loanTermsOf(application), change.today)),
      id,
      number,
    })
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

/** The payout, or with none the goods, has reached the client, so the schedule runs from that day. */
export async function startAccount(
  change: Change,
  account: LockedAccount,
  payout: Pick<Row<'payouts'>, 'id' | 'channel' | 'fee' | 'refinanced' | 'gross'> | null,
  day: Day,
): Promise<StartedAccount> {
  const { principal } = account;
  const schedule = buildSchedule(loanTermsOf(account), day);
  // What settles an earlier loan is the client's until that loan's own entry takes it, in the same change.
  const credits = payout
    ? [credit('fees', payout.fee), credit('held', payout.refinanced), credit(payout.channel, payout.gross)]
    : [credit('sales', principal)];
  const [firstInstalment] = schedule;
  assert(firstInstalment && !account.bookedOn, 'an account starts once, with something to pay');
  const { account: started } = await replaceSchedule(
    change,
    account,
    schedule,
    {
      kind: payout ? 'payout' : 'hand_over',
      branchId: account.disbursedBranchId,
      amount: principal - (payout?.refinanced ?? 0),
      happenedOn: day,
      sourceId: payout?.id,
      postings: [debit('loans', principal), ...credits],
    },
    { disbursedAt: change.now, disbursedOn: day, bookedOn: day },
  );
  await recordAudit(change, {
    entity: 'account',
    entityId: account.id,
    action: 'disbursed',
    after: { disbursedOn: day, balance: started.balance },
  });
  await concludeAgreement(change, started);
  return { ...started, firstInstalment };
}

/** The payout came back before anything was paid in, so the account awaits its payout again and nothing falls due. */
export async function suspendAccount(change: Change, account: Account, reason: string): Promise<void> {
  const { tx, today } = change;
  const [payout] = await readStandingEntries(tx, { accountNumber: account.number, kind: 'payout' });
  assert(payout, 'a payout started the account');
  const mirror = await mirrorOf(change, payout, { kind: 'payout_returned', happenedOn: today });
  const { account: emptied } = await replaceSchedule(change, account, [], mirror);
  // Where a second arrival had taken that payout's place, its return was posted already.
  const mirrored = await tx
    .selectFrom('payouts')
    .selectAll()
    .where('id', '=', payout.sourceId)
    .executeTakeFirstOrThrow();
  await postStrayPayout(change, mirrored, account.branchId, 'back');
  const { totalDue, principal } = account;
  await editAccount(tx, emptied, {
    totalDue,
    balance: totalDue,
    principalBalance: principal,
    status: 'active',
    closedAs: null,
    disbursedAt: null,
    disbursedOn: null,
    bookedOn: null,
  });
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
export async function cancelAccount(change: Change, account: Account, reason: string): Promise<void> {
  assert(!account.bookedOn, 'the account is in no book');
  await editAccount(change.tx, account, {
    status: 'closed',
    closedAs: 'cancelled',
    balance: 0,
    principalBalance: 0,
    cancelledAt: change.now,
  });
  await recordAudit(change, {
    entity: 'account',
    entityId: account.id,
    action: 'cancelled',
    reason,
    before: { balance: account.balance },
    after: { balance: 0 },
  });
}
