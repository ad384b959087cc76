import { applicationRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { reviewApplication } from './service';

export const applicationReviewEndpoints: Endpoint[] = [
  endpoint(applicationRoutes.get, (context, { caller, params }) =>
    reviewApplication(context, caller, params.id),
  ),
];
