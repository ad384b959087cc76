import type { ReactElement } from 'react';
import { Notice } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useOwnCash } from '@/hooks/useOffline';
import { useMoney } from '@/hooks/useSession';
import { isWaiting } from '@/store/offline/selectors';
import { useStoreState } from '@/store/store';
import { countOf } from '@/utils/plural';
import { describeCash } from '@/utils/queuedCash';
import { queuedBadge } from './queuedLook';

/** Draws nothing while the phone holds no cash. */
export function QueueNotice(): ReactElement | null {
  const go = useGo();
  const { currency } = useMoney();
  const own = useOwnCash();
  const others = useStoreState(({ queue }) => queue.items.length + queue.unreadable) - own.length;
  const waiting = own.filter(isWaiting);
  const refused = own.filter((item) => !isWaiting(item));
  const { label, tone, icon } = queuedBadge(...own);
  const lines = [
    waiting.length > 0 && `${describeCash(waiting, currency)} waiting to be sent.`,
    refused.length > 0 && `${describeCash(refused, currency)} waiting for a manager.`,
    others > 0 && `${countOf(others, 'other payment')} on this phone.`,
  ];
  return (
    <Notice
      title={label}
      tone={tone}
      icon={icon}
      message={lines.filter(Boolean).join(' ')}
      action={{ label: 'See all', onPress: () => go.open('Queue') }}
    />
  );
}
