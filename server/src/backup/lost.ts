import { accountNoOf, formatMoney, receiptNoOf } from '@lending/core';
import Database from 'better-sqlite3';
import { codeOf } from '../db/faults';

interface Money {
  number: number;
  /** Null for a member's pots. */
  accountNumber: number | null;
  fullName: string;
  channel: string;
  amount: number;
  currency: string;
  status: string;
  createdAt: string;
}

/** The rows of a table that the backup lacks, or holds with another status. */
const changedSince = (table: 'payments' | 'payouts', amount: string): string => `
  select row.number, accounts.number as accountNumber, fullName, channel, ${amount} as amount, currency, row.status, row.createdAt
  from replaced.${table} row
  join replaced.clients on clients.id = row.clientId
  join replaced.organizations on organizations.id = row.orgId
  left join replaced.accounts on accounts.id = row.accountId
  where not exists (select 1 from main.${table} kept where kept.id = row.id and kept.status = row.status)
  order by row.number`;

const CHANGED_STAFF = `
  select row.name, row.role, row.active from replaced.staff row join main.staff kept on kept.id = row.id
  where row.active <> kept.active or row.role <> kept.role`;

function describeMoney({
  createdAt,
  fullName,
  accountNumber,
  amount,
  currency,
  channel,
  status,
}: Money): string {
  const place = accountNumber === null ? 'savings' : accountNoOf(accountNumber);
  return `${createdAt}, ${fullName}, ${place}, ${formatMoney(amount, currency)}, ${channel}, ${status}`;
}

/** What a SQLite database holds that the backup replacing it does not. Empty where it is too damaged to say. */
export function listLost(restoredFile: string, replacedFile: string): string[] {
  const database = new Database(restoredFile);
  const read = <Row>(query: string): Row[] => database.prepare<[], Row>(query).all();
  try {
    database.prepare('attach ? as replaced').run(replacedFile);
    return [
      ...read<{ name: string; role: string; active: number }>(CHANGED_STAFF).map(
        ({ name, role, active }) => `Staff: ${name}, ${role}, ${active ? 'active' : 'deactivated'}`,
      ),
      ...read<Money>(changedSince('payouts', 'gross')).map((row) => `Payout: ${describeMoney(row)}`),
      ...read<Money>(changedSince('payments', 'amount')).map(
        (row) => `Payment ${receiptNoOf(row.number)}: ${describeMoney(row)}`,
      ),
    ];
  } catch (error) {
    if (codeOf(error).startsWith('SQLITE_')) return [];
    throw error;
  } finally {
    database.close();
  }
}
