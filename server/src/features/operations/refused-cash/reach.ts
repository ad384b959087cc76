import type { Caller } from '../../../caller';
import type { Db, Row } from '../../../db/tables';
import { formerBranchIds } from '../../people/staff/former-branches';

/** Whether the account could have been on this officer's phone: it has been in a branch where they have worked. */
export async function wasOnceInReach(
  db: Db,
  { id, scope }: Caller,
  account: Pick<Row<'accounts'>, 'number' | 'branchId'>,
): Promise<boolean> {
  const worked = [...(scope.branchIds ?? []), ...(await formerBranchIds(db, id))];
  const moves = await db
    .selectFrom('accountMoves')
    .select('fromBranchId as branchId')
    .where('accountNumber', '=', account.number)
    .execute();
  return [account, ...moves].some(({ branchId }) => worked.includes(branchId));
}
