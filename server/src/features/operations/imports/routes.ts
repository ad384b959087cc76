import { IMPORT_LIMITS, importRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readUpload } from '../../../http/upload';
import { progressWriter, readProgress } from '../../base/spreadsheets/progress';
import { listImports } from './records';
import { importFile } from './service';
import { templateCsv } from './template';
import { undoImport } from './undo';

export const importEndpoints: Endpoint[] = [
  endpoint(importRoutes.run, async (context, { caller, query, http }) => {
    const { bytes, fields, signal } = await readUpload(http, IMPORT_LIMITS.fileMb);
    const onProgress = query.id ? progressWriter(context, caller.organization.id, query.id) : undefined;
    return importFile(context, caller, { bytes, columns: fields.columns, signal }, { ...query, onProgress });
  }),
  endpoint(importRoutes.list, ({ store }, { caller, query }) =>
    listImports(store.db, caller.organization.id, query),
  ),
  endpoint(importRoutes.undo, (context, { caller, params, body }) =>
    undoImport(context, caller, params.id, body.reason),
  ),
  endpoint(importRoutes.progress, async (context, { caller, params }) => ({
    rows: await readProgress(context, caller.organization.id, params.id),
  })),
  endpoint(importRoutes.template, async (_context, { caller }) => templateCsv(caller.organization.savingsOn)),
];
