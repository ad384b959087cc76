import assert from 'node:assert';
import { CANCELLED_BY_LENDER, type EntryKind, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { moveCash, wasCounted } from '../../books/cash/movements';
import { mirrorOf } from '../../books/journal/post';
import { readStandingEntries } from '../../books/journal/queries';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { type ChangeRow, readChanges } from '../../books/loans/changes';
import { endLoan } from '../../books/loans/ending';
import { undoChange } from '../../books/loans/undo';
import { findDeposit } from '../../books/payments/deposits';
import { reversePayment } from '../../books/payments/reverse';
import { cancelApplication, restoreApplication } from '../applications/cancelling';
import { findLivePayout } from './queries';
import { editPayout, lockPayout } from './steps';
import { reopenEarlier } from './top-up';

type Payout = Row<'payouts'>;

const REPAYMENTS: readonly EntryKind[] = ['payment', 'held_applied', 'pot_applied'];

/** Why a running account cannot be cancelled, or null. */
export async function cancelRefusal(db: Db, account: Row<'accounts'>): Promise<Refusal | null> {
  const refuse = (message: string): Refusal => new Refusal('conflict', message);
  if ((await findLivePayout(db, account.id))?.source === 'gateway') {
    return refuse('This account has been paid out by the provider, so it cannot be cancelled');
  }
  const entries = await readStandingEntries(db, { accountNumber: account.number });
  if (entries.some(({ kind }) => REPAYMENTS.includes(kind))) {
    return refuse('Money has been paid on this account. Reverse that payment first.');
  }
  const changed = (await readChanges(db, account.number)).some(({ undoneOn }) => !undoneOn);
  return changed ? refuse('This account has been changed since it started. Undo that first.') : null;
}

async function moveLoanCash(
  change: Change,
  payout: Payout,
  record: ChangeRow,
  kind: 'loan' | 'loan_cancelled',
  note: string,
): Promise<void> {
  const { handedOverBy: staffId, net } = payout;
  if (!staffId) return;
  const [amount, amends] = kind === 'loan' ? [-net, record.id] : [net, payout.id];
  await moveCash(change, {
    staffId,
    kind,
    amount,
    sourceId: record.id,
    carried: await wasCounted(change.tx, amends),
    note,
  });
}

/** A loan that was recorded by mistake never happened, so it leaves the books on the day that it entered them. */
export async function cancelStarted(
  change: Change,
  locked: LockedAccount,
  reason: string,
  { quietly = false } = {},
): Promise<void> {
  const { tx } = change;
  const payout = await findLivePayout(tx, locked.id);
  const refusal = await cancelRefusal(tx, locked);
  if (refusal) throw refusal;
  const entries = await readStandingEntries(tx, { accountNumber: locked.number });
  const start = entries.find(({ kind }) => kind === 'payout' || kind === 'hand_over' || kind === 'import');
  assert(start, 'an entry started the account');
  const mirror = await mirrorOf(change, start, { kind: 'cancellation', happenedOn: start.day });
  const deposit = await findDeposit(tx, locked.id);
  if (deposit) await reversePayment(change, locked, deposit, reason);
  const account = await lockAccount(tx, wholeOrganization(locked.orgId), locked.id);

  const imported = start.kind === 'import';
  const { record } = await endLoan(change, account, 'cancelled', {
    kind: 'cancel',
    asked: { reason },
    entry: {
      kind: 'cancellation',
      branchId: start.branchId,
      happenedOn: start.day,
      amount: imported ? 0 : mirror.amount,
      postings: mirror.postings.filter(({ book }) => book !== 'loans'),
    },
    edits: { cancelledAt: change.now },
    details: {
      payoutId: payout?.id,
      final: Boolean(deposit ?? payout?.refinanced),
      ...(await cancelApplication(change, account, imported ? 'rejected' : 'approved', reason)),
    },
    text: quietly
      ? undefined
      : (name) => `Your ${name} was recorded by mistake and has been cancelled. You owe nothing on it.`,
  });
  if (!payout) return;
  await editPayout(
    change,
    payout,
    { status: 'failed', failureReason: CANCELLED_BY_LENDER },
    { action: 'cancelled', reason },
  );
  await moveLoanCash(change, payout, record, 'loan_cancelled', reason);
  await reopenEarlier(change, account, payout, reason, start.day);
}

export async function undoCancel(
  change: Change,
  account: LockedAccount,
  record: ChangeRow,
  reason: string,
): Promise<LockedAccount> {
  const { payoutId, revision } = JSON.parse(record.details ?? '{}') as {
    payoutId?: string;
    revision: number;
  };
  // Its row may have been imported again since.
  if (account.loanNo !== null)
    throw new Refusal('conflict', 'This loan was imported. Import its row again instead.');
  const [, payout] = payoutId ? await lockPayout(change, payoutId) : [];
  await restoreApplication(change, account, revision, reason);
  if (payout) {
    await editPayout(change, payout, { status: 'sent', failureReason: null }, { action: 'restored', reason });
    await moveLoanCash(change, payout, record, 'loan', reason);
  }
  return undoChange(change, account, record, { reason, kind: 'cancellation', happenedOn: record.day });
}
