import { type ReactElement, useState } from 'react';
import { unmatchedMoneyRoutes } from '@lending/core';
import { Page, PagedList, SearchBox } from '@/components/base';
import { UnmatchedCard } from '@/components/unmatched-money/UnmatchedCard';
import { useList } from '@/hooks/useRead';

export function UnmatchedMoneyScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const list = useList(unmatchedMoneyRoutes.list, { query: { search: search || undefined } });
  return (
    <Page title="Unmatched money" reads={[list]} scroll={false}>
      <PagedList
        list={list}
        header={<SearchBox label="Reference, payer or text" onSearch={setSearch} />}
        renderItem={(money) => <UnmatchedCard money={money} />}
        empty={
          search
            ? { icon: 'search', title: 'Nothing matches', message: 'Try a shorter part of it.' }
            : {
                icon: 'checkmark-circle',
                title: 'No unmatched money',
                message: 'A line in a statement that names no one client waits here.',
              }
        }
      />
    </Page>
  );
}
