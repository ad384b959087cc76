import type { ReactElement } from 'react';
import xor from 'lodash/xor';
import { type FieldValues } from 'react-hook-form';
import type { Option } from '@/components/base';
import { useField } from '@/hooks/useField';
import { Choices } from './Choices';
import { FieldCard, type FieldProps } from './FieldCard';

interface Props<V extends FieldValues> extends FieldProps<V> {
  options: readonly Option<unknown>[];
  look?: 'segments' | 'chips';
  /** The form holds an array. */
  multiple?: boolean;
}

export function ChoiceField<V extends FieldValues>({
  control,
  name,
  hint,
  ...choices
}: Props<V>): ReactElement {
  const { field, fieldState } = useField({ control, name });
  const chosen: unknown[] = choices.multiple ? (field.value ?? []) : [field.value];
  return (
    <FieldCard label={choices.label} hint={hint} error={fieldState.error?.message}>
      <Choices
        {...choices}
        chosen={chosen}
        onPress={(value) => field.onChange(choices.multiple ? xor(chosen, [value]) : value)}
      />
    </FieldCard>
  );
}
