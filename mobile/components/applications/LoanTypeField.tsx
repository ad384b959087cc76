import type { ReactElement } from 'react';
import type { Control, UseFormSetValue } from 'react-hook-form';
import { type LoanType } from '@lending/core';
import { Choices, FieldCard } from '@/components/form';
import { typeInWords } from '@/components/loan-types/typeInWords';
import { useField } from '@/hooks/useField';
import { useMoney } from '@/hooks/useSession';
import type { ApplicationValues } from '@/utils/typedTerms';

interface Props {
  control: Control<ApplicationValues>;
  setValue: UseFormSetValue<ApplicationValues>;
  types: LoanType[];
  type: LoanType | null;
}

const TYPED = { shouldDirty: true };

/** Draws nothing for a lender with no types. */
export function LoanTypeField({ control, setValue, types, type }: Props): ReactElement | null {
  const { amount } = useMoney();
  const { field, fieldState } = useField({ control, name: 'loanTypeId' });
  const offered = types.filter(({ id, active }) => active || id === type?.id);
  if (offered.length === 0) return null;

  function choose(id: string | null): void {
    if (id === (type?.id ?? null)) return;
    const chosen = offered.find((each) => each.id === id);
    field.onChange(id);
    setValue('monthlyRatePct', null, TYPED);
    setValue('termRatePct', null, TYPED);
    setValue('pricedBy', 'rate', TYPED);
    if (!chosen) return;
    setValue('product', chosen.product, TYPED);
    if (chosen.minInstalments && chosen.minInstalments === chosen.maxInstalments)
      setValue('instalmentCount', chosen.minInstalments, TYPED);
  }

  const options = offered.map(({ id, name, active }) => ({
    value: id,
    label: active ? name : `${name} (retired)`,
  }));
  return (
    <FieldCard
      label="Loan type"
      hint={type ? typeInWords(type, amount) : 'Monthly, with flat interest'}
      error={fieldState.error?.message}
    >
      <Choices
        label="Loan type"
        options={[...options, { value: null, label: 'No type' }]}
        chosen={[type?.id ?? null]}
        onPress={choose}
      />
    </FieldCard>
  );
}
