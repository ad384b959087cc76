import { addDays, type Day, OVERDUE_BANDS } from '@lending/core';
import { type RawBuilder, sql } from 'kysely';
import { inBranches, inScope, type Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { IS_RUNNING } from '../../books/loans/balance';

/** Stops either engine from merging a query into the one around it, which would repeat its look-ups at each mention. */
const KEEP_APART = sql`limit ${sql.lit(Number.MAX_SAFE_INTEGER)} offset 0`;

/** Each open account's branch, balance, oldest unpaid due date and whether it is in default, as they stand. */
function openNow(scope: Scope): RawBuilder<unknown> {
  return sql`
    select "branchId", balance, "oldestUnpaidDue" as due, status = 'defaulted' as defaulted
    from accounts
    where ${inScope(scope, 'accounts')} and ${IS_RUNNING}`;
}

/** The oldest instalment that `past.paid` left unpaid, in the schedule that held on `day`. */
function dueOn(day: Day): RawBuilder<Day | null> {
  const oldestIn = (table: string): RawBuilder<unknown> =>
    sql`select "dueDate" from ${sql.id(table)} where "accountNumber" = past.number and "dueThrough" > past.paid`;
  const replacedBy = sql`
    select min("entryNumber") from "pastInstalments" where "accountNumber" = past.number and "replacedOn" > ${day}`;
  return sql`case when (${replacedBy}) is null then (${oldestIn('instalments')} order by seq limit 1)
    else (${oldestIn('pastInstalments')} and "entryNumber" = (${replacedBy}) order by seq limit 1) end`;
}

/** The same at the end of an earlier day, from the entries through that day and in the branch that it then had. */
function openOn(scope: Scope, day: Day, half: 0 | 1): RawBuilder<unknown> {
  return sql`
    with placed as (
      select number, coalesce((
        select "fromBranchId" from "accountMoves" where "accountNumber" = accounts.number and day > ${day}
        order by day, number limit 1
      ), "branchId") as "branchId"
      from accounts
      where "orgId" = ${scope.orgId} and number % 2 = ${sql.lit(half)}
      ${KEEP_APART}
    ), past as (
      select "accountNumber" as number, cast(sum("balanceChange") as bigint) as balance, cast(sum("paidChange") as bigint) as paid
      from journal
      where "accountNumber" in (select number from placed where ${inBranches(scope, 'branchId')}) and day <= ${day}
      group by "accountNumber"
      having sum("balanceChange") > 0
    )
    select "branchId", balance, ${dueOn(day)} as due,
      number in (
        select "accountNumber" from "defaultPeriods" where "fromDay" <= ${day} and ("clearedOn" is null or "clearedOn" > ${day})
      ) as defaulted
    from past join placed using (number)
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

/** The place in `OVERDUE_BANDS` of a `due` date, as it was on `day`. Penalties alone have no due date. */
function bandOn(day: Day): RawBuilder<number> {
  const bands = OVERDUE_BANDS.map(
    ({ fromDays }, index) => sql`when due > ${addDays(day, -fromDays)} then ${sql.lit(index)}`,
  );
  return sql`case when due is null then 0 ${sql.join(bands, sql` `)} else ${sql.lit(bands.length)} end`;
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
  // Looking back reads every account's entries, so two connections share the work.
  const halves = ([0, 1] as const).map((half) => addUp(openOn(scope, day, half), bandOn(day)));
  return (await Promise.all(halves)).flat();
}

/** Today's, with the branches together. Added up for each due date, they are read in an index's order and need no sorting. */
export async function positionsNow(db: Db, scope: Scope, today: Day): Promise<Position[]> {
  const { rows } = await sql<Position>`
    select ${bandOn(today)} as band, ${TOTALS} from (${openNow(scope)}) as owing group by due`.execute(db);
  return rows;
}
