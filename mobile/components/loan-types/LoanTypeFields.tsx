import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import {
  FREQUENCIES,
  FREQUENCY_LABELS,
  INTEREST_METHODS,
  type InterestMethod,
  METHOD_LABELS,
  WEEKDAY_NAMES,
} from '@lending/core';
import { PRODUCT_OPTIONS } from '@/components/applications/TermFields';
import {
  AmountField,
  ChoiceField,
  RateField,
  SwitchRow,
  TextField,
  WholeNumberField,
} from '@/components/form';
import { useField } from '@/hooks/useField';
import { type LoanTypeValues, rateFieldIn } from '@/hooks/useLoanTypeForm';
import { useMe } from '@/hooks/useSession';

type Props = { control: Control<LoanTypeValues> };

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));
const METHOD_OPTIONS = INTEREST_METHODS.map((value) => ({ value, label: METHOD_LABELS[value] }));
const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label }));
const RATE_OPTIONS = [
  { value: 'monthlyRatePct', label: 'Each month' },
  { value: 'termRatePct', label: 'The whole term' },
];

const METHOD_HINTS: Record<InterestMethod, string> = {
  flat: 'Interest is on the whole amount, from start to end.',
  reducing_instalments: 'Interest is on what is still owed. Every instalment is the same.',
  reducing_principal: 'Interest is on what is still owed. Instalments get smaller.',
  interest_only: 'Each instalment pays interest, and the last also repays the loan.',
};

export function MainFields({ control }: Props): ReactElement {
  const [frequency, method, chosen] = useWatch({ control, name: ['frequency', 'method', 'rateField'] });
  const rateField = rateFieldIn({ method, rateField: chosen });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="Officers choose it by this, such as Market daily."
      />
      <ChoiceField
        control={control}
        name="product"
        label="Product"
        look="segments"
        options={PRODUCT_OPTIONS}
      />
      <ChoiceField
        control={control}
        name="frequency"
        label="Paid"
        look="segments"
        options={FREQUENCY_OPTIONS}
      />
      {frequency === 'daily' && (
        <ChoiceField
          multiple
          control={control}
          name="skipWeekdays"
          label="Days with no payment (optional)"
          options={WEEKDAY_OPTIONS}
        />
      )}
      <ChoiceField
        control={control}
        name="method"
        label="Interest"
        hint={METHOD_HINTS[method]}
        options={METHOD_OPTIONS}
      />
      {method === 'flat' && (
        <ChoiceField
          control={control}
          name="rateField"
          label="The rate is for"
          look="segments"
          options={RATE_OPTIONS}
        />
      )}
      <RateField
        key={rateField}
        control={control}
        name={rateField}
        label={rateField === 'termRatePct' ? 'Interest for the whole term' : 'Interest rate per month'}
      />
    </>
  );
}

export function ChargeFields({ control }: Props): ReactElement {
  const [product, method] = useWatch({ control, name: ['product', 'method'] });
  const { field: rebate } = useField({ control, name: 'rebate' });
  return (
    <>
      {product === 'cash_loan' && (
        <>
          <RateField
            control={control}
            name="fee.pct"
            label="Fee, as a share of the loan"
            hint="Fees are kept back from the payout."
          />
          <AmountField control={control} name="fee.flat" label="Fixed fee" />
        </>
      )}
      <AmountField
        control={control}
        name="roundTo"
        label="Round instalments up to"
        hint="Such as 500. The last takes what is left."
      />
      <RateField
        control={control}
        name="penalty.pct"
        label="Late penalty"
        hint="Of what is unpaid, once for each late instalment."
      />
      <WholeNumberField control={control} name="penalty.graceDays" label="Days of grace before a penalty" />
      <SwitchRow
        label="Paying off early saves interest"
        value={rebate.value ?? method !== 'flat'}
        onChange={rebate.onChange}
      />
    </>
  );
}

export function LimitFields({ control }: Props): ReactElement {
  const { savingsOn } = useMe().organization;
  return (
    <>
      <AmountField control={control} name="minPrincipal" label="Smallest amount" />
      <AmountField control={control} name="maxPrincipal" label="Largest amount" />
      <WholeNumberField
        control={control}
        name="minInstalments"
        label="Fewest payments"
        hint="Make both the same for a fixed term."
      />
      <WholeNumberField control={control} name="maxInstalments" label="Most payments" />
      <RateField
        control={control}
        name="minRatePct"
        label="Lowest rate"
        hint="With either rate set, an officer may choose the rate."
      />
      <RateField control={control} name="maxRatePct" label="Highest rate" />
      {savingsOn && (
        <RateField control={control} name="savingsMultiple" label="Most times a member's deposits" end="×" />
      )}
    </>
  );
}
