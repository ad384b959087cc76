import { organizationRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { differences, recordAudit } from '../../base/audit/record';
import { getOrganization } from '../../base/organizations/queries';

export const organizationEndpoints: Endpoint[] = [
  endpoint(organizationRoutes.edit, (context, { caller, body }) =>
    makeChange(context, caller, async (change) => {
      const { id } = caller.organization;
      const edited = differences(await getOrganization(change.tx, id), body);
      if (edited) {
        await change.tx.updateTable('organizations').set(edited.after).where('id', '=', id).execute();
        await recordAudit(change, { entity: 'organization', entityId: id, action: 'edited', ...edited });
      }
      return getOrganization(change.tx, id);
    }),
  ),
];
