import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { type Day, isBackDated, type paymentRoutes } from '@lending/core';
import { ChoiceField, DateField, TextField } from '@/components/form';
import { useToday } from '@/hooks/useClock';
import type { BodyOf } from '@/hooks/useRouteForm';
import { CHANNEL_OPTIONS } from './paymentLook';

const REFERENCE_HINTS = {
  cash: 'Optional. The number in your receipt book',
  bank: 'From the bank slip',
  mobile_money: 'The transaction ID in the message',
};

interface Props {
  control: Control<BodyOf<typeof paymentRoutes.record>>;
  earliest: Day | undefined;
}

export function HowPaidFields({ control, earliest }: Props): ReactElement {
  const today = useToday();
  const [channel, paidOn] = useWatch({ control, name: ['channel', 'paidOn'] });
  return (
    <>
      <ChoiceField
        control={control}
        name="channel"
        label="Paid by"
        look="segments"
        options={CHANNEL_OPTIONS}
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        hint={REFERENCE_HINTS[channel]}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        control={control}
        name="paidOn"
        label="Date paid"
        min={earliest}
        max={today}
        hint={paidOn && isBackDated(paidOn, today) ? 'This will be marked as back-dated' : undefined}
      />
    </>
  );
}
