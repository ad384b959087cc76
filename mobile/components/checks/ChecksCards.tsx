import { type ReactElement, useState } from 'react';
import {
  type Check,
  checkLimitMessage,
  CHECKS_NOT_CONNECTED,
  type ClientChecks,
  formatDay,
} from '@lending/core';
import {
  Badge,
  Button,
  Card,
  DividedRows,
  Notice,
  Stack,
  StatementRow,
  SummaryStrip,
  Text,
} from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { CheckRow, RESULT_BADGES } from './CheckRow';
import { RunCheckSheet } from './RunCheckSheet';

function Score({ check }: { check: Check }): ReactElement {
  const { dayOf } = useClock();
  const { tone } = RESULT_BADGES[check.result];
  return (
    <>
      <SummaryStrip
        figures={[
          { label: 'Score', value: String(check.score ?? '–'), tone },
          { label: 'Band', value: check.band ?? '–', tone },
        ]}
      />
      <DividedRows>
        <StatementRow dense label="Checked on" value={formatDay(dayOf(check.createdAt))} />
        <StatementRow dense copyable label="Provider reference" value={check.providerRef} />
      </DividedRows>
    </>
  );
}

/** The credit score card, and under it the latest checks. */
export function ChecksCards({ clientId, checks }: { clientId: string; checks: ClientChecks }): ReactElement {
  const go = useGo();
  const [running, setRunning] = useState(false);
  const { latestCredit, quota, items, nextCursor } = checks;
  const limitNotice = quota.limitReached ? checkLimitMessage(quota) : null;
  const obstacle = quota.connected ? limitNotice : CHECKS_NOT_CONNECTED;
  return (
    <>
      <Card title="Credit score" right={latestCredit && <Badge {...RESULT_BADGES[latestCredit.result]} />}>
        <Stack>
          {latestCredit ? (
            <Score check={latestCredit} />
          ) : (
            <Text variant="caption">No credit check yet.</Text>
          )}
          <Notice message={obstacle} />
          <Button
            small
            kind="outlined"
            label="Run check"
            disabled={obstacle !== null}
            needsConnection
            onPress={() => setRunning(true)}
          />
        </Stack>
      </Card>
      {items.length > 0 && (
        <Card
          rows
          title="Check history"
          onViewAll={nextCursor ? () => go.open('Checks', { clientId }) : undefined}
        >
          {items.map((check) => (
            <CheckRow key={check.id} check={check} />
          ))}
        </Card>
      )}
      {running && <RunCheckSheet clientId={clientId} quota={quota} onClose={() => setRunning(false)} />}
    </>
  );
}
