import {
  addDays,
  type Day,
  daysOverdue,
  type ReportLoansQuery,
  type reportListRoutes,
  type RouteReply,
} from '@lending/core';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import { askedFor } from './asked';
import { ALWAYS, arrearsOn, type Condition, loanFits, openOn } from './owing';
import { withOwners } from './owners';

type Reply = RouteReply<typeof reportListRoutes.loans>;
type Totals = NonNullable<Reply['totals']>;

interface Loan extends Omit<Totals, 'count'> {
  number: number;
  due: Day | null;
}

const NO_LOANS: Totals = { count: 0, balance: 0, principal: 0, arrears: 0 };

function standingFits({ fromDays, toDays, defaulted }: ReportLoansQuery, day: Day): Condition {
  return sql`${fromDays ? sql`due <= ${addDays(day, -fromDays)}` : ALWAYS}
    and ${toDays === undefined ? ALWAYS : sql`(due is null or due >= ${addDays(day, -toDays)})`}
    and ${defaulted ? sql`defaulted` : ALWAYS}`;
}

export async function listReportLoans(
  context: Context,
  caller: Caller,
  query: ReportLoansQuery,
): Promise<Reply> {
  const { reader } = context.store;
  const { scope, today, range } = await askedFor(context, caller, query);
  const day = range.to;
  const owing = sql.join(openOn(scope, day, today, loanFits(query, day) ?? ALWAYS), sql` union all `);
  // Both the page and its totals read the loans, which are worked out once.
  const loans = reader.with(
    (cte) => cte('loans').materialized(),
    () => sql<Loan>`(
      select number, balance, principal, due, ${arrearsOn(day)} as arrears
      from (${owing}) as owing where ${standingFits(query, day)})`,
  );
  const withTotals = loans
    .selectFrom('loans')
    .crossJoin(
      sql<Record<`${keyof Totals}Total`, number>>`(
      select count(*) as "countTotal", sum(balance) as "balanceTotal", sum(principal) as "principalTotal",
        sum(arrears) as "arrearsTotal" from loans)`.as('totals'),
    )
    .selectAll();
  const page = await readPage(withTotals, query, { number: 'int' }, 'asc');
  const [first] = page.items;
  const totals = first
    ? {
        count: first.countTotal,
        balance: first.balanceTotal,
        principal: first.principalTotal,
        arrears: first.arrearsTotal,
      }
    : NO_LOANS;
  return {
    ...mapPage(await withOwners(reader, page), (loan) => ({
      ...loan,
      daysOverdue: daysOverdue(loan.due, day),
    })),
    totals: query.cursor ? undefined : totals,
  };
}
