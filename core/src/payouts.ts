import type { PayoutQuote, Withdrawal } from './api/payouts';
import { formatPhone } from './phone';

/** The failure reason of a withdrawal that was turned down. */
export const DECLINED_BY_CUSTOMER = 'Declined by the customer';

/** The customer bears the charge, and owes on the gross. */
export function payoutFigures(gross: number, charge: number): PayoutQuote {
  return { gross, charge, net: gross - charge };
}

export function awaitsCustomer({ status, confirmedAt }: Pick<Withdrawal, 'status' | 'confirmedAt'>): boolean {
  return status === 'pending' && confirmedAt === null;
}

export function destinationOf(payout: Pick<Withdrawal, 'channel' | 'walletPhone' | 'bankAccount'>): string {
  const { channel, walletPhone, bankAccount } = payout;
  if (channel === 'mobile_money') return walletPhone ? formatPhone(walletPhone) : 'Mobile money';
  return bankAccount ? `${bankAccount.bankName} ${bankAccount.accountNumber}` : 'Bank account';
}
