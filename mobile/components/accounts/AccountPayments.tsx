import { type ReactElement, useState } from 'react';
import { LATEST_PAYMENTS } from '@lending/core';
import { Button, Card, Text } from '@/components/base';
import { PaymentRow } from '@/components/payments/PaymentRow';
import { useGo } from '@/hooks/useGo';
import type { ShownAccount } from '@/utils/unsynced';

const ROWS_AT_FIRST = 5;

function whyNone({ partial, storedBalance, totalDue }: ShownAccount): string {
  if (partial) return 'Earlier payments need a connection. The balance already counts them.';
  // Held money and an import's opening entry repay an account with no payment of its own.
  if (storedBalance < totalDue) return 'No receipts yet. The statement shows what has been repaid.';
  return 'No payments yet. Each one will appear here with its receipt.';
}

export function AccountPayments({ account }: { account: ShownAccount }): ReactElement {
  const go = useGo();
  const { payments, partial } = account;
  const [whole, setWhole] = useState(false);
  if (payments.length === 0) {
    return (
      <Card title="Payments">
        <Text variant="caption">{whyNone(account)}</Text>
      </Card>
    );
  }
  const shown = whole ? payments : payments.slice(0, ROWS_AT_FIRST);
  const mayBeMore = payments.length >= LATEST_PAYMENTS;
  return (
    <Card rows title={partial ? 'Payments saved on this phone' : 'Payments'}>
      {shown.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
      {shown.length < payments.length && (
        <Button
          small
          kind="text"
          label={`Show ${mayBeMore ? 'the latest' : 'all'} ${payments.length} payments`}
          onPress={() => setWhole(true)}
        />
      )}
      {whole && mayBeMore && (
        <Button
          small
          kind="text"
          label="See every payment"
          onPress={() => go.open('Statement', { accountId: account.id })}
        />
      )}
    </Card>
  );
}
