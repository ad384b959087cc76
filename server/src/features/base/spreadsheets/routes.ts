import { spreadsheetRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readProgress } from './progress';

export const spreadsheetEndpoints: Endpoint[] = [
  endpoint(spreadsheetRoutes.progress, async (context, { caller, params }) => ({
    rows: await readProgress(context, caller.organization.id, params.id),
  })),
];
