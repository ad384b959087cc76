import type { ReactElement } from 'react';
import { Button, Loaded, Page } from '@/components/base';
import { MembershipCard } from '@/components/members/MembershipCard';
import { useGo } from '@/hooks/useGo';
import { useMember } from '@/hooks/useMember';
import type { ScreenProps } from '@/navigation/screen';

/** Unlike the client's page, it opens from the phone's copy. */
export function MemberScreen({ route: { params } }: ScreenProps<'Member'>): ReactElement {
  const go = useGo();
  const { clientId } = params;
  const read = useMember(clientId);
  return (
    <Page title={read.data?.clientName ?? 'Member'} reads={[read]}>
      <Loaded read={read}>
        {(member) => (
          <>
            <MembershipCard clientId={clientId} member={member} />
            <Button
              kind="text"
              label="See their loans and details"
              onPress={() => go.open('Client', { id: clientId })}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
