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
  /** Asks for the phone's own lock. */
  unlock: () => Promise<void>;
  /** The person has proved who they are. */
  unlocked: () => void;
  carryOn: () => void;
}

const awayTooLong = (): boolean =>
  activity.keptUntil ? CAN_LOCK && idleMs() >= LOCK_AFTER_MS : idleMs() >= SESSION_IDLE_MS;

/** A kept session locks when idle. Any other ends, as it does on the server, even with no connection. */
export function useAppLock({ justUnlocked = false } = {}): AppLockControls {
  const { now } = useClock();
  const [warned, setWarned] = useState(false);

  function comeIn(): LockState {
    noteActivity();
    const { keptUntil } = activity;
    return keptUntil && !warned && Date.parse(keptUntil) - now().getTime() < DAY_MS ? 'lastDay' : 'open';
  }

  const [state, setState] = useState<LockState>(() => {
    if (justUnlocked) return comeIn();
    return awayTooLong() ? 'locked' : 'open';
  });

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
    if (!activity.keptUntil) return;
    if (!(await hasScreenLock())) return setState('noScreenLock');
    if (await askToUnlock()) setState(comeIn());
  }

  return {
    state,
    // A touch that comes after the time is up must not count as still being here.
    touched: () => void (state === 'open' && check() && noteActivity()),
    unlock,
    unlocked: () => setState(comeIn()),
    carryOn() {
      setWarned(true);
      setState('open');
    },
  };
}
