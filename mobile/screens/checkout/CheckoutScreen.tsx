import { type ReactElement, useState } from 'react';
import { formatPhone, payableOn, type PayCode, payCodeRoutes, PRODUCT_LABELS, STAFF } from '@lending/core';
import { BankDetailsCard } from '@/components/accounts/AccountFacts';
import { RefusedCashNotice } from '@/components/accounts/MoneyAside';
import { acceptsMoney } from '@/components/accounts/standing';
import { Button, Card, EmptyState, ErrorState, Loaded, Notice, Page, StatementRow } from '@/components/base';
import { AwaitedBreakdownCard, BreakdownCard } from '@/components/checkout/BreakdownCard';
import { AmountSheet, WalletSheet } from '@/components/checkout/ChoiceSheets';
import { ConfirmFooter } from '@/components/checkout/ConfirmFooter';
import { type Portion, PortionChoices, portionLabel } from '@/components/checkout/PortionChoices';
import { RequestNotice } from '@/components/checkout/RequestNotice';
import { CodeCards } from '@/components/pay-codes/CodeCards';
import { PayByCode } from '@/components/pay-codes/PayByCode';
import { UnfinishedPayment } from '@/components/payments/UnfinishedPayment';
import { useAccount } from '@/hooks/useAccount';
import { type Checkout, type CheckoutChoice, useCheckout } from '@/hooks/useCheckout';
import { useGo } from '@/hooks/useGo';
import { type Requesting, usePaymentRequest } from '@/hooks/usePaymentRequest';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { isRefusal } from '@/services/failure';
import type { ShownAccount } from '@/utils/unsynced';

export function CheckoutScreen({ route: { params } }: ScreenProps<'Checkout'>): ReactElement {
  const go = useGo();
  const staff = useHasRole(STAFF);
  const read = useAccount(params.accountId);
  const showStatus = (id: string): void => go.replace('PaymentStatus', { id });
  const checkout = useCheckout(
    { accountId: params.accountId },
    { amount: Number(params.amount) || undefined, phone: params.wallet },
    showStatus,
  );
  const requesting = usePaymentRequest(params.accountId, staff, () => checkout.choose(checkout.choice));
  const { quote } = checkout;
  const account = read.data;
  const ways = useRead(payCodeRoutes.list, {});
  const codes = ways.data?.codes.filter(({ active }) => active) ?? [];
  const byCode =
    !quote && (ways.data?.gateway === false || isRefusal(checkout.quoteFailure, 'not_connected'));
  if (requesting.justPaid) {
    return (
      <Page title="Checkout" footer={<Button label="Done" onPress={go.back} />}>
        <EmptyState
          icon="checkmark-circle"
          title="The request was paid"
          message="It already counts toward the balance."
        />
      </Page>
    );
  }
  return (
    <Page
      title={byCode ? 'How to pay' : 'Checkout'}
      reads={byCode ? [read, ways] : undefined}
      subtitle={
        account && `${account.accountNo} • ${staff ? account.clientName : PRODUCT_LABELS[account.product]}`
      }
      footer={
        account &&
        quote && (
          <ConfirmFooter
            checkout={checkout}
            quote={quote}
            staff={staff}
            request={
              requesting.usesApp ? { busy: requesting.busy, send: () => requesting.ask(quote) } : undefined
            }
            onOpenPrompt={showStatus}
          />
        )
      }
    >
      <Loaded read={read}>
        {(loaded) =>
          byCode && acceptsMoney(loaded) ? (
            <Loaded read={ways}>{() => <PayByCode account={loaded} codes={codes} />}</Loaded>
          ) : (
            <CheckoutBody
              account={loaded}
              checkout={checkout}
              staff={staff}
              codes={codes}
              requesting={requesting}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

function portionOf(
  { toCollect, payoff }: ShownAccount,
  { amount = toCollect, payOff }: CheckoutChoice,
): Portion {
  if (payOff) return 'payoff';
  if (amount === toCollect) return 'due';
  return amount === payoff?.amount ? 'payoff' : 'other';
}

interface Props {
  account: ShownAccount;
  checkout: Checkout;
  staff: boolean;
  codes: PayCode[];
}

function CheckoutBody({
  account,
  checkout,
  staff,
  codes,
  requesting,
}: Props & { requesting: Requesting }): ReactElement {
  const [sheet, setSheet] = useState<'amount' | 'wallet'>();
  const { choice, quote, changed, choose } = checkout;
  if (!acceptsMoney(account) && !quote) {
    const message = account.awaitingPayout ? 'Repayments start after the payout.' : 'This account is closed.';
    return <EmptyState icon="checkmark-circle" title="Nothing to pay" message={message} />;
  }

  const locked = checkout.confirming || checkout.inDoubt;
  const portion = portionOf(account, choice);
  const label = portionLabel(account, portion);
  function pick(next: Portion): void {
    if (next === 'other') setSheet('amount');
    else choose({ ...choice, amount: undefined, payOff: next === 'payoff' || undefined });
  }
  const sheetProps = { checkout, onClose: () => setSheet(undefined) };

  return (
    <>
      <Notice tone="bad" message={requesting.failure?.message} />
      {requesting.request && <RequestNotice request={requesting.request} />}
      <RefusedCashNotice account={account} />
      <PortionChoices account={account} value={portion} disabled={locked} onChange={pick} />
      {quote ? (
        <>
          {!quote.openPaymentId && !checkout.inDoubt && <UnfinishedPayment payments={account.payments} />}
          <BreakdownCard quote={quote} changed={changed} label={label} />
          <Card rows>
            <StatementRow
              icon="phone-portrait-outline"
              label="Pay from"
              value={formatPhone(quote.phone)}
              changed={changed.includes('phone')}
              onPress={staff || locked ? undefined : () => setSheet('wallet')}
            />
          </Card>
          {requesting.usesApp === false && (
            <Notice
              tone="neutral"
              message="This customer does not use the app yet, so they must agree on your screen."
            />
          )}
        </>
      ) : (
        <NoQuote account={account} checkout={checkout} staff={staff} codes={codes} label={label} />
      )}
      {sheet === 'amount' && <AmountSheet {...sheetProps} most={payableOn(account)} />}
      {sheet === 'wallet' && <WalletSheet {...sheetProps} />}
    </>
  );
}

function NoQuote({ account, checkout, staff, codes, label }: Props & { label: string }): ReactElement {
  const { quoteFailure: failure, choice, choose } = checkout;
  if (!failure)
    return (
      <AwaitedBreakdownCard
        label={label}
        amount={
          (choice.payOff && account.payoff?.amount) ||
          (choice.amount ?? account.recoverable ?? account.toCollect)
        }
      />
    );
  const retry = (): void => choose(choice);
  if (failure.kind !== 'refusal') {
    return (
      <ErrorState
        failure={{ ...failure, message: 'Paying needs a connection. Nothing has been paid.' }}
        onRetry={retry}
      />
    );
  }
  return (
    <>
      <Notice
        message={failure.fields?.amount ? `${failure.message}. Choose Other amount.` : failure.message}
        action={failure.status > 409 ? { label: 'Try again', onPress: retry } : undefined}
      />
      {failure.status >= 500 &&
        !choice.payOff &&
        codes.map((code) => (
          <CodeCards
            key={code.id}
            account={account}
            code={code}
            amount={choice.amount ?? account.recoverable ?? account.toCollect}
            label={label}
          />
        ))}
      {!staff && <BankDetailsCard accountNo={account.accountNo} />}
    </>
  );
}
