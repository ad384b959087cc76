import { memberReturnRoutes as routes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { declareReturn, discardReturn } from './declare';
import { postReturn, reverseReturn } from './posting';
import { getReturn, listLines, listReturns } from './queries';
import { askShareOut, getShareOut, payShareOut } from './share-out';

export const memberReturnEndpoints: Endpoint[] = [
  endpoint(routes.list, ({ store }, { caller, query }) => listReturns(store.db, caller, query)),
  endpoint(routes.declare, async (context, { caller, query, body }) => {
    const lines = await declareReturn(context, caller, body);
    return {
      ...(await getReturn(context.store.db, caller, body.id)),
      items: query.brief === 'true' ? [] : lines,
    };
  }),
  endpoint(routes.get, ({ store }, { caller, params }) => getReturn(store.db, caller, params.id)),
  endpoint(routes.lines, ({ store }, { caller, params, query }) =>
    listLines(store, caller, params.id, query),
  ),
  endpoint(routes.post, (context, { caller, params }) =>
    makeChange(context, caller, (change) => postReturn(change, caller, params.id)),
  ),
  endpoint(routes.discard, (context, { caller, params }) =>
    makeChange(context, caller, (change) => discardReturn(change, caller, params.id)),
  ),
  endpoint(routes.reverse, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => reverseReturn(change, caller, params.id, body.reason)),
  ),
  endpoint(routes.shareOut, ({ store }, { caller, params }) => getShareOut(store.reader, caller, params.id)),
  endpoint(routes.askShareOut, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => askShareOut(change, caller, params.id, body?.seen)),
  ),
  endpoint(routes.payShareOut, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => payShareOut(change, caller, params.id, body ?? {})),
  ),
];
