import type { ReactElement } from 'react';
import { type ClientDetail, clientRoutes } from '@lending/core';
import { AccessCard } from '@/components/access/AccessCard';
import { HistoryCard } from '@/components/audit/HistoryCard';
import { Button, IconButton, Loaded, Menu, Notice, Page, Row } from '@/components/base';
import { ChecksCards } from '@/components/checks/ChecksCards';
import { ClientProfile } from '@/components/clients/ClientProfile';
import { ClientRecords } from '@/components/clients/ClientRecords';
import { MembershipCard } from '@/components/members/MembershipCard';
import { ReminderSwitch } from '@/components/sms/ReminderSwitch';
import { useGo } from '@/hooks/useGo';
import { useHistory } from '@/hooks/useHistory';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import type { ScreenProps } from '@/navigation/screen';

function ClientBody({ client }: { client: ClientDetail }): ReactElement {
  const go = useGo();
  const edit = useSend(clientRoutes.edit);
  const { id: clientId } = client;
  const lastLoan = client.accounts.items.find(({ cancelled }) => !cancelled);
  return (
    <>
      <Notice tone="neutral" message={client.applicationProblem} />
      <Row>
        {!client.applicationProblem && (
          <Button
            grow
            small
            label="New application"
            onPress={() => go.open('NewApplication', { clientId })}
          />
        )}
        {!client.applicationProblem && lastLoan && (
          <Button
            grow
            small
            kind="outlined"
            label="Lend again"
            onPress={() => go.open('LendAgain', { id: lastLoan.applicationId })}
          />
        )}
        <Button
          grow
          small
          kind="outlined"
          label="Add collateral"
          onPress={() => go.open('NewCollateral', { clientId })}
        />
      </Row>
      <ClientProfile client={client} />
      <MembershipCard clientId={clientId} member={client.membership} />
      <ClientRecords client={client} />
      <ChecksCards clientId={clientId} checks={client.checks} />
      <ReminderSwitch
        client={client}
        disabled={edit.busy}
        error={edit.failure?.message}
        onChange={(reminderSmsOn) => edit.send({ params: { id: clientId }, body: { reminderSmsOn } })}
      />
      <AccessCard kind="client" id={client.id} name={client.fullName} />
      <Menu
        items={[
          {
            title: 'SMS log',
            description: 'Messages sent to this client',
            icon: 'chatbubbles',
            onPress: () => go.open('ClientSms', { clientId }),
          },
        ]}
      />
    </>
  );
}

export function ClientScreen({ route: { params } }: ScreenProps<'Client'>): ReactElement {
  const go = useGo();
  const client = useRead(clientRoutes.get, { params });
  const history = useHistory(params.id);
  return (
    <Page
      title={client.data?.fullName ?? 'Client'}
      subtitle={client.data?.branchName}
      right={
        client.data && (
          <IconButton
            icon="create-outline"
            label="Edit client"
            onPress={() => go.open('EditClient', params)}
          />
        )
      }
      reads={[client, history]}
    >
      <Loaded read={client}>
        {(loaded) => (
          <>
            <ClientBody client={loaded} />
            <HistoryCard history={history} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
