import { clientRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getClientDetail } from './detail';
import { editClient } from './edit';
import { listClients } from './queries';
import { registerClient } from './register';

export const clientEndpoints: Endpoint[] = [
  endpoint(clientRoutes.list, ({ store }, { caller, query }) => listClients(store, caller, query)),
  endpoint(clientRoutes.create, (context, { caller, body }) => registerClient(context, caller, body)),
  endpoint(clientRoutes.get, (context, { caller, params }) => getClientDetail(context, caller, params.id)),
  endpoint(clientRoutes.edit, (context, { caller, params, body }) =>
    editClient(context, caller, params.id, body),
  ),
];
