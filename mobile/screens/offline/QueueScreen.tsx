import { type ReactElement, useEffect } from 'react';
import { sum } from '@lending/core';
import { Button, Card, EmptyState, Notice, Page, SummaryStrip, Text } from '@/components/base';
import { QueuedNotesCard } from '@/components/notes/NotesCard';
import { CopyCard } from '@/components/offline/CopyCard';
import { OthersCash } from '@/components/offline/OthersCash';
import { QueuedRow } from '@/components/offline/QueuedRow';
import { ResolvedCashNotices } from '@/components/offline/ResolvedCashNotices';
import { useOwnCash } from '@/hooks/useOffline';
import { useMoney, useOnline } from '@/hooks/useSession';
import { sendQueue } from '@/store/offline/queue';
import { isWaiting, selectOwnNotes } from '@/store/offline/selectors';
import { syncSoon } from '@/store/offline/sync';
import { useStoreState } from '@/store/store';
import { countOf } from '@/utils/plural';
import { cashTaken } from '@/utils/queuedCash';

export function QueueScreen(): ReactElement {
  const online = useOnline();
  const { money } = useMoney();
  const own = useOwnCash();
  const { items, unreadable, sending, pause } = useStoreState((state) => state.queue);
  const noteCount = useStoreState(selectOwnNotes).length;
  const waiting = own.filter(isWaiting);
  useEffect(syncSoon, []);

  const footer = online && own.length > 0 && (
    <Button
      icon="cloud-upload"
      label={waiting.length > 0 ? 'Send now' : 'Check again'}
      busy={sending}
      onPress={() => sendQueue()}
    />
  );
  return (
    <Page title="Offline payments" footer={footer}>
      <ResolvedCashNotices />
      {unreadable > 0 && (
        <Notice
          tone="bad"
          title={`${countOf(unreadable, 'saved payment')} cannot be opened`}
          message="Nothing was deleted. Update the app, and tell a manager if this stays. Do not remove the app."
        />
      )}
      {online && waiting.length > 0 && pause && (
        <Notice title="Sending is paused" message={`${pause} The app keeps trying.`} />
      )}
      {waiting.length > 0 && (
        <Card>
          <SummaryStrip
            figures={[
              { label: 'Waiting', value: String(waiting.length) },
              { label: 'Cash', value: money(sum(waiting.map(cashTaken))), tone: 'warning' },
            ]}
          />
          <Text variant="caption" center>
            They are sent by themselves, oldest first, when the app is open and has a connection.
          </Text>
        </Card>
      )}
      {own.length > 0 && (
        <Card rows>
          {own.map((item) => (
            <QueuedRow key={item.id} item={item} title={item.clientName} />
          ))}
        </Card>
      )}
      {items.length + unreadable + noteCount === 0 && (
        <Card>
          <EmptyState
            icon="cloud-done"
            title="Everything is sent"
            message="Cash that you take without a connection waits here."
          />
        </Card>
      )}
      <QueuedNotesCard />
      <OthersCash />
      <CopyCard />
    </Page>
  );
}
