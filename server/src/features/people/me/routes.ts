import { meRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { editProfile, readMe } from './service';

export const meEndpoints: Endpoint[] = [
  endpoint(meRoutes.get, (context, { caller }) => readMe(context, caller)),
  endpoint(meRoutes.edit, (context, { caller, body }) => editProfile(context, caller, body)),
];
