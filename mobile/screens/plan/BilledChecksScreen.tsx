import { type ReactElement, useState } from 'react';
import { CHECK_LABELS, formatDay, monthOf, planRoutes } from '@lending/core';
import { MoneyRow, MonthStepper, Page, PagedList } from '@/components/base';
import { feeWords, isFeeOwed } from '@/components/checks/feeStanding';
import { useClock, useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';

export function BilledChecksScreen(): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const { dayOf } = useClock();
  const latest = monthOf(useToday());
  const [month, setMonth] = useState(latest);
  const checks = useList(planRoutes.checks, { query: { month } });
  return (
    <Page title="Billing detail" reads={[checks]} scroll={false}>
      <PagedList
        joined
        list={checks}
        header={<MonthStepper month={month} latest={latest} onChange={setMonth} />}
        empty={{ icon: 'receipt', title: 'No checks in this month', message: 'Try another month.' }}
        renderItem={(check) => (
          <MoneyRow
            title={check.clientName}
            note={CHECK_LABELS[check.kind]}
            meta={`${check.createdByName} • ${formatDay(dayOf(check.createdAt))}`}
            amount={check.fee > 0 ? amount(check.fee) : undefined}
            amountTone={isFeeOwed(check) ? 'warning' : 'neutral'}
            amountNote={feeWords(check)}
            onPress={() => go.open('Client', { id: check.clientId })}
          />
        )}
      />
    </Page>
  );
}
