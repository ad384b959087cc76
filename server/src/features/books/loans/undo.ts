import { type Day, type DueInstalment, type EntryKind, Refusal, totalDueOf } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { mirrorOf } from '../journal/post';
import { readStandingEntries } from '../journal/queries';
import { type LockedAccount, postToAccount } from './balance';
import { type ChangeRow, markUndone, readChanges } from './changes';
import { replaceSchedule } from './schedule';

type Account = Row<'accounts'>;

/** The schedule that this change replaced. Empty where it replaced none. */
export async function readReplacedSchedule(db: Db, record: ChangeRow): Promise<DueInstalment[]> {
  const rows = await db
    .selectFrom('pastInstalments')
    .select(['seq', 'dueDate', 'principalDue', 'interestDue', 'interestCarried'])
    .where('accountNumber', '=', record.accountNumber)
    .where('entryNumber', '=', record.entryNumber)
    .orderBy('seq')
    .execute();
  return rows.map((row) => ({ ...row, amountDue: row.principalDue + row.interestDue }));
}

/** Why this standing change cannot be undone now, or null. Penalties by rule are no obstacle, since they are worked out again. */
export async function undoRefusal(db: Db, account: Account, record: ChangeRow): Promise<Refusal | null> {
  const refuse = (message: string): Refusal => new Refusal('conflict', message);
  if (record.paymentId) return refuse('This came with a payment. Reversing that payment undoes it.');
  if (record.kind === 'top_up') return refuse('A top-up is undone by cancelling the new loan');
  if (record.kind === 'cancel' && (JSON.parse(record.details ?? '{}') as { final?: boolean }).final) {
    return refuse('Cancelling it also undid a deposit or a top-up. Disburse its application again instead.');
  }
  if (account.frozenOn) return refuse('A top-up is on its way to settle this account');
  const later = ({ entryNumber, undoneOn }: ChangeRow): boolean =>
    !undoneOn && entryNumber > record.entryNumber;
  if ((await readChanges(db, account.number)).some(later)) {
    return refuse('The loan has been changed again since. Undo the later change first.');
  }
  const entries = await readStandingEntries(db, { accountNumber: account.number });
  const fromPots = entries.some(
    ({ number, kind, paymentId }) =>
      number > record.entryNumber && !paymentId && (kind === 'pot_applied' || kind === 'recovery'),
  );
  if (fromPots) return refuse("A member's savings have been paid to this account since");
  const paid = entries.some(
    ({ number, paymentId, amount, paidChange }) =>
      number > record.entryNumber && paymentId && (amount || paidChange),
  );
  return paid ? refuse('Money has been paid on this account since. Reverse that payment first.') : null;
}

interface Undoing {
  reason: string;
  /** Of the mirror, where the change's own entry counts toward a total. */
  kind?: EntryKind;
  happenedOn?: Day;
}

/** Mirrors the change's entry, and puts back the schedule and the columns that it replaced. The caller tells the client. */
export async function undoChange(
  change: Change,
  account: LockedAccount,
  record: ChangeRow,
  { reason, kind = 'change_undone', happenedOn = change.today }: Undoing,
): Promise<LockedAccount> {
  const { tx } = change;
  const entry = await tx
    .selectFrom('journal')
    .selectAll()
    .where('number', '=', record.entryNumber)
    .executeTakeFirstOrThrow();
  const mirror = await mirrorOf(change, entry, { kind, happenedOn });
  const edits = JSON.parse(record.editedFrom) as Partial<Account>;
  const schedule = await readReplacedSchedule(tx, record);
  const penaltiesChange = -entry.balanceChange - (totalDueOf(schedule) - account.totalDue);
  const posted =
    schedule.length > 0
      ? await replaceSchedule(change, account, schedule, { ...mirror, penaltiesChange }, edits)
      : await postToAccount(change, account, [mirror], edits);
  await markUndone(tx, record, posted.entry.day);
  await recordAudit(change, {
    entity: 'loan_change',
    entityId: record.id,
    parentId: account.id,
    action: 'undone',
    reason,
    before: { balance: account.balance },
    after: { balance: posted.account.balance },
  });
  return posted.account;
}
