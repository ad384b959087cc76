import { type Day, OVERDUE_BANDS } from '@lending/core';
import { type RawBuilder, sql } from 'kysely';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { bandOn, openNow, openOn, type Owing, wasRescheduled } from './owing';

export interface Position {
  /** 0 for accounts that are not overdue, then the place in `OVERDUE_BANDS`, from 1. */
  band: number;
  count: number;
  balance: number;
  principal: number;
  defaultedCount: number;
}

export type BranchPosition = Position & {
  branchId: string;
  rescheduledCount: number;
  rescheduledBalance: number;
};

const BANDS = [{ fromDays: 0 }, ...OVERDUE_BANDS];

const TOTALS = sql`count(*) as count, sum(balance) as balance, sum(principal) as principal,
  count(*) filter (where defaulted) as "defaultedCount"`;

/** Runs one query on each part, side by side, and gives all their rows. */
export async function readParts<R>(
  db: Db,
  parts: Owing[],
  read: (owing: Owing) => RawBuilder<R>,
): Promise<R[]> {
  const results = await Promise.all(parts.map((part) => read(sql`(${part}) as owing`).execute(db)));
  return results.flatMap(({ rows }) => rows);
}

/** The open accounts at the end of `day`, by branch and by how long overdue. One pair of those may have two rows. */
export function positionsOn(db: Db, scope: Scope, day: Day, today: Day): Promise<BranchPosition[]> {
  const rescheduled = sql`filter (where ${wasRescheduled('number', day)})`;
  return readParts(
    db,
    openOn(scope, day, today),
    (owing) => sql<BranchPosition>`
    select "branchId", ${bandOn(day, BANDS)} as band, ${TOTALS},
      count(*) ${rescheduled} as "rescheduledCount", coalesce(sum(balance) ${rescheduled}, 0) as "rescheduledBalance"
    from ${owing} group by 1, 2`,
  );
}

/** Today's, with the branches together. Added up for each due date, they are read in an index's order and need no sorting. */
export function positionsNow(db: Db, scope: Scope, today: Day): Promise<Position[]> {
  return readParts(
    db,
    [openNow(scope)],
    (owing) => sql<Position>`select ${bandOn(today, BANDS)} as band, ${TOTALS} from ${owing} group by due`,
  );
}
