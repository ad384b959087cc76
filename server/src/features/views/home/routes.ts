import { homeRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readCustomerHome } from '../customer-home/service';
import { readStaffHome } from './service';

export const homeEndpoints: Endpoint[] = [
  endpoint(homeRoutes.get, (context, { caller, query }) =>
    caller.role === 'customer' ? readCustomerHome(context, caller) : readStaffHome(context, caller, query),
  ),
];
