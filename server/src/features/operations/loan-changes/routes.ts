import { fieldRefusal, loanChangeRoutes, Refusal } from '@lending/core';
import { makeChange, todayOf } from '../../../change';
import { readSnapshot } from '../../../db/snapshot';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getAccount } from '../../books/accounts/detail';
import { getAccountRow } from '../../books/accounts/queries';
import { loanChangeHandler } from '../../books/accounts/change-handler';
import { readPayoff } from '../../books/loans/ending';
import { goodsEndpoints } from '../goods/routes';
import { addPenalty, waive } from './penalties';
import { reschedule, rollOver } from './reschedule';
import { undoLoanChange } from './undo';
import { writeOff } from './write-off';

export const loanChangeEndpoints: Endpoint[] = [
  ...goodsEndpoints,
  endpoint(loanChangeRoutes.payoff, (context, { caller, params, query }) =>
    readSnapshot(context.store, async (db) => {
      const today = todayOf(context, caller);
      const { on = today } = query;
      const account = await getAccountRow(db, caller.scope, params.id);
      if (!account.bookedOn) throw new Refusal('conflict', 'This account has not been paid out yet');
      if (on > today) throw fieldRefusal('on', 'The date cannot be in the future');
      return readPayoff(db, account, on, today);
    }),
  ),
  endpoint(loanChangeRoutes.addPenalty, loanChangeHandler('penalty', addPenalty)),
  endpoint(loanChangeRoutes.waive, loanChangeHandler('waiver', waive)),
  endpoint(loanChangeRoutes.reschedule, loanChangeHandler('reschedule', reschedule)),
  endpoint(loanChangeRoutes.rollOver, loanChangeHandler('rollover', rollOver)),
  endpoint(loanChangeRoutes.writeOff, loanChangeHandler('write_off', writeOff)),
  endpoint(loanChangeRoutes.undo, (context, { caller, params, body }) =>
    makeChange(context, caller, async (change) => {
      const accountId = await undoLoanChange(change, caller.scope, params.id, body);
      return getAccount(change.tx, caller, accountId, change.today);
    }),
  ),
];
