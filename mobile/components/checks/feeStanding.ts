import type { Check } from '@lending/core';

type Fee = Pick<Check, 'fee' | 'feePaid' | 'feeWaivedReason'>;

export function isFeeOwed({ fee, feePaid, feeWaivedReason }: Fee): boolean {
  return fee > 0 && !feePaid && !feeWaivedReason;
}

export function feeWords(check: Fee): string {
  if (isFeeOwed(check)) return 'Fee owed';
  if (check.fee === 0) return 'No fee';
  return check.feePaid ? 'Fee paid' : 'Fee waived';
}
