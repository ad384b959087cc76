import { accountNoOf, addDays, type Day, formatDay, formatMoney, type Frequency } from '@lending/core';
import { sql } from 'kysely';
import type { Db } from '../../../db/tables';
import { BATCH, otherFigures, type Reminded, type Round } from './round';

/** Who is reminded, by the days before an instalment. A daily loan would get a text every day, so it gets none. */
const REMINDED: [daysBefore: number, frequencies: Frequency[]][] = [
  [0, ['weekly', 'fortnightly', 'monthly']],
  [3, ['fortnightly', 'monthly']],
];

type Unpaid = Reminded & {
  unpaid: number;
  /** What is unpaid of the instalments before it. */
  earlier: number | null;
  penaltiesDue: number;
};

function findUnpaid(
  db: Db,
  orgId: string,
  { dueDate, frequencies }: { dueDate: Day; frequencies: Frequency[] },
  afterAccount: number,
): Promise<Unpaid[]> {
  return db
    .selectFrom('instalments')
    .innerJoin('accounts', 'accounts.number', 'instalments.accountNumber')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .select(['instalments.accountNumber', 'accounts.clientId', 'accounts.penaltiesDue'])
    .select(['clients.fullName', 'clients.phone', 'clients.reminderSmsOn'])
    .select(({ selectFrom }) => [
      sql<number>`instalments."amountDue" - instalments."amountPaid"`.as('unpaid'),
      selectFrom('instalments as prior')
        .select(sql<number>`sum(prior."amountDue" - prior."amountPaid")`.as('unpaid'))
        .whereRef('prior.accountNumber', '=', 'instalments.accountNumber')
        .whereRef('prior.seq', '<', 'instalments.seq')
        .as('earlier'),
    ])
    .where('instalments.dueDate', '=', dueDate)
    .where('instalments.accountNumber', '>', afterAccount)
    .whereRef('instalments.amountPaid', '<', 'instalments.amountDue')
    .where('accounts.orgId', '=', orgId)
    .where('accounts.status', '<>', 'closed')
    .where('accounts.repossessedOn', 'is', null)
    .where('accounts.frequency', 'in', frequencies)
    .orderBy('instalments.accountNumber')
    .limit(BATCH)
    .execute();
}

export function dueRounds(today: Day): Round<Unpaid>[] {
  return REMINDED.map(([daysBefore, frequencies]) => {
    const dueDate = addDays(today, daysBefore);
    return {
      dueDate,
      daysBefore,
      find: (db, orgId, afterAccount) => findUnpaid(db, orgId, { dueDate, frequencies }, afterAccount),
      async say(change, instalment) {
        const { unpaid, earlier, penaltiesDue: penalties, accountNumber } = instalment;
        const { currency } = change.organization;
        const values = {
          ...(await otherFigures(change, instalment, { amounts: [unpaid, earlier ?? 0], penalties })),
          amount: formatMoney(unpaid, currency),
          overdue: earlier ? formatMoney(earlier, currency) : '',
          date: formatDay(dueDate),
          account: accountNoOf(accountNumber),
        };
        return { kind: daysBefore === 0 ? 'due_today' : 'due_soon', values };
      },
    };
  });
}
