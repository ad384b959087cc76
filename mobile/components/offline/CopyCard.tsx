import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import sumBy from 'lodash/sumBy';
import { groupThousands } from '@lending/core';
import { Card, Notice, StatementRow, Text } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { activity } from '@/services/activity';
import { CAN_LOCK } from '@/services/screenLock';
import type { Copy } from '@/services/storedCopy';
import { useStoreState } from '@/store/store';

const countIn = ({ parts }: Copy): string => groupThousands(sumBy(parts, ({ accounts }) => accounts.length));

/** Draws nothing where every open account is on the phone. */
export function LeftOutNotice(): ReactElement | null {
  const copy = useStoreState((state) => state.offlineCopy.copy);
  if (!copy?.leftOut) return null;
  return (
    <Notice
      title="Not every account is on this phone"
      message={`It holds the newest ${countIn(copy)} open accounts. The other ${groupThousands(copy.leftOut)} need a connection, and offline lists and totals leave them out.`}
    />
  );
}

export function CopyCard(): ReactElement {
  const { copy, saved, unreadable } = useStoreState((state) => state.offlineCopy);
  const { formatInstant, fromDevice } = useClock();
  if (unreadable) {
    const held = copy
      ? `The accounts here are from ${formatInstant(fromDevice(copy.fetchedAt))}.`
      : 'No accounts are saved on this phone.';
    return (
      <Notice
        tone="bad"
        title="Not ready for offline"
        message={`This app cannot read the accounts that the server sends. ${held} Update the app, and tell a manager if this stays.`}
      />
    );
  }
  if (!copy) {
    return (
      <Card title="Not ready for offline yet">
        <Text variant="caption">
          Keep the app open with a connection. Your open accounts will be saved on this phone.
        </Text>
      </Card>
    );
  }
  return (
    <>
      <Card rows title="Ready for offline">
        <StatementRow label="Open accounts on this phone" value={countIn(copy)} />
        <StatementRow label="Last updated" value={formatInstant(fromDevice(copy.fetchedAt))} />
      </Card>
      <LeftOutNotice />
      {Platform.OS === 'web' && !(CAN_LOCK && activity.keptUntil) && (
        <Notice
          tone="accent"
          title="Only while this page stays open"
          message={`To open it with no signal, add it to your home screen from the browser's menu, and sign in there with "Keep me signed in".`}
        />
      )}
      {!saved && (
        <Notice
          title="This phone is full"
          message="The accounts will be gone if the app closes. Free some space before you go offline."
        />
      )}
    </>
  );
}
