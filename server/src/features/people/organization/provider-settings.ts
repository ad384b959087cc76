import type { Db, Row } from '../../../db/tables';

export async function storeProviderSettings(
  tx: Db,
  orgId: string,
  settings: Pick<Row<'organizations'>, 'gatewaySettings' | 'checkSettings'>,
): Promise<void> {
  await tx.updateTable('organizations').set(settings).where('id', '=', orgId).execute();
}
