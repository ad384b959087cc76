import type { ReactElement } from 'react';
import { authRoutes, type Device } from '@lending/core';
import { Button, EntryCard, Notice, Page, PagedList, toast } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useList } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';

function DeviceCard({ id, device, current, lastSeenAt }: Device): ReactElement {
  const { formatInstant } = useClock();
  const ending = useSend(authRoutes.signOutDevice);

  async function signOut(): Promise<void> {
    const outcome = await ending.send({ params: { id } });
    if (outcome.ok) toast.success(`Signed out of ${device}`);
    else toast.error(outcome.failure.message);
  }

  return (
    <EntryCard
      icon={/Android|iPhone/.test(device) ? 'phone-portrait' : 'desktop'}
      title={device}
      note={current ? null : `Last used ${formatInstant(lastSeenAt)}`}
      badge={current && { label: 'This device', tone: 'good' }}
      actions={
        !current && (
          <Button
            small
            kind="text"
            tone="bad"
            label="Sign out there"
            needsConnection
            busy={ending.busy}
            onPress={signOut}
          />
        )
      }
    />
  );
}

export function DevicesScreen(): ReactElement {
  const devices = useList(authRoutes.devices, { query: {} });
  return (
    <Page title="My devices" reads={[devices]} scroll={false}>
      <PagedList
        list={devices}
        header={
          <Notice
            tone="accent"
            message="See one that is not yours? Sign out there, then change your password."
          />
        }
        empty={{ icon: 'phone-portrait', title: 'No devices' }}
        renderItem={(device) => <DeviceCard {...device} />}
      />
    </Page>
  );
}
