import type { AccountSummary } from './api/accounts';
import type { Payment, PaymentChannel } from './api/payments';

export const CHANNEL_LABELS: Record<PaymentChannel, string> = {
  cash: 'Cash',
  bank: 'Bank transfer',
  mobile_money: 'Mobile money',
};

/** A repayment from a member's own pot comes by no channel. */
export function paidByLabel(channel: PaymentChannel | null): string {
  return channel ? CHANNEL_LABELS[channel] : 'From savings';
}

const PAYMENT_STATUS_LABELS: Record<Payment['status'], string> = {
  pending: 'Waiting for approval',
  received_verifying: 'Received – being verified',
  received: 'Received',
  failed: 'Failed',
};

/** The provider has moved money, but not as asked. It counts once a manager has recorded what moved. */
export function isBeingChecked({ status, gatewayRef }: Pick<Payment, 'status' | 'gatewayRef'>): boolean {
  return status === 'pending' && gatewayRef !== null;
}

export function paymentStatusLabel(payment: Pick<Payment, 'status' | 'gatewayRef' | 'reversedAt'>): string {
  if (payment.reversedAt) return 'Reversed';
  return isBeingChecked(payment) ? 'Paid – being checked' : PAYMENT_STATUS_LABELS[payment.status];
}

const ACCOUNT_STATUS_LABELS: Record<AccountSummary['status'], string> = {
  active: 'Active',
  defaulted: 'Defaulted',
  closed: 'Closed',
};

export function accountStatusLabel(
  account: Pick<AccountSummary, 'status' | 'awaitingPayout' | 'cancelled'> &
    Partial<Pick<AccountSummary, 'closedAs'>>,
): string {
  if (account.cancelled) return 'Cancelled';
  if (account.closedAs === 'written_off') return 'Written off';
  return account.awaitingPayout ? 'Awaiting payout' : ACCOUNT_STATUS_LABELS[account.status];
}
