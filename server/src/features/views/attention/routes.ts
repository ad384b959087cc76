import { attentionRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { countAttention } from './service';

export const attentionEndpoints: Endpoint[] = [
  endpoint(attentionRoutes.get, (context, { caller }) => countAttention(context, caller)),
];
