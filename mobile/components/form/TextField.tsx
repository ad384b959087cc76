import { type ReactElement, useState } from 'react';
import { type FieldValues } from 'react-hook-form';
import { IconButton } from '@/components/base';
import { useField } from '@/hooks/useField';
import type { FieldProps } from './FieldCard';
import { InputBox, type InputBoxProps } from './InputBox';

type Props<V extends FieldValues> = FieldProps<V> & Omit<InputBoxProps, 'error' | 'value'>;

export function TextField<V extends FieldValues>({
  control,
  name,
  onChangeText,
  ...box
}: Props<V>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useField({ control, name });
  function change(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }
  return (
    <InputBox
      inputRef={ref}
      value={value ?? ''}
      onChangeText={change}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...box}
    />
  );
}

export function PhoneField<V extends FieldValues>(props: Props<V>): ReactElement {
  return <TextField inputMode="tel" autoComplete="off" {...props} />;
}

export function PasswordField<V extends FieldValues>(props: Props<V>): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      end={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
