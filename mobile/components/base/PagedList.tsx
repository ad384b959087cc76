import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useState,
} from 'react';
import { FlatList, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { usePull } from '@/hooks/usePull';
import type { Listed } from '@/hooks/useRead';
import { useWide } from '@/hooks/useWide';
import { colors, corners, shadows, space } from '@/theme';
import type { TableShape } from '@/utils/table';
import { Button } from './Button';
import { DividedRows } from './Card';
import { NotRenewed, Waiting } from './Loaded';
import { Stack } from './Stack';
import { EmptyState } from './States';
import type { EmptyProps } from './States';
import { Table } from './Table';
import { TapShield } from './TapShield';

interface Props<T> {
  list: Listed<T> & { fromCopy?: boolean };
  renderItem: (item: T) => ReactElement;
  /** By default the item's `id`. */
  keyOf?: (item: T) => string;
  empty: EmptyProps;
  /** Scrolls with the list and stays through every state: search, filters, totals. */
  header?: ReactNode;
  /** Draws money rows as one card. */
  joined?: boolean;
  /** Drawn in place of the rows in a wide window, on a `broad` page. */
  table?: TableShape<T>;
}

type CellProps<T> = Pick<Props<T>, 'renderItem' | 'joined'> & { item: T; index: number; last: boolean };

function PlainCell<T>({ item, renderItem, joined, index, last }: CellProps<T>): ReactElement {
  const [place, setPlace] = useState({ index, moves: 0 });
  if (place.index !== index) setPlace({ index, moves: place.moves + 1 });
  if (!joined) {
    // A card that slides under a finger must not take the second tap on the one that left.
    return (
      <View style={styles.apart}>
        {renderItem(item)}
        {place.moves > 0 && <TapShield key={place.moves} />}
      </View>
    );
  }
  const first = index === 0;
  return (
    <View style={[styles.joined, first && styles.first, last && styles.last]}>
      {first ? <DividedRows>{renderItem(item)}</DividedRows> : renderItem(item)}
    </View>
  );
}

/** The list would otherwise draw every row again at each step of a scroll. */
const Cell = memo(PlainCell) as typeof PlainCell;

/** Carries the header past the list's delay, because a field must get its value back as it is typed. */
const HeaderContext = createContext<ReactNode>(null);

function Header({ children }: { children: ReactNode }): ReactElement {
  const header = useContext(HeaderContext);
  return (
    <Stack style={header ? styles.header : undefined}>
      {header}
      {children}
    </Stack>
  );
}

function PlainList<T>({ list, renderItem, keyOf, empty, joined }: Props<T>): ReactElement {
  const pull = usePull([list]);
  const last = (list.data?.length ?? 0) - 1;

  return (
    <FlatList
      data={list.data}
      renderItem={({ item, index }) => (
        <Cell item={item} renderItem={renderItem} joined={joined} index={index} last={index === last} />
      )}
      keyExtractor={keyOf}
      ListHeaderComponent={<Header>{list.data && <NotRenewed read={list} />}</Header>}
      ListEmptyComponent={list.data ? <EmptyState {...empty} /> : <Waiting read={list} />}
      ListFooterComponent={
        list.hasMore ? (
          <Button
            kind="text"
            label="Show more"
            busy={list.fetching}
            needsConnection={!list.fromCopy}
            onPress={() => list.loadMore?.()}
          />
        ) : null
      }
      onEndReached={() => !list.failure && list.loadMore?.()}
      initialNumToRender={6}
      windowSize={5}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      showsVerticalScrollIndicator={false}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={styles.content}
      {...pull}
    />
  );
}

const List = memo(PlainList) as typeof PlainList;

function TableList<T>({ list, header, empty, table }: Props<T> & { table: TableShape<T> }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, styles.aboveTable]}>
      {header ? <View style={styles.toolbar}>{header}</View> : null}
      {list.data && <NotRenewed read={list} />}
      {!list.data && <Waiting read={list} />}
      {list.data?.length === 0 && <EmptyState {...empty} />}
      {Boolean(list.data?.length) && <Table list={list} shape={table} />}
    </ScrollView>
  );
}

/** The body of `<Page scroll={false}>`. New rows are drawn in short slices, so that typing and scrolling go on. */
export function PagedList<T>(props: Props<T>): ReactElement {
  const deferred = useDeferredValue(props);
  if (useWide() && props.table) return <TableList {...props} table={props.table} />;
  return (
    <HeaderContext value={props.header}>
      <List {...deferred} />
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  header: { marginBottom: space.md },
  aboveTable: { gap: space.sm, paddingTop: 0, paddingBottom: space.sm },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.xxl,
    rowGap: space.sm,
  },
  apart: { marginBottom: space.sm },
  joined: { paddingHorizontal: space.lg, backgroundColor: colors.card },
  first: { borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: {
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
    boxShadow: shadows.card,
  },
});
