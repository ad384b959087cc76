import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import type { Db, Row, Tables } from '../../../db/tables';

// What a staff member should hold is the sum of their movements that no count has taken in.

type Movement = Row<'cashMovements'>;

export type NewMovement = Pick<Movement, 'staffId' | 'kind' | 'amount' | 'sourceId'> &
  Partial<Pick<Movement, 'carried' | 'note'>>;

const insertMovement = prepared((tx, row: Insertable<Tables['cashMovements']>) =>
  tx
    .insertInto('cashMovements')
    .values(row)
    .onConflict((conflict) => conflict.columns(['sourceId', 'kind']).doNothing()),
);

/**
 * Cash that a staff member received, or with a negative amount parted with. A record makes each kind of movement
 * once, so refused cash is not expected again when it becomes a payment.
 */
export async function moveCash(
  { tx, organization, actor, now }: Change,
  movement: NewMovement,
): Promise<void> {
  if (movement.amount === 0) return;
  const enteredBy = actor.kind === 'staff' ? actor.id : null;
  await insertMovement(tx, {
    carried: false,
    ...movement,
    orgId: organization.id,
    enteredBy,
    createdAt: now,
  });
}

/** Whether a count has dealt with this record's cash. A movement that amends it is then `carried`. */
export async function wasCounted(db: Db, sourceId: string): Promise<boolean> {
  const first = await db
    .selectFrom('cashMovements')
    .select(['countId', 'carried'])
    .where('sourceId', '=', sourceId)
    .orderBy('number')
    .executeTakeFirst();
  return first !== undefined && (first.carried || first.countId !== null);
}

/**
 * Stamps the person's movements with the count that takes them in, rather than cutting off at a time or a number,
 * so that a payment which commits a moment later falls in the next count.
 */
export function takeInMovements(
  { tx, organization }: Change,
  staffId: string,
  countId: string,
): Promise<Pick<Movement, 'amount' | 'carried'>[]> {
  return tx
    .updateTable('cashMovements')
    .set({ countId })
    .where('orgId', '=', organization.id)
    .where('staffId', '=', staffId)
    .where('countId', 'is', null)
    .returning(['amount', 'carried'])
    .execute();
}
