import { sum } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Db, Row, Tables } from '../../../db/tables';

type Check = Row<'checks'>;

export function insertCheck(tx: Db, check: Insertable<Tables['checks']>): Promise<Check> {
  return tx.insertInto('checks').values(check).returningAll().executeTakeFirstOrThrow();
}

export async function editCheck(
  tx: Db,
  id: string,
  edits: Partial<Omit<Check, 'feePaid' | 'feePaymentId'>>,
): Promise<void> {
  await tx.updateTable('checks').set(edits).where('id', '=', id).execute();
}

export async function dropReservation(tx: Db, id: string): Promise<void> {
  await tx.deleteFrom('checks').where('id', '=', id).where('result', 'is', null).execute();
}

/** Marks the fees that are still owed as paid by this payment, and returns their total. */
export async function settleFees(tx: Db, paymentId: string, checkIds: readonly string[]): Promise<number> {
  if (checkIds.length === 0) return 0;
  const settled = await tx
    .updateTable('checks')
    .set({ feePaid: true, feePaymentId: paymentId })
    .where('id', 'in', checkIds)
    .where('feePaid', '=', false)
    .where('feeWaivedReason', 'is', null)
    .returning('fee')
    .execute();
  return sum(settled.map(({ fee }) => fee));
}

export async function reopenFees(
  tx: Db,
  { id, clientId }: Pick<Row<'payments'>, 'id' | 'clientId'>,
): Promise<void> {
  await tx
    .updateTable('checks')
    .set({ feePaid: false, feePaymentId: null })
    .where('clientId', '=', clientId)
    .where('feePaymentId', '=', id)
    .execute();
}
