import { useCallback, useMemo } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {
  type CopiedAccount,
  type CopyFilter,
  copyKeyOf,
  fitsFilter,
  type Group,
  roundOf,
  type Stop,
  sum,
} from '@lending/core';
import type { QueuedNote } from '@/services/storedNotes';
import { isWaiting, selectCopiedAccounts, selectOwnNotes } from '@/store/offline/selectors';
import { syncSoon } from '@/store/offline/sync';
import { useStoreState } from '@/store/store';
import { listedFromCopy, type PhonePayments, type ShownAccount, shownFromCopy } from '@/utils/unsynced';
import { usePhonePayments } from './useOffline';
import { KEEP_FRESH_MS } from './useRead';

export interface RoundStop extends Stop {
  groupName: string | null;
  /** What this phone has taken for it today. */
  taken?: { amount: number; state: 'waiting' | 'refused' | 'sent' };
}

interface Round {
  /** By group, with those who have none last. Undefined until the phone has its copy. */
  stops: RoundStop[] | undefined;
  copiedAt: number | undefined;
  accountOf: (id: string) => ShownAccount | undefined;
}

function takenToday({ queued, sent, today }: PhonePayments): Map<string, RoundStop['taken']> {
  const stored = sent.map(({ payment }) => payment).filter(({ reversedAt }) => !reversedAt);
  const payments = [
    ...queued
      .filter((item) => !stored.some(({ id }) => id === item.id))
      .map((item) => ({ ...item, state: isWaiting(item) ? ('waiting' as const) : ('refused' as const) })),
    ...stored.map((payment) => ({ ...payment, state: 'sent' as const })),
  ].filter(({ paidOn }) => paidOn === today);
  return new Map(
    Object.entries(groupBy(payments, 'accountId')).map(([id, ofAccount]) => [
      id,
      { amount: sum(ofAccount.map(({ amount }) => amount)), state: ofAccount[0]?.state ?? 'sent' },
    ]),
  );
}

function withPromiseIn(notes: QueuedNote[], account: CopiedAccount): CopiedAccount {
  const { promisedBy, promisedAmount } =
    notes.filter((note) => note.accountId === account.id && note.promisedBy && !note.refusal).at(-1) ?? {};
  return promisedBy && promisedAmount ? { ...account, promise: [promisedBy, promisedAmount] } : account;
}

/** Made from the phone's copy, online too, so that the list is the same when the signal goes. */
export function useRound({ branchId, officerId, groupId }: CopyFilter, groups: Group[]): Round {
  const phone = usePhonePayments();
  const copy = useStoreState(selectCopiedAccounts);
  const copiedAt = useStoreState((state) => state.offlineCopy.copy?.fetchedAt);
  const notes = useStoreState(selectOwnNotes);
  const inFront = useStoreState(({ network }) => network.inFront);
  // Someone who has just paid by phone must not be asked again.
  useFocusEffect(
    useCallback(() => {
      if (!inFront) return undefined;
      syncSoon();
      const timer = setInterval(syncSoon, KEEP_FRESH_MS);
      return () => clearInterval(timer);
    }, [inFront]),
  );

  const stops = useMemo(() => {
    if (!copy) return undefined;
    const taken = takenToday(phone);
    const names = new Map(groups.map(({ id, name }) => [copyKeyOf(id), name]));
    const accounts = copy
      .filter((account) => fitsFilter(account, { branchId, officerId, groupId }))
      .map((account) => withPromiseIn(notes, account));
    const day = {
      today: phone.today,
      summarize: listedFromCopy(copiedAt ?? 0, phone),
      visited: new Set(taken.keys()),
    };
    const named = roundOf(accounts, day).map((stop) => ({
      ...stop,
      groupName: stop.groupKey && (names.get(stop.groupKey) ?? 'Another group'),
      taken: taken.get(stop.account.id),
    }));
    return sortBy(named, ({ groupName }) => groupName?.toLowerCase());
  }, [copy, copiedAt, phone, notes, groups, branchId, officerId, groupId]);

  function accountOf(id: string): ShownAccount | undefined {
    const account = copy?.find((copied) => copied.id === id);
    return account && shownFromCopy(account, { fetchedAt: copiedAt ?? 0, older: undefined }, phone);
  }
  return { stops, copiedAt, accountOf };
}
