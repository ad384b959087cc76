import type { ReactElement } from 'react';
import { type Disbursement, payoutRoutes } from '@lending/core';
import { Button, Notice, Stack, StatementRow, toast } from '@/components/base';
import { Outcome, type OutcomeProps } from '@/components/payouts/Outcome';
import { PayoutFigures } from '@/components/payouts/PayoutFigures';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useSend } from '@/hooks/useSend';
import { DisbursePage, type DisburseProps } from './DisbursePage';

function outcomeOf({ stage, product, payouts, outdatedReason }: Disbursement): OutcomeProps {
  if (payouts.some(({ needsOutcome }) => needsOutcome)) {
    const message =
      'We cannot tell what reached the customer. Do not send it again until you have settled this.';
    return { icon: 'help', tone: 'warning', title: 'Not confirmed', message };
  }
  switch (stage) {
    case 'waiting_for_customer':
      return {
        icon: 'time',
        tone: 'warning',
        title: 'Waiting for the customer',
        message: 'The money goes when they confirm it in the app.',
      };
    case 'sending':
      return {
        icon: 'paper-plane',
        tone: 'accent',
        title: 'On its way',
        message: 'Do not send it again. We keep asking the provider, and the loan starts when it arrives.',
      };
    case 'failed':
      return {
        icon: 'alert',
        tone: 'warning',
        title: 'Needs approving again',
        message: `${outdatedReason} after approval, so nothing more is sent. Cancel this payout to send the application back for review.`,
      };
    case 'done':
      return {
        icon: 'checkmark',
        tone: 'good',
        title:
          product === 'credit_sale'
            ? 'Goods handed over'
            : payouts[0]?.channel === 'cash'
              ? 'Paid in cash'
              : 'Money sent',
        message: 'The account has started.',
      };
    default:
      return {
        icon: 'document-text',
        tone: 'neutral',
        title: 'Not approved',
        message: 'A manager must approve the application before it can be disbursed.',
      };
  }
}

function AskAgain({ id }: { id: string }): ReactElement {
  const { send, busy, failure } = useSend(payoutRoutes.askAgain);
  async function ask(): Promise<void> {
    const outcome = await send({ params: { id } });
    if (outcome.ok && outcome.reply.status === 'pending') toast.success('Asked. It is still on its way.');
  }
  return (
    <Stack gap="sm">
      <Notice tone="bad" message={failure?.message} />
      <Button
        kind="outlined"
        icon="refresh"
        label="Ask the provider now"
        needsConnection
        busy={busy}
        onPress={ask}
      />
    </Stack>
  );
}

export function PayoutProgress({ loan, read }: DisburseProps): ReactElement {
  const go = useGo();
  const { formatInstant } = useClock();
  const { stage, accountId, applicationId, depositPaymentId } = loan;
  const payout = loan.payouts.find(({ status }) => status !== 'failed');

  function footerOf(): ReactElement | null {
    if (stage === 'sending' && payout) return <AskAgain id={payout.id} />;
    if (stage === 'done' && accountId)
      return <Button label="Open account" onPress={() => go.replace('Account', { id: accountId })} />;
    return stage === 'not_approved' ? (
      <Button label="Open application" onPress={() => go.backTo('Application', { id: applicationId })} />
    ) : null;
  }
  return (
    <DisbursePage loan={loan} read={read} footer={footerOf()}>
      <Outcome {...outcomeOf(loan)} />
      {depositPaymentId !== null && (
        <Button
          kind="outlined"
          icon="receipt-outline"
          label="Deposit receipt"
          onPress={() => go.open('Receipt', { id: depositPaymentId })}
        />
      )}
      {payout && (
        <PayoutFigures
          figures={payout}
          to={payout}
          netLabel={stage === 'done' ? 'Customer received' : 'Customer receives'}
        >
          <StatementRow
            label="Started by"
            note={formatInstant(payout.createdAt)}
            value={payout.createdByName}
          />
          {payout.handedOverByName !== null && (
            <StatementRow label="Handed over by" value={payout.handedOverByName} />
          )}
          {payout.reference !== null && <StatementRow copyable label="Reference" value={payout.reference} />}
          {stage === 'sending' && (
            <StatementRow
              copyable
              label="Our reference"
              note={payout.providerDetail ?? undefined}
              value={payout.id}
            />
          )}
        </PayoutFigures>
      )}
    </DisbursePage>
  );
}
