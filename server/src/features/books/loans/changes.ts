import { accountNoOf, type Day, type DueInstalment, type LoanChangeKind, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { queueSms } from '../../base/sms/outbox';
import { type AccountEntry, lockAccount, type LockedAccount, type Posted, postToAccount } from './balance';
import { catchUpPenalties } from './penalties';
import { replaceSchedule } from './schedule';

type Account = Row<'accounts'>;
export type ChangeRow = Row<'loanChanges'>;

/** A request's body. Whatever else it holds is kept, to tell a repeat from another use of its id. */
export interface Asked {
  id?: string;
  reason?: string;
  seen?: { balance?: number };
}

function askedText({ id, seen, ...asked }: Asked): string {
  return JSON.stringify(asked, Object.keys(asked).sort());
}

/** Why nothing can be changed on this account now, or null. */
export function changeRefusal({ bookedOn, status, frozenOn }: Account): Refusal | null {
  if (status === 'closed') return new Refusal('conflict', 'This account is closed');
  if (!bookedOn) return new Refusal('conflict', 'This account has not been paid out yet');
  return frozenOn ? new Refusal('conflict', 'A top-up is on its way to settle this account') : null;
}

/**
 * How every manager's change begins: locks a running account, brings its penalties up to date, and checks it against
 * what was shown. Null where this very request was already carried out.
 */
export async function lockForChange(
  change: Change,
  scope: Scope,
  accountId: string,
  kind: LoanChangeKind,
  asked: Asked,
): Promise<LockedAccount | null> {
  const { tx } = change;
  const locked = await lockAccount(tx, scope, accountId);
  if (asked.id && (await findIdUse(tx, asked.id))) {
    const first = await tx
      .selectFrom('loanChanges')
      .selectAll()
      .where('id', '=', asked.id)
      .executeTakeFirst();
    if (first?.accountNumber === locked.number && first.kind === kind && first.asked === askedText(asked))
      return null;
    throw idReused();
  }
  const refusal = changeRefusal(locked);
  if (refusal) throw refusal;
  const account = await catchUpPenalties(change, locked);
  requireAsSeen(account, asked.seen);
  return account;
}

export interface NewChange {
  kind: LoanChangeKind;
  asked: Asked;
  /** Its one entry, whose `sourceId` becomes the change's id. */
  entry: Omit<AccountEntry, 'balanceChange' | 'paidChange' | 'sourceId'>;
  /** The whole schedule afterwards, paid parts included. Left out, it stays. */
  schedule?: readonly DueInstalment[];
  penaltiesChange?: number;
  /** Columns of the account to set. Undoing puts them back. */
  edits?: Partial<Account>;
  /** What undoing it will need. */
  details?: object;
  paymentId?: string;
  /** The client's SMS, given "account A-…" and the account as it is left. Left out, the caller tells them. */
  text?: (name: string, after: LockedAccount) => string;
}

export type Changed = Posted<LockedAccount> & { record: ChangeRow };

export function tellClient(change: Change, { phone, clientId }: LockedAccount, text: string): Promise<void> {
  return queueSms(change, { kind: 'receipt', phone, clientId, text });
}

/** The one way that a loan is changed: its entry, its record, the audit trail and the SMS. `undoChange` takes it back. */
export async function changeLoan(change: Change, account: LockedAccount, made: NewChange): Promise<Changed> {
  const { kind, asked, schedule, penaltiesChange = 0, edits = {}, details } = made;
  const { id = newId(), reason = null } = asked;
  const entry = { ...made.entry, sourceId: id };
  const posted = schedule
    ? await replaceSchedule(change, account, schedule, { ...entry, penaltiesChange }, edits)
    : await postToAccount(change, account, [{ ...entry, balanceChange: penaltiesChange }], edits);
  const edited = (Object.keys(edits) as (keyof Account)[]).filter((name) => name !== 'closedAs');
  const record: ChangeRow = {
    id,
    accountNumber: account.number,
    kind,
    day: posted.entry.day,
    entryNumber: posted.entry.number,
    balanceBefore: account.balance,
    balanceAfter: posted.account.balance,
    reason,
    asked: askedText(asked),
    editedFrom: JSON.stringify(Object.fromEntries(edited.map((name) => [name, account[name]]))),
    details: details ? JSON.stringify(details) : null,
    paymentId: made.paymentId ?? null,
    createdAt: change.now,
    undoneOn: null,
  };
  await change.tx.insertInto('loanChanges').values(record).execute();
  await recordAudit(change, {
    entity: 'loan_change',
    entityId: id,
    parentId: account.id,
    action: kind,
    reason,
    before: { balance: record.balanceBefore },
    after: { balance: record.balanceAfter },
  });
  if (made.text)
    await tellClient(change, account, made.text(`account ${accountNoOf(account.number)}`, posted.account));
  return { ...posted, record };
}

/** Oldest first. */
export function readChanges(db: Db, accountNumber: number): Promise<ChangeRow[]> {
  return db
    .selectFrom('loanChanges')
    .selectAll()
    .where('accountNumber', '=', accountNumber)
    .orderBy('entryNumber')
    .execute();
}

export async function markUndone(tx: Db, { id }: ChangeRow, undoneOn: Day): Promise<void> {
  await tx.updateTable('loanChanges').set({ undoneOn }).where('id', '=', id).execute();
}

/** These take nothing for granted about earlier payments. Any other change was worked out from them. */
const STAND_ALONE: readonly string[] = ['penalty', 'waiver', 'repossession'];

/** The latest standing change that was worked out from this entry, and must be undone before the entry can be. */
export async function changeRestingOn(
  db: Db,
  accountNumber: number,
  entry: Pick<Row<'journal'>, 'number'>,
): Promise<ChangeRow | undefined> {
  return (await readChanges(db, accountNumber)).findLast(
    ({ kind, entryNumber, undoneOn }) =>
      !undoneOn && entryNumber > entry.number && !STAND_ALONE.includes(kind),
  );
}
