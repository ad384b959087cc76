import { type Makers, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';

type MakerColumns = Pick<Row<'applications'>, 'createdBy' | 'takenOverFrom'>;

/** The ids of everyone who can approve. */
export async function readManagers(db: Db, orgId: string): Promise<string[]> {
  const managers = await db
    .selectFrom('staff')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '!=', 'officer')
    .where('active', '=', true)
    .where('readOnly', '=', false)
    .execute();
  return managers.map(({ id }) => id);
}

/** An officer's hand clears the way only for a sole manager. */
export function makersOf({ createdBy, takenOverFrom }: MakerColumns, managers: string[]): Makers {
  return { createdBy, takenOverFrom: managers.length > 1 ? takenOverFrom : null };
}

/** A staff member who changes an application becomes its creator, and so cannot be the one to approve. */
export async function makersAfterChange(
  { tx, actor, organization }: Change,
  { createdBy, takenOverFrom }: MakerColumns,
): Promise<MakerColumns> {
  if (actor.kind !== 'staff') return { createdBy, takenOverFrom };
  const managers: (string | null)[] = await readManagers(tx, organization.id);
  if (managers.includes(actor.id)) return { createdBy: actor.id, takenOverFrom: null };
  return { createdBy: actor.id, takenOverFrom: managers.includes(createdBy) ? createdBy : takenOverFrom };
}

/** For a waiting application that is submitted again with nothing changed. */
export async function requireMayTakeOver(
  { tx, actor, organization }: Change,
  { createdBy }: MakerColumns,
): Promise<void> {
  const managers: (string | null)[] = await readManagers(tx, organization.id);
  if (managers.length > 1 && managers.includes(createdBy) && !managers.includes(actor.id)) {
    throw new Refusal('forbidden', 'A manager made this application, so another manager must approve it');
  }
}
