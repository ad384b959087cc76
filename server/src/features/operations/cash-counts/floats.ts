import { type CashHolder, fieldRefusal, type FloatBody, formatMoney, sum } from '@lending/core';
import type { Change } from '../../../change';
import { recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { moveCash } from '../../books/cash/movements';
import { getCashHolder } from './in-hand';
import { lockHolder } from './service';

async function givenSinceCount({ tx, organization }: Change, staffId: string): Promise<number> {
  const floats = await tx
    .selectFrom('cashMovements')
    .select('amount')
    .where((eb) => eb.and({ orgId: organization.id, staffId }))
    .where('countId', 'is', null)
    .where('kind', 'in', ['float', 'float_back'])
    .execute();
  return sum(floats.map(({ amount }) => amount));
}

/** The cash stays the lender's, so the journal has no entry: only who should hold it changes. */
export async function recordFloat(
  change: Change,
  { id, kind, staffId, note = null, ...body }: FloatBody,
): Promise<CashHolder> {
  const { tx, organization } = change;
  const holder = await lockHolder(change, staffId);
  const amount = kind === 'float' ? body.amount : -body.amount;
  const first = await tx
    .selectFrom('cashMovements')
    .selectAll()
    .where('sourceId', '=', id)
    .executeTakeFirst();
  if (first?.kind === kind && first.staffId === staffId && first.amount === amount && first.note === note) {
    return getCashHolder(tx, holder, staffId);
  }
  if (first || (await findIdUse(tx, id))) throw idReused();
  const given = await givenSinceCount(change, staffId);
  if (given + amount < 0) {
    const most = formatMoney(given, organization.currency);
    throw fieldRefusal('amount', `They were given only ${most} to lend since their last count`, 'conflict');
  }
  await moveCash(change, { staffId, kind, amount, sourceId: id, note });
  await recordAudit(change, {
    entity: 'cash_to_lend',
    entityId: id,
    parentId: staffId,
    action: kind === 'float' ? 'given' : 'taken_back',
    reason: note,
    after: { amount: body.amount },
  });
  return getCashHolder(tx, holder, staffId);
}
