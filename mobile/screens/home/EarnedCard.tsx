import type { ReactElement } from 'react';
import moment from 'moment';
import type { ReportFilter, StaffHome } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';

/** For a manager. A Home that was saved by the first release has no such figure. */
export function EarnedCard({
  home: { earnedThisMonth, today },
  filter,
}: {
  home: StaffHome;
  filter: ReportFilter;
}): ReactElement | null {
  const go = useGo();
  const { money } = useMoney();
  // Offline, this may be an earlier month's figure.
  const month = moment.utc(today);
  const current = month.isSame(moment.utc(useToday()), 'month');
  if (typeof earnedThisMonth !== 'number') return null;
  return (
    <Card rows>
      <StatementRow
        icon={earnedThisMonth < 0 ? 'trending-down' : 'trending-up'}
        label={current ? 'Earned this month' : `Earned in ${month.format('MMMM')}`}
        value={money(earnedThisMonth)}
        tone={earnedThisMonth < 0 ? 'bad' : 'good'}
        onPress={() => go.open('Earnings', filter)}
      />
    </Card>
  );
}
