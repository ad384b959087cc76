import { useCallback, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import omit from 'lodash/omit';
import type { Day } from '@lending/core';
import { toast } from '@/components/base/toast';
import { holdCash, type TappedCash } from '@/store/offline/tappedCash';
import type { ShownAccount } from '@/utils/unsynced';

const UNDO_MS = 6000;

interface OneTapCash {
  /** By account: the amounts that are stored and can still be undone. */
  undoable: Record<string, number>;
  take: (account: ShownAccount, amount: number, today: Day) => Promise<void>;
  undo: (accountId: string) => Promise<void>;
}

/** Leaving the screen ends the moment early, so that other screens count the cash. */
export function useOneTapCash(): OneTapCash {
  const [undoable, setUndoable] = useState<Record<string, number>>({});
  const [held] = useState(() => new Map<string, TappedCash & { timer: ReturnType<typeof setTimeout> }>());
  /** From the tap until the row shows how it ended, so that a second tap takes nothing. */
  const [busy] = useState(() => new Set<string>());
  const inFront = useRef(false);

  const end = useCallback(
    async (accountId: string, how: keyof TappedCash): Promise<void> => {
      const cash = held.get(accountId);
      if (!cash) return;
      held.delete(accountId);
      clearTimeout(cash.timer);
      try {
        await cash[how]();
      } catch {
        await cash.release();
        toast.error('This could not be undone. Ask a manager to reverse it.');
      }
      setUndoable((amounts) => omit(amounts, accountId));
      busy.delete(accountId);
    },
    [held, busy],
  );

  useFocusEffect(
    useCallback(() => {
      inFront.current = true;
      return () => {
        inFront.current = false;
        for (const accountId of [...held.keys()]) void end(accountId, 'release');
      };
    }, [held, end]),
  );

  async function take(account: ShownAccount, amount: number, today: Day): Promise<void> {
    const { id } = account;
    if (busy.has(id)) return;
    busy.add(id);
    const cash = await holdCash(account, amount, today);
    if (!cash) {
      busy.delete(id);
      toast.error('This payment is NOT saved: the phone has no room. Free some space, then tap again.');
      return;
    }
    held.set(id, {
      ...cash,
      timer: setTimeout(() => void end(id, 'release'), inFront.current ? UNDO_MS : 0),
    });
    setUndoable((amounts) => ({ ...amounts, [id]: amount }));
  }

  return { undoable, take, undo: (accountId) => end(accountId, 'undo') };
}
