import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { setStringAsync } from 'expo-clipboard';
import { colors, space, type Tone } from '@/theme';
import { Badge } from './Badge';
import { rowDivider } from './Card';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { toast } from './toast';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Text, or something like a badge. A missing value shows a dash. */
  value: ReactNode;
  note?: string;
  icon?: IconName;
  tone?: Tone;
  /** The bottom line, drawn large. */
  total?: boolean;
  dense?: boolean;
  copyable?: boolean;
  /** Marks a figure that differs from the one last shown. */
  changed?: boolean;
  onPress?: () => void;
}

/** A label and its value, for `<Card rows>`. */
export function StatementRow({
  label,
  value,
  note,
  icon,
  tone,
  total,
  dense,
  copyable,
  changed,
  onPress,
}: Props): ReactElement {
  // The value drops to its own line before the label would be broken inside a word.
  const flexBasis = (icon ? 64 : 104) * useWindowDimensions().fontScale;
  const shown = value === '' ? '–' : (value ?? '–');
  const content = (
    <>
      {icon && (
        <View style={styles.disc}>
          <Disc icon={icon} tone={tone} size={32} />
        </View>
      )}
      <View style={styles.pair}>
        <View style={[styles.label, { flexBasis }]}>
          <Text variant={total ? 'strong' : 'body'} tone={total ? undefined : 'neutral'}>
            {label}
          </Text>
          {note !== undefined && <Text variant="meta">{note}</Text>}
          {changed && <Badge label="Changed" tone="warning" icon="swap-vertical" />}
        </View>
        {typeof shown === 'object' ? (
          <View style={styles.value}>{shown}</View>
        ) : (
          <Text
            variant={total ? 'title' : 'strong'}
            tone={changed ? 'warning' : tone}
            maxFontSizeMultiplier={total ? 1.5 : undefined}
            style={[styles.value, styles.figure]}
          >
            {shown}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" color={colors.textThird} />}
    </>
  );
  const style = [styles.body, dense && styles.dense];
  if (!onPress && !copyable) return <View style={[style, rowDivider]}>{content}</View>;
  return (
    <View style={[styles.row, rowDivider]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[style, styles.fill]}>
          {content}
        </Touchable>
      ) : (
        <View style={[style, styles.fill]}>{content}</View>
      )}
      {copyable && typeof value === 'string' && value !== '' && (
        <IconButton
          icon="copy-outline"
          size={20}
          label={`Copy ${label}`}
          onPress={async () => (await setStringAsync(value)) && toast.success('Copied')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  body: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.md },
  dense: { paddingVertical: space.sm },
  disc: { marginRight: space.sm, marginVertical: -space.xs },
  pair: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: 2,
  },
  label: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { maxWidth: '100%' },
  figure: { fontVariant: ['tabular-nums'] },
});
