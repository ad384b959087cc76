import type { ReactElement } from 'react';
import { formatDay, type Portfolio, REPORT_FIGURES } from '@lending/core';
import { Card, Chart, DividedRows, Stack, StatementRow, SummaryStrip, Text } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { formatPct } from '@/utils/percent';
import { periodsOf } from '@/utils/periods';
import { countOf } from '@/utils/plural';

const { disbursed, collected, outstanding, par30Pct, defaultRatePct } = REPORT_FIGURES;

export function ReportCards({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { money } = useMoney();
  return (
    <>
      <Card>
        <SummaryStrip
          figures={[
            { label: disbursed.label, value: money(portfolio.disbursed), tone: 'accent' },
            { label: collected.label, value: money(portfolio.collected), tone: 'good' },
          ]}
        />
      </Card>
      <Card rows title={`On ${formatDay(portfolio.to)}`}>
        <DividedRows>
          <StatementRow
            label={outstanding.label}
            note={countOf(portfolio.openCount, 'open account')}
            value={money(portfolio.outstanding)}
          />
          <StatementRow
            label={par30Pct.label}
            note={`${money(portfolio.atRisk)} at risk`}
            value={formatPct(portfolio.par30Pct)}
          />
          <StatementRow
            label={defaultRatePct.label}
            note={countOf(portfolio.defaultedCount, 'defaulted account')}
            value={formatPct(portfolio.defaultRatePct)}
          />
        </DividedRows>
      </Card>
      <Card title="Disbursed and collected">
        <Chart
          empty="No money went out or came in during this period."
          legend={[disbursed.label, collected.label]}
          points={periodsOf(portfolio).map((period) => ({
            ...period,
            value: period.disbursed,
            secondValue: period.collected,
          }))}
        />
      </Card>
      <Card title="Balances by days overdue">
        <Chart
          kind="bar"
          empty="Nothing is overdue."
          points={portfolio.arrears.map(({ label, count, balance }) => ({
            label: label.replace(' days', ''),
            longLabel: `${label}, ${countOf(count, 'account')}`,
            value: balance,
          }))}
        />
      </Card>
      <Card title="What these mean">
        <Stack>
          {Object.values(REPORT_FIGURES).map(({ label, definition }) => (
            <Text key={label} variant="caption">
              {label}: {definition}
            </Text>
          ))}
        </Stack>
      </Card>
    </>
  );
}
