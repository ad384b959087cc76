import pickBy from 'lodash/pickBy';
import { type PotAmounts, totalOfPots } from '@lending/core';

interface Typed {
  amount?: number | null;
  pots?: Partial<PotAmounts>;
}

/** A form has the parts beside its amount, and a request has them within it. Empty ones are left out. */
export function withPotParts({ amount, pots }: Typed): Typed & { amount: number } {
  const parts = pickBy(pots, (part) => part !== null && part !== undefined && part !== 0);
  return {
    amount: (amount ?? 0) + (totalOfPots(parts) || 0),
    pots: Object.keys(parts).length > 0 ? parts : undefined,
  };
}
