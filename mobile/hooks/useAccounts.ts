import { type AccountFilter, accountRoutes, type AccountSummary, type AccountTotals } from '@lending/core';
import { type Listing, useList } from './useRead';

export interface AccountSelection {
  filter: AccountFilter;
  search: string;
  branchId: string | undefined;
}

export function useAccounts({
  filter,
  search,
  branchId,
}: AccountSelection): Listing<AccountSummary, { totals: AccountTotals | null }> {
  return useList(accountRoutes.list, { query: { filter, branchId, search: search || undefined } });
}
