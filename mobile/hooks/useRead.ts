import { useEffect, useMemo, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { SerializedError } from '@reduxjs/toolkit';
import type { Page, Route, RouteInput, RouteReply } from '@lending/core';
import type { Failure } from '@/services/failure';
import { callOf } from '@/services/http';
import { type ReadWhole, wholeListReader } from '@/store/readWhole';
import { reads } from '@/store/reads';
import { useStoreState } from '@/store/store';

export interface Reading<T> {
  /** The latest answer, which may be a saved one while `failure` is set. */
  data: T | undefined;
  failure: Failure | undefined;
  fetching: boolean;
  /** By this device's clock. */
  fetchedAt: number | undefined;
  refresh: () => Promise<unknown>;
}

export interface Listing<T, P = unknown> extends Reading<T[]> {
  /** For what a list's reply carries beside its items, such as totals. */
  firstPage: P | undefined;
  hasMore: boolean;
  loadMore: () => void;
  /** Differs with each filter and search. */
  selection?: string;
  readWhole?: ReadWhole<T>;
}

/** Any list that can be drawn, whether or not it comes in pages. */
export type Listed<T> = Reading<T[]> & Partial<Omit<Listing<T>, keyof Reading<T[]> | 'firstPage'>>;

interface ReadOptions {
  skip?: boolean;
  /** How often to read again while the screen is in front. 0 is never, as for a quote, which must hold still. */
  pollMs?: number;
}

/** Under a minute, with time for a slow answer. */
export const KEEP_FRESH_MS = 45_000;

/** Nothing is read for a screen that nobody can see, which would only use up a data bundle. */
function usePolling(pollMs: number): number {
  const watched = useStoreState(({ network }) => network.inFront && network.online);
  return useIsFocused() && watched ? pollMs : 0;
}

/** Reads again after a write and on coming back to the screen, but only while the screen is in front. */
function useKeptFresh(active: boolean, fetching: boolean, refresh: () => unknown): void {
  const revision = useStoreState((state) => state.network.revision);
  const focused = useIsFocused();
  const readAt = useRef<number | null>(revision);
  useEffect(() => {
    if (!focused) readAt.current = null;
    else if (!active) readAt.current = revision;
    else if (!fetching && readAt.current !== revision) {
      readAt.current = revision;
      refresh();
    }
  });
}

function failureIn(error: Failure | SerializedError | undefined): Failure | undefined {
  return !error || 'kind' in error ? error : { kind: 'network', message: 'Something went wrong. Try again.' };
}

/**
 * A slow server soon counts as reachable again. Reading again by itself then would replace "Try again" with
 * another 20 seconds of loading, over and over.
 */
function awaitsRetry(query: { currentData?: unknown; error?: Failure | SerializedError }): boolean {
  return query.currentData === undefined && failureIn(query.error)?.kind === 'timeout';
}

export function useRead<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { skip = false, pollMs = route.method === 'GET' ? KEEP_FRESH_MS : 0 }: ReadOptions = {},
): Reading<RouteReply<R>> {
  const pollingInterval = usePolling(pollMs);
  const query = reads.useOneQuery(callOf(route, input), { skip, pollingInterval });
  const refresh = async (): Promise<unknown> => query.isUninitialized || query.refetch();
  useKeptFresh(!query.isUninitialized && !awaitsRetry(query), query.isFetching, refresh);
  return {
    data: query.currentData?.reply as RouteReply<R> | undefined,
    failure: query.currentData?.refused ?? failureIn(query.error),
    fetching: query.isFetching,
    fetchedAt: query.fulfilledTimeStamp,
    refresh,
  };
}

type ItemOf<R extends Route> = RouteReply<R> extends Page<infer T> ? T : never;

export function useList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { skip = false, pollMs = KEEP_FRESH_MS }: ReadOptions = {},
): Listing<ItemOf<R>, RouteReply<R>> {
  const call = callOf(route, input);
  // A poll reads only the first page, and would take the others from someone who has scrolled to them.
  const scrolled = useStoreState(
    (state) => (reads.endpoints.pages.select(call)(state).data?.pages.length ?? 0) > 1,
  );
  const pollingInterval = usePolling(scrolled ? 0 : pollMs);
  const query = reads.usePagesInfiniteQuery(call, { skip, pollingInterval });
  // Every loaded page is read again, so that the list keeps its place.
  const refresh = async (): Promise<unknown> =>
    query.isUninitialized || query.refetch({ refetchCachedPages: true });
  useKeptFresh(!query.isUninitialized && !awaitsRetry(query), query.isFetching, refresh);

  const pages = query.currentData?.pages;
  const refused = pages?.find((page) => page.refused)?.refused;
  const items = useMemo(() => pages?.flatMap((page) => page.reply?.items ?? []), [pages]);
  return {
    data: refused ? undefined : (items as ItemOf<R>[] | undefined),
    firstPage: pages?.[0]?.reply as RouteReply<R> | undefined,
    failure: refused ?? failureIn(query.error),
    fetching: query.isFetching,
    fetchedAt: query.fulfilledTimeStamp,
    refresh,
    hasMore: query.hasNextPage,
    selection: JSON.stringify(input),
    readWhole: wholeListReader(route, input),
    loadMore: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
  };
}
