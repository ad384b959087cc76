import type { ReactElement } from 'react';
import uniqBy from 'lodash/uniqBy';
import { type Day, formatDay } from '@lending/core';
import { Card, Notice, Stack, Text } from '@/components/base';

export function Definitions({
  figures,
}: {
  figures: readonly { label: string; definition: string }[];
}): ReactElement {
  return (
    <Card title="What these mean">
      <Stack>
        {uniqBy(figures, 'label').map(({ label, definition }) => (
          <Text key={label} variant="caption">
            {label}: {definition}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

export function ImportNotice({ importedOn }: { importedOn: Day | null }): ReactElement {
  return (
    <Notice
      tone="accent"
      message={
        importedOn &&
        `Loans imported on ${formatDay(importedOn)} count from that day. What was lent, owed or paid on them before it is not in this report.`
      }
    />
  );
}

export function daysInWords({ from, to }: { from?: Day | null; to: Day }): string {
  if (from === to) return formatDay(to);
  return from ? `${formatDay(from)} to ${formatDay(to)}` : `Up to ${formatDay(to)}`;
}
