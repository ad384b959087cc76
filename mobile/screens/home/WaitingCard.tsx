import type { ReactElement } from 'react';
import type { StaffHome } from '@lending/core';
import { Card, DividedRows, StatementRow } from '@/components/base';
import { type Destination, useGo } from '@/hooks/useGo';

const QUEUES: { key: keyof StaffHome['waiting']; label: string; to: Destination }[] = [
  { key: 'needsAttention', label: 'Needs attention', to: ['Attention'] },
  { key: 'toApprove', label: 'Applications to review', to: ['Applications', { status: 'submitted' }] },
  { key: 'toDisburse', label: 'Approved, to disburse', to: ['Applications', { status: 'approved' }] },
];

/** What waits for a manager. Draws nothing when nothing does. */
export function WaitingCard({ waiting }: Pick<StaffHome, 'waiting'>): ReactElement | null {
  const go = useGo();
  const queues = QUEUES.filter(({ key }) => waiting[key] > 0);
  if (queues.length === 0) return null;
  return (
    <Card rows>
      <DividedRows>
        {queues.map(({ key, label, to }) => (
          <StatementRow
            key={key}
            label={label}
            value={waiting[key].toLocaleString('en')}
            tone={key === 'needsAttention' ? 'warning' : 'accent'}
            onPress={() => go.open(...to)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
