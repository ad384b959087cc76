import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '@/components/base';
import { Icon, Text, Touchable } from '@/components/base';
import { colors, corners, space } from '@/theme';

interface ChoicesProps<T> {
  label: string;
  options: readonly Option<T>[];
  chosen: readonly T[];
  onPress: (value: T) => void;
  /** Segments share one track; chips wrap. */
  look?: 'segments' | 'chips';
  multiple?: boolean;
  disabled?: boolean;
}

export function Choices<T>({
  label,
  options,
  chosen,
  onPress,
  look = 'chips',
  multiple,
  disabled,
}: ChoicesProps<T>): ReactElement {
  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={look === 'chips' ? styles.chips : styles.track}
    >
      {options.map((option) => {
        const on = chosen.includes(option.value);
        return (
          <Touchable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={on}
            aria-label={option.label}
            disabled={disabled}
            onPress={() => onPress(option.value)}
            style={[
              styles.choice,
              look === 'chips' ? styles.chip : styles.segment,
              on && (disabled ? styles.fixed : styles.on),
            ]}
          >
            {multiple && (
              <Icon
                name={on ? 'checkbox' : 'square-outline'}
                size={18}
                color={on ? colors.onFill : colors.textThird}
              />
            )}
            <Text variant="label" center style={[styles.label, on && styles.labelOn]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: corners.field,
    backgroundColor: colors.inset,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: corners.field,
  },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  segment: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.xs },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
  fixed: { backgroundColor: colors.textThird, borderColor: colors.textThird },
  label: { flexShrink: 1 },
  labelOn: { color: colors.onFill },
});
