import { addDays, type Day, type LoanFilter, RESCHEDULINGS, UNASSIGNED } from '@lending/core';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { clientInPortfolio, inScope, type Scope } from '../../../db/scope';
import { IS_RUNNING } from '../../books/loans/balance';

/**
 * Loans as they stood at the end of a day. Each query here gives the same columns: number, branchId, balance,
 * principal, due (the oldest unpaid date) and defaulted.
 */
export type Owing = RawBuilder<unknown>;
export type Condition = RawBuilder<SqlBool>;

export const ALWAYS: Condition = sql`1 = 1`;

/** Stops either engine from merging a query into the one around it, which would repeat its look-ups at each mention. */
const KEEP_APART = sql`limit ${sql.lit(Number.MAX_SAFE_INTEGER)} offset 0`;

const FIGURES_NOW = sql`balance, "principalBalance" as principal, "oldestUnpaidDue" as due`;

export function wasRescheduled(number: string, day: Day): Condition {
  return sql`${sql.ref(number)} in (
    select "accountNumber" from "loanChanges"
    where kind in (${sql.join(RESCHEDULINGS)}) and day <= ${day} and ("undoneOn" is null or "undoneOn" > ${day}))`;
}

export const LOAN_TYPE = sql<
  string | null
>`(select "loanTypeId" from applications where applications.id = accounts."applicationId")`;

/** On `accounts`: the parts of a filter that a scope does not hold. Null where there are none. */
export function loanFits({ loanTypeId, rescheduled }: LoanFilter, day: Day): Condition | null {
  const conditions = [
    ...(loanTypeId ? [sql`coalesce(${LOAN_TYPE}, ${sql.lit(UNASSIGNED)}) = ${loanTypeId}`] : []),
    ...(rescheduled ? [wasRescheduled('accounts.number', day)] : []),
  ];
  return conditions.length > 0 ? sql`${sql.join(conditions, sql` and `)}` : null;
}

export function openNow(scope: Scope, fits = ALWAYS): Owing {
  return sql`
    select number, "branchId", ${FIGURES_NOW}, status = 'defaulted' as defaulted
    from accounts
    where ${inScope(scope, 'accounts')} and ${IS_RUNNING} and ${fits}`;
}

/** Runs `read` on the instalments of `owing` as they were on `day`: the first schedule replaced after it, or the present one. */
export function inScheduleOn<T>(
  day: Day,
  read: (instalments: RawBuilder<unknown>) => RawBuilder<unknown>,
): RawBuilder<T> {
  const replacedBy = sql`
    select min("entryNumber") from "pastInstalments" where "accountNumber" = owing.number and "replacedOn" > ${day}`;
  const present = sql`instalments where "accountNumber" = owing.number`;
  const past = sql`"pastInstalments" where "accountNumber" = owing.number and "entryNumber" = (${replacedBy})`;
  return sql`case when (${replacedBy}) is null then (${read(present)}) else (${read(past)}) end`;
}

/** For a row named `owing`: what was unpaid of the instalments dated before `day`. */
export function arrearsOn(day: Day): RawBuilder<number> {
  const dueThrough = inScheduleOn(
    day,
    (rows) => sql`select max("dueThrough") from ${rows} and "dueDate" < ${day}`,
  );
  const paid = sql`(
    select cast(sum("paidChange") as bigint) from journal where "accountNumber" = owing.number and day <= ${day})`;
  return sql`case when owing.due < ${day} then ${dueThrough} - ${paid} else 0 end`;
}

/** The place among `bands` of a `due` date, as it was on `day`. Penalties alone have no due date. */
export function bandOn(day: Day, bands: readonly { fromDays: number }[]): RawBuilder<number> {
  const earlier = bands
    .slice(1)
    .map(({ fromDays }, index) => sql`when due > ${addDays(day, -fromDays)} then ${sql.lit(index)}`);
  return sql`case when due is null then 0 ${sql.join(earlier, sql` `)} else ${sql.lit(earlier.length)} end`;
}

function branchOn(day: Day): RawBuilder<string> {
  return sql`coalesce((
    select "fromBranchId" from "accountMoves" where "accountNumber" = accounts.number and day > ${day}
    order by day, number limit 1
  ), accounts."branchId")`;
}

function inScopeOn(scope: Scope, day: Day): Condition {
  const branches = scope.branchIds && sql`${branchOn(day)} in (${sql.join([null, ...scope.branchIds])})`;
  return sql`accounts."orgId" = ${scope.orgId} and ${branches ?? ALWAYS} and ${clientInPortfolio(scope, 'accounts.clientId')}`;
}

function defaultedOn(day: Day): Condition {
  return sql`number in (
    select "accountNumber" from "defaultPeriods" where "fromDay" <= ${day} and ("clearedOn" is null or "clearedOn" > ${day}))`;
}

/** From their entries, with what was `paid`, for the accounts that fit and had started. Those that had ended are there only with `ended`. */
export function rebuiltOn(scope: Scope, day: Day, fits: Condition, { ended = false } = {}): Owing {
  const due = inScheduleOn(
    day,
    (rows) => sql`select "dueDate" from ${rows} and "dueThrough" > owing.paid order by seq limit 1`,
  );
  const total = (column: string): RawBuilder<number> => sql`cast(sum(${sql.ref(column)}) as bigint)`;
  const branch = sql`(select ${branchOn(day)} from accounts where accounts.number = owing.number)`;
  return sql`
    select number, ${branch} as "branchId", balance, principal, paid, ${due} as due, ${defaultedOn(day)} as defaulted
    from (
      select "accountNumber" as number, ${total('balanceChange')} as balance,
        ${total('principalChange')} as principal, ${total('paidChange')} as paid
      from journal
      where "accountNumber" in (select number from accounts where ${fits} and ${inScopeOn(scope, day)}) and day <= ${day}
      group by "accountNumber"
      having ${ended ? ALWAYS : sql`sum("balanceChange") > 0`}
    ) as owing
    ${KEEP_APART}`;
}

/**
 * The loans that were open at the end of `day`, in parts that can be read side by side. An account with no entry
 * since then stands as it did, so only the others are worked out from their entries.
 */
export function openOn(scope: Scope, day: Day, today: Day, fits = ALWAYS): Owing[] {
  if (day >= today) return [openNow(scope, fits)];
  // The `+ 0` keeps either engine from walking the whole journal in the order of its numbers.
  const later = sql`with later as materialized (
    select coalesce(min(number + 0), ${sql.lit(Number.MAX_SAFE_INTEGER)}) as first from journal
    where "orgId" = ${scope.orgId} and day > ${day})`;
  const unchanged = sql<SqlBool>`"lastEntry" < (select first from later)`;
  return [0, 1].map((half) => {
    const mine = sql<SqlBool>`accounts.number % 2 = ${sql.lit(half)} and ${fits}`;
    return sql`select * from (
      ${later}
      select number, ${branchOn(day)} as "branchId", ${FIGURES_NOW}, ${defaultedOn(day)} as defaulted
      from accounts
      where ${mine} and ${unchanged} and ${IS_RUNNING} and ${inScopeOn(scope, day)}
      union all
      select number, "branchId", balance, principal, due, defaulted
      from (${rebuiltOn(scope, day, sql`${mine} and not ${unchanged}`)}) as rebuilt
    ) as half`;
  });
}
