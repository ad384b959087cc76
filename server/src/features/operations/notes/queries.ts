import type { Day, Note, Page, PageQuery } from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import type { Db, Row, Tables } from '../../../db/tables';

/**
 * The payments that count towards a note's promise: those made after it and by its day. On the note's own day, cash from
 * the queue is after it if it arrived after it, and any other payment if it was recorded after it was written.
 */
const COUNTED = sql`from payments
  where payments."accountId" = note."accountId" and payments."countedAt" is not null and payments.status <> 'failed'
    and payments."paidOn" >= note."notedOn" and payments."paidOn" <= note."promisedBy"
    and (payments."paidOn" > note."notedOn" or payments.number > note."afterPayment"
      or (not payments."recordedOffline" and payments."countedAt" > note."createdAt"))`;

const PAID = sql<number>`(
  select cast(coalesce(sum(payments.amount - payments.shares - payments.deposits - payments.savings), 0) as bigint) ${COUNTED})`;

/** Paying the account off keeps any promise. */
const LEFT = sql<number>`case when exists (select 1 ${COUNTED} and payments."balanceAfter" = 0) then 0
  else note."promisedAmount" - ${PAID} end`;

/** For a query of `accounts`: the latest promise's day, followed by what is left of it. */
export const LATEST_PROMISE = sql<string | null>`(
  select note."promisedBy" || (${LEFT}) from "accountNotes" as note
  where note."accountId" = accounts.id and note."promisedBy" is not null order by note.number desc limit 1)`;

type NoteRow = Row<'accountNotes'> & { writtenByName: string; paid: number; unpaid: number | null };

function selectNotes(
  db: Db,
): SelectQueryBuilder<Tables & { note: Tables['accountNotes'] }, 'note' | 'staff', NoteRow> {
  return db
    .selectFrom('accountNotes as note')
    .innerJoin('staff', 'staff.id', 'note.writtenBy')
    .selectAll('note')
    .select(['staff.name as writtenByName', PAID.as('paid'), LEFT.as('unpaid')]);
}

/** A promise's standing is never stored, so a late, back-dated or reversed payment changes it by itself. */
function present(
  { promisedAmount: amount, promisedBy: by, paid, unpaid, ...note }: NoteRow,
  today: Day,
): Note {
  if (amount === null || by === null) return { ...note, promise: null };
  const unkept = by < today ? 'broken' : 'open';
  return { ...note, promise: { amount, by, paid, status: (unpaid ?? 0) > 0 ? unkept : 'kept' } };
}

export async function readNote(db: Db, id: string, today: Day): Promise<Note> {
  return present(await selectNotes(db).where('note.id', '=', id).executeTakeFirstOrThrow(), today);
}

export async function listNotes(db: Db, accountId: string, page: PageQuery, today: Day): Promise<Page<Note>> {
  const notes = selectNotes(db).where('note.accountId', '=', accountId);
  return mapPage(await readPage(notes, page, { 'note.number': 'int' }, 'desc'), (row) => present(row, today));
}
