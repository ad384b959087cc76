import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { addMonths, monthOf } from '@lending/core';
import { space } from '@/theme';
import { cardSurface } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** As `YYYY-MM`, like `latest`. */
  month: string;
  latest?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, latest, onChange }: Props): ReactElement {
  const step = (months: number): void => onChange(monthOf(addMonths(`${month}-01`, months)));
  return (
    <View style={[cardSurface, styles.stepper]}>
      <IconButton icon="chevron-back" label="Previous month" onPress={() => step(-1)} />
      <Text variant="strong" center aria-live="polite" style={styles.month}>
        {moment.utc(month, 'YYYY-MM').format('MMMM YYYY')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={latest !== undefined && month >= latest}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  month: { flex: 1, fontSize: 18 },
});
