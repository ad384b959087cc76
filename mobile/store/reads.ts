import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Page } from '@lending/core';
import { type Failure, isOutOfReach } from '@/services/failure';
import type { Call } from '@/services/http';
import { perform } from './calls';

/** "No longer yours" is cached as an answer, so that it replaces the saved copy of the record. */
interface Answer<T = unknown> {
  reply?: T;
  refused?: Failure;
}

const baseQuery: BaseQueryFn<Call, Answer, Failure> = async (call, store) => {
  const outcome = await perform(store, call);
  if (outcome.ok) return { data: { reply: outcome.reply } };
  return isOutOfReach(outcome.failure) ? { data: { refused: outcome.failure } } : { error: outcome.failure };
};

/** Each read has a tag of its own, by which the store can let it go. */
export function tagOf(call: Call): { type: 'read'; id: string } {
  return { type: 'read', id: JSON.stringify(call) };
}

export const reads = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: ['read'],
  // By default an entry goes a minute after its screen closes, and would be missing offline. The store bounds the cache.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    one: build.query<Answer, Call>({
      query: (call) => call,
      providesTags: (_answer, _failure, call) => [tagOf(call)],
    }),
    pages: build.infiniteQuery<Answer<Page<unknown>>, Call, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (last) => last.reply?.nextCursor,
        refetchCachedPages: false,
      },
      query: ({ queryArg, pageParam }) => ({
        ...queryArg,
        query: { ...(queryArg.query as object), cursor: pageParam || undefined },
      }),
      providesTags: (_answer, _failure, call) => [tagOf(call)],
    }),
  }),
});
