import {
  accountNoOf,
  type ClientPast,
  type DatedSchedule,
  type Day,
  sum,
  worstDaysLate,
} from '@lending/core';
import type { Db, Row } from '../../../db/tables';

const LOANS_LISTED = 5;

async function readWorstDaysLate(db: Db, account: Row<'accounts'>, today: Day): Promise<number> {
  const { number, bookedOn } = account;
  if (!bookedOn) return 0;
  const [days, past, instalments] = await Promise.all([
    db
      .selectFrom('journal')
      .select(({ fn }) => ['happenedOn as day', fn.sum<number>('paidChange').as('paid')])
      .where('accountNumber', '=', number)
      .groupBy('happenedOn')
      .orderBy('happenedOn')
      .execute(),
    db
      .selectFrom('pastInstalments')
      .innerJoin('journal', 'journal.number', 'entryNumber')
      .select(['entryNumber', 'happenedOn', 'dueDate', 'dueThrough'])
      .where('pastInstalments.accountNumber', '=', number)
      .orderBy('entryNumber')
      .orderBy('seq')
      .execute(),
    db
      .selectFrom('instalments')
      .select(['dueDate', 'dueThrough'])
      .where('accountNumber', '=', number)
      .orderBy('seq')
      .execute(),
  ]);
  const replacements = new Map(past.map(({ entryNumber, happenedOn }) => [entryNumber, happenedOn]));
  const schedules: DatedSchedule[] = [...replacements].map(([entry, replacedOn]) => ({
    replacedOn,
    instalments: past.filter(({ entryNumber }) => entryNumber === entry),
  }));
  return worstDaysLate(
    { bookedOn, days, schedules: [...schedules, { replacedOn: null, instalments }] },
    today,
  );
}

/** Everything of the client's but this application. */
export async function readClientPast(
  db: Db,
  { id, clientId }: Pick<Row<'applications'>, 'id' | 'clientId'>,
  today: Day,
): Promise<ClientPast> {
  const accounts = await db
    .selectFrom('accounts')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('defaultPeriods')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('accountNumber', '=', 'accounts.number')
        .as('defaults'),
    )
    .where('clientId', '=', clientId)
    .where('applicationId', '!=', id)
    .where('bookedOn', 'is not', null)
    .where('cancelledAt', 'is', null)
    .orderBy('number', 'desc')
    .execute();
  const loans: ClientPast['loans'] = [];
  for (const account of accounts) {
    const worst = await readWorstDaysLate(db, account, today);
    loans.push({ ...account, accountNo: accountNoOf(account.number), worstDaysLate: worst });
  }
  const openApplications = await db
    .selectFrom('applications')
    .select(['id', 'product', 'principal', 'status'])
    .where('clientId', '=', clientId)
    .where('id', '!=', id)
    .where('status', 'in', ['submitted', 'approved'])
    .orderBy('number', 'desc')
    .execute();
  return {
    loanCount: loans.length,
    worstDaysLate: Math.max(0, ...loans.map((loan) => loan.worstDaysLate)),
    defaults: sum(accounts.map(({ defaults }) => defaults ?? 0)),
    writeOffs: accounts.filter(({ closedAs }) => closedAs === 'written_off').length,
    loans: loans.slice(0, LOANS_LISTED),
    openApplications,
  };
}
