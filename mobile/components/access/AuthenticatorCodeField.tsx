import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/base';
import { type FieldProps, TextField } from '@/components/form';

type Props<V extends FieldValues> = Pick<FieldProps<V>, 'control' | 'name'> & { onSubmit?: () => void };

/** Takes the app's 6 digits, or on request a recovery code, which needs another keypad. */
export function AuthenticatorCodeField<V extends FieldValues>({
  onSubmit,
  ...field
}: Props<V>): ReactElement {
  const [recovering, setRecovering] = useState(false);
  return (
    <>
      <TextField
        {...field}
        label={recovering ? 'Recovery code' : 'Security code'}
        hint={
          recovering
            ? 'One of the codes that you printed. Each works once.'
            : 'The 6 digits in your authenticator app.'
        }
        inputMode={recovering ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        onSubmitEditing={onSubmit}
      />
      <Button
        kind="text"
        label={recovering ? 'Use the app instead' : 'Use a recovery code'}
        onPress={() => setRecovering(!recovering)}
      />
    </>
  );
}
