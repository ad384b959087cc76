import { type ReactElement, useState } from 'react';
import { potTransferRoutes, potWithdrawalRoutes } from '@lending/core';
import { FilterPills, Page, PagedList } from '@/components/base';
import { TransferCard } from '@/components/members/TransferCard';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { sourceOf } from '@/components/payouts/withdrawalWords';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

export function MemberRequestsScreen({ route: { params } }: ScreenProps<'MemberRequests'>): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const [kind, setKind] = useState(params?.kind ?? 'withdrawals');
  const query = { clientId: params?.clientId };
  const withdrawals = useList(potWithdrawalRoutes.list, { query });
  const transfers = useList(potTransferRoutes.list, { query });
  const options = [
    { value: 'withdrawals' as const, label: 'Withdrawals' },
    { value: 'transfers' as const, label: transfers.data?.length ? 'Transfers waiting' : 'Transfers' },
  ];
  const header = <FilterPills label="Kind" options={options} value={kind} onChange={setKind} />;
  const message = "Requests start from one of a member's pots.";
  return (
    <Page title={query.clientId ? 'Requests' : 'To approve'} reads={[withdrawals, transfers]} scroll={false}>
      {kind === 'transfers' ? (
        <PagedList
          key={kind}
          list={transfers}
          header={header}
          empty={{ icon: 'swap-horizontal', title: 'No transfer is waiting', message }}
          renderItem={(transfer) => <TransferCard transfer={transfer} />}
        />
      ) : (
        <PagedList
          key={kind}
          joined
          list={withdrawals}
          header={header}
          empty={{
            icon: 'wallet',
            title: query.clientId ? 'No withdrawals yet' : 'No withdrawal is waiting',
            message,
          }}
          renderItem={(payout) => (
            <PayoutRow
              payout={payout}
              reader="staff"
              title={payout.clientName}
              note={sourceOf(organization, payout)}
              onPress={() => go.open('PotWithdrawal', { id: payout.id })}
            />
          )}
        />
      )}
    </Page>
  );
}
