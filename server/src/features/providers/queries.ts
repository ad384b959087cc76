import type { Db, Row } from '../../db/tables';

/** Each is JSON that holds secrets, or null where that provider is not connected. */
export type StoredSettings = Pick<Row<'organizations'>, 'gatewaySettings' | 'checkSettings'>;

export function getStoredSettings(db: Db, orgId: string): Promise<StoredSettings> {
  return db
    .selectFrom('organizations')
    .select(['gatewaySettings', 'checkSettings'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function storeSettings(tx: Db, orgId: string, settings: Partial<StoredSettings>): Promise<void> {
  await tx.updateTable('organizations').set(settings).where('id', '=', orgId).execute();
}
