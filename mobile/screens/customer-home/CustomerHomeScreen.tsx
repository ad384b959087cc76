import { type ReactElement, useState } from 'react';
import { type CustomerHome, potWordsOf, homeRoutes, isBeingChecked, PRODUCT_LABELS } from '@lending/core';
import { BankDetailsCard } from '@/components/accounts/AccountFacts';
import { takesPayments } from '@/components/accounts/standing';
import { Card, EmptyState, EntryCard, IconButton, Loaded, MoneyRow, Notice, Page } from '@/components/base';
import { GuaranteeRequests, OwnGuarantees } from '@/components/cover/OwnGuarantees';
import { ProgressCard } from '@/components/customer-home/ProgressCard';
import { RequestToPayCard } from '@/components/customer-home/RequestToPayCard';
import { PotsCard } from '@/components/members/PotsCard';
import { payoutBadge } from '@/components/payouts/payoutBadge';
import { paymentBadge } from '@/components/payments/paymentLook';
import { PaymentRow } from '@/components/payments/PaymentRow';
import { useGo } from '@/hooks/useGo';
import { PAYMENT_POLL_MS, useResumedPayment } from '@/hooks/usePaymentStatus';
import { useRead } from '@/hooks/useRead';
import { useMe, useMoney } from '@/hooks/useSession';

/** Slow enough to spare a data bundle, yet an officer's request shows up while they are still talking. */

export function CustomerHomeScreen(): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const [paying, setPaying] = useState(false);
  const read = useRead(homeRoutes.get, { query: {} }, { pollMs: paying ? PAYMENT_POLL_MS : undefined });
  const home = read.data && 'paymentsInProgress' in read.data ? read.data : undefined;
  useResumedPayment(home?.paymentsInProgress, read.fetchedAt);
  const isPaying = Boolean(home?.paymentsInProgress.some((payment) => !isBeingChecked(payment)));
  if (isPaying !== paying) setPaying(isPaying);
  return (
    <Page
      title="Home"
      subtitle={organization.name}
      reads={[read]}
      right={
        <IconButton icon="person-circle" size={28} label="Your profile" onPress={() => go.open('Profile')} />
      }
    >
      <Loaded read={{ ...read, data: home }}>
        {(loaded) => (
          <>
            <Waiting home={loaded} />
            <Accounts home={loaded} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

/** Whatever wants the customer's attention comes first. */
function Waiting({ home }: { home: CustomerHome }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const { organization } = useMe();
  const { held, owedBack } = home;
  return (
    <>
      {home.paymentsInProgress.map((payment) => (
        <EntryCard
          key={payment.id}
          icon="phone-portrait"
          title="Payment in progress"
          note={`${money(payment.total)} to ${payment.accountNo ?? potWordsOf(organization, payment.pots)}`}
          badge={paymentBadge(payment)}
          onPress={() => go.open('PaymentStatus', { id: payment.id })}
        />
      ))}
      {home.withdrawals.map((withdrawal) => (
        <EntryCard
          key={withdrawal.id}
          icon="wallet"
          discTone="good"
          title={withdrawal.pots ? 'Your withdrawal' : 'Your loan is ready'}
          note={`You will receive ${money(withdrawal.net)}`}
          badge={payoutBadge(withdrawal, 'customer')}
          onPress={() => go.open('Withdrawal', { id: withdrawal.id })}
        />
      ))}
      <GuaranteeRequests guarantees={home.membership?.guarantees} />
      {home.requests.map((request) => (
        <RequestToPayCard key={request.id} request={request} />
      ))}
      {held > 0 && (
        <Notice
          tone="good"
          icon="wallet"
          title={`We owe you ${money(held)}`}
          message="You paid more than was owed. Ask your branch to refund it, or to put it on another account."
        />
      )}
      {owedBack > 0 && (
        <Notice
          title={`Please return ${money(owedBack)}`}
          message="It reached you from a payment that was later reversed. Speak to your branch."
        />
      )}
    </>
  );
}

function Accounts({
  home: { membership, accounts, paidAccounts, recentPayments, withdrawals },
}: {
  home: CustomerHome;
}): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  // With several accounts the reference differs, so each one's own page gives the bank details.
  const [onlyAccount, another] = accounts.filter(takesPayments);
  // A loan that waits for the customer's word already has its card at the top.
  const listed = accounts.filter(({ id }) => !withdrawals.some(({ accountId }) => accountId === id));
  return (
    <>
      {listed.map((account) => (
        <ProgressCard key={account.id} account={account} />
      ))}
      {membership && <PotsCard member={membership} title="Your savings" />}
      <OwnGuarantees guarantees={membership?.guarantees} />
      {accounts.length === 0 && !membership && (
        <EmptyState
          icon="checkmark-circle"
          title="Nothing to pay"
          message="For a loan or goods on credit, ask at your branch."
        />
      )}
      {recentPayments.length > 0 && (
        <Card rows title="Recent payments" onViewAll={() => go.open('Payments')}>
          {recentPayments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </Card>
      )}
      {onlyAccount && !another && <BankDetailsCard accountNo={onlyAccount.accountNo} />}
      {paidAccounts.length > 0 && (
        <Card rows title="Fully paid">
          {paidAccounts.map(({ id, accountNo, product, itemDescription, totalDue }) => (
            <MoneyRow
              key={id}
              icon="checkmark"
              discTone="good"
              title={itemDescription ?? PRODUCT_LABELS[product]}
              meta={accountNo}
              amount={amount(totalDue)}
              onPress={() => go.open('Account', { id })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
