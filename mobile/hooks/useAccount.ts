import { useMemo } from 'react';
import { accountRoutes, LATEST_PAYMENTS } from '@lending/core';
import { selectCopiedAccounts } from '@/store/offline/selectors';
import { useStoreState } from '@/store/store';
import { type ShownAccount, shownFromCopy, shownFromServer } from '@/utils/unsynced';
import { useNeedsCopy, usePhonePayments } from './useOffline';
import { type Reading, useRead } from './useRead';

/** The account with this phone's unsynced cash. Without the server, it comes from whichever saved source is newer. */
export function useAccount(id: string): Reading<ShownAccount> {
  const read = useRead(accountRoutes.get, { params: { id }, query: { payments: LATEST_PAYMENTS } });
  const phone = usePhonePayments();
  const copiedAt = useStoreState((state) => state.offlineCopy.copy?.fetchedAt ?? 0);
  const copyIsBest = useNeedsCopy(read) && copiedAt > (read.fetchedAt ?? 0);
  const copy = useStoreState((state) => (copyIsBest ? selectCopiedAccounts(state) : undefined));
  const copied = useMemo(() => copy?.find((account) => account.id === id), [copy, id]);

  const { data: full, fetchedAt } = read;
  const data = useMemo(() => {
    if (!copied) return full && shownFromServer(full, phone, fetchedAt);
    return shownFromCopy(copied, { fetchedAt: copiedAt, older: full }, phone);
  }, [copied, copiedAt, full, fetchedAt, phone]);
  return { ...read, data, fetchedAt: copied ? copiedAt : fetchedAt };
}
