import { collectionRoutes, sum } from '@lending/core';
import { todayOf } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { narrowToBranch } from '../../people/branches/queries';
import { collectedByDay, listCollections } from './queries';

export const collectionEndpoints: Endpoint[] = [
  endpoint(collectionRoutes.list, async (context, { caller, query }) => {
    const { db } = context.store;
    const scope = await narrowToBranch(db, caller.scope, query.branchId);
    const day = query.day ?? todayOf(context, caller);
    const range = { from: day, to: day };
    const [page, totals] = await Promise.all([
      listCollections(db, scope, range, query),
      collectedByDay(db, scope, range),
    ]);
    return { ...page, day, total: sum(totals.map(({ amount }) => amount)) };
  }),
];
