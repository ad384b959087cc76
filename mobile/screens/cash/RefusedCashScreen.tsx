import type { ReactElement } from 'react';
import { refusedCashRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { RefusedCashCard } from '@/components/cash/RefusedCashCard';
import { useList } from '@/hooks/useRead';

export function RefusedCashScreen(): ReactElement {
  const refused = useList(refusedCashRoutes.list, { query: {} });
  return (
    <Page title="Refused cash" reads={[refused]} scroll={false}>
      <PagedList
        list={refused}
        renderItem={(cash) => <RefusedCashCard cash={cash} />}
        empty={{
          icon: 'checkmark-circle',
          title: 'No refused cash',
          message: 'Cash taken offline that does not fit its account waits here.',
        }}
      />
    </Page>
  );
}
