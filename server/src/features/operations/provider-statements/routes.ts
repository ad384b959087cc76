import { IMPORT_LIMITS, providerStatementRoutes, unmatchedMoneyRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readUpload } from '../../../http/upload';
import { progressWriter } from '../../base/spreadsheets/progress';
import { acceptDifference, listDifferences } from './differences';
import { postStatement } from './service';

export const providerStatementEndpoints: Endpoint[] = [
  endpoint(providerStatementRoutes.post, async (context, { caller, query: { id, ...query }, http }) => {
    const { bytes, fields, signal } = await readUpload(http, IMPORT_LIMITS.fileMb);
    const onProgress = id ? progressWriter(context, caller.organization.id, id) : undefined;
    return postStatement(
      context,
      caller,
      { bytes, columns: fields.columns, signal },
      { ...query, onProgress },
    );
  }),
  endpoint(unmatchedMoneyRoutes.differences, ({ store }, { caller, query }) =>
    listDifferences(store.db, caller.scope, query),
  ),
  endpoint(unmatchedMoneyRoutes.acceptDifference, async (context, { caller, params }) => {
    await makeChange(context, caller, (change) => acceptDifference(change, params.id));
    return {};
  }),
];
