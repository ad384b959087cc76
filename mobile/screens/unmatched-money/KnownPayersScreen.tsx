import type { ReactElement } from 'react';
import { type KnownPayer, unmatchedMoneyRoutes } from '@lending/core';
import { EntryCard, IconButton, Page, PagedList, toast } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { send } from '@/store/send';

export function KnownPayersScreen(): ReactElement {
  const go = useGo();
  const confirm = useConfirm();
  const list = useList(unmatchedMoneyRoutes.knownPayers, { query: {} });

  async function forget({ id, text, clientName }: KnownPayer): Promise<void> {
    const message = `Later lines with this text will no longer go to ${clientName}.`;
    if (!(await confirm({ title: `Forget "${text}"?`, message, action: 'Forget it' }))) return;
    const outcome = await send(unmatchedMoneyRoutes.forgetPayer, { params: { id } });
    if (!outcome.ok) toast.error(outcome.failure.message);
  }

  return (
    <Page title="Remembered payers" reads={[list]} scroll={false}>
      <PagedList
        list={list}
        renderItem={(payer) => (
          <EntryCard
            title={payer.clientName}
            note={payer.text}
            onPress={() => go.open('Client', { id: payer.clientId })}
            actions={
              <IconButton icon="trash-outline" label={`Forget ${payer.text}`} onPress={() => forget(payer)} />
            }
          />
        )}
        empty={{
          icon: 'people',
          title: 'Nobody is remembered yet',
          message: 'When you assign unmatched money, you can have its text remembered for that client.',
        }}
      />
    </Page>
  );
}
