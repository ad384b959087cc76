import { type ReactElement, useState } from 'react';
import { BOOK_WORDS, type BookEntry, bookEntryRoutes, entryLabelOf, formatDay } from '@lending/core';
import { EntryCard, IconButton, Page, PagedList } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { BOOK_ENTRY_WORDS } from '@/components/reports/bookEntryWords';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';

const TITLE = 'Capital and expenses';

function placeOf({ kind, channel, toChannel }: BookEntry): string {
  const to = toChannel ? ` to ${BOOK_WORDS[toChannel].label.toLowerCase()}` : '';
  return `${BOOK_ENTRY_WORDS[kind].channel} ${BOOK_WORDS[channel].label.toLowerCase()}${to}`;
}

export function BookEntriesScreen(): ReactElement {
  const go = useGo();
  const { money, amount } = useMoney();
  const entries = useList(bookEntryRoutes.list, { query: {} });
  const [reversing, setReversing] = useState<BookEntry>();
  const add = go.canOpen('NewBookEntry')
    ? { label: 'Record an entry', onPress: () => go.open('NewBookEntry') }
    : undefined;
  const canReverse = ({ reversedAt }: BookEntry): boolean => Boolean(add && !reversedAt);
  return (
    <Page broad title={TITLE} add={add} reads={[entries]} scroll={false}>
      <PagedList
        list={entries}
        empty={{
          icon: 'book-outline',
          title: 'Nothing recorded yet',
          message:
            'An administrator records opening cash, capital, expenses and transfers here, so that the books match the money.',
          action: add,
        }}
        renderItem={(entry) => (
          <EntryCard
            icon="book-outline"
            title={entryLabelOf(entry.kind)}
            note={[entry.note, placeOf(entry), entry.reversalReason && `Reversed: ${entry.reversalReason}`]
              .filter(Boolean)
              .join(' • ')}
            meta={`${formatDay(entry.happenedOn)} • ${entry.recordedByName}`}
            amount={amount(entry.amount)}
            amountTone={entry.reversedAt ? 'neutral' : 'accent'}
            badge={entry.reversedAt !== null && { label: 'Reversed', tone: 'bad' }}
            actions={
              canReverse(entry) && (
                <IconButton
                  icon="arrow-undo-outline"
                  label={`Reverse ${entryLabelOf(entry.kind)} of ${money(entry.amount)}`}
                  onPress={() => setReversing(entry)}
                />
              )
            }
          />
        )}
        table={{
          name: TITLE,
          onOpen: (entry) => canReverse(entry) && setReversing(entry),
          columns: [
            { title: 'Date', kind: 'day', value: ({ happenedOn }) => happenedOn },
            { title: 'Type', value: ({ kind }) => entryLabelOf(kind) },
            { title: 'Note', width: 1.8, value: ({ note }) => note },
            { title: 'Money', width: 1.5, value: placeOf },
            { title: 'Recorded by', value: ({ recordedByName }) => recordedByName },
            { title: 'Reversed', value: ({ reversalReason }) => reversalReason },
            { title: 'Amount', kind: 'money', value: (entry) => entry.amount },
          ],
        }}
      />
      {reversing && (
        <ReasonSheet
          danger
          route={bookEntryRoutes.reverse}
          options={{ params: { id: reversing.id } }}
          title="Reverse this entry"
          message={`${entryLabelOf(reversing.kind)} of ${money(reversing.amount)} on ${formatDay(reversing.happenedOn)} comes out of the books. It stays in this list.`}
          action="Reverse"
          done="Entry reversed"
          onClose={() => setReversing(undefined)}
        />
      )}
    </Page>
  );
}
