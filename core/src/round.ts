import type { AccountSummary } from './api/accounts';
import type { Day } from './calendar';
import type { CopiedAccount } from './offline-copy';

/** One account on the day's round. */
export interface Stop<T extends AccountSummary = AccountSummary> {
  account: T;
  groupKey: string | null;
  /** What one tap takes. */
  expected: number;
  /** The latest promise, while some of it is unpaid and it still matters. */
  promise: { by: Day; left: number } | null;
}

interface Today<T> {
  today: Day;
  /** Counts the cash that the copy lacks. It builds a schedule, so it is called only for likely accounts. */
  summarize: (account: CopiedAccount) => T;
  /** These stay on the list once they have paid, so that it does not shift under a finger. */
  visited: ReadonlySet<string>;
}

function stopAt<T extends AccountSummary>(copied: CopiedAccount, { today, summarize }: Today<T>): Stop<T> {
  const account = summarize(copied);
  const [by = '', promised = 0] = copied.promise ?? [];
  const left = Math.min(promised - (copied.balance - account.balance), account.balance);
  // One that was broken before the present arrears began is history.
  const matters = left > 0 && (by >= today || by >= (copied.oldestUnpaidDue ?? today));
  const isDue = account.overdueAmount + account.dueToday + account.penaltiesDue > 0;
  const due = isDue ? account.toCollect : 0;
  return {
    account,
    groupKey: copied.groupKey,
    expected: matters && by === today ? left : due,
    promise: matters ? { by, left } : null,
  };
}

/** Everyone who is due, overdue or promised for today, by name. A promise for today sets the amount. */
export function roundOf<T extends AccountSummary>(
  accounts: readonly CopiedAccount[],
  day: Today<T>,
): Stop<T>[] {
  const { today, visited } = day;
  return accounts
    .filter(
      ({ id, bookedOn, oldestUnpaidDue, penaltiesDue, promise }) =>
        bookedOn &&
        ((oldestUnpaidDue ?? today) <= today ||
          penaltiesDue > 0 ||
          promise?.[0] === today ||
          visited.has(id)),
    )
    .sort((a, b) => a.searchName.localeCompare(b.searchName) || a.number - b.number)
    .map((account) => stopAt(account, day))
    .filter(({ account, expected }) => expected > 0 || visited.has(account.id));
}
