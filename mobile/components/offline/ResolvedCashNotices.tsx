import type { ReactElement } from 'react';
import { provisionalCodeOf } from '@lending/core';
import { Notice } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { sentSlice } from '@/store/offline/slices';
import { store, useStoreState } from '@/store/store';
import { cashTaken } from '@/utils/queuedCash';

/** Tells the person who took refused cash what a manager did with it. */
export function ResolvedCashNotices(): ReactElement {
  const { money } = useMoney();
  const resolved = useStoreState((state) => state.sent.resolved);
  return (
    <>
      {resolved.map(({ item, outcome }) => (
        <Notice
          key={item.id}
          tone="accent"
          title={`${money(cashTaken(item))} from ${item.clientName} (${provisionalCodeOf(item.id)})`}
          message={outcome}
          action={{ label: 'OK', onPress: () => store.dispatch(sentSlice.actions.resolutionRead(item.id)) }}
        />
      ))}
    </>
  );
}
