import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import { type FieldValues } from 'react-hook-form';
import { parseAmount, type Parsed } from '@lending/core';
import { useField } from '@/hooks/useField';
import { useMoney } from '@/hooks/useSession';
import { parseRate, parseWholeNumber } from '@/utils/typedNumbers';
import type { FieldProps } from './FieldCard';
import { InputBox, type InputBoxProps } from './InputBox';

type Props<V extends FieldValues> = FieldProps<V> & Omit<InputBoxProps, 'error' | 'value' | 'onChangeText'>;

interface Notation {
  parse: (text: string) => Parsed<number>;
  format: (value: number) => string;
}

/** The form holds the number: null while the box is empty, and NaN, which no schema accepts, while it is unreadable. */
function ParsedField<V extends FieldValues>({
  control,
  name,
  parse,
  format,
  ...box
}: Props<V> & Notation): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useField({ control, name });
  const [typed, setTyped] = useState('');

  function read(text: string): number | null {
    if (text.trim() === '') return null;
    const parsed = parse(text);
    return parsed.ok ? parsed.value : NaN;
  }

  const held: number | null = value ?? null;
  const formatted = held === null || Number.isNaN(held) ? '' : format(held);
  // What was typed stays, unless the screen has set another value.
  const text = Object.is(read(typed), held) ? typed : formatted;
  const parsed = parse(text);
  const error =
    fieldState.error && (Number.isNaN(held) && !parsed.ok ? parsed.message : fieldState.error.message);

  function change(next: string): void {
    setTyped(next);
    onChange(read(next));
  }

  function leave(): void {
    if (formatted) setTyped(formatted);
    onBlur();
  }

  return (
    <InputBox
      inputRef={ref}
      value={text}
      onChangeText={change}
      onBlur={leave}
      error={error}
      autoComplete="off"
      {...box}
    />
  );
}

/** An iPhone's decimal pad has only its region's decimal mark, and amounts are written with a point. */
function amountKeypad(): TextInputProps {
  const lacksPoint = Platform.OS === 'ios' && !(0.5).toLocaleString().includes('.');
  return lacksPoint ? { keyboardType: 'numbers-and-punctuation' } : { inputMode: 'decimal' };
}

/** Typed in major units, held in minor units. */
export function AmountField<V extends FieldValues>(props: Props<V>): ReactElement {
  const { currency, amount } = useMoney();
  const [keypad] = useState(amountKeypad);
  return (
    <ParsedField
      {...keypad}
      end={currency}
      style={styles.amount}
      parse={(text) => parseAmount(text, currency)}
      format={amount}
      {...props}
    />
  );
}

export function WholeNumberField<V extends FieldValues>(props: Props<V>): ReactElement {
  return <ParsedField inputMode="numeric" parse={parseWholeNumber} format={String} {...props} />;
}

export function RateField<V extends FieldValues>(props: Props<V>): ReactElement {
  return <ParsedField inputMode="decimal" end="%" parse={parseRate} format={String} {...props} />;
}

const styles = StyleSheet.create({ amount: { fontSize: 20, fontWeight: '700' } });
