import { accountRoutes } from '@lending/core';
import { todayOf } from '../../../change';
import { readSnapshot } from '../../../db/snapshot';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { narrowScope } from '../../people/portfolios/queries';
import { getAccount } from './detail';
import { accountTotals, listAccounts } from './list';
import { accountMatches } from './search';
import { getStatement } from './statement';

export const accountEndpoints: Endpoint[] = [
  endpoint(accountRoutes.list, async (context, { caller, query }) => {
    const { db, reader } = context.store;
    const { filter, cursor, search } = query;
    const today = todayOf(context, caller);
    const scope = await narrowScope(db, caller.scope, query);
    const selection = {
      ...query,
      matching: search ? await accountMatches(context.store, caller, search) : undefined,
    };
    const totalled = !cursor && !search && filter && filter !== 'open' && filter !== 'closed';
    const [totals, page] = await Promise.all([
      totalled ? accountTotals(reader, scope, { ...selection, filter }, today) : null,
      listAccounts(db, scope, selection, today),
    ]);
    return { ...page, totals };
  }),
  endpoint(accountRoutes.get, (context, { caller, params, query }) =>
    readSnapshot(context.store, (db) =>
      getAccount(db, caller, params.id, todayOf(context, caller), query.payments),
    ),
  ),
  endpoint(accountRoutes.statement, (context, { caller, params }) =>
    readSnapshot(context.store, (db) => getStatement(db, caller.scope, params.id, todayOf(context, caller))),
  ),
];
