import type { ReactElement } from 'react';
import { type AccountFilter, formatDay, type StaffHome } from '@lending/core';
import { Card, SummaryStrip } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import { formatPct } from '@/utils/percent';
import { countOf } from '@/utils/plural';

/** Each figure opens the list that adds up to it. */
export function HomeFigures({ home, branchId }: { home: StaffHome; branchId?: string }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  // Offline, these may be an earlier day's figures, and must not pass for today's.
  const when = home.today === useToday() ? 'today' : formatDay(home.today);
  const list = (filter: AccountFilter) => (): void => go.open('Accounts', { filter, branchId });
  return (
    <>
      <Card>
        <SummaryStrip
          figures={[
            {
              label: `Due ${when}`,
              value: money(home.dueToday),
              note: countOf(home.dueTodayCount, 'account'),
              tone: 'accent',
              onPress: list('due_today'),
            },
            {
              label: `Collected ${when}`,
              value: money(home.collectedToday),
              tone: home.collectedToday < 0 ? 'bad' : 'good',
              onPress: () => go.open('Collections', { branchId }),
            },
          ]}
        />
      </Card>
      <Card>
        <SummaryStrip
          figures={[
            {
              label: 'Overdue',
              value: home.overdueCount.toLocaleString('en'),
              note: `of ${countOf(home.openCount, 'open account')}`,
              tone: home.overdueCount > 0 ? 'warning' : undefined,
              onPress: list('overdue'),
            },
            {
              label: 'Portfolio at risk',
              value: formatPct(home.par30Pct),
              note: money(home.atRisk),
              tone: home.atRisk > 0 ? 'bad' : undefined,
              onPress: list('at_risk'),
            },
          ]}
        />
      </Card>
    </>
  );
}
