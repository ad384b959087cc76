import { memo, type ReactElement, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import range from 'lodash/range';
import { space } from '@/theme';
import { FilterPills } from './FilterPills';

const ROWS_A_FRAME = 6;
const ROWS_A_PAGE = 60;

interface Props<T> {
  items: readonly T[];
  /** Keep it the same function between draws, or every row is drawn again. Each row needs its key. */
  renderItem: (item: T) => ReactElement;
}

function PlainBatch<T>({ items, renderItem, start }: Props<T> & { start: number }): ReactElement {
  return <View>{items.slice(start, start + ROWS_A_FRAME).map(renderItem)}</View>;
}
const Batch = memo(PlainBatch) as typeof PlainBatch;

function RowsFrom<T>({ start, ...rows }: Props<T> & { start: number }): ReactElement {
  const end = Math.min(start + ROWS_A_PAGE, rows.items.length);
  const [reached, setReached] = useState(start + ROWS_A_FRAME);
  useEffect(() => {
    if (reached >= end) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setReached(reached + ROWS_A_FRAME)));
    return () => cancelAnimationFrame(frame);
  }, [reached, end]);
  return (
    <>
      {range(start, Math.min(reached, end), ROWS_A_FRAME).map((from) => (
        <Batch key={from} {...rows} start={from} />
      ))}
    </>
  );
}

/**
 * Draws many rows a few at a time and a page at most, because laying out hundreds stalls a cheap phone.
 * It opens on the page that holds the item at `openAt`.
 */
export function Unfolding<T>({ openAt = 0, ...rows }: Props<T> & { openAt?: number }): ReactElement {
  const { length } = rows.items;
  const [chosen, choose] = useState<number>();
  const start = chosen !== undefined && chosen < length ? chosen : openAt - (openAt % ROWS_A_PAGE);
  const pages = range(0, length, ROWS_A_PAGE).map((value) => ({
    value,
    label: `${value + 1}–${Math.min(value + ROWS_A_PAGE, length)}`,
  }));
  return (
    <>
      {pages.length > 1 && (
        <View style={styles.pages}>
          <FilterPills
            label="Rows to show"
            options={pages}
            value={start}
            onChange={(page) => startTransition(() => choose(page))}
          />
        </View>
      )}
      <RowsFrom key={start} {...rows} start={start} />
    </>
  );
}

const styles = StyleSheet.create({ pages: { paddingVertical: space.sm } });
