import type { ReactElement } from 'react';
import { formatDay, REPORT_FIGURES, type ReportInstalment, reportListRoutes } from '@lending/core';
import { MoneyRow, Page, PagedList } from '@/components/base';
import { ListTotal } from '@/components/reports/ListTotal';
import { daysInWords } from '@/components/reports/ReportNotes';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { REPORT_READ } from '@/hooks/useReportPeriod';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

type Amounts = Pick<ReportInstalment, 'amountDue' | 'amountPaid'>;

const AMOUNTS = {
  due: ({ amountDue }: Amounts): number => amountDue,
  duePaid: ({ amountPaid }: Amounts): number => amountPaid,
  coming: ({ amountDue, amountPaid }: Amounts): number => amountDue - amountPaid,
};

export function ReportInstalmentsScreen({
  route: { params },
}: ScreenProps<'ReportInstalments'>): ReactElement {
  const go = useGo();
  const today = useToday();
  const { amount } = useMoney();
  const { about, figure: asked, from = today, to = today, ...filter } = params ?? {};
  const figure = asked === 'duePaid' || asked === 'coming' ? asked : 'due';
  const query = { ...filter, from, to, unpaid: String(figure === 'coming') };
  const instalments = useList(reportListRoutes.instalments, { query }, REPORT_READ);
  const { label, definition } = REPORT_FIGURES[figure];
  const totals = instalments.firstPage?.totals;
  const days = daysInWords({ from, to });
  const open = ({ accountId }: ReportInstalment): void => go.open('Account', { id: accountId });
  return (
    <Page
      broad
      title={figure === 'duePaid' ? 'Paid of what fell due' : label}
      reads={[instalments]}
      scroll={false}
    >
      <PagedList
        joined
        list={instalments}
        keyOf={({ accountId, seq }) => `${accountId} ${seq}`}
        header={
          <ListTotal
            total={totals && AMOUNTS[figure](totals)}
            about={[days, filter.rescheduled && 'Rescheduled', about]}
            branchId={filter.branchId}
            definition={definition}
          />
        }
        empty={{
          icon: 'calendar-outline',
          title: 'No instalments',
          message: 'Go back and choose other days.',
        }}
        renderItem={(instalment) => (
          <MoneyRow
            title={instalment.clientName}
            note={`${amount(instalment.amountPaid)} of ${amount(instalment.amountDue)} paid`}
            meta={`${formatDay(instalment.dueDate)} • ${instalment.accountNo}`}
            amount={amount(AMOUNTS[figure](instalment))}
            onPress={() => open(instalment)}
          />
        )}
        table={{
          name: `Instalments, ${days}`,
          onOpen: open,
          columns: [
            { title: 'Due on', kind: 'day', value: ({ dueDate }) => dueDate },
            { title: 'Client', width: 2, value: ({ clientName }) => clientName },
            { title: 'Account', value: ({ accountNo }) => accountNo },
            { title: 'Due', kind: 'money', value: AMOUNTS.due },
            { title: 'Paid', kind: 'money', value: AMOUNTS.duePaid },
            { title: 'Unpaid', kind: 'money', value: AMOUNTS.coming },
          ],
        }}
      />
    </Page>
  );
}
