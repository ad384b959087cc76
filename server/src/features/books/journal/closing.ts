import type { Day } from '@lending/core';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';

/** The last day that no entry may be added to, if there is one. */
export async function readClosedThrough(db: Db, orgId: string): Promise<Day | null> {
  const row = await db
    .selectFrom('closedBooks')
    .select('through')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return row?.through ?? null;
}

/** A statement's lines are all back-dated, and share one change. */
const heldBy = new WeakMap<Change, Day | null>();

/** The same, and it stays true until the transaction ends. */
export async function holdClosedThrough(change: Change): Promise<Day | null> {
  const { tx, organization } = change;
  if (!heldBy.has(change)) {
    await tx
      .selectFrom('organizations')
      .select('id')
      .where('id', '=', organization.id)
      .forKeyShare()
      .execute();
    heldBy.set(change, await readClosedThrough(tx, organization.id));
  }
  return heldBy.get(change) ?? null;
}

/** Waits for back-dated entries that are under way. Null reopens every day. Returns the day that it was before. */
export async function setClosedThrough(change: Change, through: Day | null): Promise<Day | null> {
  const { tx, organization } = change;
  heldBy.delete(change);
  const orgId = organization.id;
  await tx.selectFrom('organizations').select('id').where('id', '=', orgId).forUpdate().execute();
  const before = await readClosedThrough(tx, orgId);
  await tx.deleteFrom('closedBooks').where('orgId', '=', orgId).execute();
  if (through) await tx.insertInto('closedBooks').values({ orgId, through }).execute();
  return before;
}
