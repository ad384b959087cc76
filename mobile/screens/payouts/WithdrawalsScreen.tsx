import type { ReactElement } from 'react';
import { withdrawalRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';

export function WithdrawalsScreen(): ReactElement {
  const go = useGo();
  const withdrawals = useList(withdrawalRoutes.list, { query: {} });
  return (
    <Page title="Withdrawals" reads={[withdrawals]} scroll={false}>
      <PagedList
        joined
        list={withdrawals}
        empty={{
          icon: 'wallet',
          title: 'No withdrawals yet',
          message: 'When a cash loan is ready for you, it will appear here.',
        }}
        renderItem={(withdrawal) => (
          <PayoutRow
            payout={withdrawal}
            reader="customer"
            title={`Loan ${withdrawal.accountNo}`}
            onPress={() => go.open('Withdrawal', { id: withdrawal.id })}
          />
        )}
      />
    </Page>
  );
}
