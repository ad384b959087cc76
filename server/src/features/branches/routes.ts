import { branchRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { listBranches } from './queries';

export const branchEndpoints: Endpoint[] = [
  endpoint(branchRoutes.list, ({ store }, { caller, query }) => listBranches(store.db, caller.scope, query)),
];
