import { credit, debit, fieldRefusal, formatMoney, Refusal, type ReturnBody } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { newId } from '../../../ids';
import type { LockedAccount } from '../../books/loans/balance';
import type { ChangeRow } from '../../books/loans/changes';
import { endLoan } from '../../books/loans/ending';
import { paidOf } from '../../books/loans/instalments';
import { undoChange } from '../../books/loans/undo';
import { issueCreditNote, voidCreditNote } from '../../books/payments/credit-notes';
import { cancelApplication, restoreApplication } from '../applications/cancelling';
import { penaltiesPaidOn } from './queries';

export function requireSale({ product }: LockedAccount): void {
  if (product !== 'credit_sale') throw new Refusal('conflict', 'Only a credit sale has goods');
}

export async function takeReturn(
  change: Change,
  account: LockedAccount,
  body: ReturnBody,
  caller: Caller,
): Promise<void> {
  const { kept, channel, reason } = body;
  const { principal, principalBalance, deposit, loanNo } = account;
  const money = (minor: number): string => formatMoney(minor, change.organization.currency);
  requireSale(account);
  if (account.repossessedOn) throw new Refusal('conflict', 'These goods were repossessed. Undo that first.');
  const penalties = await penaltiesPaidOn(change.tx, account);
  const paid = deposit + paidOf(account) + penalties;
  if (kept > paid) throw fieldRefusal('kept', `Only ${money(paid)} was paid`, 'conflict');

  const held = paid - kept;
  const noteId = held > 0 ? newId() : undefined;
  const interest = paidOf(account) - (principal - principalBalance);
  const keeping = kept > 0 ? ` Of the ${money(paid)} that you paid, we keep ${money(kept)}.` : '';
  const holding = held > 0 ? ` We are holding ${money(held)} for you.` : '';
  const { account: ended, entry } = await endLoan(change, account, 'cancelled', {
    kind: 'return',
    asked: body,
    entry: {
      kind: 'goods_returned',
      branchId: account.disbursedBranchId,
      // An imported sale added nothing to disbursed.
      amount: loanNo === null ? -principal : 0,
      paymentId: noteId,
      postings: [
        debit('sales', principal + deposit),
        debit('interest', interest),
        debit('penalties', penalties),
        credit('fees', kept),
        credit('held', held),
      ],
    },
    edits: { cancelledAt: change.now },
    details: { noteId, ...(await cancelApplication(change, account, 'rejected', reason)) },
    text: (name) =>
      `You returned the goods, so your ${name} is closed and you owe nothing on it.${keeping}${holding}`,
  });
  if (noteId)
    await issueCreditNote(change, ended, {
      id: noteId,
      amount: held,
      channel,
      entryNumber: entry.number,
      recordedBy: caller.id,
    });
}

export async function undoReturn(
  change: Change,
  account: LockedAccount,
  record: ChangeRow,
  reason: string,
): Promise<LockedAccount> {
  const { noteId, revision } = JSON.parse(record.details ?? '{}') as { noteId?: string; revision: number };
  if (noteId) await voidCreditNote(change, noteId, reason);
  await restoreApplication(change, account, revision, reason);
  return undoChange(change, account, record, { reason, kind: 'goods_returned' });
}
