import type { ReactElement } from 'react';
import {
  BOOK_WORDS,
  bookLabelOf,
  BOOKS,
  type EntryFigure,
  formatDay,
  REPORT_FIGURES,
  type ReportEntry,
  reportListRoutes,
} from '@lending/core';
import { MoneyRow, Page, PagedList } from '@/components/base';
import { ListTotal } from '@/components/reports/ListTotal';
import { daysInWords } from '@/components/reports/ReportNotes';
import { useToday } from '@/hooks/useClock';
import { type Destination, useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { REPORT_READ } from '@/hooks/useReportPeriod';
import { useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

const WORDS: Partial<Record<EntryFigure, { label: string; definition: string }>> = {
  ...BOOK_WORDS,
  ...REPORT_FIGURES,
};

function recordBehind({ paymentId, accountId, clientId }: ReportEntry): Destination | undefined {
  if (paymentId) return ['Receipt', { id: paymentId }];
  if (accountId) return ['Account', { id: accountId }];
  return clientId ? ['Client', { id: clientId }] : undefined;
}

export function ReportEntriesScreen({ route: { params } }: ScreenProps<'ReportEntries'>): ReactElement {
  const go = useGo();
  const today = useToday();
  const { organization } = useMe();
  const { amount } = useMoney();
  const { about, figure = 'cash', ...filter } = params ?? {};
  const entries = useList(reportListRoutes.entries, { query: { ...filter, figure } }, REPORT_READ);
  const { label = 'Entries', definition = '' } = WORDS[figure] ?? {};
  const ownBook = BOOKS.find((book) => book === figure);
  const title = ownBook ? bookLabelOf(organization, ownBook) : label;
  const days = daysInWords({ from: filter.from, to: filter.to ?? today });
  const bookOf = ({ book }: ReportEntry): string | null => book && bookLabelOf(organization, book);
  function open(entry: ReportEntry): void {
    const to = recordBehind(entry);
    if (to) go.open(...to);
  }
  return (
    <Page broad title={title} reads={[entries]} scroll={false}>
      <PagedList
        joined
        list={entries}
        header={
          <ListTotal
            total={entries.firstPage?.total}
            about={[days, about]}
            branchId={filter.branchId}
            definition={definition}
          />
        }
        empty={{ icon: 'book-outline', title: 'No entries', message: 'Go back and choose other days.' }}
        renderItem={(entry) => (
          <MoneyRow
            title={entry.clientName ?? entry.note ?? entry.label}
            icon={entry.clientName ? undefined : 'book-outline'}
            note={[entry.label, !ownBook && bookOf(entry)].filter(Boolean).join(' • ')}
            meta={[formatDay(entry.day), entry.accountNo, entry.receiptNo].filter(Boolean).join(' • ')}
            amount={amount(entry.amount)}
            amountTone={entry.amount < 0 ? 'bad' : undefined}
            onPress={recordBehind(entry) && (() => open(entry))}
          />
        )}
        table={{
          name: `${title}, ${days}`,
          onOpen: open,
          columns: [
            { title: 'Date', kind: 'day', value: ({ day }) => day },
            { title: 'Type', width: 1.3, value: (entry) => entry.label },
            { title: 'Client or note', width: 1.8, value: ({ clientName, note }) => clientName ?? note },
            { title: 'Account', value: ({ accountNo }) => accountNo },
            { title: 'Receipt', value: ({ receiptNo }) => receiptNo },
            { title: 'Book', value: bookOf },
            { title: 'Amount', kind: 'money', value: (entry) => entry.amount },
          ],
        }}
      />
    </Page>
  );
}
