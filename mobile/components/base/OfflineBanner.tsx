import type { ReactElement } from 'react';
import { useClock } from '@/hooks/useClock';
import { useOnline } from '@/hooks/useSession';
import { Notice } from './Notice';

export function OfflineBanner({ fetchedAt }: { fetchedAt: number | undefined }): ReactElement | null {
  const { formatInstant, fromDevice } = useClock();
  if (useOnline()) return null;
  const message = fetchedAt
    ? `Last updated ${formatInstant(fromDevice(fetchedAt))}.`
    : 'The app will reconnect by itself.';
  return <Notice icon="cloud-offline" title="Offline" message={message} pinned />;
}
