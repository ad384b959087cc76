import { type ReactElement, startTransition, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import clamp from 'lodash/clamp';
import {
  formatDay,
  type InstalmentState,
  instalmentStateOf,
  oldestUnpaid,
  type PaidInstalment,
  unpaidOf,
} from '@lending/core';
import {
  Badge,
  type BadgeProps,
  Button,
  Card,
  Stack,
  StatementRow,
  Text,
  Unfolding,
} from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

const BADGES: Record<InstalmentState, BadgeProps | null> = {
  paid: { label: 'Paid', tone: 'good', icon: 'checkmark' },
  overdue: { label: 'Overdue', tone: 'bad' },
  due_today: { label: 'Due today', tone: 'warning' },
  part_paid: { label: 'Part paid', tone: 'accent' },
  upcoming: null,
};

const ROWS_AT_FIRST = 6;

function InstalmentRow({
  instalment,
  lastSeq,
}: {
  instalment: PaidInstalment;
  lastSeq: number;
}): ReactElement {
  const today = useToday();
  const { amount } = useMoney();
  // Under large text the amount drops below its date, and lines up with it.
  const beside = useWindowDimensions().fontScale < 1.5;
  const { seq, dueDate, amountDue, amountPaid } = instalment;
  const badge = BADGES[instalmentStateOf(instalment, today)];
  const left = amountPaid > 0 && amountPaid < amountDue ? ` • ${amount(unpaidOf(instalment))} left` : '';
  return (
    <StatementRow
      dense
      label={formatDay(dueDate)}
      note={`${seq} of ${lastSeq}${left}`}
      value={
        <Stack gap="xs" style={beside && styles.end}>
          <Text variant="strong">{amount(amountDue)}</Text>
          {badge && <Badge {...badge} />}
        </Stack>
      }
    />
  );
}

/** A long schedule opens on the instalments around the oldest unpaid one. */
export function ScheduleCard({ instalments }: { instalments: PaidInstalment[] }): ReactElement {
  const [whole, setWhole] = useState(false);
  const { length } = instalments;
  // The offline copy lacks those that are paid.
  const lastSeq = instalments.at(-1)?.seq ?? 0;
  const renderItem = useCallback(
    (instalment: PaidInstalment) => (
      <InstalmentRow key={instalment.seq} instalment={instalment} lastSeq={lastSeq} />
    ),
    [lastSeq],
  );
  const oldest = oldestUnpaid(instalments);
  const start = clamp(
    (oldest ? instalments.indexOf(oldest) : length) - 1,
    0,
    Math.max(0, length - ROWS_AT_FIRST),
  );
  const shown = whole ? instalments : instalments.slice(start, start + ROWS_AT_FIRST);
  return (
    <Card rows title="Schedule">
      <Unfolding items={shown} renderItem={renderItem} openAt={whole ? start : 0} />
      {shown.length < length && (
        <Button
          small
          kind="text"
          label={`Show all ${countOf(length, 'instalment')}`}
          onPress={() => startTransition(() => setWhole(true))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
