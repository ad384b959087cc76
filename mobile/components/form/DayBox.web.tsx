import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@lending/core';
import { Text } from '@/components/base';
import { colors, sizes, space, typography } from '@/theme';
import type { DayBoxProps } from './dayBoxProps';
import { fieldStyles } from './FieldCard';

/** A browser may write the month first, so the day is shown in words except while it is being typed. */
export function DayBox({
  label,
  value,
  onChange,
  min,
  max = '9999-12-31',
  invalid,
  disabled,
}: DayBoxProps): ReactElement {
  const [typing, setTyping] = useState(false);
  const style = {
    ...typography.body,
    ...fieldStyles.box,
    ...(invalid && fieldStyles.invalid),
    ...(disabled && fieldStyles.disabled),
  };
  return (
    <View>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max}
        disabled={disabled}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        onChange={({ target }) => onChange(target.value || null)}
        style={{ ...style, borderStyle: 'solid', boxSizing: 'border-box', width: '100%' }}
      />
      {typing ? null : (
        <View aria-hidden style={[styles.words, { backgroundColor: disabled ? colors.inset : colors.card }]}>
          <Text style={!value && styles.prompt}>{value ? formatDay(value) : 'Choose a date'}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { color: colors.textThird },
  words: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.md,
    right: sizes.touch,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
