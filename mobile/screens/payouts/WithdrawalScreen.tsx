import { type ReactElement, useState } from 'react';
import { awaitsCustomer, DECLINED_BY_CUSTOMER, type Withdrawal, withdrawalRoutes } from '@lending/core';
import { Button, EntryCard, Loaded, Notice, Page, Stack, StatementRow } from '@/components/base';
import { Outcome, type OutcomeProps } from '@/components/payouts/Outcome';
import { PayoutFigures } from '@/components/payouts/PayoutFigures';
import { RepaymentTerms } from '@/components/payouts/RepaymentTerms';
import { useClock } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useReadWhilePending } from '@/hooks/useReadWhilePending';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { isRefusal } from '@/services/failure';

const NET_LABELS = { pending: 'You will receive', sent: 'You received', failed: 'Was to be sent' };

function outcomeOf({ status, failureReason }: Withdrawal): OutcomeProps {
  if (status === 'sent')
    return { icon: 'checkmark', tone: 'good', title: 'Money sent', message: 'Your loan has started.' };
  if (status === 'pending') {
    return {
      icon: 'paper-plane',
      tone: 'accent',
      title: 'On its way',
      message: 'You can close this screen. We will send you an SMS.',
    };
  }
  const reason = failureReason === DECLINED_BY_CUSTOMER ? 'You declined it' : failureReason;
  return {
    icon: 'close',
    tone: 'bad',
    title: 'Not sent',
    message: `${reason}. You owe nothing for this withdrawal. If you still want it, contact us.`,
  };
}

function Details({ withdrawal, changed }: { withdrawal: Withdrawal; changed: boolean }): ReactElement {
  const { formatInstant } = useClock();
  const { status, reference, endedAt, gross } = withdrawal;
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
        <Outcome {...outcomeOf(withdrawal)} />
      )}
      <PayoutFigures
        figures={withdrawal}
        to={withdrawal}
        netLabel={NET_LABELS[status]}
        changed={waiting && changed}
      >
        {status === 'sent' && endedAt && <StatementRow label="Sent on" value={formatInstant(endedAt)} />}
        {status === 'sent' && reference && <StatementRow copyable label="Reference" value={reference} />}
      </PayoutFigures>
      {status !== 'failed' && (
        <RepaymentTerms
          title="What you will repay"
          terms={{ ...withdrawal, principal: gross }}
          disbursedOn={withdrawal.disbursedOn}
        />
      )}
    </>
  );
}

function Decision({
  withdrawal: { id, net },
  onChanged,
}: {
  withdrawal: Withdrawal;
  onChanged: () => void;
}): ReactElement {
  const { money } = useMoney();
  const ask = useConfirm();
  const confirm = useSend(withdrawalRoutes.confirm);
  const decline = useSend(withdrawalRoutes.decline);
  async function accept(): Promise<void> {
    const outcome = await confirm.send({ params: { id }, body: { net } });
    if (!outcome.ok && isRefusal(outcome.failure, 'quote_changed')) onChanged();
  }
  async function turnDown(): Promise<void> {
    const message = 'No money will be sent, and you will owe nothing for it.';
    if (await ask({ title: 'Decline this withdrawal?', message, action: 'Yes, decline', danger: true }))
      await decline.send({ params: { id } });
  }
  const failure = decline.failure ?? confirm.failure;
  return (
    <Stack gap="sm">
      <Notice tone={isRefusal(failure, 'quote_changed') ? 'warning' : 'bad'} message={failure?.message} />
      <Button
        label={`Confirm and receive ${money(net)}`}
        needsConnection
        busy={confirm.busy}
        disabled={decline.busy}
        onPress={accept}
      />
      <Button
        small
        kind="text"
        tone="bad"
        label="Decline"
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
  const read = useReadWhilePending(withdrawalRoutes.get, { params }, ({ status }) => status === 'pending');
  const [changed, setChanged] = useState(false);
  const withdrawal = read.data;

  function footerOf(shown: Withdrawal): ReactElement | null {
    if (awaitsCustomer(shown)) return <Decision withdrawal={shown} onChanged={() => setChanged(true)} />;
    return shown.status === 'sent' ? (
      <Button label="View my loan" onPress={() => go.open('Account', { id: shown.accountId })} />
    ) : null;
  }
  return (
    <Page
      title="Withdrawal"
      subtitle={withdrawal && `Loan ${withdrawal.accountNo}`}
      reads={[read]}
      footer={withdrawal && footerOf(withdrawal)}
    >
      <Loaded read={read}>{(data) => <Details withdrawal={data} changed={changed} />}</Loaded>
    </Page>
  );
}
