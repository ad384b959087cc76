import type { ReactElement } from 'react';
import { accountRoutes } from '@lending/core';
import { AccountRow } from '@/components/accounts/AccountRow';
import { Page, PagedList } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

export function ClientAccountsScreen({ route: { params } }: ScreenProps<'ClientAccounts'>): ReactElement {
  const go = useGo();
  const accounts = useList(accountRoutes.list, { query: params });
  return (
    <Page title="Accounts" subtitle={accounts.data?.[0]?.clientName} reads={[accounts]} scroll={false}>
      <PagedList
        list={accounts}
        empty={{
          icon: 'wallet',
          title: 'No accounts yet',
          action: { label: 'New application', onPress: () => go.open('NewApplication', params) },
        }}
        renderItem={(account) => <AccountRow account={account} />}
      />
    </Page>
  );
}
