import { fieldRefusal, type Organization, type organizationRoutes, type RouteRequest } from '@lending/core';
import type { Change } from '../../../change';
import { requireAsSeen } from '../../../seen';
import { differences, recordAudit } from '../../base/audit/record';
import { ORGANIZATION_COLUMNS } from '../../base/organizations/queries';

export async function editOrganization(
  change: Change,
  { seen, ...edits }: RouteRequest<typeof organizationRoutes.edit>['body'],
): Promise<Organization> {
  const { id } = change.organization;
  const organization = await change.tx
    .selectFrom('organizations')
    .select(ORGANIZATION_COLUMNS)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  requireAsSeen(organization, seen, edits);
  const edited = differences(organization, edits);
  if (!edited) return organization;
  const updated = { ...organization, ...edited.after };
  if (updated.bankAccountNumber && !updated.bankName) {
    throw fieldRefusal('bankName', 'Enter the bank that holds this account, or remove the account number');
  }
  await change.tx.updateTable('organizations').set(edited.after).where('id', '=', id).execute();
  await recordAudit(change, { entity: 'organization', entityId: id, action: 'edited', ...edited });
  return updated;
}
