import { type ReactElement, useState } from 'react';
import { groupThousands, type ImportResult } from '@lending/core';
import {
  Button,
  Card,
  DividedRows,
  Notice,
  Stack,
  StatementRow,
  SummaryStrip,
  Text,
} from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

const ROWS_AT_A_TIME = 50;

export function ImportOutcome({ result }: { result: ImportResult }): ReactElement {
  const { money } = useMoney();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const { dryRun, accepted, alreadyImported, rejected } = result;
  return (
    <>
      <Card>
        <SummaryStrip
          figures={[
            { label: dryRun ? 'Good' : 'Imported', value: groupThousands(accepted), tone: 'good' },
            { label: 'Already in', value: groupThousands(alreadyImported) },
            {
              label: 'Left out',
              value: groupThousands(rejected.length),
              tone: rejected.length > 0 ? 'bad' : undefined,
            },
          ]}
        />
      </Card>
      {accepted > 0 && (
        <Card rows title="Balance by branch">
          <DividedRows>
            {result.branches.map((branch, index) => (
              <StatementRow
                key={index}
                label={branch.name}
                note={countOf(branch.accepted, 'loan')}
                value={money(branch.balance)}
              />
            ))}
          </DividedRows>
          <StatementRow total label="Total" value={money(result.totalBalance)} />
        </Card>
      )}
      {result.notes.map((note) => (
        <Notice key={note} tone="warning" message={note} />
      ))}
      {rejected.length > 0 && (
        <Card title="Rows left out">
          <Stack>
            {rejected.slice(0, shown).map(({ row, message }) => (
              <Text key={row} variant="caption">
                <Text variant="label" tone="bad">
                  Row {row}.{' '}
                </Text>
                {message}
              </Text>
            ))}
            {rejected.length > shown && (
              <Button small kind="text" label="Show more" onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
            )}
          </Stack>
        </Card>
      )}
    </>
  );
}
