import type { ReactElement } from 'react';
import { typography } from '@/theme';
import type { DayBoxProps } from './dayBoxProps';
import { fieldStyles } from './FieldCard';

export function DayBox({
  label,
  value,
  onChange,
  min,
  max = '9999-12-31',
  invalid,
  disabled,
}: DayBoxProps): ReactElement {
  const style = {
    ...typography.body,
    ...fieldStyles.box,
    ...(invalid && fieldStyles.invalid),
    ...(disabled && fieldStyles.disabled),
  };
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      min={min}
      max={max}
      disabled={disabled}
      onChange={({ target }) => onChange(target.value || null)}
      style={{
        ...style,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        fontFamily: 'system-ui, sans-serif',
      }}
    />
  );
}
