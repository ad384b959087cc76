import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';

/** A locked client's accounts follow them from today. Earlier days keep the branch that they had. */
export async function moveAccounts(
  { tx, today }: Change,
  client: Pick<Row<'clients'>, 'id' | 'branchId'>,
  branchId: string,
): Promise<void> {
  const moved = await tx
    .updateTable('accounts')
    .set({ branchId })
    .where('clientId', '=', client.id)
    .returning('number')
    .execute();
  const moves = moved.map(({ number }) => ({
    accountNumber: number,
    day: today,
    fromBranchId: client.branchId,
  }));
  if (moves.length > 0) await tx.insertInto('accountMoves').values(moves).execute();
}
