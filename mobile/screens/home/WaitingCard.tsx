import type { ReactElement } from 'react';
import { groupThousands, type StaffHome } from '@lending/core';
import { Card, type IconName, StatementRow } from '@/components/base';
import { type Destination, useGo } from '@/hooks/useGo';

interface Queue {
  key: keyof StaffHome['waiting'];
  label: string;
  note?: string;
  icon: IconName;
  to: Destination;
}

function queuesOf(branchId: string | undefined): Queue[] {
  return [
    {
      key: 'needsAttention',
      label: 'Needs attention',
      note: branchId && 'In all branches',
      icon: 'alert-circle',
      to: ['Attention'],
    },
    {
      key: 'toApprove',
      label: 'Applications to review',
      icon: 'document-text',
      to: ['Applications', { status: 'submitted', branchId }],
    },
    {
      key: 'toDisburse',
      label: 'Approved, to disburse',
      icon: 'paper-plane',
      to: ['Applications', { status: 'approved', branchId }],
    },
  ];
}

/** What waits for a manager. Draws nothing when nothing does. */
export function WaitingCard({
  waiting,
  branchId,
}: Pick<StaffHome, 'waiting'> & { branchId?: string }): ReactElement | null {
  const go = useGo();
  const queues = queuesOf(branchId).filter(({ key }) => waiting[key] > 0);
  if (queues.length === 0) return null;
  return (
    <Card rows>
      {queues.map(({ key, label, note, icon, to }) => (
        <StatementRow
          key={key}
          label={label}
          note={note}
          icon={icon}
          value={groupThousands(waiting[key])}
          tone={key === 'needsAttention' ? 'warning' : 'accent'}
          onPress={() => go.open(...to)}
        />
      ))}
    </Card>
  );
}
