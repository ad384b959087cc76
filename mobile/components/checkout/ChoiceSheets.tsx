import { type ReactElement, useEffect, useRef } from 'react';
import { checkoutRoutes } from '@lending/core';
import { Button, Sheet } from '@/components/base';
import { AmountField, PhoneField, SaveButton } from '@/components/form';
import type { Checkout } from '@/hooks/useCheckout';
import { type BodyOf, type RouteForm, useRouteForm } from '@/hooks/useRouteForm';
import { useMoney } from '@/hooks/useSession';
import { ask } from '@/store/send';

interface Props {
  checkout: Checkout;
  onClose: () => void;
}

const MISSING = { amount: 'Enter an amount', phone: 'Enter a phone number' };

/** Changes one part of the choice, and closes only once the server has quoted for it. */
function useChoiceForm(
  { checkout, onClose }: Props,
  field: keyof typeof MISSING,
): RouteForm<BodyOf<typeof checkoutRoutes.quote>> {
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  return useRouteForm(checkoutRoutes.quote, {
    extra: (values) => ({
      ...checkout.choice,
      ...(field === 'amount' && { payOff: undefined }),
      ...checkout.target,
      [field]: values[field],
    }),
    check: (values) => (values[field] ? undefined : { [field]: MISSING[field] }),
    askBeforeLeaving: false,
    deliver: (body) => ask(checkoutRoutes.quote, { body }),
    onSaved: (quote, { amount, payOff, phone }) => {
      // Closing the sheet gave this choice up, and the customer may be confirming the earlier total.
      if (!open.current) return;
      checkout.choose({ amount, payOff, phone }, quote);
      onClose();
    },
  });
}

export function AmountSheet({ most, ...props }: Props & { most?: number }): ReactElement {
  const { money } = useMoney();
  const form = useChoiceForm(props, 'amount');
  return (
    <Sheet title="Other amount" onClose={props.onClose}>
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        hint={most === undefined ? undefined : `Up to the balance of ${money(most)}`}
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label="See the total" needsConnection />
    </Sheet>
  );
}

export function WalletSheet(props: Props): ReactElement {
  const { checkout, onClose } = props;
  const form = useChoiceForm(props, 'phone');
  function backToOwnNumber(): void {
    checkout.choose({ ...checkout.choice, phone: undefined });
    onClose();
  }
  return (
    <Sheet title="Pay from another wallet" onClose={onClose}>
      <PhoneField
        control={form.control}
        name="phone"
        label="Mobile money number"
        hint="That phone will be asked for its PIN. The receipt still comes to you."
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label="Use this number" needsConnection />
      {checkout.choice.phone ? (
        <Button kind="text" label="Use my own number" onPress={backToOwnNumber} />
      ) : null}
    </Sheet>
  );
}
