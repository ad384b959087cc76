import { clientRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getClientDetail } from './service';

export const clientPageEndpoints: Endpoint[] = [
  endpoint(clientRoutes.get, (context, { caller, params }) => getClientDetail(context, caller, params.id)),
];
