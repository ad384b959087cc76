import { type ReactElement, useState } from 'react';
import { groupThousands, type ImportResult } from '@lending/core';
import { Button, Card, Stack, Text } from '@/components/base';
import { countOf } from '@/utils/plural';

const ROWS_AT_A_TIME = 50;
const ROWS_NAMED = 8;

function rowsWords(rows: number[]): string {
  const more = rows.length > ROWS_NAMED ? ` and ${groupThousands(rows.length - ROWS_NAMED)} more` : '';
  return `${countOf(rows.length, 'row')}: ${rows.slice(0, ROWS_NAMED).join(', ')}${more}`;
}

/** Faults that several rows share come first, by kind, and each row is a tap away. */
export function ImportFaults({ rejected, faults }: Pick<ImportResult, 'rejected' | 'faults'>): ReactElement {
  const grouped = faults.some(({ rows }) => rows.length > 1);
  const [shown, setShown] = useState(grouped ? 0 : ROWS_AT_A_TIME);
  return (
    <Card title="Rows left out">
      <Stack>
        {grouped &&
          faults.slice(0, ROWS_AT_A_TIME).map(({ message, rows }) => (
            <Stack key={message} gap="xs">
              <Text>{message}</Text>
              <Text variant="label" tone="bad">
                {rowsWords(rows)}
              </Text>
            </Stack>
          ))}
        {rejected.slice(0, shown).map(({ row, message }) => (
          <Text key={row} variant="caption">
            <Text variant="label" tone="bad">
              Row {row}.{' '}
            </Text>
            {message}
          </Text>
        ))}
        {rejected.length > shown && (
          <Button
            small
            kind="text"
            label={shown === 0 ? 'Show each row' : 'Show more'}
            onPress={() => setShown(shown + ROWS_AT_A_TIME)}
          />
        )}
      </Stack>
    </Card>
  );
}
