import { memo, type ReactElement } from 'react';
import { type Control, type UseFormGetValues, type UseFormSetValue, useWatch } from 'react-hook-form';
import { addDays, type LoanType, PRODUCT_LABELS, PRODUCTS, rangeWords } from '@lending/core';
import { Button } from '@/components/base';
import {
  AmountField,
  ChoiceField,
  DateField,
  RateField,
  TextField,
  WholeNumberField,
} from '@/components/form';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';
import { type ApplicationValues, layoutOf, type TermsLayout } from '@/utils/typedTerms';
import { TypedPreview } from './TypedPreview';

export const PRODUCT_OPTIONS = PRODUCTS.map((value) => ({ value, label: PRODUCT_LABELS[value] }));
const PRICE_OPTIONS = [
  { value: 'rate', label: 'A rate' },
  { value: 'instalment', label: 'An instalment' },
];

interface FieldsProps {
  control: Control<ApplicationValues>;
  type: LoanType | null;
}

function allowed(range: string | undefined): string | undefined {
  return range && `This type allows ${range}`;
}

function AmountFields({ control, type, sale, byCashPrice }: FieldsProps & TermsLayout): ReactElement {
  const { amount } = useMoney();
  const range = type ? rangeWords(type.minPrincipal, type.maxPrincipal, amount) : undefined;
  if (!byCashPrice) {
    const meaning = sale ? 'The price that is bought on credit' : 'The amount borrowed';
    return (
      <AmountField
        key="principal"
        control={control}
        name="principal"
        label="Principal"
        hint={allowed(range) ?? meaning}
      />
    );
  }
  return (
    <>
      <TextField
        control={control}
        name="serialNumber"
        label="Serial number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <AmountField
        control={control}
        name="cashPrice"
        label="Cash price"
        hint={allowed(range && `${range}, after the deposit`)}
      />
      <AmountField
        control={control}
        name="deposit"
        label="Deposit (optional)"
        hint="It is taken when the goods are handed over"
      />
    </>
  );
}

function PriceField({ control, type, priceField }: FieldsProps & TermsLayout): ReactElement | null {
  if (priceField === null) return null;
  if (priceField === 'instalmentAmount')
    return <AmountField control={control} name={priceField} label="Each instalment" />;
  const range = type && rangeWords(type.minRatePct, type.maxRatePct, (rate) => `${rate}%`);
  return (
    <RateField
      key={priceField}
      control={control}
      name={priceField}
      label={priceField === 'termRatePct' ? 'Interest for the whole term' : 'Interest rate per month'}
      hint={type ? `Left empty, it is ${type[priceField]}%. This type allows ${range}` : undefined}
    />
  );
}

interface Props extends FieldsProps {
  setValue: UseFormSetValue<ApplicationValues>;
  getValues: UseFormGetValues<ApplicationValues>;
}

/** The first key in each field draws the form again, which these can sit out. */
export const TermFields = memo(function TermFields({
  control,
  type,
  setValue,
  getValues,
}: Props): ReactElement {
  const today = useToday();
  const [product, more, pricedBy] = useWatch({ control, name: ['product', 'more', 'pricedBy'] });
  const layout = layoutOf({ product, more, pricedBy }, type);
  const fields = { control, type, ...layout };

  function showMore(): void {
    if (!layout.byCashPrice) setValue('cashPrice', getValues('principal'), { shouldDirty: true });
    setValue('more', true, { shouldDirty: true });
  }

  return (
    <>
      {!type && (
        <ChoiceField
          control={control}
          name="product"
          label="Product"
          look="segments"
          options={PRODUCT_OPTIONS}
        />
      )}
      {layout.sale && <TextField control={control} name="itemDescription" label="Item description" />}
      {layout.sale && !layout.byCashPrice && (
        <Button
          small
          kind="text"
          icon="add"
          label="Add a deposit, serial number or set instalment"
          onPress={showMore}
        />
      )}
      <AmountFields {...fields} />
      {type ? (
        <WholeNumberField
          key="count"
          control={control}
          name="instalmentCount"
          label={`Number of ${type.frequency} payments`}
          hint={allowed(rangeWords(type.minInstalments, type.maxInstalments, String))}
        />
      ) : (
        <WholeNumberField key="months" control={control} name="termMonths" label="Term in months" />
      )}
      {(layout.byCashPrice || pricedBy === 'instalment') && (
        <ChoiceField
          control={control}
          name="pricedBy"
          label="Priced by"
          look="segments"
          options={PRICE_OPTIONS}
        />
      )}
      <PriceField {...fields} />
      {more && (
        <DateField
          control={control}
          name="firstDueOn"
          label="First due date (optional)"
          hint="Such as a payday. Later dates count from it"
          min={addDays(today, 1)}
        />
      )}
      <TypedPreview control={control} type={type} />
      {!more && (!layout.sale || type) && (
        <Button
          small
          kind="text"
          icon="calendar-outline"
          label="Choose the first due date"
          onPress={showMore}
        />
      )}
    </>
  );
});
