import { useMemo } from 'react';
import { type CopiedMember, type Membership, memberRoutes } from '@lending/core';
import { selectCopiedMembers } from '@/store/offline/selectors';
import { useStoreState } from '@/store/store';
import { membershipFromCopy } from '@/utils/copiedMembers';
import { useNeedsCopy } from './useOffline';
import { type Reading, useRead } from './useRead';
import { useMe } from './useSession';

/** From this phone's copy, which only staff keep. */
export function useCopiedMember(clientId: string): CopiedMember | undefined {
  return useStoreState((state) => selectCopiedMembers(state).find(({ id }) => id === clientId));
}

/** Without the server, it comes from whichever saved source is newer. */
export function useMember(clientId: string): Reading<Membership> {
  const { organization } = useMe();
  const read = useRead(memberRoutes.pots, { params: { id: clientId } });
  const copiedAt = useStoreState((state) => state.offlineCopy.copy?.fetchedAt ?? 0);
  const copyIsBest = useNeedsCopy(read) && copiedAt > (read.fetchedAt ?? 0);
  const copied = useCopiedMember(clientId);
  const fromCopy = useMemo(() => copied && membershipFromCopy(organization, copied), [copied, organization]);
  return copyIsBest && fromCopy ? { ...read, data: fromCopy, fetchedAt: copiedAt } : read;
}
