import {
  type ReportInstalment,
  type ReportInstalmentsQuery,
  type reportListRoutes,
  type RouteReply,
} from '@lending/core';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { DayRange } from '../collections/queries';
import { askedFor } from './asked';
import { ALWAYS, type Condition, loanFits } from './owing';
import { withOwners } from './owners';

/** Worded as the index of unpaid instalments is. */
export const UNPAID: Condition = sql`"amountPaid" < "amountDue"`;

/** The instalments dated in `range`, each with its account. A cross join keeps SQLite to this order of tables. */
export function fromInstalments(scope: Scope, { from, to }: DayRange): RawBuilder<unknown> {
  return sql`from instalments cross join accounts
    where "dueDate" >= ${from} and "dueDate" <= ${to}
      and accounts.number = "accountNumber" and ${inScope(scope, 'accounts')}`;
}

type Due = Pick<ReportInstalment, 'seq' | 'dueDate' | 'amountDue' | 'amountPaid'> & { number: number };

export async function listReportInstalments(
  context: Context,
  caller: Caller,
  { from, to, unpaid, ...query }: ReportInstalmentsQuery,
): Promise<RouteReply<typeof reportListRoutes.instalments>> {
  const { reader } = context.store;
  const { scope, today } = await askedFor(context, caller, query);
  // An imported loan's earlier instalments fell due before it was in the reports.
  const due = sql<Due>`(
    select "accountNumber" as number, seq, "dueDate", "amountDue", "amountPaid"
    ${fromInstalments(scope, { from: from ?? today, to: to ?? today })} and "dueDate" >= "bookedOn"
      and ${unpaid ? UNPAID : ALWAYS} and ${loanFits(query, today) ?? ALWAYS})`;
  const rows = reader.selectFrom(due.as('due'));
  const sumOf = (column: string): RawBuilder<number> => sql`coalesce(sum(${sql.ref(column)}), 0)`;
  const [page, totals] = await Promise.all([
    readPage(rows.selectAll(), query, { dueDate: 'text', number: 'int', seq: 'int' }, 'asc'),
    query.cursor
      ? undefined
      : rows
          .select([sumOf('amountDue').as('amountDue'), sumOf('amountPaid').as('amountPaid')])
          .executeTakeFirst(),
  ]);
  return { ...(await withOwners(reader, page)), totals };
}
