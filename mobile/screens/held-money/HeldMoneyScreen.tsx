import type { ReactElement } from 'react';
import { heldMoneyRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { HeldMoneyCard } from '@/components/held-money/HeldMoneyCard';
import { useList } from '@/hooks/useRead';

export function HeldMoneyScreen(): ReactElement {
  const list = useList(heldMoneyRoutes.list, { query: {} });
  return (
    <Page title="Held money" reads={[list]} scroll={false}>
      <PagedList
        list={list}
        renderItem={(held) => <HeldMoneyCard held={held} />}
        empty={{
          icon: 'checkmark-circle',
          title: 'No held money',
          message: 'When more arrives than a client owes, the rest waits here to be refunded or applied.',
        }}
      />
    </Page>
  );
}
