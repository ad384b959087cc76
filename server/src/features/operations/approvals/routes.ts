import { checkRoutes } from '@lending/core';
import { automatic } from '../../../caller';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { runCheck } from '../../people/checks/run';
import { lockClient } from '../../people/clients/queries';
import { outdateApprovals } from './outdate';

/** Whoever ran the check changed nothing, so the applications stay in their makers' names. */
async function outdateAfterFailedId(change: Change, clientId: string): Promise<void> {
  const { tx, organization } = change;
  await lockClient(tx, wholeOrganization(organization.id), clientId);
  await outdateApprovals({ ...change, ...automatic(organization) }, { clientId }, 'An ID check failed');
}

export const approvalEndpoints: Endpoint[] = [
  endpoint(checkRoutes.run, (context, { caller, params, body }) =>
    runCheck(context, caller, params.id, body, outdateAfterFailedId),
  ),
];
