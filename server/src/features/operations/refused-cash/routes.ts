import { refusedCashRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { listRefusedCash } from './queries';
import { resolveRefusedCash } from './resolve';

export const refusedCashEndpoints: Endpoint[] = [
  endpoint(refusedCashRoutes.list, ({ store }, { caller, query }) =>
    listRefusedCash(store.db, caller.scope, query),
  ),
  endpoint(refusedCashRoutes.apply, (context, { caller, params }) =>
    resolveRefusedCash(context, caller, params.id, { kind: 'applied' }),
  ),
  endpoint(refusedCashRoutes.move, (context, { caller, params, body }) =>
    resolveRefusedCash(context, caller, params.id, { kind: 'moved', ...body }),
  ),
  endpoint(refusedCashRoutes.return, (context, { caller, params, body }) =>
    resolveRefusedCash(context, caller, params.id, { kind: 'returned', ...body }),
  ),
];
