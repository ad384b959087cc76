import { checkRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getClient } from '../clients/queries';
import { listClientChecks } from './queries';
import { waiveFee } from './waive';

export const checkEndpoints: Endpoint[] = [
  endpoint(checkRoutes.list, async (context, { caller, params, query }) => {
    const client = await getClient(context.store.db, caller.scope, params.id);
    return listClientChecks(context, caller, client.id, query);
  }),
  endpoint(checkRoutes.waiveFee, (context, { caller, params, body }) =>
    waiveFee(context, caller, params.id, body.reason),
  ),
];
