import { potWithdrawalRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { approveWithdrawal, turnDownWithdrawal } from './pot-approval';
import { getPotWithdrawal, listPotWithdrawals } from './pot-queries';
import { askToLeave, askWithdrawal, priceWithdrawal } from './pot-requests';

export const potWithdrawalEndpoints: Endpoint[] = [
  endpoint(potWithdrawalRoutes.quote, async (context, { caller, params, body }) => {
    const { figures } = await priceWithdrawal(context, caller, params.id, body);
    return figures;
  }),
  endpoint(potWithdrawalRoutes.ask, (context, { caller, params, body }) =>
    askWithdrawal(context, caller, params, body),
  ),
  endpoint(potWithdrawalRoutes.leave, (context, { caller, params, body }) =>
    askToLeave(context, caller, params.id, body),
  ),
  endpoint(potWithdrawalRoutes.list, ({ store }, { caller, query }) =>
    listPotWithdrawals(store.db, caller.scope, query),
  ),
  endpoint(potWithdrawalRoutes.get, ({ store }, { caller, params }) =>
    getPotWithdrawal(store.db, caller.scope, params.id),
  ),
  endpoint(potWithdrawalRoutes.approve, (context, { caller, params, body }) =>
    approveWithdrawal(context, caller, params.id, body),
  ),
  endpoint(potWithdrawalRoutes.decline, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => turnDownWithdrawal(change, caller, params.id, body.reason)),
  ),
];
