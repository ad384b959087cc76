import { cashCountRoutes, hasRole, MANAGERS } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { recordFloat } from './floats';
import { getCashHolder, listCashInHand, listCashMovements } from './in-hand';
import { getCashCount, type Holder, listCashCounts } from './queries';
import { countCash, recountCash, writeOffCash } from './service';

function cashSeenBy({ id, role, scope }: Caller): Holder {
  return { orgId: scope.orgId, staffId: hasRole(role, MANAGERS) ? null : id };
}

export const cashCountEndpoints: Endpoint[] = [
  endpoint(cashCountRoutes.list, async ({ store }, { caller, query }) => {
    const page = await listCashCounts(store.db, cashSeenBy(caller), query);
    return { ...page, inHand: query.cursor ? [] : await listCashInHand(store.reader, cashSeenBy(caller)) };
  }),
  endpoint(cashCountRoutes.count, (context, { caller, body }) =>
    makeChange(context, caller, (change) => countCash(change, caller.id, body)),
  ),
  endpoint(cashCountRoutes.float, (context, { caller, body }) =>
    makeChange(context, caller, (change) => recordFloat(change, body)),
  ),
  endpoint(cashCountRoutes.get, ({ store }, { caller, params }) =>
    getCashCount(store.db, cashSeenBy(caller), params.id),
  ),
  endpoint(cashCountRoutes.movements, async ({ store: { db } }, { caller, params, query }) => {
    const { staffId, id: countId } = await getCashCount(db, cashSeenBy(caller), params.id);
    return listCashMovements(db, caller.scope, { staffId, countId }, query);
  }),
  endpoint(cashCountRoutes.recount, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => recountCash(change, caller.id, params.id, body)),
  ),
  endpoint(cashCountRoutes.holder, ({ store }, { caller, params }) =>
    getCashHolder(store.db, cashSeenBy(caller), params.id),
  ),
  endpoint(cashCountRoutes.uncounted, async ({ store: { db } }, { caller, params, query }) => {
    const { staffId } = await getCashHolder(db, cashSeenBy(caller), params.id);
    return listCashMovements(db, caller.scope, { staffId, countId: null }, query);
  }),
  endpoint(cashCountRoutes.writeOff, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => writeOffCash(change, caller.id, params.id, body)),
  ),
];
