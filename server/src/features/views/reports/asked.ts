import { type Day, fieldRefusal, type ReportRange } from '@lending/core';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { inBranches, type Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { narrowScope } from '../../people/portfolios/queries';
import type { DayRange } from '../collections/queries';

/** What a report's query comes to. */
export interface Asked {
  scope: Scope;
  today: Day;
  /** From the beginning and through today, unless the query is narrower. */
  range: DayRange;
}

export async function askedFor(context: Context, caller: Caller, query: ReportRange): Promise<Asked> {
  const { from = '', to } = query;
  const today = todayOf(context, caller);
  if (from > today) throw fieldRefusal('from', 'The first day cannot be after today');
  const scope = await narrowScope(context.store.db, caller.scope, query);
  return { scope, today, range: { from, to: to && to < today ? to : today } };
}

/** The day of the latest import of loans that came after `day` and stands. */
export async function importAfter(db: Db, scope: Scope, day: Day): Promise<Day | null> {
  const { rows } = await sql<{ day: Day }>`
    select day from postings
    where "orgId" = ${scope.orgId} and book = 'opening' and day > ${day} and ${inBranches(scope, 'branchId')}
      and exists (
        select 1 from journal join accounts on accounts.number = "accountNumber"
        where journal.number = "entryNumber" and kind = 'import' and "cancelledAt" is null)
    order by day desc limit 1`.execute(db);
  return rows[0]?.day ?? null;
}
