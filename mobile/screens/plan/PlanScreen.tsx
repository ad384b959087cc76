import type { ReactElement } from 'react';
import { checkLimitMessage, CHECKS_NOT_CONNECTED, formatDay, type Plan, planRoutes } from '@lending/core';
import { Card, Loaded, Menu, Notice, Page, ProgressBar, StatementRow } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';

function PlanCards({ plan }: { plan: Plan }): ReactElement {
  const { money } = useMoney();
  const { checksUsed, checkLimitPerMonth: limit, includedChecksPerMonth: included, limitReached } = plan;
  return (
    <>
      <Notice message={plan.connected ? null : CHECKS_NOT_CONNECTED} />
      <Notice message={checkLimitMessage(plan)} />
      <Card title="Checks this month">
        <ProgressBar
          label="Share of the check limit used"
          share={limitReached ? 1 : checksUsed / limit}
          tone={limitReached ? 'warning' : 'accent'}
          startCaption={`${limitReached ? 0 : limit - checksUsed} of ${limit} left`}
          endCaption={`Resets on ${formatDay(plan.resetsOn)}`}
        />
      </Card>
      <Card rows>
        <StatementRow label="Plan" value={plan.name} />
        <StatementRow
          label="Period"
          value={`${formatDay(plan.periodStart)} to ${formatDay(plan.periodEnd)}`}
        />
        <StatementRow
          label="Included checks"
          value={included === 0 ? 'No included checks' : `${included} a month`}
        />
        <StatementRow label="Checks used" value={String(checksUsed)} />
        <StatementRow label="Extra check price" note="Paid by the client" value={money(plan.extraCheckFee)} />
      </Card>
    </>
  );
}

export function PlanScreen(): ReactElement {
  const go = useGo();
  const plan = useRead(planRoutes.get, {});
  return (
    <Page title="Plan and billing" reads={[plan]}>
      <Loaded read={plan}>{(loaded) => <PlanCards plan={loaded} />}</Loaded>
      {go.canOpen('BilledChecks') && (
        <Menu
          items={[
            {
              title: 'Billing detail',
              description: 'Each check and its fee',
              icon: 'receipt',
              onPress: () => go.open('BilledChecks'),
            },
          ]}
        />
      )}
    </Page>
  );
}
