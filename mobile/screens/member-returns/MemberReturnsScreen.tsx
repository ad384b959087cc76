import type { ReactElement } from 'react';
import { memberReturnRoutes, periodWords, potNameOf } from '@lending/core';
import { EntryCard, Page, PagedList } from '@/components/base';
import { basisWords, RETURN_BADGES } from '@/components/member-returns/returnWords';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useMe, useMoney } from '@/hooks/useSession';

export function MemberReturnsScreen(): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const { amount } = useMoney();
  const returns = useList(memberReturnRoutes.list, { query: {} });
  const add = { label: 'Declare a return', onPress: () => go.open('NewMemberReturn') };
  return (
    <Page title="Dividends" add={add} reads={[returns]} scroll={false}>
      <PagedList
        list={returns}
        empty={{
          icon: 'gift',
          title: 'Nothing declared yet',
          message:
            "Pay a dividend, interest or a group's share-out. You see every member's figure before it is posted.",
          action: add,
        }}
        renderItem={(item) => (
          <EntryCard
            icon="gift"
            title={potNameOf(organization, item.pot)}
            note={periodWords(item)}
            meta={basisWords(item)}
            amount={amount(item.gross)}
            badge={RETURN_BADGES[item.status]}
            onPress={() => go.open('MemberReturn', { id: item.id })}
          />
        )}
      />
    </Page>
  );
}
