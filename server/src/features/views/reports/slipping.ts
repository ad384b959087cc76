import {
  addDays,
  type Coming,
  type Day,
  kindsCountedAs,
  PAR_DAYS,
  type ReportFilter,
  sharePct,
  type Slipping,
  type SlippingBy,
  type SlippingFigures,
  type SlippingQuery,
  startOfMonth,
  UNASSIGNED,
  WEEKS_AHEAD,
} from '@lending/core';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { inBranches, inScope } from '../../../db/scope';
import { IS_RUNNING } from '../../books/loans/balance';
import { type Asked, askedFor, importAfter } from './asked';
import { fromInstalments, UNPAID } from './instalments';
import { namesOf } from './names';
import { type Condition, LOAN_TYPE, wasRescheduled } from './owing';
import { total } from './standing';

type Sums = Record<
  'due' | 'dueUnpaid' | 'collected' | 'openCount' | 'outstanding' | 'arrears' | 'atRisk',
  number
>;
type SumRow = Sums & { id: string | null; rescheduled: number };

const NO_SUMS: Sums = {
  due: 0,
  dueUnpaid: 0,
  collected: 0,
  openCount: 0,
  outstanding: 0,
  arrears: 0,
  atRisk: 0,
};

const ofClient = (column: string): RawBuilder<unknown> =>
  sql`(select ${sql.ref(column)} from clients where clients.id = accounts."clientId")`;

const KEYS: Record<SlippingBy, { key: RawBuilder<unknown>; none: string }> = {
  officer: { key: ofClient('officerId'), none: 'No officer' },
  group: { key: ofClient('groupId'), none: 'No group' },
  loanType: { key: LOAN_TYPE, none: 'No loan type' },
  branch: { key: sql`accounts."branchId"`, none: 'No branch' },
};

const sumWhere = (amount: RawBuilder<unknown>, condition: Condition): RawBuilder<number> =>
  sql`coalesce(sum(${amount}) filter (where ${condition}), 0)`;

/** Each gives some of the sums, for each key. */
function queriesOf({ scope, today, range }: Asked, by: SlippingBy): RawBuilder<Partial<SumRow>>[] {
  const keyed = (key = KEYS[by].key): RawBuilder<unknown> =>
    sql`${key} as id, case when ${wasRescheduled('accounts.number', today)} then 1 else 0 end as rescheduled`;
  const left = sql`"amountDue" - "amountPaid"`;
  return [
    sql`select ${keyed()}, count(*) as "openCount", sum(balance) as outstanding,
        ${sumWhere(sql`balance`, sql`"oldestUnpaidDue" < ${addDays(today, -PAR_DAYS)}`)} as "atRisk"
      from accounts where ${inScope(scope, 'accounts')} and ${IS_RUNNING} group by 1, 2`,
    sql`select ${keyed()}, ${sumWhere(left, sql`"dueDate" < ${today}`)} as arrears,
        ${sumWhere(left, sql`"dueDate" >= ${range.from} and "dueDate" >= "bookedOn"`)} as "dueUnpaid"
      ${fromInstalments(scope, { from: '', to: today })} and ${UNPAID} group by 1, 2`,
    sql`select ${keyed()}, sum("amountDue") as due
      ${fromInstalments(scope, range)} and "dueDate" >= "bookedOn" group by 1, 2`,
    // Money stays with the branch that took it, as in the portfolio report.
    sql`select ${keyed(by === 'branch' ? sql`journal."branchId"` : undefined)}, sum(amount) as collected
      from journal cross join accounts
      where journal."orgId" = ${scope.orgId} and day >= ${range.from} and day <= ${today}
        and kind in (${sql.join(kindsCountedAs('collected'))}) and ${inBranches(scope, 'journal.branchId')}
        and accounts.number = journal."accountNumber" and ${inScope({ ...scope, branchIds: null }, 'accounts')}
      group by 1, 2`,
  ];
}

function figuresOf(rows: SumRow[]): SlippingFigures {
  const rescheduled = rows.filter((row) => row.rescheduled);
  const [due, outstanding, atRisk] = [total(rows, 'due'), total(rows, 'outstanding'), total(rows, 'atRisk')];
  const duePaid = due - total(rows, 'dueUnpaid');
  return {
    due,
    duePaid,
    duePaidPct: sharePct(duePaid, due),
    collected: total(rows, 'collected'),
    openCount: total(rows, 'openCount'),
    outstanding,
    arrears: total(rows, 'arrears'),
    atRisk,
    par30Pct: sharePct(atRisk, outstanding),
    rescheduledCount: total(rescheduled, 'openCount'),
    rescheduledBalance: total(rescheduled, 'outstanding'),
  };
}

export async function readSlipping(
  context: Context,
  caller: Caller,
  { by, ...query }: SlippingQuery,
): Promise<Slipping> {
  const { db, reader } = context.store;
  const asked = await askedFor(context, caller, {
    ...query,
    from: query.from ?? startOfMonth(todayOf(context, caller)),
  });
  const [results, importedOn, names] = await Promise.all([
    Promise.all(queriesOf(asked, by).map((sums) => sums.execute(reader))),
    importAfter(reader, asked.scope, asked.range.from),
    namesOf(db, asked.scope, by),
  ]);
  const rows = results.flatMap((result) =>
    result.rows.map((row) => ({ ...NO_SUMS, id: null, rescheduled: 0, ...row })),
  );
  const byKey = new Map<string, SumRow[]>();
  for (const row of rows) byKey.set(row.id ?? UNASSIGNED, [...(byKey.get(row.id ?? UNASSIGNED) ?? []), row]);
  const items = [...byKey].map(([id, own]) => ({
    id,
    name: names.get(id) ?? KEYS[by].none,
    ...figuresOf(own),
  }));
  items.sort(
    (a, b) => (b.par30Pct ?? 0) - (a.par30Pct ?? 0) || b.arrears - a.arrears || a.name.localeCompare(b.name),
  );
  return {
    ...asked.range,
    importedOn,
    total: figuresOf(rows),
    rescheduled: figuresOf(rows.filter((row) => row.rescheduled)),
    items,
  };
}

export async function readComing(context: Context, caller: Caller, filter: ReportFilter): Promise<Coming> {
  const { scope, today } = await askedFor(context, caller, filter);
  const { rows } = await sql<{ dueDate: Day; amount: number }>`
    select "dueDate", sum("amountDue" - "amountPaid") as amount
    ${fromInstalments(scope, { from: today, to: addDays(today, WEEKS_AHEAD * 7 - 1) })} and ${UNPAID}
    group by "dueDate"`.execute(context.store.reader);
  const items = Array.from({ length: WEEKS_AHEAD }, (_, week) => {
    const [from, to] = [addDays(today, week * 7), addDays(today, week * 7 + 6)];
    return {
      from,
      to,
      amount: total(
        rows.filter(({ dueDate }) => dueDate >= from && dueDate <= to),
        'amount',
      ),
    };
  });
  return { items };
}
