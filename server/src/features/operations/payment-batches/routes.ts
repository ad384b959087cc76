import { IMPORT_LIMITS, paymentBatchRoutes as routes, type SheetLine, type SheetQuery } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange, todayOf } from '../../../change';
import type { Context } from '../../../context';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readUpload } from '../../../http/upload';
import { narrowToBranch } from '../../people/branches/queries';
import { readBatchFile } from './file';
import { postBatch } from './post';
import { getBatch, listBatches } from './queries';
import { reverseBatch } from './reverse';
import { readSheet, sheetCsv } from './sheet';

async function sheetFor(context: Context, caller: Caller, query: SheetQuery): Promise<SheetLine[]> {
  const scope = await narrowToBranch(context.store.db, caller.scope, query.branchId);
  const day = query.day ?? todayOf(context, caller);
  return readSheet(context.store.reader, { ...caller, scope }, { ...query, day });
}

export const paymentBatchEndpoints: Endpoint[] = [
  endpoint(routes.post, async (context, { caller, body }) => {
    await makeChange(context, caller, (change) => postBatch(change, caller, body), 'long');
    return getBatch(context.store.db, caller, body.id);
  }),
  endpoint(routes.list, ({ store }, { caller, query }) => listBatches(store.reader, caller, query)),
  endpoint(routes.get, ({ store }, { caller, params }) => getBatch(store.db, caller, params.id)),
  endpoint(routes.reverse, async (context, { caller, params, body }) => {
    await makeChange(context, caller, (change) => reverseBatch(change, caller, params.id, body), 'long');
    return getBatch(context.store.db, caller, params.id);
  }),
  endpoint(routes.sheet, async (context, { caller, query }) => ({
    items: await sheetFor(context, caller, query),
  })),
  endpoint(routes.sheetCsv, async (context, { caller, query }) =>
    sheetCsv(await sheetFor(context, caller, query), caller.organization.currency),
  ),
  endpoint(routes.readSheet, async (context, { caller, http }) => {
    const { bytes, fields, signal } = await readUpload(http, IMPORT_LIMITS.fileMb);
    return readBatchFile(context, caller, { bytes, columns: fields.columns, signal });
  }),
];
