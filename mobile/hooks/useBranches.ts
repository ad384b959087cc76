import { useEffect } from 'react';
import { type Branch, branchRoutes } from '@lending/core';
import { type Reading, useList } from './useRead';

/** Every branch that the signed-in staff member works in. */
export function useBranches(): Reading<Branch[]> {
  const branches = useList(branchRoutes.list, { query: { limit: 200 } }, { pollMs: 0 });
  useEffect(() => {
    if (!branches.failure) branches.loadMore();
  });
  return branches;
}
