import { applicationRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { approveApplication, rejectApplication } from './decide';
import { getApplication, listApplications } from './queries';
import { createApplication } from './write';

export const applicationEndpoints: Endpoint[] = [
  endpoint(applicationRoutes.list, ({ store }, { caller, query }) =>
    listApplications(store.db, caller, query),
  ),
  endpoint(applicationRoutes.create, (context, { caller, body }) => createApplication(context, caller, body)),
  endpoint(applicationRoutes.get, ({ store }, { caller, params }) =>
    getApplication(store.db, caller, params.id),
  ),
  endpoint(applicationRoutes.approve, (context, { caller, params, body }) =>
    approveApplication(context, caller, params.id, body?.revision),
  ),
  endpoint(applicationRoutes.reject, (context, { caller, params, body }) =>
    rejectApplication(context, caller, params.id, body.reason),
  ),
];
