import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { sum } from '@lending/core';
import { RefusedCashNotice } from '@/components/accounts/MoneyAside';
import { acceptsMoney } from '@/components/accounts/standing';
import { EmptyState, Loaded, Page } from '@/components/base';
import { SaveButton } from '@/components/form';
import { PaymentFields } from '@/components/payments/PaymentFields';
import { UnfinishedPayment } from '@/components/payments/UnfinishedPayment';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { usePaymentForm } from '@/hooks/usePaymentForm';
import type { Reading } from '@/hooks/useRead';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { withPotParts } from '@/utils/potParts';
import type { ShownAccount } from '@/utils/unsynced';

const TITLE = 'Record payment';

export function RecordPaymentScreen({ route: { params } }: ScreenProps<'RecordPayment'>): ReactElement {
  const go = useGo();
  const [id] = useAttemptId();
  const read = useAccount(params.accountId);
  // The reply may have been lost although the payment was stored.
  const stored =
    read.data && [...read.data.payments, ...read.data.queued].some((payment) => payment.id === id);
  if (read.data && acceptsMoney(read.data) && !stored)
    return <PaymentPage id={id} account={read.data} read={read} payingOff={params.portion === 'payoff'} />;
  return (
    <Page title={TITLE} reads={[read]}>
      <Loaded read={read}>
        {({ statusLabel, queued }) =>
          stored ? (
            <EmptyState
              icon="checkmark-circle"
              title="This payment was saved"
              action={{ label: 'See receipt', onPress: () => go.replace('Receipt', { id }) }}
            />
          ) : (
            <EmptyState
              icon="wallet"
              title="This account takes no payments"
              message={queued.length > 0 ? 'Cash on this phone already pays it off.' : statusLabel}
              action={{ label: 'See account', onPress: () => go.backTo('Account', { id: params.accountId }) }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

function PaymentPage({
  id,
  account,
  read,
  payingOff,
}: {
  id: string;
  account: ShownAccount;
  read: Reading<ShownAccount>;
  payingOff: boolean;
}): ReactElement {
  const { money } = useMoney();
  const form = usePaymentForm(account, id, payingOff);
  const [amount, pots, feeCheckIds] = useWatch({
    control: form.control,
    name: ['amount', 'pots', 'feeCheckIds'],
  });
  const fees = account.unpaidFees.filter((fee) => feeCheckIds?.includes(fee.id));
  const total = withPotParts({ amount, pots }).amount + sum(fees.map(({ fee }) => fee));
  return (
    <Page
      title={TITLE}
      subtitle={`${account.accountNo} • ${account.clientName}`}
      reads={[read]}
      footer={
        <SaveButton form={form} label={total > 0 ? `Save payment of ${money(total)}` : 'Save payment'} />
      }
    >
      <RefusedCashNotice account={account} />
      <UnfinishedPayment payments={account.payments} />
      <PaymentFields account={account} form={form} />
    </Page>
  );
}
