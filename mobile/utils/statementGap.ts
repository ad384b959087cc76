import { formatMoney, type Statement, sum } from '@lending/core';
import { TIMEOUT_MS } from '@/services/http';
import { isWaiting } from '@/store/offline/selectors';
import { countOf } from './plural';
import type { PhonePayments } from './unsynced';

/** Names the payments taken on this phone that a statement fetched at `fetchedAt` lacks. */
export function describeStatementGap(
  { account, lines }: Statement,
  { queued, sent }: PhonePayments,
  { fetchedAt = 0, currency }: { fetchedAt: number | undefined; currency: string },
): string | undefined {
  const confirmed = sent
    .filter(({ sentAt }) => sentAt >= fetchedAt - TIMEOUT_MS)
    .map(({ payment }) => payment);
  const amounts = new Map(
    [...queued.filter(isWaiting), ...confirmed]
      .filter(({ id, accountId }) => accountId === account.id && !lines.some((line) => line.paymentId === id))
      .map(({ id, amount }) => [id, amount]),
  );
  if (amounts.size === 0) return undefined;
  const total = formatMoney(sum([...amounts.values()]), currency);
  return `This statement and its balance leave out ${countOf(amounts.size, 'recent payment')} (${total}).`;
}
