import { useState } from 'react';
import type { Route, RouteInput, RouteReply } from '@lending/core';
import { type Reading, useRead } from './useRead';

const POLL_MS = 3000;

/** Reads again every few seconds, for as long as the answer says that something is still to happen. */
export function useReadWhilePending<R extends Route>(
  route: R,
  input: RouteInput<R>,
  isPending: (reply: RouteReply<R>) => boolean,
): Reading<RouteReply<R>> {
  const [polling, setPolling] = useState(false);
  const read = useRead(route, input, { pollMs: polling ? POLL_MS : undefined });
  const pending = read.data !== undefined && isPending(read.data);
  if (pending !== polling) setPolling(pending);
  return read;
}
