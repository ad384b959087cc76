import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space, type Tone } from '@/theme';
import { Badge } from './Badge';
import type { BadgeProps } from './Badge';
import { cardSurface, rowDivider } from './Card';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  note?: string | null;
  /** A quieter last line, such as "Cash • 6 Jan 2027". */
  meta?: string | null;
  /** Without one, the disc shows the title's initials. */
  icon?: IconName;
  discTone?: Tone | 'dark';
  amount?: string;
  amountTone?: Tone;
  /** Small words under the amount. */
  amountNote?: string;
  badge?: BadgeProps | null | false;
  onPress?: () => void;
  /** Buttons at the end, beside the row's own button and not inside it. */
  actions?: ReactNode;
}

const LONG_TITLE = 24;

function RowBody({ chevron, ...row }: RowProps & { chevron?: boolean }): ReactElement {
  // The amount drops to its own line before it would squeeze the name away.
  const { fontScale } = useWindowDimensions();
  const lead = [styles.lead, { flexBasis: (row.title.length > LONG_TITLE ? 180 : 96) * fontScale }];
  const note = row.note ? (
    <Text variant="caption" numberOfLines={3} style={row.amountNote ? lead : undefined}>
      {row.note}
    </Text>
  ) : null;
  const content = (
    <>
      <Disc icon={row.icon} name={row.title} tone={row.discTone} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={lead}>
            {row.title}
          </Text>
          {row.amount !== undefined && (
            <Text variant="strong" tone={row.amountTone} style={styles.amount}>
              {row.amount}
            </Text>
          )}
        </View>
        {row.amountNote ? (
          <View style={[styles.line, styles.notes]}>
            {note}
            <Text variant="meta" style={styles.amount}>
              {row.amountNote}
            </Text>
          </View>
        ) : (
          note
        )}
        {row.meta ? <Text variant="meta">{row.meta}</Text> : null}
        {row.badge ? (
          <View style={styles.badge}>
            <Badge {...row.badge} />
          </View>
        ) : null}
      </View>
      {chevron && <Icon name="chevron-forward" color={colors.textThird} />}
    </>
  );
  return (
    <>
      {row.onPress ? (
        <Touchable onPress={() => row.onPress?.()} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {row.actions ? <View style={styles.actions}>{row.actions}</View> : null}
    </>
  );
}

/** A line in `<Card rows>` or `<PagedList joined>` that ends in a coloured amount. */
export function MoneyRow(row: RowProps): ReactElement {
  return (
    <View style={[styles.row, rowDivider]}>
      <RowBody discTone="dark" {...row} />
    </View>
  );
}

/** A record as a card of its own. */
export function EntryCard(row: RowProps): ReactElement {
  return (
    <View style={[styles.row, cardSurface, styles.card, Boolean(row.actions) && styles.withActions]}>
      <RowBody amountTone="accent" chevron={row.onPress && !row.actions && !row.amount} {...row} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { paddingHorizontal: space.lg },
  withActions: { paddingRight: space.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  actions: { marginLeft: space.xs, paddingVertical: space.xs },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  // Wrapping upwards keeps the amount's note under the amount.
  notes: { flexWrap: 'wrap-reverse', alignItems: 'flex-end' },
  lead: { flexGrow: 1, flexShrink: 1 },
  amount: { maxWidth: '100%', marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  badge: { marginTop: 2 },
});
