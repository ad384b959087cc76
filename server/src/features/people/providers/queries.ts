import type { Db, Row } from '../../../db/tables';

/** Each is JSON that holds secrets, or null where that provider is not connected. */
type StoredSettings = Pick<Row<'organizations'>, 'gatewaySettings' | 'checkSettings'>;

export function getStoredSettings(db: Db, orgId: string): Promise<StoredSettings> {
  return db
    .selectFrom('organizations')
    .select(['gatewaySettings', 'checkSettings'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

/** Prompts and payouts that only the present gateway can bring to an end. */
export async function countOpenTransfers(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('transfers')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where('state', 'in', ['pending', 'verifying'])
    // A manager has ended those that were put to them and no longer have a problem.
    .where((row) => row('raisedAt', 'is', null).or('problem', 'is not', null))
    .executeTakeFirstOrThrow();
  return count;
}
