import { Refusal, unmatchedMoneyRoutes as routes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { forgetPayer, listKnownPayers } from '../payers/known';
import { findReference, getUnmatched, listUnmatched, presentUnmatched } from './queries';
import { assignUnmatched, returnUnmatched } from './service';
import { suggestPayers } from './suggestions';

export const unmatchedMoneyEndpoints: Endpoint[] = [
  endpoint(routes.list, ({ store }, { caller, query }) =>
    listUnmatched(query.search ? store.reader : store.db, caller.scope, query),
  ),
  endpoint(routes.suggestions, async ({ store }, { caller, params, query }) => {
    const money = await getUnmatched(store.db, caller.scope, params.id);
    return { items: await suggestPayers(store, caller, money, query.search) };
  }),
  endpoint(routes.assign, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => assignUnmatched(change, caller, params.id, body)).then(
      presentUnmatched,
    ),
  ),
  endpoint(routes.refund, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) =>
      returnUnmatched(change, caller, params.id, 'refunded', body.reference),
    ).then(presentUnmatched),
  ),
  endpoint(routes.dismiss, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) =>
      returnUnmatched(change, caller, params.id, 'dismissed', body.reason),
    ).then(presentUnmatched),
  ),
  endpoint(routes.knownPayers, ({ store }, { caller, query }) =>
    listKnownPayers(store.db, caller.scope, query),
  ),
  endpoint(routes.forgetPayer, async (context, { caller, params }) => {
    if (await makeChange(context, caller, (change) => forgetPayer(change, params.id))) return {};
    throw new Refusal('not_found', 'Remembered text not found');
  }),
  endpoint(routes.findReference, ({ store }, { caller, query }) =>
    findReference(store.db, caller, query.search),
  ),
];
