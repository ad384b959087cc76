import { type ReactElement, useState } from 'react';
import { type Account, accountRoutes, LATEST_PAYMENTS } from '@lending/core';
import { EmptyState, Loaded, Menu, Page } from '@/components/base';
import { LOAN_ACTIONS, type LoanAction } from '@/components/loan-changes/actions';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

export function ChangeLoanScreen({ route: { params } }: ScreenProps<'ChangeLoan'>): ReactElement {
  const read = useRead(accountRoutes.get, {
    params: { id: params.accountId },
    query: { payments: LATEST_PAYMENTS },
  });
  const { data } = read;
  return (
    <Page title="Change or end" subtitle={data && `${data.accountNo} • ${data.clientName}`} reads={[read]}>
      <Loaded read={read}>{(account) => <Actions account={account} />}</Loaded>
    </Page>
  );
}

function Actions({ account }: { account: Account }): ReactElement {
  const go = useGo();
  const today = useToday();
  const [chosen, choose] = useState<LoanAction>();
  const close = (): void => choose(undefined);
  const items = LOAN_ACTIONS.filter(({ applies }) => applies(account, today)).map((action) => ({
    ...action,
    onPress: () => ('open' in action ? action.open(go, account) : choose(action)),
  }));
  function leave(): void {
    close();
    go.backTo('Account', { id: account.id });
  }
  return (
    <>
      {items.length > 0 ? (
        <Menu items={items} />
      ) : (
        <EmptyState icon="lock-closed" title="Nothing can be changed now" message={account.statusLabel} />
      )}
      {chosen && 'Sheet' in chosen && <chosen.Sheet account={account} onClose={close} onSaved={leave} />}
    </>
  );
}
