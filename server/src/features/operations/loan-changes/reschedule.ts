import {
  canRollOver,
  fieldRefusal,
  formatDay,
  formatMoney,
  joinSchedules,
  type NewTerms,
  priceRescheduling,
  Refusal,
  type RescheduleBody,
  type RollOverBody,
} from '@lending/core';
import type { Change } from '../../../change';
import { requireAsSeen } from '../../../seen';
import type { LockedAccount } from '../../books/loans/balance';
import { changeLoan, type ChangeRow } from '../../books/loans/changes';
import { payoffFrom } from '../../books/loans/ending';
import { readInstalments } from '../../books/loans/instalments';
import { rebasePenalties } from '../../books/loans/penalty-review';
import { loanTermsOf } from '../../books/loans/terms';
import { undoChange } from '../../books/loans/undo';

async function giveNewTerms(
  change: Change,
  account: LockedAccount,
  kind: 'reschedule' | 'rollover',
  { terms, asked }: { terms: NewTerms; asked: RollOverBody },
): Promise<void> {
  const { tx, today, organization } = change;
  const money = (minor: number): string => formatMoney(minor, organization.currency);
  if (account.principalBalance === 0) throw new Refusal('conflict', 'No principal is left to reschedule');
  const old = await readInstalments(tx, account.number);
  if (kind === 'rollover' && !canRollOver(old, today)) {
    throw new Refusal(
      'conflict',
      'Only a loan in its last period can be rolled over. Reschedule it instead.',
    );
  }
  const { earnedInterest } = payoffFrom(account, old, today);
  const loan = { ...account, earnedInterest, terms: loanTermsOf(account) };
  const plan = priceRescheduling(loan, terms, today, organization.maxMonthlyRatePct);
  if (!plan.ok)
    throw kind === 'rollover'
      ? new Refusal('conflict', plan.message)
      : fieldRefusal(plan.field, plan.message);
  requireAsSeen(plan, { balanceAfter: asked.balanceAfter });

  const [first, ...rest] = plan.instalments;
  const due = first ? `${money(first.amountDue)} is due on ${formatDay(first.dueDate)}` : '';
  const then = rest.length > 0 ? `, the first of ${rest.length + 1} payments` : '';
  await changeLoan(change, account, {
    kind,
    asked,
    entry: { kind: 'reschedule', amount: account.principalBalance, postings: [] },
    schedule: joinSchedules(old, plan.instalments, today),
    edits: { rescheduledOn: today, rescheduledRatePct: terms.monthlyRatePct },
    text: (name, { balance }) =>
      `Your ${name} ${kind === 'rollover' ? 'was rolled over' : 'has a new schedule'}. ${due}${then}. Balance ${money(balance)}.`,
  });
}

export function reschedule(change: Change, account: LockedAccount, body: RescheduleBody): Promise<void> {
  return giveNewTerms(change, account, 'reschedule', { terms: body, asked: body });
}

export function rollOver(change: Change, account: LockedAccount, body: RollOverBody): Promise<void> {
  const terms = { instalmentCount: 1, monthlyRatePct: account.rescheduledRatePct ?? account.monthlyRatePct };
  return giveNewTerms(change, account, 'rollover', { terms, asked: body });
}

export async function undoRescheduling(
  change: Change,
  account: LockedAccount,
  record: ChangeRow,
  reason: string,
): Promise<LockedAccount> {
  const restored = await undoChange(change, account, record, { reason });
  await rebasePenalties(change.tx, restored, record.day);
  return restored;
}
