import type { BadgeProps } from '@/components/base';

export function differenceBadge(difference: number, money: (minor: number) => string): BadgeProps {
  if (difference === 0) return { label: 'Matches', tone: 'good', icon: 'checkmark' };
  return difference < 0
    ? { label: `${money(-difference)} short`, tone: 'bad' }
    : { label: `${money(difference)} over`, tone: 'warning' };
}
