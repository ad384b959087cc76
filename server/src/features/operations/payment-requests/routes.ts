import { paymentRequestRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { askForPayment, declineRequest, readLatestRequest } from './service';

export const paymentRequestEndpoints: Endpoint[] = [
  endpoint(paymentRequestRoutes.ask, (context, { caller, params, body }) =>
    askForPayment(context, caller, params.id, body),
  ),
  endpoint(paymentRequestRoutes.latest, (context, { caller, params }) =>
    readLatestRequest(context, caller, params.id),
  ),
  endpoint(paymentRequestRoutes.decline, (context, { caller, params }) =>
    declineRequest(context, caller, params.id),
  ),
];
