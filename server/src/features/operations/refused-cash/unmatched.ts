import { fieldRefusal, hasRole, MANAGERS, type RecordPaymentBody, type Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { keepRefusedCash, repeatRefusal } from './keep';

const UNMATCHED = 'The server could not match this cash to its account';

/**
 * Keeps offline cash whose account or taker the server cannot find, as after a restore from backup.
 * It reads nothing of the account, so the answer is the same for one that exists out of the caller's sight.
 */
export async function keepUnmatchedCash(
  change: Change,
  caller: Caller,
  accountId: string,
  body: RecordPaymentBody & Required<Pick<RecordPaymentBody, 'shown'>>,
): Promise<Refusal> {
  const { id, amount, shown, paidOn = change.today, takenBy = caller.id } = body;
  const use = await findIdUse(change.tx, id);
  if (use) return use === 'refusedCash' ? repeatRefusal(change, accountId, body, false) : idReused();

  if (amount + shown.fees === 0) throw fieldRefusal('amount', 'Enter an amount above 0');
  const taker = await change.tx
    .selectFrom('staff')
    .select('id')
    .where('id', '=', takenBy)
    .where('orgId', '=', caller.scope.orgId)
    .executeTakeFirst();
  const recordedBy = taker && hasRole(caller.role, MANAGERS) ? taker.id : caller.id;
  const recorders = { recordedBy, handedInBy: recordedBy === caller.id ? null : caller.id };
  const reference = body.reference ?? '';
  const taken = { id, amount, paidOn, reference, feesIncluded: shown.fees, feeCheckIds: null };
  return keepRefusedCash(change, shown, { ...taken, ...recorders }, UNMATCHED);
}
