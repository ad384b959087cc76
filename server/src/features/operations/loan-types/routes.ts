import { found, loanTypeRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { findLoanType, listLoanTypes } from './queries';
import { addLoanType, editLoanType } from './service';

export const loanTypeEndpoints: Endpoint[] = [
  endpoint(loanTypeRoutes.list, ({ store }, { caller, query }) =>
    listLoanTypes(store.db, caller.scope.orgId, query),
  ),
  endpoint(loanTypeRoutes.get, async ({ store }, { caller, params }) =>
    found(await findLoanType(store.db, caller.scope.orgId, params.id), 'Loan type'),
  ),
  endpoint(loanTypeRoutes.create, (context, { caller, body }) =>
    makeChange(context, caller, (change) => addLoanType(change, body)),
  ),
  endpoint(loanTypeRoutes.edit, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => editLoanType(change, params.id, body)),
  ),
];
