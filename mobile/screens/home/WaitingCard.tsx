import type { ReactElement } from 'react';
import { groupThousands, type StaffHome } from '@lending/core';
import { Card, type IconName, StatementRow } from '@/components/base';
import { type Destination, useGo } from '@/hooks/useGo';

const QUEUES: { key: keyof StaffHome['waiting']; label: string; icon: IconName; to: Destination }[] = [
  { key: 'needsAttention', label: 'Needs attention', icon: 'alert-circle', to: ['Attention'] },
  {
    key: 'toApprove',
    label: 'Applications to review',
    icon: 'document-text',
    to: ['Applications', { status: 'submitted' }],
  },
  {
    key: 'toDisburse',
    label: 'Approved, to disburse',
    icon: 'paper-plane',
    to: ['Applications', { status: 'approved' }],
  },
];

/** What waits for a manager. Draws nothing when nothing does. */
export function WaitingCard({ waiting }: Pick<StaffHome, 'waiting'>): ReactElement | null {
  const go = useGo();
  const queues = QUEUES.filter(({ key }) => waiting[key] > 0);
  if (queues.length === 0) return null;
  return (
    <Card rows>
      {queues.map(({ key, label, icon, to }) => (
        <StatementRow
          key={key}
          label={label}
          icon={icon}
          value={groupThousands(waiting[key])}
          tone={key === 'needsAttention' ? 'warning' : 'accent'}
          onPress={() => go.open(...to)}
        />
      ))}
    </Card>
  );
}
