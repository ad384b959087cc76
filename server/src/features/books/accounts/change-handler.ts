import type { Account, LoanChangeKind } from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { LockedAccount } from '../loans/balance';
import { type Asked, lockForChange } from '../loans/changes';
import { getAccount } from './detail';

interface Request<Body> {
  caller: Caller;
  params: { id: string };
  body: Body;
}

/** Handles `POST /accounts/:id/…` for one kind of change. `act` runs unless it is a repeat, and the reply is the account. */
export function loanChangeHandler<Body extends Asked>(
  kind: LoanChangeKind,
  act: (change: Change, account: LockedAccount, body: Body, caller: Caller) => Promise<unknown>,
): (context: Context, request: Request<Body>) => Promise<Account> {
  return (context, { caller, params, body }) =>
    makeChange(context, caller, async (change) => {
      const account = await lockForChange(change, caller.scope, params.id, kind, body);
      if (account) await act(change, account, body, caller);
      return getAccount(change.tx, caller, params.id, change.today);
    });
}
