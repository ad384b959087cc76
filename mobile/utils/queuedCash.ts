import {
  formatDay,
  formatMoney,
  type Organization,
  provisionalCodeOf,
  sum,
  totalOfPots,
} from '@lending/core';
import type { QueuedCash } from '@/services/storedQueue';
import { countOf } from './plural';

/** All the cash that changed hands. */
export function cashTaken({ amount, fees, pots }: QueuedCash): number {
  return amount + totalOfPots(pots) + sum(fees.map(({ fee }) => fee));
}

/** "2 payments (UGX 450,000)" */
export function describeCash(items: QueuedCash[], currency: string): string {
  return `${countOf(items.length, 'payment')} (${formatMoney(sum(items.map(cashTaken)), currency)})`;
}

export function provisionalReceiptAsText(
  { name, currency }: Pick<Organization, 'name' | 'currency'>,
  item: QueuedCash,
): string {
  return [
    name,
    `Provisional receipt ${provisionalCodeOf(item.id)}`,
    `From: ${item.clientName}`,
    `${item.pot ? 'Into' : 'Account'}: ${item.accountNo}`,
    `Paid on: ${formatDay(item.paidOn)}`,
    `Cash paid: ${formatMoney(cashTaken(item), currency)}`,
    `Taken by: ${item.takenByName}`,
    ...(item.refusal ? [] : [`Expected balance: ${formatMoney(item.balanceAfter, currency)}`]),
    'You will get an SMS once it is recorded. Keep this code until then.',
  ].join('\n');
}
