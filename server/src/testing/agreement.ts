import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import type { Api, Json } from './api';

/** Checks that the reports, their lists and the exports tell one story. For a currency with no decimals. */

export type ReportQuery = Record<string, string | number | boolean | null | undefined>;

export function pathWith(path: string, query: ReportQuery): string {
  const given = Object.entries(query).flatMap(([name, value]): [string, string][] =>
    value == null ? [] : [[name, String(value)]],
  );
  return `${path}?${new URLSearchParams(given)}`;
}

const totalOf = (rows: Json[], name: string): number =>
  rows.reduce((total, row) => total + Number(row[name]), 0);

export async function readExport(api: Api, subject: string, query: ReportQuery = {}): Promise<Json[]> {
  return parse(await api.get(pathWith(`/exports/${subject}.csv`, query)), { bom: true, columns: true });
}

/** Every page, in short ones so that the cursors are used. */
async function readList(api: Api, name: string, query: ReportQuery): Promise<Json> {
  const first = await api.get(pathWith(`/reports/${name}`, { ...query, limit: 25 }));
  const items = [...first.items];
  for (let cursor = first.nextCursor; cursor;) {
    const page = await api.get(pathWith(`/reports/${name}`, { ...query, limit: 25, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return { ...first, items };
}

async function expectEntries(api: Api, query: ReportQuery, amount: number): Promise<void> {
  const { items, total } = await readList(api, 'entries', query);
  expect([total, totalOf(items, 'amount')], JSON.stringify(query)).toEqual([amount, amount]);
}

async function expectLoans(api: Api, query: ReportQuery, figures: object): Promise<void> {
  const { items, totals } = await readList(api, 'loans', query);
  const added = Object.fromEntries(
    ['balance', 'principal', 'arrears'].map((name) => [name, totalOf(items, name)]),
  );
  expect(totals, JSON.stringify(query)).toEqual({ ...added, count: items.length });
  expect(totals, JSON.stringify(query)).toMatchObject(figures);
}

async function expectPositionsToAgree(api: Api, query: ReportQuery, portfolio: Json): Promise<void> {
  const { outstanding: balance, principalOutstanding: principal, openCount: count } = portfolio;
  await expectLoans(api, query, { balance, principal, count });
  await expectLoans(api, { ...query, fromDays: 31 }, { balance: portfolio.atRisk });
  await expectLoans(api, { ...query, defaulted: true }, { count: portfolio.defaultedCount });
  await expectLoans(api, { ...query, rescheduled: true }, { balance: portfolio.rescheduledBalance });
  const ageing = await api.get(pathWith('/reports/ageing', query));
  expect(ageing).toMatchObject({ principal, count });
  for (const { fromDays, toDays, ...band } of ageing.items) {
    await expectLoans(api, { ...query, fromDays, toDays }, { principal: band.principal, count: band.count });
  }
  const loans = await readExport(api, 'loans', query);
  expect([totalOf(loans, 'Balance'), totalOf(loans, 'Principal outstanding')]).toEqual([balance, principal]);
  expect(
    totalOf(
      loans.filter((loan) => loan['Days overdue'] > 30),
      'Balance',
    ),
  ).toBe(portfolio.atRisk);
  await expectLoans(api, query, { arrears: totalOf(loans, 'Arrears') });
}

async function expectFlowsToAgree(
  api: Api,
  query: ReportQuery,
  { disbursed, collected }: Json,
): Promise<void> {
  const earnings = await api.get(pathWith('/reports/earnings', query));
  const { income, costs, profit } = await api.get(pathWith('/reports/income-and-costs', query));
  expect(totalOf(earnings.months, 'earned')).toBe(earnings.earned);
  expect(totalOf(earnings.branches, 'earned')).toBe(earnings.earned);
  expect(totalOf(income, 'amount') - totalOf(costs, 'amount')).toBe(profit);
  for (const [figure, amount] of Object.entries({ disbursed, collected, profit, earned: earnings.earned })) {
    await expectEntries(api, { ...query, figure }, amount);
  }
  const transactions = await readExport(api, 'transactions', query);
  const columns = ['Disbursed', 'Collected', 'Interest', 'Fees', 'Penalties', 'Recoveries', 'Written off'];
  const { interest, fees, penalties, recoveries, writtenOff } = earnings;
  expect(columns.map((name) => totalOf(transactions, name))).toEqual([
    disbursed,
    collected,
    interest,
    fees,
    penalties,
    recoveries,
    writtenOff,
  ]);
}

async function expectBooksToAgree(api: Api, to: string): Promise<void> {
  const { items } = await api.get(`/reports/trial-balance?to=${to}`);
  const { assets, liabilities, equity, profit } = await api.get(`/reports/balance-sheet?to=${to}`);
  expect(totalOf(assets, 'amount')).toBe(totalOf([...liabilities, ...equity], 'amount') + profit);
  expect(profit).toBe((await api.get(`/reports/income-and-costs?to=${to}`)).profit);
  const { principalOutstanding } = await api.get(`/reports/portfolio?to=${to}`);
  expect(assets).toContainEqual({ book: 'loans', amount: principalOutstanding });
  for (const { book, amount } of [...assets, ...liabilities, ...equity]) {
    await expectEntries(api, { to, figure: book }, amount);
  }
  const nets = new Map<string, number>();
  for (const row of await readExport(api, 'journal', { to }))
    nets.set(row.Book, (nets.get(row.Book) ?? 0) + (row.Debit - row.Credit));
  const standing = (amounts: number[]): number[] => amounts.filter(Boolean).sort((a, b) => a - b);
  expect(standing([...nets.values()])).toEqual(
    standing(items.map(({ debit, credit }: Json) => debit - credit)),
  );
}

export async function expectReportsToAgree(api: Api, query: ReportQuery): Promise<void> {
  const portfolio = await api.get(pathWith('/reports/portfolio', query));
  await expectPositionsToAgree(api, query, portfolio);
  await expectFlowsToAgree(api, query, portfolio);
  await expectBooksToAgree(api, portfolio.to);
}

/** Today's figures, divided each way, and the weeks ahead. */
export async function expectSlippingToAgree(api: Api, from: string): Promise<void> {
  const { outstanding, atRisk, par30Pct, collected, rescheduledBalance } = await api.get(
    `/reports/portfolio?from=${from}`,
  );
  const arrears = (await api.get('/accounts?filter=overdue&limit=1')).totals.amount;
  for (const by of ['branch', 'officer', 'group', 'loanType']) {
    const { total, items } = await api.get(`/reports/slipping?by=${by}&from=${from}`);
    expect(total).toMatchObject({ outstanding, atRisk, par30Pct, collected, arrears, rescheduledBalance });
    for (const row of items) {
      const filter = { [`${by}Id`]: row.id };
      await expectLoans(api, filter, {
        balance: row.outstanding,
        arrears: row.arrears,
        count: row.openCount,
      });
      await expectEntries(api, { ...filter, from, figure: 'collected' }, row.collected);
      const due = await readList(api, 'instalments', { ...filter, from });
      expect(due.totals).toEqual({ amountDue: row.due, amountPaid: row.duePaid });
      expect(totalOf(due.items, 'amountDue')).toBe(row.due);
    }
  }
  const weeks = (await api.get('/reports/coming')).items;
  expect(weeks[0].amount).toBe((await api.get('/accounts?filter=due_week&limit=1')).totals.amount);
  const { items } = await readList(api, 'instalments', { to: weeks.at(-1).to, unpaid: true });
  expect(totalOf(items, 'amountDue') - totalOf(items, 'amountPaid')).toBe(totalOf(weeks, 'amount'));
}
