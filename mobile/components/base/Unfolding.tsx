import { memo, type ReactElement, startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import range from 'lodash/range';

const ROWS_A_FRAME = 12;

interface Props<T> {
  items: readonly T[];
  /** Keep it the same function between draws, or every row is drawn again. Each row needs its key. */
  renderItem: (item: T) => ReactElement;
}

function PlainBatch<T>({ items, renderItem, start }: Props<T> & { start: number }): ReactElement {
  return <View>{items.slice(start, start + ROWS_A_FRAME).map(renderItem)}</View>;
}
const Batch = memo(PlainBatch) as typeof PlainBatch;

/** Draws many rows a few at a time, because laying out hundreds at once stalls a cheap phone. */
export function Unfolding<T>({ items, renderItem }: Props<T>): ReactElement {
  const [count, setCount] = useState(ROWS_A_FRAME);
  useEffect(() => {
    if (count >= items.length) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + ROWS_A_FRAME)));
    return () => cancelAnimationFrame(frame);
  }, [count, items.length]);
  return (
    <>
      {range(0, Math.min(count, items.length), ROWS_A_FRAME).map((start) => (
        <Batch key={start} items={items} renderItem={renderItem} start={start} />
      ))}
    </>
  );
}
