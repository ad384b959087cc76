import type { ReactElement } from 'react';
import { paymentRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { PaymentRow } from '@/components/payments/PaymentRow';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';

export function PaymentsScreen(): ReactElement {
  const go = useGo();
  const payments = useList(paymentRoutes.list, { query: {} });
  return (
    <Page title="Payments" reads={[payments]} scroll={false}>
      <PagedList
        joined
        list={payments}
        renderItem={(payment) => <PaymentRow payment={payment} />}
        empty={{
          icon: 'receipt',
          title: 'No payments yet',
          message: 'Each payment you make will be here, with its receipt.',
          action: { label: 'Go to Home', onPress: go.home },
        }}
      />
    </Page>
  );
}
