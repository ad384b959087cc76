import type { ReactElement } from 'react';
import {
  type AccountFilter,
  type CopyFilter,
  type Day,
  formatDay,
  groupThousands,
  type StaffHome,
} from '@lending/core';
import { Card, SummaryStrip } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import type { HomeStanding } from '@/hooks/useHomeStanding';
import { useUnsyncedAmount } from '@/hooks/useOffline';
import { useMoney } from '@/hooks/useSession';
import { formatPct } from '@/utils/percent';
import { countOf } from '@/utils/plural';

/** Each figure opens the list that adds up to it. */
export function HomeFigures({
  home,
  standing,
  whose,
}: {
  /** Missing offline, for a branch that was never read. */
  home?: StaffHome;
  standing: HomeStanding;
  whose: CopyFilter;
}): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const today = useToday();
  const unsynced = useUnsyncedAmount(today);
  const { today: collectedOn = today, collectedToday = 0 } = home ?? {};
  // Offline, these may be an earlier day's figures, and must not pass for today's.
  const when = (day: Day): string => (day === today ? 'today' : formatDay(day));
  const list = (filter: AccountFilter) => (): void => go.open('Accounts', { filter, ...whose });
  return (
    <>
      <Card>
        <SummaryStrip
          figures={[
            {
              label: `Due ${when(standing.today)}`,
              value: money(standing.dueToday),
              note: countOf(standing.dueTodayCount, 'account'),
              tone: 'accent',
              onPress: list('due_today'),
            },
            {
              label: `Collections ${when(collectedOn)}`,
              value: home ? money(collectedToday) : '–',
              note: unsynced > 0 ? `${money(unsynced)} more not synced` : undefined,
              tone: collectedToday < 0 ? 'bad' : 'good',
              onPress: () => go.open('Collections', { ...whose, day: collectedOn }),
            },
          ]}
        />
      </Card>
      <Card>
        <SummaryStrip
          figures={[
            {
              label: 'Overdue',
              value: groupThousands(standing.overdueCount),
              note: `of ${countOf(standing.openCount, 'open account')}`,
              tone: standing.overdueCount > 0 ? 'warning' : undefined,
              onPress: list('overdue'),
            },
            {
              label: 'Portfolio at risk',
              value: formatPct(standing.par30Pct),
              note: money(standing.atRisk),
              tone: standing.atRisk > 0 ? 'bad' : undefined,
              onPress: list('at_risk'),
            },
          ]}
        />
      </Card>
    </>
  );
}
