import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type Day, formatDay } from '@lending/core';
import { Icon, Text, Touchable } from '@/components/base';
import type { DayBoxProps } from './dayBoxProps';
import { fieldStyles } from './FieldCard';

/** The system pickers work in the phone's own zone; noon is the same day on either side of a clock change. */
function noonOf(day: Day | null | undefined): Date | undefined {
  return day ? moment(day, 'YYYY-MM-DD').hour(12).toDate() : undefined;
}

export function DayBox({ label, value, onChange, min, max, invalid, disabled }: DayBoxProps): ReactElement {
  const [open, setOpen] = useState(false);
  const pick = (date: Date): void => onChange(moment(date).format('YYYY-MM-DD'));
  const earliest = min ?? '1900-01-01';
  const picker = {
    mode: 'date' as const,
    value: noonOf(value || max) ?? new Date(),
    // The picker throws if its minimum is after its maximum.
    minimumDate: noonOf(max && max < earliest ? max : earliest),
    maximumDate: noonOf(max),
    onValueChange: (_: unknown, date: Date): void => pick(date),
  };

  function choose(): void {
    // The last field's keyboard would cover the wheel, or come back after the dialog.
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The wheel reports only changes, so the day it opens on has to be taken as chosen.
    if (!value) pick(picker.value);
    setOpen(!open);
  }

  const shown = value ? formatDay(value) : 'Choose a date';
  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={choose}
        style={[
          fieldStyles.box,
          styles.box,
          invalid && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        <Text tone={value ? undefined : 'neutral'}>{shown}</Text>
        <Icon name="calendar-outline" />
      </Touchable>
      {open && <DateTimePicker {...picker} display="spinner" themeVariant="light" />}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
