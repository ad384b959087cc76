import type { ReactElement } from 'react';
import type { CheckoutQuote } from '@lending/core';
import { Button, Notice, Stack, Text } from '@/components/base';
import type { Checkout } from '@/hooks/useCheckout';
import { useMoney } from '@/hooks/useSession';
import { isRefusal } from '@/services/failure';

interface Props {
  checkout: Checkout;
  quote: CheckoutQuote;
  staff: boolean;
  /** Present where the client has the app, and so can be asked from afar. */
  request?: { busy: boolean; send: () => unknown };
  onOpenPrompt: (paymentId: string) => void;
}

export function ConfirmFooter({ checkout, quote, staff, request, onOpenPrompt }: Props): ReactElement {
  const { money } = useMoney();
  const { confirmFailure, inDoubt, confirming, confirm } = checkout;
  const { openPaymentId, total } = quote;
  if (openPaymentId) {
    return (
      <Stack gap="sm">
        <Notice message="An earlier payment is still in progress." />
        <Button label="See that payment" onPress={() => onOpenPrompt(openPaymentId)} />
      </Stack>
    );
  }
  if (inDoubt) {
    return (
      <Stack gap="sm">
        <Notice
          title="We did not get an answer"
          message="The prompt may have been sent. Check again: it cannot be paid twice."
        />
        <Button icon="refresh" label="Check again" busy={confirming} onPress={confirm} />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <Notice
        tone={isRefusal(confirmFailure, 'quote_changed') ? 'warning' : 'bad'}
        message={confirmFailure?.message}
      />
      {request && (
        <Button
          kind="outlined"
          icon="paper-plane-outline"
          label="Send request to their app"
          busy={request.busy}
          disabled={confirming}
          needsConnection
          onPress={request.send}
        />
      )}
      {!confirmFailure && (
        <Text variant="caption" center maxFontSizeMultiplier={1.3}>
          {staff
            ? `${request ? 'Or show' : 'Show'} this to the customer. They get it by SMS, then a prompt for their PIN.`
            : 'The phone will ask for its mobile money PIN.'}
        </Text>
      )}
      <Button
        icon="lock-closed"
        label={`Confirm ${money(total)}`}
        busy={confirming}
        needsConnection
        onPress={confirm}
      />
    </Stack>
  );
}
