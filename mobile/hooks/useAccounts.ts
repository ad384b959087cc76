import { useCallback, useMemo, useState } from 'react';
import {
  accountRoutes,
  type AccountTotals,
  COPY_PAGE_SIZE,
  type CopySelection,
  listCopied,
} from '@lending/core';
import { selectCopiedAccounts } from '@/store/offline/selectors';
import { useStoreState } from '@/store/store';
import { type ListedAccount, listedFromCopy, listedFromServer } from '@/utils/unsynced';
import { useNeedsCopy, usePhonePayments } from './useOffline';
import { type Listing, useList } from './useRead';
import { useMe } from './useSession';

interface AccountListing extends Listing<ListedAccount, { totals: AccountTotals | null }> {
  fromCopy: boolean;
}

/** The server's list, or without the server the same list made from the copy, which has no closed accounts. */
export function useAccounts({
  filter,
  search,
  branchId,
  officerId,
  groupId,
}: Omit<CopySelection, 'limit'>): AccountListing {
  // A search of the default list finds closed accounts too.
  const asked = search && filter === 'open' ? undefined : filter;
  const list = useList(accountRoutes.list, {
    query: { filter: asked, branchId, officerId, groupId, search: search || undefined },
  });
  const phone = usePhonePayments();
  const { country } = useMe().organization;
  const needsCopy = useNeedsCopy(list) && filter !== 'closed';
  const copy = useStoreState((state) => (needsCopy ? selectCopiedAccounts(state) : undefined));
  const copiedAt = useStoreState((state) => (needsCopy && state.offlineCopy.copy?.fetchedAt) || 0);
  const selection = JSON.stringify([filter, search, branchId, officerId, groupId]);
  const [shown, setShown] = useState({ selection, limit: COPY_PAGE_SIZE });
  const limit = shown.selection === selection ? shown.limit : COPY_PAGE_SIZE;

  const readCopy = useCallback(
    (limit: number) => {
      const { today } = phone;
      const summarize = listedFromCopy(copiedAt, phone);
      return (
        copy &&
        listCopied(
          copy,
          { filter, search, branchId, officerId, groupId, limit },
          { today, country, summarize },
        )
      );
    },
    [copy, copiedAt, filter, search, branchId, officerId, groupId, country, phone],
  );
  const page = useMemo(() => readCopy(limit), [readCopy, limit]);

  const { data, fetchedAt = 0 } = list;
  const rows = useMemo(
    () => data?.map((account) => listedFromServer(account, fetchedAt, phone)),
    [data, fetchedAt, phone],
  );
  if (!page) {
    const readWhole: AccountListing['readWhole'] = async (onProgress) => {
      const whole = (await list.readWhole?.(onProgress)) ?? { ok: true, reply: [] };
      if (!whole.ok) return whole;
      return { ok: true, reply: whole.reply.map((account) => listedFromServer(account, Date.now(), phone)) };
    };
    return { ...list, data: rows, readWhole, fromCopy: false };
  }
  return {
    data: page.items,
    firstPage: page,
    failure: list.failure?.kind === 'refusal' ? list.failure : undefined,
    fetching: false,
    fetchedAt: copiedAt,
    refresh: list.refresh,
    hasMore: page.hasMore,
    loadMore: () => void (page.hasMore && setShown({ selection, limit: limit + COPY_PAGE_SIZE })),
    selection,
    readWhole: async () => ({ ok: true, reply: readCopy(Infinity)?.items ?? [] }),
    fromCopy: true,
  };
}
