import { authenticatorRoutes, staffRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getStaff, listStaff } from './queries';
import {
  addStaff,
  editStaff,
  endStaffSessions,
  giveStaffSetupCode,
  removeStaffAuthenticator,
} from './service';

export const staffEndpoints: Endpoint[] = [
  endpoint(staffRoutes.list, ({ store }, { caller, query }) => listStaff(store.db, caller, query)),
  endpoint(staffRoutes.get, ({ store }, { caller, params }) => getStaff(store.db, caller.scope, params.id)),
  endpoint(staffRoutes.create, (context, { caller, body }) => addStaff(context, caller, body)),
  endpoint(staffRoutes.edit, (context, { caller, params, body }) =>
    editStaff(context, caller, params.id, body),
  ),
  endpoint(staffRoutes.setupCode, (context, { caller, params, body }) =>
    giveStaffSetupCode(context, caller, params.id, body),
  ),
  endpoint(staffRoutes.endSessions, (context, { caller, params }) =>
    endStaffSessions(context, caller, params.id),
  ),
  endpoint(authenticatorRoutes.removeFor, (context, { caller, params }) =>
    removeStaffAuthenticator(context, caller, params.id).then(() => ({})),
  ),
];
