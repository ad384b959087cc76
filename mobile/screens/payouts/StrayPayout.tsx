import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { type Disbursement, payoutRoutes } from '@lending/core';
import { MoneyRow, Notice, Page, PagedList, Sheet, toast } from '@/components/base';
import { AmountField, ChoiceField, SaveButton, TextField } from '@/components/form';
import { CHANNEL_OPTIONS } from '@/components/payouts/channelOptions';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';

const OUTCOMES = [
  { value: 'repaid', label: 'It came back' },
  { value: 'lost', label: 'It is lost' },
];

function ClearSheet({
  loan: { applicationId, stray },
  onClose,
}: {
  loan: Disbursement;
  onClose: () => void;
}): ReactElement {
  const [id] = useAttemptId();
  const form = useRouteForm(payoutRoutes.clearStray, {
    params: { id: applicationId },
    defaults: { outcome: 'repaid', amount: Math.abs(stray), channel: 'mobile_money', note: '' },
    extra: { id },
    seen: { stray },
    onSaved: () => {
      toast.success('Recorded');
      onClose();
    },
  });
  const { control } = form;
  const lost = useWatch({ control, name: 'outcome' }) === 'lost';
  return (
    <Sheet
      title={stray > 0 ? 'Money to get back' : 'Money sent again'}
      unsaved={form.unsaved}
      busy={form.busy}
      onClose={onClose}
    >
      {stray > 0 && (
        <ChoiceField
          control={control}
          name="outcome"
          label="What became of it?"
          hint={lost ? 'It goes in the books as written off.' : undefined}
          look="segments"
          options={OUTCOMES}
        />
      )}
      <AmountField control={control} name="amount" label="Amount" />
      {!lost && (
        <ChoiceField
          control={control}
          name="channel"
          label="Paid by"
          look="segments"
          options={CHANNEL_OPTIONS}
        />
      )}
      <TextField control={control} name="note" label={lost ? 'Reason' : 'Reference or note'} />
      <SaveButton form={form} label="Record it" needsConnection />
    </Sheet>
  );
}

/** Money that a loan's payouts left between the lender and the client, on no account. */
export function StrayNotice({ loan }: { loan: Disbursement }): ReactElement {
  const { money } = useMoney();
  const [clearing, setClearing] = useState(false);
  const { stray, clientName } = loan;
  return (
    <>
      {stray !== 0 && (
        <Notice
          title={
            stray > 0
              ? `${clientName} owes ${money(stray)} back`
              : `${money(-stray)} is owed to ${clientName}`
          }
          message={
            stray > 0
              ? 'It went out beside the loan, and is on no account. The figure includes any transfer charge.'
              : 'It is part of the loan, but the provider took it back or a top-up kept back too much.'
          }
          action={{
            label: stray > 0 ? 'Record what became of it' : 'Record that it was sent again',
            onPress: () => setClearing(true),
          }}
        />
      )}
      {clearing && <ClearSheet loan={loan} onClose={() => setClearing(false)} />}
    </>
  );
}

export function StrayPayoutsScreen(): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const strays = useList(payoutRoutes.strays, { query: {} });
  return (
    <Page title="Payouts to put right" reads={[strays]} scroll={false}>
      <PagedList
        joined
        list={strays}
        empty={{
          icon: 'checkmark-circle',
          title: 'Nothing to put right',
          message:
            'A loan that was paid twice, or taken back by the provider, stays here until the money has moved.',
        }}
        renderItem={({ id, clientName, stray }) => (
          <MoneyRow
            icon="swap-horizontal"
            title={clientName}
            note={stray > 0 ? 'To get back' : 'To send again'}
            amount={amount(Math.abs(stray))}
            amountTone={stray > 0 ? 'accent' : 'bad'}
            onPress={() => go.open('Disburse', { applicationId: id })}
          />
        )}
      />
    </Page>
  );
}
