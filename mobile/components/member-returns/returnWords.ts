import type { MemberReturn, ReturnBasis, ReturnStatus } from '@lending/core';
import type { BadgeProps } from '@/components/base';

export const RETURN_BADGES: Record<ReturnStatus, BadgeProps> = {
  declared: { label: 'Waiting to be posted', tone: 'warning' },
  posted: { label: 'Posted', tone: 'good' },
  reversed: { label: 'Reversed', tone: 'bad' },
  discarded: { label: 'Discarded', tone: 'neutral' },
};

export const BASIS_WORDS: Record<ReturnBasis, { label: string; hint: string }> = {
  monthly: {
    label: 'Rate on each month',
    hint: "A twelfth of the yearly rate on each month's closing balance",
  },
  closing: {
    label: 'Rate on the last day',
    hint: "The yearly rate, for these months, on the last day's balance",
  },
  pool: { label: 'A sum to share', hint: "Shared by each month's closing balance, and adds up exactly" },
};

export function basisWords({ basis, yearlyRatePct }: MemberReturn): string {
  if (basis === 'pool') return 'A sum shared by monthly balances';
  return `${yearlyRatePct}% a year on ${basis === 'monthly' ? 'monthly balances' : 'the last balance'}`;
}
