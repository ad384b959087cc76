import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { formatDay } from '@lending/core';
import type { Failure } from '@/services/failure';
import { printHtml, shareFile } from '@/services/sharing';
import { type Sort, sortedBy, tableAsHtml, type TableShape } from '@/utils/table';
import { useToday } from './useClock';
import type { Listed } from './useRead';
import { useMe } from './useSession';

export const ROWS_IN_VIEW = 20;
const PAUSE_MS = 100;
const WORKBOOK = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface TableState<T> {
  rows: T[];
  /** The place of the first row in view, from 0. */
  from: number;
  /** Known once every row has been read. */
  count: number | undefined;
  sort: Sort | undefined;
  /** How many rows have come, while the whole list is being read. */
  progress: number | undefined;
  failure: Failure | undefined;
  sortBy: (title: string) => void;
  previous: (() => void) | undefined;
  next: (() => void) | undefined;
  download: () => Promise<void>;
  print: () => Promise<void>;
}

/** Pages through a list as the server gives it. Sorting, exporting and printing read all of it first. */
export function useTable<T>(list: Listed<T>, { name, columns }: TableShape<T>): TableState<T> {
  const { organization } = useMe();
  const today = useToday();
  const [sort, setSort] = useState<Sort>();
  const [place, setPlace] = useState({ of: list.selection, from: 0 });
  const [whole, setWhole] = useState<{ of: string | undefined; items: T[] }>();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<Failure>();

  async function readAll(isWanted = (): boolean => true): Promise<T[] | undefined> {
    if (!list.hasMore || !list.readWhole) return list.data;
    setFailure(undefined);
    setProgress(0);
    const outcome = await list.readWhole((rows) => {
      setProgress(rows);
      return isWanted();
    });
    setProgress(undefined);
    if (outcome.ok) return outcome.reply;
    if (isWanted()) {
      setFailure(outcome.failure);
      setSort(undefined);
    }
  }

  const readToSort = useEffectEvent(async (isWanted: () => boolean) => {
    const items = await readAll(isWanted);
    if (items && isWanted()) setWhole({ of: list.selection, items });
  });
  const needsWhole = sort !== undefined && list.hasMore === true;
  // The whole list is read again whenever its first page is, so that a sorted table stays as fresh as any other.
  useEffect(() => {
    if (!needsWhole) return;
    let wanted = true;
    // After a pause, so that a run of changes reads it once.
    const timer = setTimeout(() => void readToSort(() => wanted), PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [needsWhole, list.selection, list.fetchedAt]);

  const wholeItems = whole && whole.of === list.selection ? whole.items : undefined;
  const known = needsWhole ? wholeItems : list.data;
  const column = columns.find(({ title }) => title === sort?.title);
  const inOrder = (items: T[]): T[] => (column && sort ? sortedBy(items, column, sort.direction) : items);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- columns are made anew at each drawing; the sort names one
  const items = useMemo(() => inOrder(known ?? []), [known, sort]);
  const complete = known !== undefined && (needsWhole || !list.hasMore);
  const lastFrom = Math.max(0, Math.ceil(items.length / ROWS_IN_VIEW) - 1) * ROWS_IN_VIEW;
  const from = place.of === list.selection ? Math.min(place.from, lastFrom) : 0;

  const runsShort = !needsWhole && list.hasMore && !list.failure && items.length < from + ROWS_IN_VIEW + 1;
  useEffect(() => {
    if (runsShort) list.loadMore?.();
  });

  const moveTo = (row: number): void => setPlace({ of: list.selection, from: row });
  const withAll = (use: (all: T[]) => Promise<void>) => async (): Promise<void> => {
    const all = await readAll();
    if (all) await use(inOrder(all));
  };
  return {
    rows: items.slice(from, from + ROWS_IN_VIEW),
    from,
    count: complete ? items.length : undefined,
    sort,
    progress,
    failure,
    sortBy(title) {
      setSort({ title, direction: sort?.title === title && sort.direction === 'asc' ? 'desc' : 'asc' });
      moveTo(0);
    },
    previous: from > 0 ? () => moveTo(from - ROWS_IN_VIEW) : undefined,
    next: from < lastFrom ? () => moveTo(from + ROWS_IN_VIEW) : undefined,
    download: withAll(async (all) => {
      const { tableAsWorkbook } = await import('@/utils/tableWorkbook');
      await shareFile(
        `${name} ${today}.xlsx`,
        WORKBOOK,
        await tableAsWorkbook(columns, all, organization.currency),
      );
    }),
    print: withAll((all) =>
      printHtml(
        tableAsHtml(
          `${organization.name}: ${name}, ${formatDay(today)}`,
          columns,
          all,
          organization.currency,
        ),
      ),
    ),
  };
}
