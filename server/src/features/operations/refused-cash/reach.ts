import type { Caller } from '../../../caller';
import type { Db } from '../../../db/tables';
import { accountOf, type Payee } from '../../books/payments/payee';
import { formerBranchIds } from '../../people/staff/former-branches';

/** Whether the account could have been on this officer's phone: it has been in a branch where they have worked. */
export async function wasOnceInReach(db: Db, { id, scope }: Caller, payee: Payee): Promise<boolean> {
  const worked = [...(scope.branchIds ?? []), ...(await formerBranchIds(db, id))];
  const account = accountOf(payee);
  const moves = account
    ? await db
        .selectFrom('accountMoves')
        .select('fromBranchId as branchId')
        .where('accountNumber', '=', account.number)
        .execute()
    : [];
  return [payee, ...moves].some(({ branchId }) => worked.includes(branchId));
}
