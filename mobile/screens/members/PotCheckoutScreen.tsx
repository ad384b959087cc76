import { type ReactElement, useState } from 'react';
import { checkoutRoutes, type CheckoutQuote, formatPhone, STAFF } from '@lending/core';
import { Card, Notice, Page, StatementRow } from '@/components/base';
import { AwaitedBreakdownCard, BreakdownCard } from '@/components/checkout/BreakdownCard';
import { AmountSheet, WalletSheet } from '@/components/checkout/ChoiceSheets';
import { ConfirmFooter } from '@/components/checkout/ConfirmFooter';
import { AmountField, SaveButton } from '@/components/form';
import { PotPage, type PotProps } from '@/components/members/PotPage';
import { useCheckout } from '@/hooks/useCheckout';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useHasRole } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { ask } from '@/store/send';

const TITLE = 'Pay in';

const subtitleOf = ({ member, shown }: PotProps): string => `${shown.name} • ${member.clientName}`;

function AmountStep({
  onQuoted,
  ...props
}: PotProps & { onQuoted: (quote: CheckoutQuote) => void }): ReactElement {
  const { member, shown } = props;
  const form = useRouteForm(checkoutRoutes.quote, {
    defaults: { amount: (shown.pot === 'deposits' && member.depositDue) || undefined },
    extra: { clientId: member.clientId, pot: shown.pot },
    check: ({ amount }) => (amount ? undefined : { amount: 'Enter an amount' }),
    askBeforeLeaving: false,
    deliver: (body) => ask(checkoutRoutes.quote, { body }),
    onSaved: onQuoted,
  });
  return (
    <Page
      title={TITLE}
      subtitle={subtitleOf(props)}
      footer={<SaveButton form={form} label="See the total" needsConnection />}
    >
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        hint="By mobile money. You see the charge before anything is paid."
        onSubmitEditing={form.submit}
      />
    </Page>
  );
}

function ConfirmStep({
  amount,
  wallet,
  ...props
}: PotProps & { amount: number; wallet?: string }): ReactElement {
  const { member, shown } = props;
  const go = useGo();
  const staff = useHasRole(STAFF);
  const [sheet, setSheet] = useState<'amount' | 'wallet'>();
  const showStatus = (id: string): void => go.replace('PaymentStatus', { id });
  const checkout = useCheckout(
    { clientId: member.clientId, pot: shown.pot },
    { amount, phone: wallet },
    showStatus,
  );
  const { quote, quoteFailure, changed, choice } = checkout;
  const locked = checkout.confirming || checkout.inDoubt;
  const sheetProps = { checkout, onClose: () => setSheet(undefined) };
  return (
    <Page
      title={TITLE}
      subtitle={subtitleOf(props)}
      footer={
        quote && <ConfirmFooter checkout={checkout} quote={quote} staff={staff} onOpenPrompt={showStatus} />
      }
    >
      {quote && <BreakdownCard quote={quote} changed={changed} label={shown.name} />}
      {!quote && !quoteFailure && (
        <AwaitedBreakdownCard label={shown.name} amount={choice.amount ?? amount} />
      )}
      <Notice
        message={quoteFailure?.message}
        action={{ label: 'Try again', onPress: () => checkout.choose(choice) }}
      />
      <Card rows>
        <StatementRow
          icon="create-outline"
          label="Amount"
          value="Change"
          tone="accent"
          onPress={locked ? undefined : () => setSheet('amount')}
        />
        {quote && (
          <StatementRow
            icon="phone-portrait-outline"
            label="Pay from"
            value={formatPhone(quote.phone)}
            changed={changed.includes('phone')}
            onPress={staff || locked ? undefined : () => setSheet('wallet')}
          />
        )}
      </Card>
      {sheet === 'amount' && <AmountSheet {...sheetProps} />}
      {sheet === 'wallet' && <WalletSheet {...sheetProps} />}
    </Page>
  );
}

function Steps({ params, ...props }: PotProps & ScreenProps<'PotCheckout'>['route']): ReactElement {
  const [amount, setAmount] = useState(Number(params.amount));
  return amount > 0 ? (
    <ConfirmStep {...props} amount={amount} wallet={params.wallet} />
  ) : (
    <AmountStep {...props} onQuoted={(quote) => setAmount(quote.amount)} />
  );
}

export function PotCheckoutScreen({ route: { params } }: ScreenProps<'PotCheckout'>): ReactElement {
  return <PotPage title={TITLE} params={params} page={Steps} />;
}
