import { addMonths, type Day, formatDay, startOfMonth } from './calendar';

interface CheckAllowance {
  includedChecksPerMonth: number;
  extraCheckFee: number;
  checkLimitPerMonth: number;
}

/** The fee of a check that follows `used` others in its month. */
export function checkFeeAfter(used: number, plan: CheckAllowance): number {
  return used < plan.includedChecksPerMonth ? 0 : plan.extraCheckFee;
}

export function quotaResetDay(today: Day): Day {
  return addMonths(startOfMonth(today), 1);
}

interface Limits {
  checkLimitPerMonth: number;
  limitReached: boolean;
  providerLimitReached: boolean;
  resetsOn: Day;
}

/** The limit that stops a check now, or null. */
export function checkLimitMessage(quota: Limits): string | null {
  if (!quota.limitReached) {
    return quota.providerLimitReached
      ? "The check provider has reached its own limit, which is not your plan's. Try again tomorrow."
      : null;
  }
  return `This month's check limit (${quota.checkLimitPerMonth}) is reached; it resets on ${formatDay(quota.resetsOn)}`;
}

export const CHECKS_NOT_CONNECTED =
  'Credit and ID checks are not connected. Ask whoever runs your server to connect a provider.';
