import { type ReactElement, useState } from 'react';
import {
  awaitsApproval,
  awaitsCustomer,
  CANCELLED_BY_LENDER,
  DECLINED_BY_CUSTOMER,
  formatDay,
  type Withdrawal,
  withdrawalRoutes,
} from '@lending/core';
import { Button, EntryCard, Loaded, Notice, Page, Stack, StatementRow } from '@/components/base';
import { Outcome, type OutcomeProps } from '@/components/payouts/Outcome';
import { PayoutFigures } from '@/components/payouts/PayoutFigures';
import { RepaymentTerms } from '@/components/payouts/RepaymentTerms';
import { potOutcomeOf, sourceOf } from '@/components/payouts/withdrawalWords';
import { useClock } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useReadWhilePending } from '@/hooks/useReadWhilePending';
import { useSend } from '@/hooks/useSend';
import { useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { isRefusal } from '@/services/failure';

const NET_LABELS = { pending: 'You will receive', sent: 'You received', failed: 'Was to be sent' };

const LATER_NEWS: Record<NonNullable<Withdrawal['laterNews']>, OutcomeProps> = {
  arrived_to_return: {
    icon: 'alert',
    tone: 'warning',
    title: 'Arrived late',
    message:
      'It had failed, then reached you after all. It is not part of a loan. Keep it aside and contact us.',
  },
  arrived_and_settled: {
    icon: 'checkmark',
    tone: 'neutral',
    title: 'Arrived late',
    message: 'It had failed, then reached you after all. Your branch has since dealt with it.',
  },
  taken_back: {
    icon: 'arrow-undo',
    tone: 'bad',
    title: 'Reversed',
    message: 'The provider took this money back. Contact us, so that we can send it again.',
  },
};

function netLabelOf({ status, laterNews }: Withdrawal): string {
  if (!laterNews) return NET_LABELS[status];
  return laterNews === 'taken_back' ? 'Was taken back' : NET_LABELS.sent;
}

function outcomeOf({ channel, status, failureReason, laterNews, disbursedOn }: Withdrawal): OutcomeProps {
  if (laterNews) return LATER_NEWS[laterNews];
  if (status === 'sent')
    return {
      icon: 'checkmark',
      tone: 'good',
      title: channel === 'cash' ? 'Paid in cash' : 'Money sent',
      message: 'Your loan has started.',
    };
  if (status === 'pending') {
    return {
      icon: 'paper-plane',
      tone: 'accent',
      title: 'On its way',
      message: 'You can close this screen. We will send you an SMS.',
    };
  }
  if (failureReason === CANCELLED_BY_LENDER)
    return {
      icon: 'close',
      tone: 'neutral',
      title: 'Cancelled',
      message: 'This loan was cancelled. You owe nothing for it.',
    };
  const declined = failureReason === DECLINED_BY_CUSTOMER;
  const next = disbursedOn
    ? 'This loan was paid out by another withdrawal.'
    : 'You owe nothing for this withdrawal. If you still want it, contact us.';
  return {
    icon: 'close',
    tone: declined ? 'neutral' : 'bad',
    title: declined ? 'Declined' : 'Not sent',
    message: declined ? next : `${failureReason}. ${next}`,
  };
}

function Details({ withdrawal, changed }: { withdrawal: Withdrawal; changed: boolean }): ReactElement {
  const { formatInstant } = useClock();
  const { organization } = useMe();
  const { pots, terms, status, reference, endedAt, channel, disbursedOn } = withdrawal;
  const waiting = awaitsCustomer(withdrawal);
  return (
    <>
      {waiting ? (
        <EntryCard
          icon="wallet"
          discTone="good"
          title="Check, then confirm"
          note="Nothing is sent until you confirm."
        />
      ) : (
        <Outcome {...(pots ? potOutcomeOf(withdrawal) : outcomeOf(withdrawal))} />
      )}
      <PayoutFigures
        figures={withdrawal}
        to={withdrawal}
        grossLabel={pots && sourceOf(organization, withdrawal)}
        netLabel={netLabelOf(withdrawal)}
        changed={waiting && changed}
      >
        {status === 'sent' && endedAt && (pots || channel !== 'cash') && (
          <StatementRow label={channel === 'cash' ? 'Paid on' : 'Sent on'} value={formatInstant(endedAt)} />
        )}
        {status === 'sent' && disbursedOn && channel === 'cash' && (
          <StatementRow label="Paid on" value={formatDay(disbursedOn)} />
        )}
        {status === 'sent' && reference && <StatementRow copyable label="Reference" value={reference} />}
      </PayoutFigures>
      {status !== 'failed' && terms && (
        <RepaymentTerms title="What you will repay" terms={terms} disbursedOn={disbursedOn} />
      )}
    </>
  );
}

function Decision({
  withdrawal,
  onChanged,
}: {
  withdrawal: Withdrawal;
  onChanged: () => void;
}): ReactElement {
  const { money } = useMoney();
  const { id, net, pots } = withdrawal;
  const asked = awaitsApproval(withdrawal);
  const ask = useConfirm();
  const confirm = useSend(withdrawalRoutes.confirm);
  const decline = useSend(withdrawalRoutes.decline);
  async function accept(): Promise<void> {
    const outcome = await confirm.send({ params: { id }, body: { net } });
    if (!outcome.ok && isRefusal(outcome.failure, 'quote_changed')) onChanged();
  }
  async function turnDown(): Promise<void> {
    const message = `No money will be sent, and ${pots ? 'the amount will be free again' : 'you will owe nothing for it'}.`;
    const verb = asked ? 'Cancel' : 'Decline';
    if (
      await ask({
        title: `${verb} this withdrawal?`,
        message,
        action: `Yes, ${verb.toLowerCase()}`,
        danger: true,
      })
    )
      await decline.send({ params: { id } });
  }
  const failure = decline.failure ?? confirm.failure;
  return (
    <Stack gap="sm">
      <Notice tone={isRefusal(failure, 'quote_changed') ? 'warning' : 'bad'} message={failure?.message} />
      {!asked && (
        <Button
          label={`Confirm and receive ${money(net)}`}
          needsConnection
          busy={confirm.busy}
          disabled={decline.busy}
          onPress={accept}
        />
      )}
      <Button
        small
        kind="text"
        tone="bad"
        label={asked ? 'Cancel this request' : 'Decline'}
        needsConnection
        busy={decline.busy}
        disabled={confirm.busy}
        onPress={turnDown}
      />
    </Stack>
  );
}

export function WithdrawalScreen({ route: { params } }: ScreenProps<'Withdrawal'>): ReactElement {
  const go = useGo();
  const read = useReadWhilePending(
    withdrawalRoutes.get,
    { params },
    (shown) => shown.status === 'pending' && !awaitsApproval(shown),
  );
  const { organization } = useMe();
  const [changed, setChanged] = useState(false);
  const withdrawal = read.data;

  function footerOf(shown: Withdrawal): ReactElement | null {
    const { accountId } = shown;
    if (awaitsCustomer(shown) || awaitsApproval(shown))
      return <Decision withdrawal={shown} onChanged={() => setChanged(true)} />;
    return shown.status === 'sent' && accountId ? (
      <Button label="View my loan" onPress={() => go.open('Account', { id: accountId })} />
    ) : null;
  }
  return (
    <Page
      title="Withdrawal"
      subtitle={withdrawal && sourceOf(organization, withdrawal)}
      reads={[read]}
      footer={withdrawal && footerOf(withdrawal)}
    >
      <Loaded read={read}>{(data) => <Details withdrawal={data} changed={changed} />}</Loaded>
    </Page>
  );
}
