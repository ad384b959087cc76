import type { ReactElement } from 'react';
import { type AccountSummary, type ClientDetail, PRODUCT_LABELS } from '@lending/core';
import { HeldMoneyNotice } from '@/components/accounts/MoneyAside';
import { dueWords, rowBadge, takesPayments } from '@/components/accounts/standing';
import { ApplicationRow, PRODUCT_ICONS } from '@/components/applications/ApplicationRow';
import { Card, MoneyRow, Text } from '@/components/base';
import { CollateralRow } from '@/components/collateral/CollateralRow';
import { GuaranteesCard } from '@/components/guarantors/GuarantorCards';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';

function OwnAccountRow({ account }: { account: AccountSummary }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const owing = takesPayments(account);
  return (
    <MoneyRow
      icon={PRODUCT_ICONS[account.product]}
      title={account.itemDescription ?? PRODUCT_LABELS[account.product]}
      note={dueWords(account)}
      meta={account.accountNo}
      amount={owing ? amount(account.balance) : undefined}
      amountNote={owing ? 'left' : undefined}
      amountTone={account.daysOverdue > 0 ? 'bad' : 'accent'}
      badge={rowBadge(account)}
      onPress={() => go.open('Account', { id: account.id })}
    />
  );
}

/** A client's accounts, the applications that have not become one, what they guarantee, and their collateral. */
export function ClientRecords({ client }: { client: ClientDetail }): ReactElement {
  const go = useGo();
  const { id: clientId, accounts, applications, collateral } = client;
  const undisbursed = applications.items.filter(({ status }) => status !== 'disbursed');
  return (
    <>
      <HeldMoneyNotice account={accounts.items[0]} />
      {accounts.items.length === 0 ? (
        <Card title="Accounts">
          <Text variant="caption">No loans or credit sales yet. Start with New application.</Text>
        </Card>
      ) : (
        <Card
          rows
          title="Accounts"
          onViewAll={accounts.nextCursor ? () => go.open('ClientAccounts', { clientId }) : undefined}
        >
          {accounts.items.map((account) => (
            <OwnAccountRow key={account.id} account={account} />
          ))}
        </Card>
      )}
      {(undisbursed.length > 0 || applications.nextCursor !== null) && (
        <Card
          rows
          title="Applications"
          onViewAll={applications.nextCursor ? () => go.open('Applications', { clientId }) : undefined}
        >
          {undisbursed.map((application) => (
            <ApplicationRow key={application.id} application={application} inCard />
          ))}
        </Card>
      )}
      <GuaranteesCard guarantees={client.guarantees} />
      {collateral.items.length > 0 && (
        <Card
          rows
          title="Collateral"
          onViewAll={collateral.nextCursor ? () => go.open('CollateralList', { clientId }) : undefined}
        >
          {collateral.items.map((item) => (
            <CollateralRow key={item.id} item={item} inCard />
          ))}
        </Card>
      )}
    </>
  );
}
