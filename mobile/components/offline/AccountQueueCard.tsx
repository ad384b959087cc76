import type { ReactElement } from 'react';
import { Card, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { isWaiting } from '@/store/offline/selectors';
import type { ShownAccount } from '@/utils/unsynced';
import { QueuedRow } from './QueuedRow';

export function AccountQueueCard({ account }: { account: ShownAccount }): ReactElement | null {
  const { money } = useMoney();
  const { queued, storedBalance, balance } = account;
  if (queued.length === 0) return null;
  return (
    <Card rows title="On this phone">
      {queued.map((item) => (
        <QueuedRow key={item.id} item={item} title="Cash" />
      ))}
      {queued.some(isWaiting) && (
        <StatementRow
          label="Balance once sent"
          note={`${money(storedBalance)} until then`}
          value={money(balance)}
        />
      )}
    </Card>
  );
}
