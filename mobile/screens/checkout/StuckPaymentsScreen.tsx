import type { ReactElement } from 'react';
import { stuckPaymentRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { StuckPaymentCard } from '@/components/checkout/StuckPaymentCard';
import { useList } from '@/hooks/useRead';

export function StuckPaymentsScreen(): ReactElement {
  const list = useList(stuckPaymentRoutes.list, { query: {} });
  return (
    <Page title="Payments to check" reads={[list]} scroll={false}>
      <PagedList
        list={list}
        renderItem={(payment) => <StuckPaymentCard payment={payment} />}
        empty={{
          icon: 'checkmark-circle',
          title: 'No payments to check',
          message: 'Mobile money payments that get no clear answer from the provider wait here.',
        }}
      />
    </Page>
  );
}
