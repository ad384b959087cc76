import { type ReactElement, useMemo, useState } from 'react';
import { isPotHidden, memberRoutes, type MemberSummary, potNameOf, POTS, totalOfPots } from '@lending/core';
import { EntryCard, Page, PagedList, SearchBox } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useNeedsCopy } from '@/hooks/useOffline';
import { useList } from '@/hooks/useRead';
import { useMe, useMoney } from '@/hooks/useSession';
import { selectCopiedMembers } from '@/store/offline/selectors';
import { useStoreState } from '@/store/store';
import { searchMembers } from '@/utils/copiedMembers';

export function MembersScreen(): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const { amount } = useMoney();
  const [search, setSearch] = useState('');
  const listed = useList(memberRoutes.list, { query: { search: search || undefined } });
  const copied = useStoreState(selectCopiedMembers);
  const fromCopy = useNeedsCopy(listed) && copied.length > 0;
  const found = useMemo(
    () =>
      fromCopy
        ? searchMembers(copied, search, organization.country).map((member) => ({ ...member, leftOn: null }))
        : undefined,
    [fromCopy, copied, search, organization.country],
  );
  const members = found ? { ...listed, data: found, hasMore: false, readWhole: undefined, fromCopy } : listed;
  const open = ({ id }: MemberSummary): void => go.open('Member', { clientId: id });
  return (
    <Page title="Members" reads={[listed]} scroll={false} broad>
      <PagedList<MemberSummary>
        list={members}
        header={<SearchBox label="Name, phone or member number" onSearch={setSearch} />}
        empty={
          search
            ? {
                icon: 'search',
                title: 'No member matches',
                message: 'Check the spelling, or type the whole number.',
              }
            : {
                icon: 'people-circle',
                title: 'No members yet',
                message: 'Open a client and choose Make a member.',
                action: { label: 'See clients', onPress: () => go.open('Clients') },
              }
        }
        table={{
          name: 'Members',
          onOpen: open,
          columns: [
            { title: 'Member no', value: ({ memberNo }) => memberNo },
            { title: 'Name', width: 2, value: ({ clientName }) => clientName },
            { title: 'Left on', kind: 'day', value: ({ leftOn }) => leftOn },
            ...POTS.filter((pot) => !isPotHidden(organization, pot)).map((pot) => ({
              title: potNameOf(organization, pot),
              kind: 'money' as const,
              value: (member: MemberSummary) => member[pot],
            })),
            { title: 'In all', kind: 'money', value: totalOfPots },
          ],
        }}
        renderItem={(member) => (
          <EntryCard
            title={member.clientName}
            note={member.memberNo}
            amount={amount(totalOfPots(member))}
            badge={member.leftOn ? { label: 'Left', tone: 'neutral' } : null}
            onPress={() => open(member)}
          />
        )}
      />
    </Page>
  );
}
