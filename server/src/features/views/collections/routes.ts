import { collectionRoutes, sum } from '@lending/core';
import { todayOf } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { narrowToBranch } from '../../people/branches/queries';
import { collectedShares, listCollections } from './queries';

export const collectionEndpoints: Endpoint[] = [
  endpoint(collectionRoutes.list, async (context, { caller, query }) => {
    const { db } = context.store;
    const scope = await narrowToBranch(db, caller.scope, query.branchId);
    const day = query.day ?? todayOf(context, caller);
    const range = { from: day, to: day };
    const [page, shares] = await Promise.all([
      listCollections(db, scope, range, query),
      collectedShares(context.store.reader, scope, range),
    ]);
    const listed = shares.filter(
      ({ recordedBy, channel }) =>
        (query.recordedBy ?? recordedBy) === recordedBy && (query.channel ?? channel) === channel,
    );
    return {
      ...page,
      day,
      shares: query.cursor ? [] : shares,
      total: sum(listed.map(({ amount }) => amount)),
    };
  }),
];
