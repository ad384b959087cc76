import { useMemo } from 'react';
import sumBy from 'lodash/sumBy';
import {
  type AccountFilter,
  type AccountTotals,
  type CopyFilter,
  fitsFilter,
  listCopied,
  sharePct,
  type StaffHome,
} from '@lending/core';
import { selectCopiedAccounts } from '@/store/offline/selectors';
import { useStoreState } from '@/store/store';
import { listedFromCopy } from '@/utils/unsynced';
import { useNeedsCopy, usePhonePayments } from './useOffline';
import type { Reading } from './useRead';
import { useMe } from './useSession';

export type HomeStanding = Pick<
  StaffHome,
  'today' | 'dueToday' | 'dueTodayCount' | 'overdueCount' | 'openCount' | 'atRisk' | 'par30Pct'
>;

/**
 * Without the server, the totals of the offline lists that Home's cards open, unsynced cash included.
 * Undefined where the server's figures stand, as they do when the copy leaves accounts out.
 */
export function useHomeStanding(
  home: Reading<unknown>,
  { branchId, officerId, groupId }: CopyFilter,
): HomeStanding | undefined {
  const phone = usePhonePayments();
  const { country } = useMe().organization;
  const needsCopy = useNeedsCopy(home);
  const copiedAt = useStoreState((state) => state.offlineCopy.copy?.fetchedAt ?? 0);
  const copy = useStoreState((state) =>
    needsCopy && !state.offlineCopy.copy?.leftOut ? selectCopiedAccounts(state) : undefined,
  );
  return useMemo(() => {
    if (!copy) return undefined;
    const { today, queued, sent } = phone;
    const whose = { branchId, officerId, groupId };
    const summarize = listedFromCopy(copiedAt, phone);
    const totalsOf = (filter: AccountFilter): AccountTotals =>
      listCopied(copy, { filter, search: '', ...whose, limit: 0 }, { today, country, summarize }).totals ?? {
        count: 0,
        amount: 0,
      };
    const paidHere = new Set(
      [...queued, ...sent.map(({ payment }) => payment)].map(({ accountId }) => accountId),
    );
    const open = copy
      .filter((account) => account.bookedOn && fitsFilter(account, whose))
      .map((account) => (paidHere.has(account.id) ? summarize(account) : account))
      .filter(({ balance }) => balance > 0);
    const [due, atRisk] = [totalsOf('due_today'), totalsOf('at_risk').amount];
    return {
      today,
      dueToday: due.amount,
      dueTodayCount: due.count,
      overdueCount: totalsOf('overdue').count,
      openCount: open.length,
      atRisk,
      par30Pct: sharePct(atRisk, sumBy(open, 'balance')),
    };
  }, [copy, copiedAt, branchId, officerId, groupId, country, phone]);
}
