import { branchRoutes, found } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { findBranch, listBranches } from './queries';
import { addBranch, editBranch } from './service';

export const branchEndpoints: Endpoint[] = [
  endpoint(branchRoutes.list, ({ store }, { caller, query }) => listBranches(store.db, caller.scope, query)),
  endpoint(branchRoutes.get, async ({ store }, { caller, params }) =>
    found(await findBranch(store.db, caller.scope, params.id), 'Branch'),
  ),
  endpoint(branchRoutes.create, (context, { caller, body }) =>
    makeChange(context, caller, (change) => addBranch(change, body)),
  ),
  endpoint(branchRoutes.edit, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => editBranch(change, params.id, body)),
  ),
];
