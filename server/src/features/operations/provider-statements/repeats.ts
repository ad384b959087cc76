import { type PaymentChannel, sum } from '@lending/core';
import { sql } from 'kysely';
import { checkedLast } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { addTo } from '../payers/directory';

/** What the books already have under one reference. */
export interface Recorded {
  recordId: string;
  total: number;
  /** Each amount that a statement could rightly show for it. */
  amounts: number[];
}

/** By reference key. A provider's own reversal is final, so its line is never new money, but a person's is not. */
export async function readRecorded(
  db: Db,
  { orgId, channel }: { orgId: string; channel: PaymentChannel },
  keys: string[],
): Promise<Map<string, Recorded>> {
  const isOurs = checkedLast(sql`"orgId" = ${orgId} and channel = ${channel}`);
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'referenceKey', 'amount', 'feesIncluded', 'charge', 'number'])
    .where('referenceKey', 'in', keys)
    .where('referenceKey', 'is not', null)
    .where(isOurs)
    .where(checkedLast(sql`"reversedAt" is null or source = 'gateway'`))
    .execute();
  const unmatched = await db
    .selectFrom('unmatchedMoney')
    .select(['id', 'referenceKey', 'amount'])
    .where('referenceKey', 'in', keys)
    .where(isOurs)
    .where(checkedLast(sql`outcome is null or outcome <> 'assigned'`))
    .execute();

  const recorded = new Map<string, Recorded>();
  for (const { id, referenceKey, amount } of unmatched)
    recorded.set(referenceKey, { recordId: id, total: amount, amounts: [amount] });
  const paymentsOf = new Map<string, typeof payments>();
  for (const payment of payments.sort((a, b) => a.number - b.number))
    addTo(paymentsOf, payment.referenceKey ?? '', payment);
  for (const [key, parts] of paymentsOf) {
    const total = sum(parts.map(({ amount, feesIncluded }) => amount + feesIncluded));
    const charges = sum(parts.map(({ charge }) => charge));
    recorded.set(key, { recordId: parts[0]?.id ?? '', total, amounts: [total, total + charges] });
  }
  return recorded;
}
