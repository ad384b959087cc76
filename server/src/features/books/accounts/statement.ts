import { type Day, receiptNoOf, type Statement } from '@lending/core';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { readInstalments } from '../loans/instalments';
import { getAccountRow, presentAccount } from './queries';

/** Lines are in the order recorded, so each balance is the one on that payment's receipt, however it was dated. */
export async function getStatement(db: Db, scope: Scope, id: string, today: Day): Promise<Statement> {
  const row = await getAccountRow(db, scope, id);
  const entries = await db
    .selectFrom('ledger')
    .leftJoin('payments', 'payments.id', 'ledger.paymentId')
    .select(['ledger.kind', 'ledger.day', 'ledger.paymentId', 'ledger.amount'])
    .select(['payments.number', 'payments.channel'])
    .where('ledger.accountNumber', '=', row.number)
    .orderBy('ledger.number')
    .execute();
  let balance = row.totalDue;
  const lines = entries.map(({ number, ...entry }) => {
    balance -= entry.amount;
    return { ...entry, receiptNo: number === null ? null : receiptNoOf(number), balance };
  });
  return {
    account: presentAccount(scope, row, await readInstalments(db, row.number), today),
    asOf: today,
    lines,
  };
}
