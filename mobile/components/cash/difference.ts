import type { BadgeProps } from '@/components/base';

/** Someone who is `expected` to hold less than nothing has paid loans from cash that is not on their record. */
export function differenceBadge(
  difference: number,
  money: (minor: number) => string,
  expected = 0,
): BadgeProps {
  if (difference === 0) return { label: 'Matches', tone: 'good', icon: 'checkmark' };
  if (difference > 0 && expected < 0)
    return { label: `${money(difference)} from other cash`, tone: 'warning' };
  return difference < 0
    ? { label: `${money(-difference)} short`, tone: 'bad' }
    : { label: `${money(difference)} over`, tone: 'warning' };
}
