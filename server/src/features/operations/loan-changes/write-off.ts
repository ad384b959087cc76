import { debit, formatMoney, type LoanChangeBody, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import type { LockedAccount } from '../../books/loans/balance';
import { endLoan } from '../../books/loans/ending';

export async function writeOff(change: Change, account: LockedAccount, body: LoanChangeBody): Promise<void> {
  const { status, balance, principalBalance } = account;
  if (status !== 'defaulted') throw new Refusal('conflict', 'Only a defaulted account can be written off');
  const owed = formatMoney(balance, change.organization.currency);
  await endLoan(change, account, 'written_off', {
    kind: 'write_off',
    asked: body,
    entry: { kind: 'write_off', amount: principalBalance, postings: [debit('write_offs', principalBalance)] },
    edits: { writtenOffOn: change.today, recoverable: balance },
    text: (name) =>
      `Your ${name} was written off with ${owed} unpaid. It stays on your record, and can still be paid.`,
  });
}
