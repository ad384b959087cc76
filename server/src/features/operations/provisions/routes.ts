import { provisionRoutes } from '@lending/core';
import { makeChange, todayOf } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readProvisionBands, setProvisionBands } from './service';

export const provisionEndpoints: Endpoint[] = [
  endpoint(provisionRoutes.get, async (context, { caller }) => ({
    bands: await readProvisionBands(context.store.db, caller.scope.orgId, todayOf(context, caller)),
  })),
  endpoint(provisionRoutes.set, (context, { caller, body }) =>
    makeChange(context, caller, (change) => setProvisionBands(change, body)),
  ),
];
