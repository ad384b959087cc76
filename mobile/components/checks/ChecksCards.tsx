import { type ReactElement, useState } from 'react';
import compact from 'lodash/compact';
import unionBy from 'lodash/unionBy';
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
import { badgeOf, CheckRow } from './CheckRow';
import { RunCheckSheet } from './RunCheckSheet';

function Score({ check }: { check: Check }): ReactElement {
  const { dayOf } = useClock();
  const { tone } = badgeOf(check);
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

/** The credit score card, and under it the latest checks. Nothing, for a lender who runs none. */
export function ChecksCards({
  clientId,
  checks,
}: {
  clientId: string;
  checks: ClientChecks;
}): ReactElement | null {
  const go = useGo();
  const [running, setRunning] = useState(false);
  const { latestCredit, latestId, quota, items, nextCursor } = checks;
  if (!quota.connected && items.length === 0) return null;
  const listed = unionBy(items, compact([latestId, latestCredit]), 'id');
  const obstacle = quota.connected ? checkLimitMessage(quota) : CHECKS_NOT_CONNECTED;
  return (
    <>
      <Card title="Credit score" right={latestCredit && <Badge {...badgeOf(latestCredit)} />}>
        <Stack>
          {latestCredit ? (
            <Score check={latestCredit} />
          ) : (
            <Text variant="caption">No credit check yet.</Text>
          )}
          <Notice
            tone="bad"
            message={latestId?.result === 'fail' ? 'The latest ID check did not pass.' : null}
          />
          {(latestId?.onOtherDetails || latestCredit?.onOtherDetails) && (
            <Notice message="The client's name, national ID or date of birth changed after a check. Run it again." />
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
          {listed.map((check) => (
            <CheckRow key={check.id} check={check} />
          ))}
        </Card>
      )}
      {running && <RunCheckSheet clientId={clientId} quota={quota} onClose={() => setRunning(false)} />}
    </>
  );
}
