import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Day } from '@lending/core';
import { DayBox } from './DayBox';
import { FieldCard, type FieldProps } from './FieldCard';

export function DateField<V extends FieldValues>({
  control,
  name,
  hint,
  ...box
}: FieldProps<V> & { min?: Day; max?: Day }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldCard label={box.label} hint={hint} error={fieldState.error?.message}>
      <DayBox {...box} value={field.value} onChange={field.onChange} invalid={fieldState.invalid} />
    </FieldCard>
  );
}
