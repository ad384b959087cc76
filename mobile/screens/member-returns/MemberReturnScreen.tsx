import { type ReactElement, useState } from 'react';
import {
  groupThousands,
  type MemberReturn,
  memberReturnRoutes,
  periodWords,
  potNameOf,
  type ReturnLine,
} from '@lending/core';
import { Badge, Card, EntryCard, Loaded, Page, PagedList, SearchBox, StatementRow } from '@/components/base';
import { PostedSteps, PostingSteps } from '@/components/member-returns/ReturnSteps';
import { basisWords, RETURN_BADGES } from '@/components/member-returns/returnWords';
import { useGo } from '@/hooks/useGo';
import { useList, useRead } from '@/hooks/useRead';
import { useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

function Totals({ shown }: { shown: MemberReturn }): ReactElement {
  const { organization } = useMe();
  const { money, amount } = useMoney();
  const { status, gross, tax, taxPct, net, memberCount, declaredByName, postedByName } = shown;
  return (
    <>
      <Card
        rows
        title={`On ${potNameOf(organization, shown.pot)}`}
        right={<Badge {...RETURN_BADGES[status]} />}
      >
        <StatementRow dense label="Earned" note={basisWords(shown)} value={amount(gross)} />
        {tax > 0 && <StatementRow dense label="Tax withheld" note={`${taxPct}%`} value={amount(tax)} />}
        <StatementRow total label={`Into ${potNameOf(organization, 'savings')}`} value={money(net)} />
        <StatementRow dense label="Members" value={groupThousands(memberCount)} />
        <StatementRow dense label="Declared by" value={declaredByName} />
        {postedByName !== null && <StatementRow dense label="Posted by" value={postedByName} />}
      </Card>
      {status === 'posted' && <PostedSteps shown={shown} />}
    </>
  );
}

export function MemberReturnScreen({ route: { params } }: ScreenProps<'MemberReturn'>): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const [search, setSearch] = useState('');
  const read = useRead(memberReturnRoutes.get, { params });
  const lines = useList(
    memberReturnRoutes.lines,
    { params, query: { search: search || undefined } },
    { pollMs: 0 },
  );
  const { data } = read;
  const open = ({ id }: ReturnLine): void => go.open('Client', { id });
  return (
    <Page
      title="Return"
      subtitle={data && periodWords(data)}
      reads={[read]}
      scroll={false}
      broad
      footer={data?.status === 'declared' && <PostingSteps shown={data} />}
    >
      <Loaded read={read}>
        {(shown) => (
          <PagedList
            list={lines}
            header={
              <>
                <Totals shown={shown} />
                <SearchBox label="Name or member number" onSearch={setSearch} />
              </>
            }
            empty={{
              icon: 'search',
              title: 'No member matches',
              message: 'Only those who earn something are listed.',
            }}
            table={{
              name: `Return for ${periodWords(shown)}`,
              onOpen: open,
              columns: [
                { title: 'Member no', value: ({ memberNo }) => memberNo },
                { title: 'Name', width: 2, value: ({ clientName }) => clientName },
                { title: 'Earned', kind: 'money', value: ({ gross }) => gross },
                { title: 'Tax', kind: 'money', value: ({ tax }) => tax },
                { title: 'Paid', kind: 'money', value: ({ net }) => net },
              ],
            }}
            renderItem={(line) => (
              <EntryCard
                title={line.clientName}
                note={line.memberNo}
                amount={amount(line.net)}
                amountNote={line.tax > 0 ? `after ${amount(line.tax)} tax` : undefined}
                onPress={() => open(line)}
              />
            )}
          />
        )}
      </Loaded>
    </Page>
  );
}
