import { useEffect } from 'react';
import { type LoanType, loanTypeRoutes } from '@lending/core';
import { type Reading, useList } from './useRead';

/** Every loan type, retired ones included. */
export function useLoanTypes(): Reading<LoanType[]> {
  const types = useList(loanTypeRoutes.list, { query: { limit: 200 } });
  useEffect(() => {
    if (!types.failure) types.loadMore();
  });
  return types;
}
