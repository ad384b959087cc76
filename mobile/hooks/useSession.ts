import { useMemo } from 'react';
import { formatAmount, formatMoney, hasRole, type Role } from '@lending/core';
import type { Identity } from '@/store/sessionSlice';
import { useStoreState } from '@/store/store';

/** For signed-in screens only. Works offline. */
export function useMe(): Identity {
  const me = useStoreState((state) => state.session.me);
  if (!me) throw new Error('useMe needs a signed-in screen');
  return me;
}

export function useHasRole(roles: readonly Role[]): boolean {
  return hasRole(useMe().role, roles);
}

export function useOnline(): boolean {
  return useStoreState((state) => state.network.online);
}

interface Money {
  currency: string;
  /** "UGX 1,200,000" */
  money: (minor: number) => string;
  /** "1,200,000" */
  amount: (minor: number) => string;
}

export function useMoney(): Money {
  const { currency } = useMe().organization;
  return useMemo(
    () => ({
      currency,
      money: (minor) => formatMoney(minor, currency),
      amount: (minor) => formatAmount(minor, currency),
    }),
    [currency],
  );
}
