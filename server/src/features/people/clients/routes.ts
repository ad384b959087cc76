import { clientRoutes, repeatedIdRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { listClients } from './queries';
import { registerClient } from './register';
import { acceptRepeatedId, listRepeatedIds } from './repeated-ids';

export const clientEndpoints: Endpoint[] = [
  endpoint(clientRoutes.list, ({ store }, { caller, query }) => listClients(store, caller, query)),
  endpoint(clientRoutes.create, (context, { caller, body }) => registerClient(context, caller, body)),
  endpoint(repeatedIdRoutes.list, ({ store }, { caller, query }) =>
    listRepeatedIds(store.db, caller.scope, query),
  ),
  endpoint(repeatedIdRoutes.accept, (context, { caller, params }) =>
    acceptRepeatedId(context, caller, params.id),
  ),
];
