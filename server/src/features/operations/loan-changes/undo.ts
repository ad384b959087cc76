import { accountNoOf, formatMoney, found, type LoanChangeBody, type LoanChangeKind } from '@lending/core';
import type { Change } from '../../../change';
import { inScope, type Scope } from '../../../db/scope';
import { requireAsSeen } from '../../../seen';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { type ChangeRow, tellClient } from '../../books/loans/changes';
import { undoChange, undoRefusal } from '../../books/loans/undo';
import { reviewPenalties } from '../../books/payments/penalties';
import { undoReturn } from '../goods/returning';
import { undoCancel } from '../payouts/cancel';
import { undoPenalty, undoWaiver } from './penalties';
import { undoRescheduling } from './reschedule';

interface Undoing {
  /** Completes "… on account A-1 was cancelled". */
  what: string;
  /** Calls `undoChange`, and takes back whatever else the change did. It may refuse. */
  undo: (change: Change, account: LockedAccount, record: ChangeRow, reason: string) => Promise<LockedAccount>;
}

const undoPlainly: Undoing['undo'] = (change, account, record, reason) =>
  undoChange(change, account, record, { reason });

const UNDOINGS: Record<LoanChangeKind, Undoing> = {
  penalty: { what: 'The penalty', undo: undoPenalty },
  waiver: { what: 'The waiver', undo: undoWaiver },
  payoff: { what: 'The early payoff', undo: undoPlainly },
  reschedule: { what: 'The new schedule', undo: undoRescheduling },
  rollover: { what: 'The rollover', undo: undoRescheduling },
  write_off: { what: 'The write-off', undo: undoPlainly },
  top_up: { what: 'The top-up', undo: undoPlainly },
  cancel: { what: 'The closing', undo: undoCancel },
  return: { what: 'The return of goods', undo: undoReturn },
  repossession: { what: 'The repossession', undo: undoPlainly },
};

/** Acts once, however often it is asked. Returns the account's id. */
export async function undoLoanChange(
  change: Change,
  scope: Scope,
  id: string,
  { reason, seen }: LoanChangeBody,
): Promise<string> {
  const query = change.tx
    .selectFrom('loanChanges')
    .innerJoin('accounts', 'accounts.number', 'accountNumber')
    .selectAll('loanChanges')
    .select('accounts.id as accountId')
    .where('loanChanges.id', '=', id)
    .where(inScope(scope, 'accounts'));
  const { accountId } = found(await query.executeTakeFirst(), 'Change');
  const account = await lockAccount(change.tx, scope, accountId);
  const record = await query.executeTakeFirstOrThrow();
  if (record.undoneOn) return accountId;
  const refusal = await undoRefusal(change.tx, account, record);
  if (refusal) throw refusal;
  requireAsSeen(account, seen);

  const { what, undo } = UNDOINGS[record.kind];
  const restored = await undo(change, account, record, reason);
  const balance = formatMoney(restored.balance, change.organization.currency);
  await tellClient(
    change,
    account,
    `${what} on account ${accountNoOf(account.number)} was cancelled. Balance ${balance}.`,
  );
  await reviewPenalties(change, restored, 'today');
  return accountId;
}
