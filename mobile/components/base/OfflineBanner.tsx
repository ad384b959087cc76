import type { ReactElement } from 'react';
import { formatDay } from '@lending/core';
import { useClock } from '@/hooks/useClock';
import { useOnline } from '@/hooks/useSession';
import { isClockBehind } from '@/store/clock';
import { useStoreState } from '@/store/store';
import { Notice } from './Notice';

export function OfflineBanner({ fetchedAt }: { fetchedAt: number | undefined }): ReactElement | null {
  const { now, dayOf, formatInstant, fromDevice } = useClock();
  const behind = useStoreState(({ session }) => isClockBehind(session));
  if (useOnline()) return null;
  if (behind) {
    const advice = `Until you set it, the app takes today to be ${formatDay(dayOf(now()))}.`;
    return <Notice icon="time" title="Offline, and this phone's clock is behind" message={advice} pinned />;
  }
  const message = fetchedAt
    ? `Last updated ${formatInstant(fromDevice(fetchedAt))}.`
    : 'The app will reconnect by itself.';
  return <Notice icon="cloud-offline" title="Offline" message={message} pinned />;
}
