import { payoutRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { disburse } from './disburse';

export const payoutEndpoints: Endpoint[] = [
  endpoint(payoutRoutes.disburse, (context, { caller, params, body }) =>
    disburse(context, caller, params.id, body),
  ),
];
