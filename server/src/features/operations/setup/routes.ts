import { checklistRoutes, serverRoutes, setupRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { nameDevice } from '../../people/access/devices';
import { describeServer } from './about';
import { readChecklist, skipStep } from './checklist';
import { completeSetup, offerChoices } from './first-run';

export const setupEndpoints: Endpoint[] = [
  endpoint(serverRoutes.about, describeServer),
  endpoint(setupRoutes.choices, (context, { query }) => offerChoices(context, query.token)),
  endpoint(setupRoutes.complete, (context, { body, http }) =>
    completeSetup(context, body, nameDevice(http.request.headers['user-agent'])),
  ),
  endpoint(checklistRoutes.get, (context, { caller }) => readChecklist(context, caller)),
  endpoint(checklistRoutes.skip, (context, { caller, body }) => skipStep(context, caller, body.step)),
];
