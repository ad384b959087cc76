import { memo, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import {
  ACCOUNT_FILTER_LABELS,
  ACCOUNT_FILTERS,
  type AccountFilter,
  groupThousands,
  listedFigureOf,
} from '@lending/core';
import { ACCOUNT_COLUMNS } from '@/components/accounts/accountColumns';
import { AccountRow } from '@/components/accounts/AccountRow';
import { Card, FilterPills, Page, PagedList, SearchBox, SummaryStrip } from '@/components/base';
import type { EmptyProps } from '@/components/base/States';
import { BranchFilter, PortfolioPicker } from '@/components/form';
import { LeftOutNotice } from '@/components/offline/CopyCard';
import { useAccounts } from '@/hooks/useAccounts';
import { useGo } from '@/hooks/useGo';
import { useUnsyncedAmount } from '@/hooks/useOffline';
import { useMoney } from '@/hooks/useSession';
import { useWide } from '@/hooks/useWide';
import type { ScreenParams, ScreenProps } from '@/navigation/screen';
import type { ListedAccount } from '@/utils/unsynced';

const FILTERS = ACCOUNT_FILTERS.map((value) => ({ value, label: ACCOUNT_FILTER_LABELS[value] }));
const SEARCH_FILTERS = FILTERS.map((pill) =>
  pill.value === 'open' ? { ...pill, label: 'Open and closed' } : pill,
);
const TOTAL_LABELS = {
  toCollect: 'To collect',
  dueToday: 'To collect',
  dueThisWeek: 'To collect',
  overdueAmount: 'Overdue',
  balance: 'Balance',
};

/** The choices live in the params, so that a card on Home can set them while this tab stays mounted. */
interface Choosing {
  setParams(params: ScreenParams['Accounts']): void;
}

/** There is a pill for each branch, which every page that loads would otherwise draw again. */
const Filters = memo(function Filters({
  filter,
  branchId,
  withClosed,
}: {
  filter: AccountFilter;
  branchId?: string;
  withClosed: boolean;
}): ReactElement {
  const { setParams } = useNavigation<Choosing>();
  return (
    <>
      <FilterPills
        label="Show"
        options={withClosed ? SEARCH_FILTERS : FILTERS}
        value={filter}
        onChange={(next) => setParams({ filter: next })}
      />
      <BranchFilter value={branchId} onChange={(next) => setParams({ branchId: next })} />
    </>
  );
});

export function AccountsScreen({ route: { params } }: ScreenProps<'Accounts'>): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const wide = useWide();
  const { setParams } = useNavigation<Choosing>();
  const filter: AccountFilter = ACCOUNT_FILTERS.find((known) => known === params?.filter) ?? 'open';
  const { branchId, officerId, groupId } = params ?? {};
  const [search, setSearch] = useState('');
  // A search ends on changing tab, or it would hide part of the list that a card on Home opens.
  const onThisTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Accounts');
  if (!onThisTab && search) setSearch('');
  const accounts = useAccounts({ filter, search, branchId, officerId, groupId });
  const totals = accounts.firstPage?.totals;
  const lacksCash = useUnsyncedAmount() > 0 && !accounts.fromCopy;
  const renderRow = useCallback(
    (account: ListedAccount) => <AccountRow account={account} filter={filter} />,
    [filter],
  );

  function empty(): EmptyProps {
    if (search)
      return {
        icon: 'search',
        title: 'No account matches',
        message: accounts.fromCopy
          ? 'Check the spelling. Offline, only the last 4 characters of an ID are known.'
          : 'Check the spelling, or try another filter.',
      };
    if (filter !== 'open') {
      const action = { label: 'See open accounts', onPress: () => setParams({ filter: 'open' }) };
      return { icon: 'checkmark-circle', title: 'No accounts in this list', action };
    }
    const action = { label: 'New application', onPress: () => go.open('NewApplication') };
    return {
      icon: 'wallet',
      title: 'No open accounts',
      message: 'An account opens when an application is disbursed.',
      action,
    };
  }

  return (
    <Page title="Accounts" reads={[accounts]} scroll={false} broad>
      <PagedList
        list={accounts}
        empty={empty()}
        renderItem={renderRow}
        table={{
          name: `Accounts, ${ACCOUNT_FILTER_LABELS[filter].toLowerCase()}`,
          columns: ACCOUNT_COLUMNS,
          onOpen: ({ id }) => go.open('Account', { id }),
        }}
        header={
          <>
            <SearchBox
              key={String(onThisTab)}
              label="Name, phone, ID or account number"
              onSearch={setSearch}
            />
            <Filters filter={filter} branchId={branchId} withClosed={search !== '' && !accounts.fromCopy} />
            <PortfolioPicker value={{ officerId, groupId }} onChange={setParams} />
            {accounts.fromCopy && <LeftOutNotice />}
            {totals && totals.count > 0 && (
              <Card compact style={wide && styles.totals}>
                <SummaryStrip
                  figures={[
                    { label: 'Accounts', value: groupThousands(totals.count) },
                    {
                      label: TOTAL_LABELS[listedFigureOf(filter)],
                      value: money(totals.amount),
                      note: lacksCash ? 'Before the cash that is not synced' : undefined,
                    },
                  ]}
                />
              </Card>
            )}
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ totals: { minWidth: 420 } });
