import type { ReactElement } from 'react';
import { type PaymentRequest, paymentRequestRoutes } from '@lending/core';
import { Badge, Button, Card, MainAmount, Notice, Row, Stack, Text, toast } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';

export function RequestToPayCard({ request }: { request: PaymentRequest }): ReactElement {
  const go = useGo();
  const confirm = useConfirm();
  const { money } = useMoney();
  const { formatInstant } = useClock();
  const declining = useSend(paymentRequestRoutes.decline);
  const { id, accountId, accountNo, unpaid, askedByName, expiresAt } = request;

  async function decline(): Promise<void> {
    const message = 'No money leaves your wallet. What you owe stays the same.';
    if (
      !(await confirm({ title: 'Decline this request?', message, action: 'Decline request', danger: true }))
    )
      return;
    if ((await declining.send({ params: { id } })).ok) toast.success('Request declined');
  }

  return (
    <Card
      title="Request to pay"
      right={<Badge label="Waiting for you" tone="warning" icon="notifications" />}
    >
      <Stack gap="xs">
        <MainAmount value={money(unpaid)} />
        <Text variant="caption">{`${askedByName} asks you to pay this to ${accountNo}. You will see the charge and the total first.`}</Text>
        <Text variant="meta">{`Open until ${formatInstant(expiresAt)}`}</Text>
      </Stack>
      <Notice tone="bad" message={declining.failure?.message} />
      <Row>
        <Button grow kind="outlined" label="Decline" busy={declining.busy} onPress={decline} />
        <Button
          grow
          label="See total"
          onPress={() => go.open('Checkout', { accountId, amount: String(unpaid) })}
        />
      </Row>
    </Card>
  );
}
