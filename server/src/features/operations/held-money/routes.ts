import { heldMoneyRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { listHeldMoney } from './queries';
import { applyHeld, recoverRefund, refundHeld } from './service';

export const heldMoneyEndpoints: Endpoint[] = [
  endpoint(heldMoneyRoutes.list, ({ store }, { caller, query }) =>
    listHeldMoney(store.db, caller.scope, query),
  ),
  endpoint(heldMoneyRoutes.refund, (context, { caller, params, body }) =>
    refundHeld(context, caller, params.id, body),
  ),
  endpoint(heldMoneyRoutes.apply, (context, { caller, params, body }) =>
    applyHeld(context, caller, params.id, body),
  ),
  endpoint(heldMoneyRoutes.recover, (context, { caller, params, body }) =>
    recoverRefund(context, caller, params.id, body.reference),
  ),
];
