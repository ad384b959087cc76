import { type ReactElement, useEffect } from 'react';
import moment from 'moment';
import { Button, Card, EmptyState, Text } from '@/components/base';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCountdown } from '@/hooks/useCountdown';

/** In place of a form, until the lock ends. */
export function LockedOut({ untilMs, onDone }: { untilMs: number; onDone: () => void }): ReactElement {
  const seconds = useCountdown(untilMs);
  const minutes = Math.ceil(seconds / 60);
  const wait = `Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}, at ${moment(untilMs).format('HH:mm')}.`;
  useAnnouncement(`Sign-in is locked. ${wait}`);
  useEffect(() => {
    if (seconds === 0) onDone();
  }, [seconds, onDone]);
  return (
    <Card>
      <EmptyState
        icon="lock-closed"
        title="Sign-in is locked"
        message="Incorrect details were entered 5 times."
      />
      <Text role="alert" variant="strong" center>
        {wait}
      </Text>
      <Text variant="caption" center>
        Forgot your password? Ask your loan officer or manager for a setup code, and use it when the lock
        ends.
      </Text>
      <Button kind="outlined" label="Go back" onPress={onDone} />
    </Card>
  );
}
