import { bookEntryRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { listBookEntries } from './queries';
import { recordBookEntry, reverseBookEntry } from './service';

export const bookEntryEndpoints: Endpoint[] = [
  endpoint(bookEntryRoutes.list, ({ store }, { caller, query }) =>
    listBookEntries(store.db, caller.scope.orgId, query),
  ),
  endpoint(bookEntryRoutes.record, (context, { caller, body }) => recordBookEntry(context, caller, body)),
  endpoint(bookEntryRoutes.reverse, (context, { caller, params, body }) =>
    reverseBookEntry(context, caller, params.id, body.reason),
  ),
];
