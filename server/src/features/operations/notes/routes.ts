import { noteRoutes } from '@lending/core';
import { makeChange, todayOf } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getAccountRow } from '../../books/accounts/queries';
import { listNotes } from './queries';
import { addNote } from './service';

export const noteEndpoints: Endpoint[] = [
  endpoint(noteRoutes.list, async (context, { caller, params, query }) => {
    const { db } = context.store;
    const account = await getAccountRow(db, caller.scope, params.id);
    return listNotes(db, account.id, query, todayOf(context, caller));
  }),
  endpoint(noteRoutes.add, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => addNote(change, caller, params.id, body)),
  ),
];
