import { refusedCashRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getOwnRefusedCash, listRefusedCash } from './queries';
import { resolveRefusedCash } from './resolve';

export const refusedCashEndpoints: Endpoint[] = [
  endpoint(refusedCashRoutes.list, ({ store }, { caller, query }) =>
    listRefusedCash(store.db, caller.scope, query),
  ),
  endpoint(refusedCashRoutes.get, ({ store }, { caller, params }) =>
    getOwnRefusedCash(store.db, caller, params.id),
  ),
  endpoint(refusedCashRoutes.apply, (context, { caller, params, body }) =>
    resolveRefusedCash(context, caller, params.id, { kind: 'applied', ...body }),
  ),
  endpoint(refusedCashRoutes.move, (context, { caller, params, body }) =>
    resolveRefusedCash(context, caller, params.id, { kind: 'moved', ...body }),
  ),
  endpoint(refusedCashRoutes.return, (context, { caller, params, body }) =>
    resolveRefusedCash(context, caller, params.id, { kind: 'returned', ...body }),
  ),
];
