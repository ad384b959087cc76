import { type Day, loanChangeRoutes, type Payoff } from '@lending/core';
import type { ShownAccount } from '@/utils/unsynced';
import { useToday } from './useClock';
import { useRead } from './useRead';
import { useOnline } from './useSession';

/**
 * What ends the loan on a day, and whether that is before its time. Undefined offline, because a saved figure
 * may be another day's.
 */
export function usePayoff(account: ShownAccount, day: Day): (Payoff & { early: boolean }) | undefined {
  const online = useOnline();
  const differs = day < useToday() && (account.terms?.rebate === true || account.penaltiesDue > 0);
  const query = { params: { id: account.id }, query: { on: day } };
  const earlier = useRead(loanChangeRoutes.payoff, query, { skip: !differs });
  const payoff = online && account.payoff && (differs ? earlier.data : account.payoff);
  return payoff ? { ...payoff, early: account.instalments.some(({ dueDate }) => dueDate > day) } : undefined;
}
