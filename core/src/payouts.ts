import type { LoanTerms } from './api/loan-terms';
import type { PayoutQuote, Withdrawal } from './api/payouts';
import { formatPhone } from './phone';

/** The failure reason of a withdrawal that was turned down. */
export const DECLINED_BY_CUSTOMER = 'Declined by the customer';

/** The failure reason of a payout whose loan a manager cancelled. */
export const CANCELLED_BY_LENDER = 'Cancelled by the lender';

export type Deductions = Pick<PayoutQuote, 'fee' | 'refinanced' | 'gross'>;

/** What is left of a loan to pay out, once its fee and any loan that it settles are kept back. */
export function deductionsOf(
  { principal, feeAmount }: Pick<LoanTerms, 'principal' | 'feeAmount'>,
  refinanced = 0,
): Deductions {
  return { fee: feeAmount, refinanced, gross: principal - feeAmount - refinanced };
}

/** The customer bears the charge, and owes on the principal. */
export function payoutFigures({ fee, refinanced, gross }: Deductions, charge: number): PayoutQuote {
  return { fee, refinanced, gross, charge, net: gross - charge };
}

export function principalOf({ fee, refinanced, gross }: Deductions): number {
  return gross + fee + refinanced;
}

type Progress = Pick<Withdrawal, 'status' | 'confirmedAt' | 'confirmBy'>;

export function awaitsCustomer({ status, confirmedAt, confirmBy }: Progress): boolean {
  return status === 'pending' && confirmedAt === null && confirmBy === 'customer';
}

/** Only a withdrawal from pots is saved before a manager has agreed to it. */
export function awaitsApproval({ status, confirmedAt, confirmBy }: Progress): boolean {
  return status === 'pending' && confirmedAt === null && confirmBy === 'staff';
}

export function destinationOf(payout: Pick<Withdrawal, 'channel' | 'walletPhone' | 'bankAccount'>): string {
  const { channel, walletPhone, bankAccount } = payout;
  if (channel === 'cash') return 'Cash';
  if (channel === 'mobile_money') return walletPhone ? formatPhone(walletPhone) : 'Mobile money';
  return bankAccount ? `${bankAccount.bankName} ${bankAccount.accountNumber}` : 'Bank account';
}
