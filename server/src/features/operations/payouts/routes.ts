import { payoutRoutes, withdrawalRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { disburse } from './disburse';
import { cancelDisbursement, readDisbursement } from './disbursement';
import { potWithdrawalEndpoints } from './pot-routes';
import { getPayout, listWithdrawals } from './queries';
import { quotePayout } from './quote';
import { clearStray, listStrayPayouts } from './strays';
import { askAgain, listStuckPayouts, settlePayout } from './stuck';
import { confirmWithdrawal, declineWithdrawal } from './withdrawals';

export const payoutEndpoints: Endpoint[] = [
  endpoint(payoutRoutes.disbursement, (context, { caller, params }) =>
    readDisbursement(context, caller, params.id),
  ),
  endpoint(payoutRoutes.quote, (context, { caller, params, body }) =>
    quotePayout(context, caller, params.id, body.channel),
  ),
  endpoint(payoutRoutes.disburse, (context, { caller, params, body }) =>
    disburse(context, caller, params.id, body),
  ),
  endpoint(payoutRoutes.cancel, (context, { caller, params, body }) =>
    cancelDisbursement(context, caller, params.id, body),
  ),
  endpoint(payoutRoutes.stuck, (context, { caller, query }) =>
    listStuckPayouts(context, caller.scope, query),
  ),
  endpoint(payoutRoutes.askAgain, (context, { caller, params }) => askAgain(context, caller, params.id)),
  endpoint(payoutRoutes.settle, (context, { caller, params, body }) =>
    settlePayout(context, caller, params.id, body),
  ),
  endpoint(payoutRoutes.strays, ({ store }, { caller, query }) =>
    listStrayPayouts(store.db, caller.scope, query),
  ),
  endpoint(payoutRoutes.clearStray, async (context, { caller, params, body }) => {
    await makeChange(context, caller, (change) => clearStray(change, caller, params.id, body));
    return readDisbursement(context, caller, params.id);
  }),

  endpoint(withdrawalRoutes.list, ({ store }, { caller, query }) =>
    listWithdrawals(store.db, caller.id, query),
  ),
  endpoint(withdrawalRoutes.get, ({ store }, { caller, params }) =>
    getPayout(store.db, caller.scope, params.id),
  ),
  endpoint(withdrawalRoutes.confirm, (context, { caller, params, body }) =>
    confirmWithdrawal(context, caller, params.id, body.net),
  ),
  endpoint(withdrawalRoutes.decline, (context, { caller, params }) =>
    declineWithdrawal(context, caller, params.id),
  ),
  ...potWithdrawalEndpoints,
];
