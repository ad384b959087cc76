import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { DAY_MS, LOCK_AFTER_MS, SESSION_IDLE_MS } from '@lending/core';
import { activity, idleMs, noteActivity } from '@/services/activity';
import { askToUnlock, CAN_LOCK, hasScreenLock } from '@/services/screenLock';
import { endSession } from '@/store/session';
import { useClock } from './useClock';

const CHECK_EVERY_MS = 5_000;

export type LockState = 'open' | 'locked' | 'noScreenLock' | 'lastDay';

export interface AppLockControls {
  state: LockState;
  touched: () => void;
  unlock: () => Promise<void>;
  carryOn: () => void;
}

const awayTooLong = (): boolean =>
  activity.keptUntil ? CAN_LOCK && idleMs() >= LOCK_AFTER_MS : idleMs() >= SESSION_IDLE_MS;

/** A kept session locks when idle. Any other ends, as it does on the server, even with no connection. */
export function useAppLock(): AppLockControls {
  const { now } = useClock();
  const [state, setState] = useState<LockState>(() => (awayTooLong() ? 'locked' : 'open'));
  const [warned, setWarned] = useState(false);

  const check = useCallback((): boolean => {
    if (!awayTooLong()) return true;
    if (activity.keptUntil) setState((was) => (was === 'noScreenLock' ? was : 'locked'));
    else void endSession({ expired: true });
    return false;
  }, []);

  useEffect(() => {
    const first = setTimeout(check);
    const timer = setInterval(check, CHECK_EVERY_MS);
    const foreground = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(first);
      clearInterval(timer);
      foreground.remove();
    };
  }, [check]);

  async function unlock(): Promise<void> {
    const { keptUntil } = activity;
    if (!keptUntil) return;
    if (!(await hasScreenLock())) return setState('noScreenLock');
    if (!(await askToUnlock())) return;
    noteActivity();
    setState(!warned && Date.parse(keptUntil) - now().getTime() < DAY_MS ? 'lastDay' : 'open');
  }

  return {
    state,
    // A touch that comes after the time is up must not count as still being here.
    touched: () => void (state === 'open' && check() && noteActivity()),
    unlock,
    carryOn() {
      setWarned(true);
      setState('open');
    },
  };
}
