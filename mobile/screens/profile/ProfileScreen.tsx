import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPhone, type Me, meRoutes } from '@lending/core';
import { Button, Card, Disc, Loaded, Menu, Page, Stack, StatementRow, Text, toast } from '@/components/base';
import { SignOutButton } from '@/components/session/SignOutButton';
import { ReminderSwitch } from '@/components/sms/ReminderSwitch';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';

function Details({ me }: { me: Me }): ReactElement {
  const go = useGo();
  const { send, busy, failure } = useSend(meRoutes.edit);
  async function setReminders(reminderSmsOn: boolean): Promise<void> {
    const outcome = await send({ body: { reminderSmsOn } });
    if (outcome.ok) toast.success(reminderSmsOn ? 'Reminders are on' : 'Reminders are off');
  }
  const edit = (
    <Button
      small
      kind="text"
      icon="pencil"
      label="Edit"
      accessibleName="Edit contact details"
      onPress={() => go.open('EditProfile')}
    />
  );
  return (
    <>
      <Card style={styles.person}>
        <Disc name={me.name} size={72} />
        <Stack gap="xs">
          <Text variant="figure" center>
            {me.name}
          </Text>
          <Text variant="caption" center>{`Customer of ${me.organization.name}`}</Text>
        </Stack>
      </Card>
      <Card rows title="Contact details" right={edit}>
        <StatementRow label="Phone" value={formatPhone(me.phone)} />
        <StatementRow label="E-mail" value={me.email ?? 'Not added'} />
        <StatementRow label="Address" value={me.address} />
        <StatementRow label="Employer or business" value={me.employer} />
      </Card>
      <ReminderSwitch client={me} onChange={setReminders} disabled={busy} error={failure?.message} />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const go = useGo();
  const me = useRead(meRoutes.get, {});
  return (
    <Page title="Profile" reads={[me]}>
      <Loaded read={me}>{(data) => <Details me={data} />}</Loaded>
      <Menu
        items={[
          {
            title: 'Change phone number',
            description: 'For codes and receipts',
            icon: 'call',
            onPress: () => go.open('ChangePhone'),
          },
          {
            title: 'Change password',
            description: 'Choose a new one',
            icon: 'key',
            onPress: () => go.open('ChangePassword'),
          },
          {
            title: 'My devices',
            description: 'Where you are signed in',
            icon: 'phone-portrait',
            onPress: () => go.open('Devices'),
          },
        ]}
      />
      <SignOutButton />
    </Page>
  );
}

const styles = StyleSheet.create({ person: { alignItems: 'center' } });
