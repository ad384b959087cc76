import {
  type Account,
  type Day,
  type LoanChange,
  penaltyCauseOf,
  RESCHEDULINGS,
  withUnpaid,
} from '@lending/core';
import type { Db, Row } from '../../../db/tables';
import { readChanges } from '../loans/changes';
import { payoffFrom } from '../loans/ending';
import type { Instalment } from '../loans/instalments';
import { readPenalties } from '../loans/penalties';
import { readReplacedSchedule, undoRefusal } from '../loans/undo';
import type { Viewer } from '../payments/queries';

type AccountRow = Row<'accounts'>;

async function listChanges(db: Db, { scope }: Viewer, account: AccountRow): Promise<LoanChange[]> {
  const records = await readChanges(db, account.number);
  const latest = scope.clientId ? undefined : records.findLast(({ undoneOn }) => !undoneOn);
  const changes: LoanChange[] = [];
  for (const record of records.reverse()) {
    const { id, kind, day, balanceBefore, balanceAfter, reason, paymentId, undoneOn } = record;
    changes.push({
      ...{ id, kind, day, balanceBefore, balanceAfter, paymentId, undoneOn },
      reason: scope.clientId ? null : reason,
      undoable: record === latest && !(await undoRefusal(db, account, record)),
      oldSchedule:
        RESCHEDULINGS.includes(kind) && !undoneOn ? await readReplacedSchedule(db, record) : undefined,
    });
  }
  return changes;
}

/** What a loan has beyond its schedule. Each is left out where there is none. */
export async function readLoanLife(
  db: Db,
  viewer: Viewer,
  account: AccountRow,
  { instalments, today }: { instalments: Instalment[]; today: Day },
): Promise<Pick<Account, 'payoff' | 'penalties' | 'changes'>> {
  if (!account.bookedOn) return {};
  const penalties = withUnpaid(await readPenalties(db, account.number), account.penaltiesDue)
    .map((penalty) => ({ ...penalty, cause: penaltyCauseOf(penalty, viewer.organization.currency) }))
    .reverse();
  const changes = await listChanges(db, viewer, account);
  return {
    payoff: account.balance > 0 && !account.frozenOn ? payoffFrom(account, instalments, today) : undefined,
    penalties: penalties.length > 0 ? penalties : undefined,
    changes: changes.length > 0 ? changes : undefined,
  };
}
