import type { ReactElement } from 'react';
import { formatDay, type Note } from '@lending/core';
import { Badge, type BadgeProps, Button, Card, Row, Stack, Text } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import type { Listing } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';
import type { QueuedNote } from '@/services/storedNotes';
import { discardNote } from '@/store/offline/notes';
import { selectOwnNotes } from '@/store/offline/selectors';
import { useStoreState } from '@/store/store';

const PROMISE_BADGES: Record<NonNullable<Note['promise']>['status'], BadgeProps> = {
  open: { label: 'Promised', tone: 'accent' },
  kept: { label: 'Kept', tone: 'good' },
  broken: { label: 'Broken', tone: 'bad' },
};

interface LineProps {
  text: string;
  promise: { amount: number; by: string; paid?: number } | null;
  meta: string;
  badge: BadgeProps | null;
}

function NoteLine({ text, promise, meta, badge }: LineProps): ReactElement {
  const { money } = useMoney();
  const paid = promise?.paid && promise.paid < promise.amount ? `. Paid ${money(promise.paid)}` : '';
  return (
    <Stack gap="xs">
      {promise && (
        <Text variant="strong">{`${money(promise.amount)} by ${formatDay(promise.by)}${paid}`}</Text>
      )}
      {text !== '' && <Text>{text}</Text>}
      <Row spread>
        <Text variant="meta">{meta}</Text>
        {badge && <Badge {...badge} />}
      </Row>
    </Stack>
  );
}

function QueuedNoteLine({ note, named }: { note: QueuedNote; named?: boolean }): ReactElement {
  const { dayOf } = useClock();
  const { id, text, promisedAmount: amount, promisedBy: by, refusal } = note;
  const day = formatDay(dayOf(note.takenAt));
  return (
    <Stack gap="xs">
      <NoteLine
        text={text}
        promise={amount && by ? { amount, by } : null}
        meta={named ? `${note.clientName} • ${day}` : day}
        badge={refusal ? { label: 'Not saved', tone: 'bad' } : { label: 'Not synced', tone: 'warning' }}
      />
      {refusal && (
        <Row spread>
          <Text variant="caption">{refusal}</Text>
          <Button small kind="text" tone="bad" label="Discard note" onPress={() => discardNote(id)} />
        </Row>
      )}
    </Stack>
  );
}

/** Draws nothing for an account with no notes. */
export function NotesCard({
  accountId,
  notes,
}: {
  accountId: string;
  notes: Listing<Note>;
}): ReactElement | null {
  const stored = notes.data ?? [];
  const queued = useStoreState(selectOwnNotes).filter(
    (note) => note.accountId === accountId && !stored.some(({ id }) => id === note.id),
  );
  if (stored.length + queued.length === 0) return null;
  return (
    <Card title="Notes">
      <Stack gap="lg">
        {[...queued].reverse().map((note) => (
          <QueuedNoteLine key={note.id} note={note} />
        ))}
        {stored.map(({ id, text, promise, notedOn, writtenByName }) => (
          <NoteLine
            key={id}
            text={text}
            promise={promise}
            meta={`${writtenByName} • ${formatDay(notedOn)}`}
            badge={promise && PROMISE_BADGES[promise.status]}
          />
        ))}
        {notes.hasMore && (
          <Button
            kind="text"
            label="Earlier notes"
            busy={notes.fetching}
            needsConnection
            onPress={notes.loadMore}
          />
        )}
      </Stack>
    </Card>
  );
}

/** The signed-in person's notes that the server does not have yet. */
export function QueuedNotesCard(): ReactElement | null {
  const notes = useStoreState(selectOwnNotes);
  if (notes.length === 0) return null;
  return (
    <Card title="Notes on this phone">
      <Stack gap="lg">
        {notes.map((note) => (
          <QueuedNoteLine key={note.id} note={note} named />
        ))}
      </Stack>
    </Card>
  );
}
