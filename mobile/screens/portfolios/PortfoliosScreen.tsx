import { type ReactElement, useState } from 'react';
import { Button, Card, EmptyState, IconButton, Loaded, MoneyRow, Page } from '@/components/base';
import { GroupSheet } from '@/components/portfolios/GroupSheet';
import { useGo } from '@/hooks/useGo';
import { usePortfolios } from '@/hooks/usePortfolios';
import { countOf } from '@/utils/plural';

export function PortfoliosScreen(): ReactElement {
  const go = useGo();
  const { officers, groups, read } = usePortfolios();
  const [sheet, setSheet] = useState<{ id?: string }>();
  const add = { label: 'New group', onPress: () => setSheet({}) };
  return (
    <Page
      title="Officers and groups"
      add={add}
      reads={[read]}
      footer={<Button icon="swap-horizontal" label="Assign clients" onPress={() => go.open('Reassign')} />}
    >
      <Loaded read={read}>
        {() => (
          <>
            {officers.length + groups.length === 0 && (
              <Card>
                <EmptyState
                  icon="people"
                  title="Share out your clients"
                  message="Give each one an officer, and a group such as their market. Lists and the day's round can then follow them."
                  action={add}
                />
              </Card>
            )}
            {officers.length > 0 && (
              <Card rows title="Officers">
                {officers.map(({ id, name, clientCount }) => (
                  <MoneyRow
                    key={id}
                    title={name}
                    note={countOf(clientCount, 'client')}
                    onPress={() => go.open('Reassign', { officerId: id })}
                  />
                ))}
              </Card>
            )}
            {groups.length > 0 && (
              <Card rows title="Groups">
                {groups.map(({ id, name, clientCount }) => (
                  <MoneyRow
                    key={id}
                    icon="people"
                    title={name}
                    note={countOf(clientCount, 'client')}
                    onPress={() => go.open('Reassign', { groupId: id })}
                    actions={
                      <IconButton icon="pencil" label={`Rename ${name}`} onPress={() => setSheet({ id })} />
                    }
                  />
                ))}
              </Card>
            )}
          </>
        )}
      </Loaded>
      {sheet && (
        <GroupSheet group={groups.find(({ id }) => id === sheet.id)} onClose={() => setSheet(undefined)} />
      )}
    </Page>
  );
}
