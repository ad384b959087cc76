import type { ReactElement } from 'react';
import { formatDay, type Payment } from '@lending/core';
import { Notice } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';

/** Warns whoever is about to pay or record money that the gateway may yet report. */
export function UnfinishedPayment({ payments }: { payments: Payment[] }): ReactElement | null {
  const go = useGo();
  const { money } = useMoney();
  const payment = payments.find(({ status }) => status === 'pending');
  if (!payment) return null;
  return (
    <Notice
      title="An earlier payment may still arrive"
      message={`${money(payment.total)} by mobile money, on ${formatDay(payment.paidOn)}. If it left the wallet, it will count by itself.`}
      action={{ label: 'See it', onPress: () => go.open('PaymentStatus', { id: payment.id }) }}
    />
  );
}
