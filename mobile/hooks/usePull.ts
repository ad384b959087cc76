import { useState } from 'react';

/** Pull to refresh. The spinner shows for a pull only, not for reads in the background. */
export function usePull(reads: { refresh: () => Promise<unknown> }[]): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void Promise.allSettled(reads.map((read) => read.refresh())).then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
