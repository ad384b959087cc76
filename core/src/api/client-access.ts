import { MANAGERS, STAFF } from '../roles';
import { endedSessionsSchema, newSetupCodeSchema, setupCodeSchema } from './auth';
import { idParams } from './fields';
import { route } from './route';

export const clientAccessRoutes = {
  setupCode: route({
    method: 'POST',
    path: '/clients/:id/setup-code',
    summary: 'Issue the code with which a client sets their password',
    roles: STAFF,
    params: idParams,
    body: newSetupCodeSchema,
    reply: setupCodeSchema,
  }),
  endSessions: route({
    method: 'POST',
    path: '/clients/:id/end-sessions',
    summary: 'Sign a client out everywhere',
    roles: MANAGERS,
    params: idParams,
    reply: endedSessionsSchema,
  }),
};
