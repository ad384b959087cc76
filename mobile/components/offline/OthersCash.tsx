import type { ReactElement } from 'react';
import groupBy from 'lodash/groupBy';
import { MANAGERS } from '@lending/core';
import { Button, Card, Notice, toast } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { useOwnCash } from '@/hooks/useOffline';
import { useHasRole, useMe, useMoney } from '@/hooks/useSession';
import type { QueuedCash } from '@/services/storedQueue';
import { sendQueue } from '@/store/offline/queue';
import { useStoreState } from '@/store/store';
import { countOf } from '@/utils/plural';
import { describeCash } from '@/utils/queuedCash';
import { QueuedRow } from './QueuedRow';

/** Cash on this phone that the signed-in person does not send. Only a manager of its organization sees the details. */
export function OthersCash(): ReactElement {
  const { organization } = useMe();
  const manager = useHasRole(MANAGERS);
  const own = useOwnCash();
  const others = useStoreState((state) => state.queue.items).filter((item) => !own.includes(item));
  const ours = others.filter(({ orgId }) => orgId === organization.id);
  const strangers = others.length - ours.length;
  return (
    <>
      {Object.entries(groupBy(ours, 'takenBy')).map(([takenBy, items]) => {
        const name = items[0]?.takenByName ?? '';
        return manager ? (
          <HandIn key={takenBy} name={name} items={items} />
        ) : (
          <Notice
            key={takenBy}
            title={`Taken by ${name}`}
            message={`${countOf(items.length, 'payment')} on this phone. The person who took the cash, or a manager, must sign in here to send it.`}
          />
        );
      })}
      {strangers > 0 && (
        <Notice
          title="For another lender"
          message={`${countOf(strangers, 'payment')} on this phone. Sign in to that lender to send the cash.`}
        />
      )}
    </>
  );
}

function HandIn({ name, items }: { name: string; items: QueuedCash[] }): ReactElement {
  const confirm = useConfirm();
  const { currency } = useMoney();
  const sending = useStoreState((state) => state.queue.sending);
  const unsent = items.filter(({ refusal }) => !refusal?.kept);

  async function handIn(): Promise<void> {
    const message = `${describeCash(unsent, currency)} will be sent now, with the names of ${name} and you on each.`;
    if (!(await confirm({ title: 'Hand in this cash?', message, action: 'Yes, hand in' }))) return;
    const pause = await sendQueue(unsent.map(({ id }) => id));
    if (pause) toast.error(pause.message);
    else toast.success('Handed in');
  }

  return (
    <>
      <Card rows title={`Taken by ${name}`}>
        {items.map((item) => (
          <QueuedRow key={item.id} item={item} title={item.clientName} />
        ))}
      </Card>
      {unsent.length > 0 && (
        <Button
          kind="outlined"
          icon="cloud-upload-outline"
          label={`Hand in ${countOf(unsent.length, 'payment')}`}
          needsConnection
          busy={sending}
          onPress={handIn}
        />
      )}
    </>
  );
}
