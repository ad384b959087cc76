import { closingRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readClosedThrough } from '../../books/journal/closing';
import { closeBooks } from './service';

export const closingEndpoints: Endpoint[] = [
  endpoint(closingRoutes.get, async ({ store }, { caller }) => ({
    through: await readClosedThrough(store.db, caller.scope.orgId),
  })),
  endpoint(closingRoutes.close, (context, { caller, body }) => closeBooks(context, caller, body)),
];
