import type { Db, Row } from '../../../db/tables';

type Entry = Pick<
  Row<'journal'>,
  | 'number'
  | 'kind'
  | 'day'
  | 'happenedOn'
  | 'enteredOn'
  | 'branchId'
  | 'amount'
  | 'balanceChange'
  | 'clientId'
  | 'accountNumber'
  | 'paymentId'
>;

export interface DescribedEntry extends Entry {
  clientName: string | null;
  accountId: string | null;
  paymentNumber: number | null;
  reference: string | null;
  note: string | null;
}

/** Entries with the names that people know them by, oldest first. */
export function describeEntries(db: Db, numbers: number[]): Promise<DescribedEntry[]> {
  return db
    .selectFrom('journal')
    .leftJoin('clients', 'clients.id', 'journal.clientId')
    .leftJoin('accounts', 'accounts.number', 'journal.accountNumber')
    .leftJoin('payments', 'payments.id', 'journal.paymentId')
    .leftJoin('bookEntries', 'bookEntries.id', 'journal.sourceId')
    .select(['journal.number', 'journal.kind', 'journal.day', 'journal.happenedOn', 'journal.enteredOn'])
    .select(['journal.branchId', 'journal.amount', 'journal.balanceChange', 'journal.clientId'])
    .select([
      'journal.accountNumber',
      'journal.paymentId',
      'clients.fullName as clientName',
      'accounts.id as accountId',
    ])
    .select(['payments.number as paymentNumber', 'payments.reference', 'bookEntries.note'])
    .where('journal.number', 'in', numbers)
    .orderBy('journal.day')
    .orderBy('journal.number')
    .execute();
}
