import {
  type CashCount,
  type CashHolder,
  type CountCashBody,
  credit,
  debit,
  fieldRefusal,
  formatMoney,
  found,
  type RecountBody,
  Refusal,
  sum,
  type WriteOffCashBody,
} from '@lending/core';
import type { Change } from '../../../change';
import { requireAsSeen } from '../../../seen';
import { recordAudit } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import { moveCash, takeInMovements } from '../../books/cash/movements';
import { postEntry } from '../../books/journal/post';
import { hasOtherManager } from '../../people/staff/managers';
import { getCashHolder } from './in-hand';
import { findLastCount, getCashCount, type Holder } from './queries';

/** One person's counts, recounts and write-offs happen one at a time. */
export async function lockHolder(
  { tx, organization: { id: orgId } }: Change,
  staffId: string,
): Promise<Holder> {
  const staff = tx.selectFrom('staff').select('id').where('id', '=', staffId).where('orgId', '=', orgId);
  found(await staff.forNoKeyUpdate().executeTakeFirst(), 'Staff member');
  return { orgId, staffId };
}

export async function countCash(change: Change, countedBy: string, body: CountCashBody): Promise<CashCount> {
  const { tx, now } = change;
  const { id, staffId, counted, note = null } = body;
  const holder = await lockHolder(change, staffId);
  const first = await tx.selectFrom('cashCounts').selectAll().where('id', '=', id).executeTakeFirst();
  if (first) {
    if (first.staffId !== staffId || first.counted !== counted || first.note !== note) throw idReused();
    return getCashCount(tx, holder, id);
  }

  const movements = await takeInMovements(change, staffId, id);
  const expected = sum(movements.map(({ amount }) => amount));
  const recorded = sum(movements.filter(({ carried }) => !carried).map(({ amount }) => amount));
  const lastCountId = (await findLastCount(tx, holder))?.id ?? null;
  requireAsSeen({ expected, recorded, lastCountId }, { ...body.seen, recorded: body.recorded });

  await tx
    .insertInto('cashCounts')
    .values({ orgId: holder.orgId, staffId, id, countedBy, expected, counted, note, createdAt: now })
    .execute();
  await moveCash(change, {
    staffId,
    kind: 'difference',
    amount: expected - counted,
    sourceId: id,
    carried: true,
  });
  await recordAudit(change, {
    entity: 'cash_count',
    entityId: id,
    parentId: staffId,
    action: 'counted',
    reason: note,
    after: { recorded, expected, counted },
  });
  return getCashCount(tx, holder, id);
}

export async function recountCash(
  change: Change,
  countedBy: string,
  countId: string,
  { id, counted, reason, seen }: RecountBody,
): Promise<CashCount> {
  const { tx, now, organization } = change;
  const { staffId } = await getCashCount(tx, { orgId: organization.id, staffId: null }, countId);
  const holder = await lockHolder(change, staffId);
  const count = await getCashCount(tx, holder, countId);
  const first = await tx.selectFrom('cashRecounts').selectAll().where('id', '=', id).executeTakeFirst();
  if (first) {
    if (first.countId !== countId || first.counted !== counted || first.reason !== reason) throw idReused();
    return count;
  }
  requireAsSeen(count, seen);

  await tx
    .insertInto('cashRecounts')
    .values({ id, countId, counted, countedBy, reason, createdAt: now })
    .execute();
  const amount = count.counted - counted;
  await moveCash(change, { staffId, kind: 'recount', amount, sourceId: id, carried: true, note: reason });
  await recordAudit(change, {
    entity: 'cash_count',
    entityId: countId,
    parentId: staffId,
    action: 'corrected',
    reason,
    before: { counted: count.counted },
    after: { counted },
  });
  return getCashCount(tx, holder, countId);
}

/** The only way that a difference reaches the books. */
export async function writeOffCash(
  change: Change,
  managerId: string,
  staffId: string,
  { id, amount, reason, seen }: WriteOffCashBody,
): Promise<CashHolder> {
  const { tx, organization } = change;
  const holder = await lockHolder(change, staffId);
  const cash = await getCashHolder(tx, holder, staffId);
  const first = await tx
    .selectFrom('cashMovements')
    .selectAll()
    .where('sourceId', '=', id)
    .executeTakeFirst();
  if (first) {
    const same = first.kind === 'write_off' && first.staffId === staffId && first.note === reason;
    if (!same || Math.abs(first.amount) !== amount) throw idReused();
    return cash;
  }
  if (staffId === managerId && (await hasOtherManager(tx, holder.orgId, [managerId]))) {
    throw new Refusal('forbidden', 'This is your own cash, so another manager must write it off');
  }
  requireAsSeen(cash, seen);
  if (amount > Math.abs(cash.carried)) {
    const most = formatMoney(Math.abs(cash.carried), organization.currency);
    throw fieldRefusal('amount', `Earlier counts left a difference of only ${most}`, 'conflict');
  }

  const lost = Math.sign(cash.carried) * amount;
  await moveCash(change, {
    staffId,
    kind: 'write_off',
    amount: -lost,
    sourceId: id,
    carried: true,
    note: reason,
  });
  await postEntry(change, {
    kind: 'cash_written_off',
    branchId: null,
    amount: lost,
    sourceId: id,
    postings: [debit('cash_differences', lost), credit('cash', lost)],
  });
  await recordAudit(change, {
    entity: 'cash_difference',
    entityId: id,
    parentId: staffId,
    action: 'written_off',
    reason,
    before: { owed: cash.carried },
    after: { owed: cash.carried - lost },
  });
  return getCashHolder(tx, holder, staffId);
}
