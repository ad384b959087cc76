import {
  type Account,
  loanChangeRoutes,
  type NewTerms,
  priceRescheduling,
  type Rescheduling,
} from '@lending/core';
import { useToday } from './useClock';
import { useMe } from './useSession';

const termsSchema = loanChangeRoutes.reschedule.body.pick({
  instalmentCount: true,
  monthlyRatePct: true,
  firstDueOn: true,
});

/** Says what new terms would come to today, by the server's own arithmetic. Undefined while they are incomplete. */
export function useRescheduling(account: Account): (typed: Partial<NewTerms>) => Rescheduling | undefined {
  const today = useToday();
  const { maxMonthlyRatePct } = useMe().organization;
  return (typed) => {
    const { data: terms } = termsSchema.safeParse({ ...typed, firstDueOn: typed.firstDueOn || null });
    if (!terms || !account.payoff || account.principalBalance === 0) return undefined;
    return priceRescheduling({ ...account, ...account.payoff }, terms, today, maxMonthlyRatePct);
  };
}
