import type { ReactElement } from 'react';
import { payoutRoutes } from '@lending/core';
import { Loaded, Page } from '@/components/base';
import { useReadWhilePending } from '@/hooks/useReadWhilePending';
import type { ScreenProps } from '@/navigation/screen';
import { HandOver } from './HandOver';
import { PayoutForm } from './PayoutForm';
import { PayoutProgress } from './PayoutProgress';

export function DisburseScreen({ route: { params } }: ScreenProps<'Disburse'>): ReactElement {
  const read = useReadWhilePending(
    payoutRoutes.disbursement,
    { params: { id: params.applicationId } },
    ({ stage }) => stage === 'sending' || stage === 'waiting_for_customer',
  );
  const loan = read.data;
  if (!loan) {
    return (
      <Page title="Disburse" reads={[read]}>
        <Loaded read={read}>{() => null}</Loaded>
      </Page>
    );
  }
  const maySend = loan.stage === 'ready' || (loan.stage === 'failed' && !loan.outdatedReason);
  if (!maySend) return <PayoutProgress loan={loan} read={read} />;
  if (loan.product === 'credit_sale') return <HandOver loan={loan} read={read} />;
  // Each attempt gets a fresh form, scrolled to the reason why the last one failed.
  return <PayoutForm key={loan.payouts.length} loan={loan} read={read} />;
}
