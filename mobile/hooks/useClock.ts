import { useMemo, useSyncExternalStore } from 'react';
import moment from 'moment';
import { type Day, dayAtOffset, MINUTE_MS } from '@lending/core';
import { serverNow } from '@/store/clock';
import { store, useStoreState } from '@/store/store';

type Instant = string | number | Date;

/** The server's time in the organization's zone, whatever this device's clock and zone say. */
interface Clock {
  now: () => Date;
  dayOf: (instant: Instant) => Day;
  /** "6 Jan 2027, 14:05" */
  formatInstant: (instant: Instant) => string;
  /** "14:05" */
  formatTime: (instant: Instant) => string;
  /** The server's time at a moment that this device stamped. */
  fromDevice: (deviceMs: number) => Date;
}

export function useClock(): Clock {
  const skewMs = useStoreState((state) => state.session.clockSkewMs);
  const knownOffset = useStoreState((state) => state.session.me?.utcOffsetMinutes);
  return useMemo(() => {
    const offset = knownOffset ?? moment().utcOffset();
    const local = (instant: Instant): moment.Moment =>
      moment.utc(new Date(instant).getTime() + offset * MINUTE_MS);
    return {
      now: () => serverNow(store.getState().session),
      dayOf: (instant) => dayAtOffset(new Date(instant), offset),
      formatInstant: (instant) => local(instant).format('D MMM YYYY, HH:mm'),
      formatTime: (instant) => local(instant).format('HH:mm'),
      fromDevice: (deviceMs) => new Date(deviceMs + skewMs),
    };
  }, [skewMs, knownOffset]);
}

function everyMinute(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

export function useToday(): Day {
  const { now, dayOf } = useClock();
  return useSyncExternalStore(everyMinute, () => dayOf(now()));
}
