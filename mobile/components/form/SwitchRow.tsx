import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native-paper';
import { Stack, Text, Touchable } from '@/components/base';
import { useField } from '@/hooks/useField';
import { space } from '@/theme';
import { FieldCard, type FieldProps } from './FieldCard';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange: (on: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the control, because the switch alone is too small for a thumb. */
export function SwitchRow({ label, hint, error, value, onChange, disabled }: Props): ReactElement {
  return (
    <FieldCard error={error}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Stack gap="xs" style={styles.words}>
          <Text variant="strong">{label}</Text>
          {hint !== undefined && <Text variant="caption">{hint}</Text>}
        </Stack>
        <View aria-hidden style={styles.picture} {...INERT}>
          <Switch value={value} disabled={disabled} />
        </View>
      </Touchable>
    </FieldCard>
  );
}

export function SwitchField<V extends FieldValues>({ control, name, ...row }: FieldProps<V>): ReactElement {
  const { field, fieldState } = useField({ control, name });
  return (
    <SwitchRow
      {...row}
      value={Boolean(field.value)}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** Keeps a browser's keyboard off the switch's own hidden checkbox. */
const INERT = Platform.OS === 'web' ? { inert: true } : {};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
