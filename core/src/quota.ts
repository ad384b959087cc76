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

export function checkLimitMessage(quota: { checkLimitPerMonth: number; resetsOn: Day }): string {
  return `This month's check limit (${quota.checkLimitPerMonth}) is reached; it resets on ${formatDay(quota.resetsOn)}`;
}

export const CHECKS_NOT_CONNECTED =
  'Credit and ID checks are not connected. Ask whoever runs your server to connect a provider.';
