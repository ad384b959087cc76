import { dayIn, fieldsRefusal, type NewNote, type Note, noteProblems } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { differences } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import { lockAccount } from '../../books/loans/balance';
import { readNote } from './queries';

/** A note is never changed and names its writer, so it is its own record and has no audit entry. */
export async function addNote(
  change: Change,
  caller: Caller,
  accountId: string,
  body: NewNote,
): Promise<Note> {
  const { tx, now, today, organization } = change;
  const account = await lockAccount(tx, caller.scope, accountId);
  const { id, text, promisedAmount = null, promisedBy = null } = body;
  const details = { accountId: account.id, text, promisedAmount, promisedBy };
  const first = await tx.selectFrom('accountNotes').selectAll().where('id', '=', id).executeTakeFirst();
  if (first && differences(first, details)) throw idReused();
  if (first) return readNote(tx, id, today);

  // A phone's clock may be wrong, but the note was written while the account existed.
  const claimed = new Date(body.writtenAt ?? now).toISOString();
  const [, createdAt = now] = [account.createdAt, claimed, now].sort();
  const notedOn = dayIn(new Date(createdAt), organization.timezone);
  const problems = noteProblems(body, notedOn);
  if (Object.keys(problems).length > 0) throw fieldsRefusal(problems);
  const { afterPayment } = await tx
    .selectFrom('payments')
    .select(({ fn }) => fn.max<number | null>('number').as('afterPayment'))
    .where('accountId', '=', account.id)
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('accountNotes')
    .values({
      ...details,
      id,
      orgId: organization.id,
      notedOn,
      afterPayment: afterPayment ?? 0,
      writtenBy: caller.id,
      createdAt,
    })
    .execute();
  return readNote(tx, id, today);
}
