import { accountNoOf, addDays, type Day, formatDay, formatMoney, type Message, sum } from '@lending/core';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';
import { REFUSED_CASH } from '../../books/accounts/queries';
import { BATCH, otherFigures, type Reminded, type Round } from './round';

const DAYS_OVERDUE = [30, 7, 1];

/** Not someone whose cash waits for a manager, who has paid as far as they know. */
function findOverdue(db: Db, orgId: string, dueDate: Day, afterAccount: number): Promise<Reminded[]> {
  return db
    .selectFrom('accounts')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .select(['accounts.number as accountNumber', 'accounts.clientId'])
    .select(['clients.fullName', 'clients.phone', 'clients.reminderSmsOn'])
    .where('accounts.orgId', '=', orgId)
    .where('accounts.oldestUnpaidDue', '=', dueDate)
    .where('accounts.status', '<>', 'closed')
    .where('accounts.repossessedOn', 'is', null)
    .where('accounts.number', '>', afterAccount)
    .where(REFUSED_CASH, 'is', null)
    .orderBy('accounts.number')
    .limit(BATCH)
    .execute();
}

/** The client is locked first, so that two servers cannot each find nothing and each send one. */
async function wasRemindedToday({ tx, now }: Change, clientId: string): Promise<boolean> {
  await tx.selectFrom('clients').select('id').where('id', '=', clientId).forNoKeyUpdate().execute();
  const reminder = tx
    .selectFrom('sms')
    .select('number')
    .where('clientId', '=', clientId)
    .where('kind', '=', 'reminder')
    .where('expiresAt', '>', now);
  return (await reminder.limit(1).executeTakeFirst()) !== undefined;
}

/** It is the client's only one today, so it covers all of their accounts. */
async function sayOverdue(change: Change, reminded: Reminded): Promise<Message | null> {
  const { tx, today, organization } = change;
  if (await wasRemindedToday(change, reminded.clientId)) return null;
  const accounts = await tx
    .selectFrom('accounts')
    .select(['number', 'oldestUnpaidDue', 'penaltiesDue'])
    .select(
      sql<number>`(select sum("amountDue" - "amountPaid") from instalments
        where "accountNumber" = accounts.number and "dueDate" < ${today})`.as('overdue'),
    )
    .where('clientId', '=', reminded.clientId)
    .where('status', '<>', 'closed')
    .where('repossessedOn', 'is', null)
    .where('oldestUnpaidDue', '<', today)
    .orderBy('oldestUnpaidDue')
    .orderBy('number')
    .execute();
  const since = accounts[0]?.oldestUnpaidDue;
  if (!since) return null;
  const overdue = sum(accounts.map((account) => account.overdue));
  const penalties = sum(accounts.map(({ penaltiesDue }) => penaltiesDue));
  const values = {
    ...(await otherFigures(change, reminded, { amounts: [overdue], penalties })),
    overdue: formatMoney(overdue, organization.currency),
    date: formatDay(since),
    account: accounts.map(({ number }) => accountNoOf(number)).join(', '),
  };
  return { kind: 'overdue', values };
}

export function overdueRounds(today: Day): Round<Reminded>[] {
  return DAYS_OVERDUE.map((days) => {
    const dueDate = addDays(today, -days);
    return {
      dueDate,
      daysBefore: -days,
      find: (db, orgId, afterAccount) => findOverdue(db, orgId, dueDate, afterAccount),
      say: sayOverdue,
    };
  });
}
