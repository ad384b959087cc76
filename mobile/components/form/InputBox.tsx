import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '@/components/base';
import { InSheetContext } from '@/components/base/inSheet';
import { colors, space, typography } from '@/theme';
import { FieldCard, fieldStyles } from './FieldCard';
import { SheetInput } from './SheetInput';

export interface InputBoxProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** A unit or a button inside the end of the box. */
  end?: ReactNode;
  /** Under the box, in the same card. */
  below?: ReactNode;
  inputRef?: (input: unknown) => void;
}

export function InputBox({
  label,
  hint,
  error,
  disabled,
  end,
  below,
  inputRef,
  style,
  ...input
}: InputBoxProps): ReactElement {
  const Control = useContext(InSheetContext) ? SheetInput : TextInput;
  const [endWidth, setEndWidth] = useState(0);
  return (
    <FieldCard label={label} hint={hint} error={error}>
      <View style={styles.frame}>
        <Control
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          placeholderTextColor={colors.textThird}
          {...input}
          style={[
            typography.body,
            fieldStyles.box,
            input.multiline && styles.multiline,
            Boolean(error) && fieldStyles.invalid,
            disabled && fieldStyles.disabled,
            { paddingRight: endWidth + space.md },
            style,
          ]}
        />
        {end ? (
          <View style={styles.end} onLayout={({ nativeEvent }) => setEndWidth(nativeEvent.layout.width)}>
            {typeof end === 'string' ? (
              <Text variant="label" style={styles.unit}>
                {end}
              </Text>
            ) : (
              end
            )}
          </View>
        ) : null}
      </View>
      {below}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
  end: { position: 'absolute', right: 0 },
  unit: { paddingRight: space.md },
});
