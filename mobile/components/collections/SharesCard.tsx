import { type ReactElement, useState } from 'react';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { type CollectedShare, paidByLabel, sum } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';

const PEOPLE_AT_FIRST = 4;

export interface Recorder {
  id: string;
  name: string;
}

interface Props {
  shares: CollectedShare[];
  onChoose: (recorder: Recorder) => void;
}

/** Who collected the day's money, and how. */
export function SharesCard({ shares, onChoose }: Props): ReactElement | null {
  const { amount } = useMoney();
  const [whole, setWhole] = useState(false);
  if (shares.length === 0) return null;
  const people = Object.entries(groupBy(shares, 'recordedBy')).map(([id, theirs]) => ({
    id,
    name: theirs[0]?.recordedByName ?? 'Customers themselves',
    total: sum(theirs.map((share) => share.amount)),
    channels: theirs.map((share) => `${paidByLabel(share.channel)} ${amount(share.amount)}`).join(' • '),
  }));
  const shown = orderBy(people, 'total', 'desc').slice(0, whole ? undefined : PEOPLE_AT_FIRST);
  return (
    <Card rows title="By person" onViewAll={shown.length < people.length ? () => setWhole(true) : undefined}>
      {shown.map(({ id, name, total, channels }) => (
        <StatementRow
          dense
          key={id}
          label={name}
          note={channels}
          value={amount(total)}
          onPress={() => onChoose({ id, name })}
        />
      ))}
    </Card>
  );
}
