import type { ReactElement } from 'react';
import { Button, Card, EmptyState } from '@/components/base';
import type { AppLockControls } from '@/hooks/useAppLock';
import { useClock } from '@/hooks/useClock';
import { activity } from '@/services/activity';
import { endSession } from '@/store/session';

export function LastDay({ carryOn }: AppLockControls): ReactElement {
  const { formatInstant } = useClock();
  return (
    <Card>
      <EmptyState
        icon="time"
        title={`You will be signed out on ${formatInstant(activity.keptUntil ?? 0)}`}
        message="Sign in again while you have signal, so that it does not happen while you are with a client."
      />
      <Button label="Sign in again now" needsConnection onPress={() => endSession()} />
      <Button kind="text" label="Later" onPress={carryOn} />
    </Card>
  );
}
