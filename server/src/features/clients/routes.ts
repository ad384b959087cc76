import { clientRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { getClient, listClients } from './queries';
import { registerClient } from './register';

export const clientEndpoints: Endpoint[] = [
  endpoint(clientRoutes.list, ({ store }, { caller, query }) => listClients(store, caller, query)),
  endpoint(clientRoutes.create, (context, { caller, body }) => registerClient(context, caller, body)),
  endpoint(clientRoutes.get, ({ store }, { caller, params }) => getClient(store.db, caller.scope, params.id)),
];
