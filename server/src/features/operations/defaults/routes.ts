import { accountRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { clearDefault, markDefault } from './service';

export const defaultEndpoints: Endpoint[] = [
  endpoint(accountRoutes.markDefault, (context, { caller, params, body }) =>
    markDefault(context, caller, params.id, body),
  ),
  endpoint(accountRoutes.clearDefault, (context, { caller, params, body }) =>
    clearDefault(context, caller, params.id, body.note),
  ),
];
