import { addDays, type Day, OVERDUE_BANDS } from '@lending/core';
import { type RawBuilder, sql } from 'kysely';
import { inBranches, inScope, type Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { dayKey, oldestUnpaidKey } from '../../books/accounts/schedule-sql';
import type { DailyTotal, DayRange } from '../collections/queries';

export function disbursedByDay(db: Db, scope: Scope, { from, to }: DayRange): Promise<DailyTotal[]> {
  return db
    .selectFrom('accounts')
    .select(['disbursedOn as day', 'disbursedBranchId as branchId', sql<number>`sum(principal)`.as('amount')])
    .where('orgId', '=', scope.orgId)
    .where('loanNo', 'is', null)
    .where('disbursedOn', '>=', from)
    .where('disbursedOn', '<=', to)
    .where(inBranches(scope, 'disbursedBranchId'))
    .groupBy(['disbursedOn', 'disbursedBranchId'])
    .$narrowType<{ day: Day }>()
    .execute();
}

/** Stops either engine from merging a query into the one around it, which would repeat its look-ups at each mention. */
const KEEP_APART = sql`limit ${sql.lit(Number.MAX_SAFE_INTEGER)} offset 0`;

/** Each open account's branch, balance, oldest unpaid due date and whether it is in default, as they stand. */
function openNow(scope: Scope): RawBuilder<unknown> {
  return sql`
    select "branchId", balance, "oldestUnpaidDue" as due, status = 'defaulted' as defaulted
    from accounts
    where ${inScope(scope, 'accounts')} and "oldestUnpaidDue" is not null`;
}

/**
 * A payment that is reversed after `day` still counts on it. Money then entered again with a date up to `day`
 * is the same money, so this gives each such account's amount that the ledger holds twice on that day.
 */
function enteredTwice({ orgId }: Scope, day: Day): RawBuilder<unknown> {
  return sql`
    select undone."accountNumber",
      cast(case when sum(again.amount) < undone.amount then sum(again.amount) else undone.amount end as bigint) as amount
    from (
      select "accountNumber", min(number) as first, -sum(amount) as amount
      from ledger as reversal
      where kind = 'reversal' and "orgId" = ${orgId} and day > ${day} and exists (
        select 1 from ledger
        where "accountNumber" = reversal."accountNumber" and day <= ${day} and "paymentId" = reversal."paymentId"
      )
      group by "accountNumber"
    ) as undone cross join ledger as again
    where again."accountNumber" = undone."accountNumber" and again.day <= ${day} and again.number > undone.first
    group by undone."accountNumber", undone.amount`;
}

/** The same at the end of an earlier day, found by undoing the ledger entries dated after it. Its `due` is a `dayKey`. */
function openOn(scope: Scope, day: Day, half: 0 | 1): RawBuilder<unknown> {
  return sql`
    with twice as materialized (${enteredTwice(scope, day)}), past as materialized (
      select number, "branchId", "totalDue", "termMonths", "disbursedOn",
        "totalDue" - balance - coalesce((
          select cast(sum(amount) as bigint) from ledger where "accountNumber" = accounts.number and day > ${day}
        ), 0) - case when number in (select "accountNumber" from twice)
          then (select amount from twice where "accountNumber" = accounts.number) else 0
        end as paid
      from accounts
      where ${inScope(scope, 'accounts')} and "bookedOn" <= ${day} and number % 2 = ${sql.lit(half)}
    )
    select "branchId", "totalDue" - paid as balance, ${oldestUnpaidKey(sql`paid`)} as due,
      number in (
        select "accountNumber" from "defaultPeriods" where "fromDay" <= ${day} and ("clearedOn" is null or "clearedOn" > ${day})
      ) as defaulted
    from past
    where paid < "totalDue"
    ${KEEP_APART}`;
}

export interface Position {
  /** 0 for accounts that are not overdue, then the place in `OVERDUE_BANDS`, from 1. */
  band: number;
  count: number;
  balance: number;
  defaultedCount: number;
}

export type BranchPosition = Position & { branchId: string };

/** The place in `OVERDUE_BANDS` of a `due` date, as it was on `day`. */
function bandOn(day: Day, asDue: (day: Day) => Day | number = String): RawBuilder<number> {
  const bands = OVERDUE_BANDS.map(
    ({ fromDays }, index) => sql`when due > ${asDue(addDays(day, -fromDays))} then ${sql.lit(index)}`,
  );
  return sql`case ${sql.join(bands, sql` `)} else ${sql.lit(bands.length)} end`;
}

const TOTALS = sql`count(*) as count, sum(balance) as balance, count(*) filter (where defaulted) as "defaultedCount"`;

/** The open accounts at the end of `day`, by branch and by how long overdue. One pair of those may have two rows. */
export async function positionsOn(db: Db, scope: Scope, day: Day, today: Day): Promise<BranchPosition[]> {
  async function addUp(owing: RawBuilder<unknown>, band: RawBuilder<number>): Promise<BranchPosition[]> {
    const { rows } = await sql<BranchPosition>`
      select "branchId", ${band} as band, ${TOTALS} from (${owing}) as owing group by 1, 2`.execute(db);
    return rows;
  }
  if (day >= today) return addUp(openNow(scope), bandOn(day));
  // Looking back reads every account's ledger, so two connections share the work.
  const halves = ([0, 1] as const).map((half) => addUp(openOn(scope, day, half), bandOn(day, dayKey)));
  return (await Promise.all(halves)).flat();
}

/** Today's, with the branches together. Added up for each due date, they are read in an index's order and need no sorting. */
export async function positionsNow(db: Db, scope: Scope, today: Day): Promise<Position[]> {
  const { rows } = await sql<Position>`
    select ${bandOn(today)} as band, ${TOTALS} from (${openNow(scope)}) as owing group by due`.execute(db);
  return rows;
}
