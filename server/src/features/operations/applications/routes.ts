import { applicationRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { approveApplication, turnDownApplication } from './decide';
import { listApplications } from './queries';
import { createApplication, discardDraft, editApplication } from './write';

export const applicationEndpoints: Endpoint[] = [
  endpoint(applicationRoutes.list, ({ store }, { caller, query }) => listApplications(store, caller, query)),
  endpoint(applicationRoutes.create, (context, { caller, body }) => createApplication(context, caller, body)),
  endpoint(applicationRoutes.edit, (context, { caller, params, body }) =>
    editApplication(context, caller, params.id, body),
  ),
  endpoint(applicationRoutes.submit, (context, { caller, params, body }) =>
    editApplication(context, caller, params.id, { ...body, draft: false }),
  ),
  endpoint(applicationRoutes.discard, (context, { caller, params }) =>
    discardDraft(context, caller, params.id),
  ),
  endpoint(applicationRoutes.approve, (context, { caller, params, body }) =>
    approveApplication(context, caller, params.id, body?.seen ?? { revision: body?.revision }),
  ),
  endpoint(applicationRoutes.reject, (context, { caller, params, body }) =>
    turnDownApplication(context, caller, params.id, body, 'rejected'),
  ),
  endpoint(applicationRoutes.withdraw, (context, { caller, params, body }) =>
    turnDownApplication(context, caller, params.id, body, 'withdrawn'),
  ),
];
