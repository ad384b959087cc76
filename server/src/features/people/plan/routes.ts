import { planRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getPlan, listBilledChecks } from './service';

export const planEndpoints: Endpoint[] = [
  endpoint(planRoutes.get, (context, { caller }) => getPlan(context, caller)),
  endpoint(planRoutes.checks, (context, { caller, query }) => listBilledChecks(context, caller, query)),
];
