import type { ReactElement } from 'react';
import {
  type AccountSummary,
  type PaymentRequest,
  paymentRequestRoutes,
  type RouteReply,
} from '@lending/core';
import { Button, Card, Notice, Text, toast } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useAttemptId, useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import type { Tone } from '@/theme';

const OUTCOMES: Record<PaymentRequest['status'], { title: string; tone: Tone }> = {
  waiting: { title: 'Waiting for the customer', tone: 'accent' },
  paid: { title: 'The last request was paid', tone: 'good' },
  declined: { title: 'The customer declined', tone: 'warning' },
  expired: { title: 'Not answered within 24 hours', tone: 'neutral' },
  replaced: { title: 'Replaced by a newer request', tone: 'neutral' },
};

export type LatestRequest = RouteReply<typeof paymentRequestRoutes.latest>;

interface Props {
  account: AccountSummary;
  amount: number;
  latest: LatestRequest;
}

/** For staff whose client is not with them. */
export function RequestCard({ account, amount, latest: { usesApp, request } }: Props): ReactElement {
  const { money } = useMoney();
  const { formatInstant } = useClock();
  const params = { id: account.id };
  const asking = useSend(paymentRequestRoutes.ask);
  const [id, renewId] = useAttemptId();

  async function ask(): Promise<void> {
    const outcome = await asking.send({ params, body: { id, amount: Math.min(amount, account.balance) } });
    if (outcome.ok || outcome.failure.kind === 'refusal') renewId();
    if (outcome.ok) toast.success('Request sent');
  }

  return (
    <Card title="Customer not with you?">
      {request && (
        <Notice
          {...OUTCOMES[request.status]}
          message={`${money(request.amount)}, asked for on ${formatInstant(request.createdAt)}`}
        />
      )}
      <Text variant="caption">
        {usesApp
          ? 'They get 24 hours to see the total in their app, and approve or decline.'
          : 'This customer does not use the app yet, so they must agree on your screen.'}
      </Text>
      <Notice tone="bad" message={asking.failure?.message} />
      {usesApp && (
        <Button
          kind="outlined"
          icon="paper-plane-outline"
          label="Send request to their app"
          busy={asking.busy}
          needsConnection
          onPress={ask}
        />
      )}
    </Card>
  );
}
