import type { ReactElement } from 'react';
import { type FieldValues } from 'react-hook-form';
import type { Day } from '@lending/core';
import { useField } from '@/hooks/useField';
import { DayBox } from './DayBox';
import { FieldCard, type FieldProps } from './FieldCard';

export function DateField<V extends FieldValues>({
  control,
  name,
  hint,
  ...box
}: FieldProps<V> & { min?: Day; max?: Day }): ReactElement {
  const { field, fieldState } = useField({ control, name });
  return (
    <FieldCard label={box.label} hint={hint} error={fieldState.error?.message}>
      <DayBox {...box} value={field.value} onChange={field.onChange} invalid={fieldState.invalid} />
    </FieldCard>
  );
}
