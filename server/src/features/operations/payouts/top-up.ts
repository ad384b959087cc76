import {
  accountNoOf,
  credit,
  debit,
  type Deductions,
  deductionsOf,
  formatMoney,
  Refusal,
} from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { mirrorOf, postEntry } from '../../books/journal/post';
import { readStandingEntries } from '../../books/journal/queries';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { changeRefusal, readChanges, tellClient } from '../../books/loans/changes';
import { endLoan, readPayoff, setFrozen } from '../../books/loans/ending';
import { catchUpPenalties } from '../../books/loans/penalties';
import { undoChange } from '../../books/loans/undo';
import { applyHeldMoney } from '../../books/payments/held-money';
import { reviewPenalties } from '../../books/payments/penalties';

// A top-up's payout settles an earlier loan. That loan is frozen while the payout is pending, and closes once it is sent.

type Payout = Row<'payouts'>;

async function lockEarlier(
  { tx, organization }: Change,
  applicationId: string | null,
): Promise<LockedAccount | null> {
  const { settlesAccountId } = await tx
    .selectFrom('applications')
    .select('settlesAccountId')
    .where('id', '=', applicationId)
    .executeTakeFirstOrThrow();
  return settlesAccountId ? lockAccount(tx, wholeOrganization(organization.id), settlesAccountId) : null;
}

/** What comes out of the loan if it is paid out now. An earlier loan that has been repaid since takes nothing. */
export async function readDeductions(change: Change, application: Row<'applications'>): Promise<Deductions> {
  const locked = application.settlesAccountId ? await lockEarlier(change, application.id) : null;
  if (!locked || (locked.status === 'closed' && !locked.writtenOffOn)) return deductionsOf(application);
  const name = `Account ${accountNoOf(locked.number)}, which this loan would settle,`;
  if (changeRefusal(locked)) {
    const state = locked.frozenOn ? 'is already being settled by a top-up' : 'is no longer running';
    throw new Refusal('conflict', `${name} ${state}`);
  }
  const { amount } = await readPayoff(change.tx, await catchUpPenalties(change, locked), change.today);
  const deductions = deductionsOf(application, amount);
  if (deductions.gross > 0) return deductions;
  const owed = formatMoney(amount, change.organization.currency);
  throw new Refusal(
    'conflict',
    `${name} now takes ${owed}, which leaves nothing to pay out. Edit the application.`,
  );
}

export async function freezeEarlier(change: Change, payout: Payout): Promise<void> {
  const earlier = payout.refinanced > 0 && (await lockEarlier(change, payout.applicationId));
  if (earlier) await setFrozen(change, earlier, true);
}

/** Whatever was paid to the earlier loan since Disburse was held. It now counts, each payment on its own day. */
async function applyWhatWasHeld(
  change: Change,
  earlier: LockedAccount,
  payout: Payout,
): Promise<LockedAccount> {
  const waiting = await change.tx
    .selectFrom('payments')
    .innerJoin('heldMoney', 'heldMoney.paymentId', 'payments.id')
    .selectAll('heldMoney')
    .select('payments.paidOn')
    .where('payments.accountId', '=', earlier.id)
    .where('payments.countedAt', '>=', payout.createdAt)
    .where('heldMoney.amount', '>', 0)
    .orderBy('payments.paidOn')
    .orderBy('payments.number')
    .execute();
  let account = earlier;
  for (const { paidOn, ...held } of waiting) {
    if (account.balance === 0) break;
    account = await applyHeldMoney(change, account, held, paidOn);
  }
  return reviewPenalties(change, account, 'own_day');
}

/** The pending payout has failed, so the earlier loan stands. */
export async function releaseEarlier(change: Change, payout: Payout): Promise<void> {
  const earlier = payout.refinanced > 0 && (await lockEarlier(change, payout.applicationId));
  if (earlier && earlier.frozenOn)
    await applyWhatWasHeld(change, await setFrozen(change, earlier, false), payout);
}

/** Closes it at its payoff figure, and returns that. */
async function closeEarlier(change: Change, locked: LockedAccount, loan: LockedAccount): Promise<number> {
  const day = locked.frozenOn ?? change.today;
  const earlier = await setFrozen(change, await catchUpPenalties(change, locked), false);
  const { principalBalance, penaltiesDue } = earlier;
  const { amount } = await readPayoff(change.tx, earlier, day);
  const interest = amount - principalBalance - penaltiesDue;
  await endLoan(change, earlier, 'refinanced', {
    kind: 'top_up',
    asked: {},
    entry: {
      kind: 'refinanced',
      amount,
      postings: [debit('held', amount), credit('interest', interest), credit('penalties', penaltiesDue)],
    },
    details: { accountId: loan.id },
    text: (name) =>
      `Your ${name} is closed. ${formatMoney(amount, change.organization.currency)} of your new loan ${accountNoOf(loan.number)} settled it.`,
  });
  return amount;
}

/**
 * The payout has started its loan. The earlier one can owe something else by now, after a reversal or where a failed
 * payout arrived after all. The difference is between the lender and the client, and is listed for a manager.
 */
export async function settleEarlier(change: Change, loan: LockedAccount, payout: Payout): Promise<void> {
  if (payout.refinanced === 0) return;
  const earlier = await lockEarlier(change, payout.applicationId);
  const running = earlier?.bookedOn && earlier.status !== 'closed';
  const short = (running ? await closeEarlier(change, earlier, loan) : 0) - payout.refinanced;
  if (short === 0) return;
  await postEntry(change, {
    kind: 'top_up_difference',
    branchId: loan.branchId,
    clientId: loan.clientId,
    amount: short,
    sourceId: loan.applicationId,
    postings: [debit('owed_by_clients', short), credit('held', short)],
  });
}

/** The loan's payout came back or was cancelled, so the earlier loan stands again. */
export async function reopenEarlier(
  change: Change,
  loan: LockedAccount,
  payout: Payout,
  reason: string,
  happenedOn = change.today,
): Promise<void> {
  const { tx, organization } = change;
  const earlier = await lockEarlier(change, loan.applicationId);
  if (!earlier) return;
  for (const entry of await readStandingEntries(tx, {
    sourceId: loan.applicationId,
    kind: 'top_up_difference',
  })) {
    await postEntry(change, await mirrorOf(change, entry, { kind: entry.kind, happenedOn }));
  }
  const details = JSON.stringify({ accountId: loan.id });
  const record = (await readChanges(tx, earlier.number)).find(
    (one) => one.details === details && !one.undoneOn,
  );
  if (!record) return;
  const reopened = await undoChange(change, earlier, record, { reason, happenedOn });
  const balance = formatMoney(reopened.balance, organization.currency);
  await tellClient(
    change,
    earlier,
    `Your new loan did not go ahead, so account ${accountNoOf(earlier.number)} is open again. Balance ${balance}.`,
  );
  await applyWhatWasHeld(change, reopened, payout);
}
