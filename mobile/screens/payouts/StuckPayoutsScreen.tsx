import type { ReactElement } from 'react';
import { awaitsApproval, awaitsCustomer, type Payout, payoutRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';

function troubleOf(payout: Payout): string {
  if (awaitsApproval(payout)) return 'Still waiting for approval';
  const slow = awaitsCustomer(payout) ? 'No answer from the customer yet' : 'No answer from the provider yet';
  return payout.problem ?? payout.failureReason ?? slow;
}

export function StuckPayoutsScreen(): ReactElement {
  const go = useGo();
  const payouts = useList(payoutRoutes.stuck, { query: {} });
  return (
    <Page title="Payouts to check" reads={[payouts]} scroll={false}>
      <PagedList
        joined
        list={payouts}
        empty={{
          icon: 'checkmark-circle',
          title: 'No payouts to check',
          message: 'A loan or withdrawal that has not reached its client appears here.',
        }}
        renderItem={(payout) => (
          <PayoutRow
            payout={payout}
            reader="staff"
            title={payout.clientName}
            note={troubleOf(payout)}
            onPress={() =>
              payout.applicationId
                ? go.open('Disburse', { applicationId: payout.applicationId })
                : go.open('PotWithdrawal', { id: payout.id })
            }
          />
        )}
      />
    </Page>
  );
}
