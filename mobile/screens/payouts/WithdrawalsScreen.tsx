import type { ReactElement } from 'react';
import { withdrawalRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { sourceOf } from '@/components/payouts/withdrawalWords';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useMe } from '@/hooks/useSession';

export function WithdrawalsScreen(): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const withdrawals = useList(withdrawalRoutes.list, { query: {} });
  return (
    <Page title="Withdrawals" reads={[withdrawals]} scroll={false}>
      <PagedList
        joined
        list={withdrawals}
        empty={{
          icon: 'wallet',
          title: 'No withdrawals yet',
          message: organization.savingsOn
            ? 'To take money out, open your savings from Home. Loans that are ready appear here too.'
            : 'When a cash loan is ready for you, it will appear here.',
        }}
        renderItem={(withdrawal) => (
          <PayoutRow
            payout={withdrawal}
            reader="customer"
            title={sourceOf(organization, withdrawal)}
            onPress={() => go.open('Withdrawal', { id: withdrawal.id })}
          />
        )}
      />
    </Page>
  );
}
