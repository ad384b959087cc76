import { clientRoutes, portfolioRoutes, repeatedIdRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { narrowScope } from '../portfolios/queries';
import { countClients, reassignClients } from './assign';
import { listClients } from './queries';
import { registerClient } from './register';
import { acceptRepeatedId, listRepeatedIds } from './repeated-ids';

export const clientEndpoints: Endpoint[] = [
  endpoint(clientRoutes.list, ({ store }, { caller, query }) => listClients(store, caller, query)),
  endpoint(clientRoutes.create, (context, { caller, body }) => registerClient(context, caller, body)),
  endpoint(portfolioRoutes.count, async ({ store }, { caller, query }) =>
    countClients(store.reader, await narrowScope(store.db, caller.scope, query)),
  ),
  endpoint(portfolioRoutes.reassign, (context, { caller, body }) =>
    makeChange(context, caller, (change) => reassignClients(change, caller.scope, body)),
  ),
  endpoint(repeatedIdRoutes.list, ({ store }, { caller, query }) =>
    listRepeatedIds(store.db, caller.scope, query),
  ),
  endpoint(repeatedIdRoutes.accept, (context, { caller, params }) =>
    acceptRepeatedId(context, caller, params.id),
  ),
];
