import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, PasswordField } from '@/components/form';

export function NewPasswordField<V extends FieldValues>({
  onSubmit,
  ...field
}: Pick<FieldProps<V>, 'control' | 'name'> & { onSubmit: () => void }): ReactElement {
  return (
    <PasswordField
      {...field}
      label="New password"
      hint="At least 8 characters. Three words are easy to remember and hard to guess."
      autoComplete="new-password"
      onSubmitEditing={onSubmit}
    />
  );
}
