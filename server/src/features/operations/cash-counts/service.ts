import {
  type CashCount,
  type CountCashBody,
  DAY_MS,
  expectedCash,
  formatMoney,
  found,
  Refusal,
  sum,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { recordAudit } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import { stampCounted, stampReversalCounted } from '../../books/payments/edits';
import {
  CASH_TAKEN,
  findCashCount,
  heldBy,
  type Holder,
  NEWLY_REVERSED,
  UNCOUNTED_PAYMENT,
  UNCOUNTED_REFUSAL,
} from './queries';

/** A reversed payment may be entered again after the next count, so counts go on offering it for this long. */
const REVERSAL_OFFERED_MS = 30 * DAY_MS;

/**
 * Stamps each record with the count that takes it in, rather than cutting off at a time or a number,
 * so that a payment which commits a moment later falls in the next count.
 */
async function takeIn(
  { tx, now }: Change,
  holder: Holder,
  { id: countId, enteredAgainIds = [] }: CountCashBody,
): Promise<Parameters<typeof expectedCash>[0]> {
  // Refused cash goes first: if a manager is making a payment of it now, a later statement sees that payment.
  const refusals = await tx
    .updateTable('refusedCash')
    .set({ cashCountId: countId })
    .where(heldBy(holder))
    .where(UNCOUNTED_REFUSAL)
    .returning(CASH_TAKEN.as('amount'))
    .execute();
  const reversedSinceCount = await stampReversalCounted(tx, countId)
    .where(heldBy(holder))
    .where(NEWLY_REVERSED)
    .where('cashCountId', 'is not', null)
    .where((eb) =>
      eb.or([
        eb('reversedAt', '<', shiftedBy(now, -REVERSAL_OFFERED_MS)),
        ...enteredAgainIds.map((id) => eb('id', '=', id)),
      ]),
    )
    .returning(['id', CASH_TAKEN.as('amount')])
    .execute();
  const payments = await stampCounted(tx, countId)
    .where(heldBy(holder))
    .where(UNCOUNTED_PAYMENT)
    .returning(['reversedAt', CASH_TAKEN.as('amount')])
    .execute();
  const inHand = [...refusals, ...payments.filter(({ reversedAt }) => !reversedAt)];
  return { recorded: sum(inHand.map(({ amount }) => amount)), reversedSinceCount };
}

export function countCash(context: Context, caller: Caller, body: CountCashBody): Promise<CashCount> {
  const { id, staffId, counted, note } = body;
  const holder = { orgId: caller.scope.orgId, staffId };
  return makeChange(context, caller, async (change) => {
    const { tx, now, organization } = change;
    const staff = tx
      .selectFrom('staff')
      .select('id')
      .where('id', '=', staffId)
      .where('orgId', '=', holder.orgId);
    found(await staff.forNoKeyUpdate().executeTakeFirst(), 'Staff member');
    if (await tx.selectFrom('cashCounts').select('id').where('id', '=', id).executeTakeFirst()) {
      const first = await findCashCount(tx, holder, id);
      if (first?.counted !== counted) throw idReused();
      return first;
    }

    const cash = await takeIn(change, holder, body);
    if (cash.recorded !== body.recorded) {
      const recorded = formatMoney(cash.recorded, organization.currency);
      throw new Refusal(
        'conflict',
        `The cash recorded is now ${recorded}. Check the count and save it again.`,
      );
    }
    const expected = expectedCash(cash, body.enteredAgainIds);

    await tx
      .insertInto('cashCounts')
      .values({ ...holder, id, countedBy: caller.id, expected, counted, note, createdAt: now })
      .execute();
    await recordAudit(change, {
      entity: 'cash_count',
      entityId: id,
      parentId: staffId,
      action: 'counted',
      reason: note,
      after: { recorded: cash.recorded, expected, counted },
    });
    return found(await findCashCount(tx, holder, id), 'Cash count');
  });
}
