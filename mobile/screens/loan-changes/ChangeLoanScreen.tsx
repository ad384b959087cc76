import { type ReactElement, useState } from 'react';
import { type Account, accountRoutes, type Goods, goodsRoutes, LATEST_PAYMENTS } from '@lending/core';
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
  const goods = useRead(goodsRoutes.get, { params: { id: params.accountId } });
  const { data } = read;
  return (
    <Page
      title="Change or end"
      subtitle={data && `${data.accountNo} • ${data.clientName}`}
      reads={[read, goods]}
    >
      <Loaded read={read}>
        {(account) => (
          <Loaded read={goods}>{(loaded) => <Actions account={account} goods={loaded} />}</Loaded>
        )}
      </Loaded>
    </Page>
  );
}

function Actions({ account, goods }: { account: Account; goods: Goods }): ReactElement {
  const go = useGo();
  const today = useToday();
  const [chosen, choose] = useState<LoanAction>();
  const close = (): void => choose(undefined);
  const items = LOAN_ACTIONS.filter(({ applies }) => applies(account, today, goods)).map((action) => ({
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
      {chosen && 'Sheet' in chosen && (
        <chosen.Sheet account={account} goods={goods} onClose={close} onSaved={leave} />
      )}
    </>
  );
}
