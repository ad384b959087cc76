import { useCallback, useRef, useState } from 'react';
import type { Route } from '@lending/core';
import type { Failure, Outcome } from '@/services/failure';
import { newId } from '@/services/ids';
import { type Reply, send, type SendInput } from '@/store/send';

interface Sender<R extends Route> {
  /** The same input sent again while it is on its way shares the first request. */
  send: (input: SendInput<R>) => Promise<Outcome<Reply<R>>>;
  busy: boolean;
  failure: Failure | undefined;
  /** How much of an upload has gone, from 0 to 1. */
  progress: number;
}

export function useSend<R extends Route>(route: R): Sender<R> {
  const running = useRef(new Map<string, Promise<Outcome<Reply<R>>>>());
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const [progress, setProgress] = useState(0);

  const start = useCallback(
    async (input: SendInput<R>): Promise<Outcome<Reply<R>>> => {
      const key = JSON.stringify(input);
      const first = running.current.get(key);
      if (first) return first;
      const request = send(route, { ...input, onProgress: setProgress });
      running.current.set(key, request);
      setBusy(true);
      setFailure(undefined);
      setProgress(0);
      try {
        const outcome = await request;
        if (!outcome.ok) setFailure(outcome.failure);
        return outcome;
      } finally {
        running.current.delete(key);
        setBusy(running.current.size > 0);
      }
    },
    [route],
  );
  return { send: start, busy, failure, progress };
}

/** The id that makes a retry safe. Never renew it while `isInDoubt` holds of the last failure. */
export function useAttemptId(): [id: string, renew: () => void] {
  const [id, setId] = useState(newId);
  return [id, useCallback(() => setId(newId()), [])];
}
