import { addDays, type Day, endOfMonth } from '@lending/core';
import { type RawBuilder, sql } from 'kysely';

// Instalments but the last are equal and a month apart, so a schedule follows from its account's own row.
// Adding up a whole book that way is several times faster than reading its instalments.

const KEYS_IN_MONTH = 32;
const EACH = sql`("totalDue" / "termMonths")`;

const started = (from: number, length: number): RawBuilder<number> =>
  sql`cast(substr("disbursedOn", ${sql.lit(from)}, ${sql.lit(length)}) as integer)`;

/** A number for when instalment `seq` falls due. It is due by a day if this is at most that day's `dayKey`. */
function dueKey(seq: RawBuilder<number>): RawBuilder<number> {
  return sql`((${started(1, 4)} * 12 + ${started(6, 2)} + ${seq}) * ${sql.lit(KEYS_IN_MONTH)} + ${started(9, 2)})`;
}

export function dayKey(day: Day): number {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  // By a month's last day its instalment has fallen due, whichever day the account started on.
  return (year * 12 + month) * KEYS_IN_MONTH + (day === endOfMonth(day) ? 31 : date);
}

/** The key of the oldest instalment that `paid` does not cover. */
export function oldestUnpaidKey(paid: RawBuilder<number>): RawBuilder<number> {
  return dueKey(
    sql`case when ${paid} >= ${EACH} * ("termMonths" - 1) then "termMonths" else ${paid} / ${EACH} + 1 end`,
  );
}

/** What an account in arrears has overdue. */
export function overdueAmount(today: Day): RawBuilder<number> {
  const fallenDue = sql`((cast(${dayKey(addDays(today, -1))} as integer) - ${dueKey(sql.lit(0))}) / ${sql.lit(KEYS_IN_MONTH)})`;
  return sql`balance - case when ${fallenDue} >= "termMonths" then 0 else "totalDue" - ${fallenDue} * ${EACH} end`;
}
