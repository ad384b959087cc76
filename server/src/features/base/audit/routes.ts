import { auditRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { listAudit } from './list';

export const auditEndpoints: Endpoint[] = [
  endpoint(auditRoutes.list, ({ store }, { caller, query }) => listAudit(store, caller, query)),
];
