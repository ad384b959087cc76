import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { groupThousands } from '@lending/core';
import type { Listed } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';
import { type TableState, useTable } from '@/hooks/useTable';
import { colors, space } from '@/theme';
import { cellText, type Column, isFigure, type TableShape } from '@/utils/table';
import { Button } from './Button';
import { cardSurface } from './Card';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

function placeWords({ rows, from, count, progress }: TableState<unknown>): string {
  if (progress !== undefined) return `Reading the whole list: ${groupThousands(progress)} rows so far`;
  if (rows.length === 0) return '';
  return `Rows ${from + 1} to ${from + rows.length}${count === undefined ? '' : ` of ${groupThousands(count)}`}`;
}

function Toolbar({ table }: { table: TableState<unknown> }): ReactElement {
  const { previous, next, progress } = table;
  const reading = progress !== undefined;
  return (
    <View style={styles.toolbar}>
      <Text variant="label" aria-live="polite" style={styles.place}>
        {placeWords(table)}
      </Text>
      <Button small kind="text" label="Previous" disabled={!previous} onPress={() => previous?.()} />
      <Button small kind="text" label="Next" disabled={!next} onPress={() => next?.()} />
      <Button
        small
        kind="text"
        icon="download-outline"
        label="Export"
        disabled={reading}
        onPress={table.download}
      />
      <Button small kind="text" icon="print-outline" label="Print" disabled={reading} onPress={table.print} />
    </View>
  );
}

function Heading<T>({ column, table }: { column: Column<T>; table: TableState<T> }): ReactElement {
  const direction = table.sort?.title === column.title ? table.sort.direction : undefined;
  const order = direction && { 'aria-sort': direction === 'asc' ? 'ascending' : 'descending' };
  return (
    <View role="columnheader" {...order} style={{ flex: column.width ?? 1 }}>
      <Pressable
        role="button"
        onPress={() => table.sortBy(column.title)}
        style={[styles.cell, isFigure(column) && styles.figure]}
      >
        <Text variant="label" tone={direction && 'accent'} numberOfLines={1}>
          {column.title}
        </Text>
        {direction && <Icon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />}
      </Pressable>
    </View>
  );
}

function TableRow<T>({ item, columns, onOpen }: TableShape<T> & { item: T }): ReactElement {
  const { currency } = useMoney();
  return (
    <Pressable
      role="row"
      tabIndex={onOpen ? 0 : -1}
      onPress={onOpen && (() => onOpen(item))}
      style={({ pressed }) => [styles.row, pressed && styles.shaded]}
    >
      {columns.map((column, index) => (
        <View key={column.title} role="cell" style={{ flex: column.width ?? 1 }}>
          <View style={[styles.cell, isFigure(column) && styles.figure]}>
            <Text
              variant="caption"
              numberOfLines={1}
              style={[styles.text, index === 0 && onOpen && styles.link]}
            >
              {cellText(column, item, currency)}
            </Text>
          </View>
        </View>
      ))}
    </Pressable>
  );
}

/** What `PagedList` draws in a wide window. */
export function Table<T>({ list, shape }: { list: Listed<T>; shape: TableShape<T> }): ReactElement {
  const table = useTable(list, shape);
  return (
    <View style={[cardSurface, styles.card]}>
      <Toolbar table={table} />
      <Notice tone="bad" message={table.failure?.message} />
      <View role="table" aria-label={shape.name}>
        <View role="row" style={[styles.row, styles.shaded]}>
          {shape.columns.map((column) => (
            <Heading key={column.title} column={column} table={table} />
          ))}
        </View>
        {table.rows.map((item, index) => (
          <TableRow key={table.from + index} item={item} {...shape} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
  place: { flex: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  shaded: { backgroundColor: colors.inset },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 25,
    paddingHorizontal: space.sm,
  },
  figure: { justifyContent: 'flex-end' },
  text: { color: colors.text, fontVariant: ['tabular-nums'] },
  link: { color: colors.accent, fontWeight: '500' },
});
