import { checkoutRoutes, stuckPaymentRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { confirmCheckout } from './confirm';
import { quoteCheckout } from './quote';
import { resolveStuckPayment } from './resolve';
import { listStuckPayments } from './stuck';

export const checkoutEndpoints: Endpoint[] = [
  endpoint(checkoutRoutes.quote, (context, { caller, body }) => quoteCheckout(context, caller, body)),
  endpoint(checkoutRoutes.confirm, (context, { caller, body }) => confirmCheckout(context, caller, body)),
  endpoint(stuckPaymentRoutes.list, ({ store, clock }, { caller, query }) =>
    listStuckPayments(store.db, caller, clock.now(), query),
  ),
  endpoint(stuckPaymentRoutes.resolve, (context, { caller, params, body }) =>
    resolveStuckPayment(context, caller, params.id, body),
  ),
];
