import { useState } from 'react';
import { accountRoutes, type AccountSummary } from '@lending/core';
import { type Listing, useList } from './useRead';

const CHOICES_AT_A_TIME = 10;

export interface AccountSearch {
  accounts: Listing<AccountSummary>;
  search: string;
  setSearch: (text: string) => void;
}

/** The accounts that can take `amount`: the client's own, until someone else is searched for. */
export function useAccountSearch(
  { clientId, clientName }: { clientId: string | null; clientName: string },
  amount: number,
  skip = false,
): AccountSearch {
  const [search, setSearch] = useState(clientId ? '' : clientName);
  const whose = search.trim() ? { search } : { clientId: clientId ?? undefined };
  const query = { ...whose, owingAtLeast: amount, limit: CHOICES_AT_A_TIME };
  return { accounts: useList(accountRoutes.list, { query }, { skip }), search, setSearch };
}
