import { type Account, accountRoutes } from '@lending/core';
import { type Reading, useRead } from './useRead';

export function useAccount(id: string): Reading<Account> {
  return useRead(accountRoutes.get, { params: { id } });
}
