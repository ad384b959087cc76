import { portfolioRoutes, type Portfolios } from '@lending/core';
import { type Reading, useRead } from './useRead';

const NONE: Portfolios = { officers: [], groups: [] };

/** The officers who have clients, and the groups. Both are empty for a lender who uses neither. */
export function usePortfolios(): Portfolios & { read: Reading<Portfolios> } {
  const read = useRead(portfolioRoutes.list, {}, { pollMs: 0 });
  return { ...NONE, ...read.data, read };
}
