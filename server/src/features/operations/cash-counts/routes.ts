import { cashCountRoutes, hasRole, MANAGERS } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { listCashCounts, listCashInHand } from './queries';
import { countCash } from './service';

export const cashCountEndpoints: Endpoint[] = [
  endpoint(cashCountRoutes.list, async ({ store }, { caller, query }) => {
    const holder = { orgId: caller.scope.orgId, staffId: hasRole(caller.role, MANAGERS) ? null : caller.id };
    const page = await listCashCounts(store.db, holder, query);
    return { ...page, inHand: query.cursor ? [] : await listCashInHand(store.reader, holder) };
  }),
  endpoint(cashCountRoutes.count, (context, { caller, body }) => countCash(context, caller, body)),
];
