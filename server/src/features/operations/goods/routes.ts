import { goodsRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { readSnapshot } from '../../../db/snapshot';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { loanChangeHandler } from '../../books/accounts/change-handler';
import { getAccount } from '../../books/accounts/detail';
import { getAccountRow } from '../../books/accounts/queries';
import { readGoods } from './queries';
import { repossess, sellGoods } from './repossession';
import { takeReturn } from './returning';

export const goodsEndpoints: Endpoint[] = [
  endpoint(goodsRoutes.get, ({ store }, { caller, params }) =>
    readSnapshot(store, async (db) => readGoods(db, await getAccountRow(db, caller.scope, params.id))),
  ),
  endpoint(goodsRoutes.takeReturn, loanChangeHandler('return', takeReturn)),
  endpoint(goodsRoutes.repossess, loanChangeHandler('repossession', repossess)),
  endpoint(goodsRoutes.sell, (context, { caller, params, body }) =>
    makeChange(context, caller, async (change) => {
      await sellGoods(change, caller, params.id, body);
      return getAccount(change.tx, caller, params.id, change.today);
    }),
  ),
];
