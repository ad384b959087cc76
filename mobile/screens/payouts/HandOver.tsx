import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { payoutRoutes } from '@lending/core';
import { Card, Notice, StatementRow } from '@/components/base';
import { StaffField } from '@/components/cash/StaffField';
import { ChoiceField, DateField, SaveButton, TextField } from '@/components/form';
import { CHANNEL_OPTIONS } from '@/components/payouts/channelOptions';
import { RepaymentTerms } from '@/components/payouts/RepaymentTerms';
import { useToday } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { repaymentsRunFrom, startDayOf } from '@/hooks/usePayoutForm';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMe, useMoney } from '@/hooks/useSession';
import { DisbursePage, type DisburseProps } from './DisbursePage';

export function HandOver({ loan, read }: DisburseProps): ReactElement {
  const { money } = useMoney();
  const today = useToday();
  const confirm = useConfirm();
  const [id] = useAttemptId();
  const { deposit, principal } = loan;
  const form = useRouteForm(payoutRoutes.disburse, {
    params: { id: loan.applicationId },
    defaults: { disbursedOn: today, depositChannel: 'cash', depositReference: '', handedOverBy: useMe().id },
    extra: ({ depositChannel }) => ({
      id,
      seen: { revision: loan.revision },
      ...(depositChannel === 'cash' ? { depositReference: null } : { handedOverBy: undefined }),
    }),
    check: ({ depositChannel, depositReference }) =>
      depositChannel === 'cash' || depositReference?.trim()
        ? undefined
        : { depositReference: 'Enter the reference from the slip or message' },
    async deliver(body, plain) {
      const taken = deposit > 0 ? `They get a receipt for the deposit of ${money(deposit)}. ` : '';
      const question = {
        title: `Does ${loan.clientName} have the goods?`,
        message: taken + repaymentsRunFrom(body.disbursedOn ?? today, today),
        action: 'Yes, start the account',
      };
      return (await confirm(question)) ? plain(body) : null;
    },
  });
  const { control } = form;
  const [day, channel] = useWatch({ control, name: ['disbursedOn', 'depositChannel'] });
  return (
    <DisbursePage
      loan={loan}
      read={read}
      footer={<SaveButton form={form} label="Hand over goods" needsConnection />}
    >
      {deposit === 0 && <Notice tone="accent" message="No money is sent for a credit sale." />}
      <Card rows>
        <StatementRow label="Item" value={loan.itemDescription} />
        {loan.serialNumber !== null && <StatementRow label="Serial number" value={loan.serialNumber} />}
        <StatementRow total={deposit === 0} label="Cash price" value={money(principal + deposit)} />
        {deposit > 0 && <StatementRow total label="Deposit to take" tone="accent" value={money(deposit)} />}
      </Card>
      {deposit > 0 && (
        <>
          <ChoiceField
            control={control}
            name="depositChannel"
            label="Deposit paid by"
            look="segments"
            options={CHANNEL_OPTIONS}
          />
          {channel === 'cash' ? (
            <StaffField
              control={control}
              name="handedOverBy"
              label="Taken by"
              hint="It goes on their cash count"
            />
          ) : (
            <TextField
              control={control}
              name="depositReference"
              label="Reference"
              hint="From the slip or message"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </>
      )}
      <DateField
        control={control}
        name="disbursedOn"
        label="Handed over on"
        min={loan.appliedOn}
        max={today}
      />
      <RepaymentTerms title="What they will repay" terms={loan} disbursedOn={startDayOf(loan, day, today)} />
    </DisbursePage>
  );
}
