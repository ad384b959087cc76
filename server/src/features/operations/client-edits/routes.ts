import { clientRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { editClient } from './service';

export const clientEditEndpoints: Endpoint[] = [
  endpoint(clientRoutes.edit, (context, { caller, params, body }) =>
    editClient(context, caller, params.id, body),
  ),
];
