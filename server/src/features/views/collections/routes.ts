import { collectionRoutes, sum } from '@lending/core';
import { todayOf } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { narrowScope } from '../../people/portfolios/queries';
import { collectedShares, listCollections } from './queries';

export const collectionEndpoints: Endpoint[] = [
  endpoint(collectionRoutes.list, async (context, { caller, query }) => {
    const { db } = context.store;
    const scope = await narrowScope(db, caller.scope, query);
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
