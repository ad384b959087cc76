import { type Check, found, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { inScope } from '../../../db/scope';
import { recordAudit } from '../../base/audit/record';
import { editCheck } from './store';
import { IDENTITY_COLUMNS, presentCheck } from './queries';

export function waiveFee(context: Context, caller: Caller, id: string, reason: string): Promise<Check> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const locked = await tx
      .selectFrom('clients')
      .innerJoin('checks', 'checks.clientId', 'clients.id')
      .selectAll('checks')
      .select(IDENTITY_COLUMNS)
      .where('checks.id', '=', id)
      .where('result', 'is not', null)
      .where(inScope(caller.scope, 'clients'))
      .forNoKeyUpdate()
      .executeTakeFirst();
    const check = found(locked, 'Check');
    if (check.feeWaivedReason) return presentCheck(check);
    if (check.feePaid) throw new Refusal('conflict', 'This fee has already been paid');
    if (check.fee === 0) throw new Refusal('conflict', 'This check has no fee');

    await editCheck(tx, id, { feeWaivedReason: reason });
    await recordAudit(change, {
      entity: 'check',
      entityId: id,
      parentId: check.clientId,
      action: 'fee_waived',
      reason,
      before: { fee: check.fee },
      after: { fee: 0 },
    });
    return presentCheck({ ...check, feeWaivedReason: reason });
  });
}
