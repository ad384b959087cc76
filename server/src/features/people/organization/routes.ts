import { organizationRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { editOrganization } from './edit';

export const organizationEndpoints: Endpoint[] = [
  endpoint(organizationRoutes.edit, (context, { caller, body }) =>
    makeChange(context, caller, (change) => editOrganization(change, body)),
  ),
];
