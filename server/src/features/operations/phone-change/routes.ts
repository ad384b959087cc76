import { phoneChangeRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { confirmPhoneChange, startPhoneChange } from './by-owner';

export const phoneChangeEndpoints: Endpoint[] = [
  endpoint(phoneChangeRoutes.start, (context, { caller, body }) => startPhoneChange(context, caller, body)),
  endpoint(phoneChangeRoutes.confirm, (context, { caller, body }) =>
    confirmPhoneChange(context, caller, body),
  ),
];
