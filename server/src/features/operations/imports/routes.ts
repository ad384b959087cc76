import { IMPORT_LIMITS, importRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readUpload } from '../../../http/upload';
import { progressWriter, readProgress } from '../../base/spreadsheets/progress';
import { importLoans } from './service';
import { templateCsv } from './template';

export const importEndpoints: Endpoint[] = [
  endpoint(importRoutes.run, async (context, { caller, query: { dryRun, id }, http }) => {
    const { bytes, signal } = await readUpload(http, IMPORT_LIMITS.fileMb);
    const onProgress = id ? progressWriter(context, caller.organization.id, id) : undefined;
    return importLoans(context, caller, bytes, { dryRun, signal, onProgress });
  }),
  endpoint(importRoutes.progress, async (context, { caller, params }) => ({
    rows: await readProgress(context, caller.organization.id, params.id),
  })),
  endpoint(importRoutes.template, async () => templateCsv()),
];
