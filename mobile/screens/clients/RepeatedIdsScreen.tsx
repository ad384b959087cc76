import type { ReactElement } from 'react';
import { formatDay, formatPhone, type RepeatedId, repeatedIdRoutes } from '@lending/core';
import { Button, Card, DividedRows, MoneyRow, Notice, Page, PagedList, Text } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';

function Pair({ pair: { id, first, client } }: { pair: RepeatedId }): ReactElement {
  const go = useGo();
  const confirm = useConfirm();
  const accepting = useSend(repeatedIdRoutes.accept);

  async function accept(): Promise<void> {
    const message = `${first.fullName} and ${client.fullName} stay two clients, each with their own loans.`;
    if (await confirm({ title: 'Keep both?', message, action: 'Yes, keep both' })) {
      await accepting.send({ params: { id } });
    }
  }

  return (
    <Card compact title={first.nationalId || 'One national ID'}>
      <Text variant="caption">Check their ID cards. If one is wrong, open that client and correct it.</Text>
      <DividedRows>
        {[first, client].map((person) => (
          <MoneyRow
            key={person.id}
            icon="person"
            title={person.fullName}
            note={person.nationalId}
            meta={`${formatPhone(person.phone)} • Born ${formatDay(person.dob)}`}
            onPress={() => go.open('Client', { id: person.id })}
          />
        ))}
      </DividedRows>
      <Notice tone="bad" message={accepting.failure?.message} />
      <Button
        small
        kind="outlined"
        label="Keep both"
        busy={accepting.busy}
        needsConnection
        onPress={accept}
      />
    </Card>
  );
}

export function RepeatedIdsScreen(): ReactElement {
  const pairs = useList(repeatedIdRoutes.list, { query: {} });
  return (
    <Page title="Repeated IDs" reads={[pairs]} scroll={false}>
      <PagedList
        list={pairs}
        renderItem={(pair) => <Pair pair={pair} />}
        empty={{
          icon: 'checkmark-circle',
          title: 'Nothing to check',
          message: 'Two clients with one national ID appear here.',
        }}
      />
    </Page>
  );
}
