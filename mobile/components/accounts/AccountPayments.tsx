import { type ReactElement, useState } from 'react';
import type { Payment } from '@lending/core';
import { Button, Card, Text } from '@/components/base';
import { PaymentRow } from '@/components/payments/PaymentRow';

const ROWS_AT_FIRST = 5;

/** `partial` where the account comes from the offline copy, so that payments may be missing. */
export function AccountPayments({
  payments,
  partial,
}: {
  payments: Payment[];
  partial: boolean;
}): ReactElement {
  const [whole, setWhole] = useState(false);
  if (payments.length === 0) {
    return (
      <Card title="Payments">
        <Text variant="caption">
          {partial
            ? 'Earlier payments need a connection. The balance already counts them.'
            : 'No payments yet. Each one will appear here with its receipt.'}
        </Text>
      </Card>
    );
  }
  const shown = whole ? payments : payments.slice(0, ROWS_AT_FIRST);
  return (
    <Card rows title={partial ? 'Payments saved on this phone' : 'Payments'}>
      {shown.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
      {shown.length < payments.length && (
        <Button
          small
          kind="text"
          label={`Show all ${payments.length} payments`}
          onPress={() => setWhole(true)}
        />
      )}
    </Card>
  );
}
