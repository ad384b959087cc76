import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { awaitsApproval, MANAGERS, type Payout, potWithdrawalRoutes } from '@lending/core';
import { Button, Loaded, Notice, Page, Stack, StatementRow } from '@/components/base';
import { StaffField } from '@/components/cash/StaffField';
import { AmountField, Choices, FieldCard, ReasonSheet, SaveButton, TextField } from '@/components/form';
import { Outcome } from '@/components/payouts/Outcome';
import { PayoutFigures } from '@/components/payouts/PayoutFigures';
import { WAY_HINTS, WAYS } from '@/components/payouts/ways';
import { potOutcomeOf, sourceOf } from '@/components/payouts/withdrawalWords';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import type { Way } from '@/hooks/usePayoutForm';
import type { Reading } from '@/hooks/useRead';
import { useReadWhilePending } from '@/hooks/useReadWhilePending';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useHasRole, useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { isRefusal } from '@/services/failure';
import { PayoutProblem } from '../payouts/PayoutProblem';

const TITLE = 'Withdrawal';

function Figures({ payout, changed }: { payout: Payout; changed?: boolean }): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const { formatInstant } = useClock();
  const { status, reference, approvedByName, handedOverByName } = payout;
  return (
    <PayoutFigures
      figures={payout}
      to={payout}
      grossLabel={sourceOf(organization, payout)}
      netLabel={{ pending: 'Member receives', sent: 'Member received', failed: 'Was to be paid' }[status]}
      changed={changed}
    >
      <StatementRow
        label="Member"
        value={payout.clientName}
        onPress={() => go.backTo('Client', { id: payout.clientId })}
      />
      <StatementRow
        label="Asked by"
        note={formatInstant(payout.createdAt)}
        value={payout.createdByName ?? 'The member'}
      />
      {approvedByName && <StatementRow label="Approved by" value={approvedByName} />}
      {handedOverByName && <StatementRow label="Handed over by" value={handedOverByName} />}
      {reference && <StatementRow copyable label="Reference" value={reference} />}
    </PayoutFigures>
  );
}

function Decline({ id, label }: { id: string; label: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button small kind="text" tone="bad" label={label} needsConnection onPress={() => setAsking(true)} />
      {asking && (
        <ReasonSheet
          danger
          route={potWithdrawalRoutes.decline}
          options={{ params: { id } }}
          title="Decline withdrawal"
          message="The money is free again, and the member gets an SMS."
          action="Decline it"
          done="Withdrawal declined"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Approval({ payout, read }: { payout: Payout; read: Reading<Payout> }): ReactElement {
  const me = useMe();
  const { money } = useMoney();
  const { id, channel, source } = payout;
  const [chosen, choose] = useState<Way>('staff');
  const way = channel === 'cash' ? 'cash' : source === 'outside' ? 'outside' : chosen;
  const form = useRouteForm(potWithdrawalRoutes.approve, {
    params: { id },
    defaults: { handedOverBy: me.id, reference: '', net: payout.net },
    extra: (values) => ({
      net: way === 'outside' ? values.net : payout.net,
      reference: way === 'outside' ? values.reference : undefined,
      confirmBy: way === 'customer' ? way : ('staff' as const),
    }),
    askBeforeLeaving: false,
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'net' });
  const net = way === 'outside' && typed > 0 && typed <= payout.gross ? typed : payout.net;
  const labels = {
    cash: `Pay out ${money(net)}`,
    staff: `Send ${money(net)}`,
    customer: 'Ask the member to confirm',
    outside: 'Record transfer',
  };
  const footer = (
    <Stack gap="sm">
      <SaveButton form={form} label={labels[way]} needsConnection />
      <Decline id={id} label="Decline" />
    </Stack>
  );
  return (
    <Page title={TITLE} subtitle="Waiting for approval" reads={[read]} footer={footer}>
      {payout.leaving && <Notice message="Paying this ends the membership." />}
      <Figures
        payout={{ ...payout, net, charge: payout.gross - net }}
        changed={isRefusal(form.failure, 'quote_changed')}
      />
      {way === 'cash' && (
        <StaffField
          control={control}
          name="handedOverBy"
          label="Handed over by"
          hint="It comes off their cash count"
        />
      )}
      {source === 'gateway' && (
        <FieldCard label="When" hint={WAY_HINTS[way]}>
          <Choices label="When" options={WAYS} chosen={[way]} disabled={form.busy} onPress={choose} />
        </FieldCard>
      )}
      {way === 'outside' && (
        <>
          <TextField
            control={control}
            name="reference"
            label="Reference"
            hint="Make the transfer first, then copy it from the slip or message"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <AmountField control={control} name="net" label="Amount that reached them" />
        </>
      )}
    </Page>
  );
}

export function PotWithdrawalScreen({ route: { params } }: ScreenProps<'PotWithdrawal'>): ReactElement {
  const me = useMe();
  const manager = useHasRole(MANAGERS);
  const read = useReadWhilePending(
    potWithdrawalRoutes.get,
    { params },
    ({ status, confirmedAt }) => status === 'pending' && confirmedAt !== null,
  );
  const payout = read.data;
  const own = payout?.createdBy === me.id;
  if (payout && awaitsApproval(payout) && manager && !own) return <Approval payout={payout} read={read} />;
  const unsent = payout?.status === 'pending' && !payout.confirmedAt;
  return (
    <Page
      title={TITLE}
      reads={[read]}
      footer={unsent && (manager || own) && <Decline id={params.id} label="Cancel this request" />}
    >
      <Loaded read={read}>
        {(loaded) => (
          <>
            {manager && loaded.problem && <PayoutProblem payout={loaded} />}
            <Outcome {...potOutcomeOf(loaded)} />
            <Figures payout={loaded} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
