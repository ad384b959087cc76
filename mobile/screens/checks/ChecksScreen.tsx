import type { ReactElement } from 'react';
import { checkRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { CheckRow } from '@/components/checks/CheckRow';
import { useList } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

export function ChecksScreen({ route: { params } }: ScreenProps<'Checks'>): ReactElement {
  const checks = useList(checkRoutes.list, { params: { id: params.clientId }, query: {} });
  return (
    <Page title="Check history" reads={[checks]} scroll={false}>
      <PagedList
        joined
        list={checks}
        empty={{ icon: 'speedometer', title: 'No checks yet', message: "Run one from the client's page." }}
        renderItem={(check) => <CheckRow check={check} />}
      />
    </Page>
  );
}
