import type { ReactElement } from 'react';
import { formatDay, REPORT_FIGURES, type ReportLoan, reportListRoutes, spanLabelOf } from '@lending/core';
import { MoneyRow, Page, PagedList } from '@/components/base';
import { ListTotal } from '@/components/reports/ListTotal';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { REPORT_READ } from '@/hooks/useReportPeriod';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { countOf } from '@/utils/plural';

function overdueInWords(fromDays?: string, toDays?: string): string | undefined {
  if (!fromDays) return undefined;
  const span = { fromDays: Number(fromDays), toDays: toDays ? Number(toDays) : null };
  if (span.fromDays === 1 && span.toDays === null) return 'Overdue';
  return span.fromDays === 0 && !span.toDays ? spanLabelOf(span) : `${spanLabelOf(span)} overdue`;
}

export function ReportLoansScreen({ route: { params } }: ScreenProps<'ReportLoans'>): ReactElement {
  const go = useGo();
  const today = useToday();
  const { amount } = useMoney();
  const { about, figure: asked, ...query } = params ?? {};
  const loans = useList(reportListRoutes.loans, { query }, REPORT_READ);
  const figure = asked === 'principal' || asked === 'arrears' ? asked : 'balance';
  const { label, definition } = REPORT_FIGURES[figure === 'balance' ? 'outstanding' : figure];
  const totals = loans.firstPage?.totals;
  const day = formatDay(query.to ?? today);
  const open = ({ accountId }: ReportLoan): void => go.open('Account', { id: accountId });
  return (
    <Page broad title={label} reads={[loans]} scroll={false}>
      <PagedList
        joined
        list={loans}
        keyOf={({ accountId }) => accountId}
        header={
          <ListTotal
            total={totals?.[figure]}
            about={[
              totals && countOf(totals.count, 'account'),
              `On ${day}`,
              overdueInWords(query.fromDays, query.toDays),
              query.defaulted && 'Defaulted',
              query.rescheduled && 'Rescheduled',
              about,
            ]}
            branchId={query.branchId}
            definition={definition}
          />
        }
        empty={{
          icon: 'wallet-outline',
          title: 'No such loans',
          message: 'Go back and choose another figure or day.',
        }}
        renderItem={(loan) => (
          <MoneyRow
            title={loan.clientName}
            meta={`${loan.accountNo} • ${loan.daysOverdue > 0 ? `${countOf(loan.daysOverdue, 'day')} overdue` : 'Not overdue'}`}
            amount={amount(loan[figure])}
            onPress={() => open(loan)}
          />
        )}
        table={{
          name: `Loans on ${day}`,
          onOpen: open,
          columns: [
            { title: 'Client', width: 2, value: ({ clientName }) => clientName },
            { title: 'Account', value: ({ accountNo }) => accountNo },
            { title: 'Days overdue', kind: 'count', value: ({ daysOverdue }) => daysOverdue },
            { title: 'Arrears', kind: 'money', value: ({ arrears }) => arrears },
            { title: 'Principal', kind: 'money', value: ({ principal }) => principal },
            { title: 'Balance', kind: 'money', value: ({ balance }) => balance },
          ],
        }}
      />
    </Page>
  );
}
