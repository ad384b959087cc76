import { borrowingLimitOf, sum } from '@lending/core';
import type { Db } from '../../../db/tables';
import type { PotState } from './pots';

/** `ignoring` names accounts and applications whose principal does not count against it. */
export async function readBorrowingLimit(
  db: Db,
  { clientId, deposits }: { clientId: string; deposits: PotState },
  multiple: number,
  ignoring: readonly (string | null | undefined)[] = [],
): Promise<number> {
  const open = await db
    .selectFrom('accounts')
    .select(['id', 'applicationId', 'principalBalance'])
    .where('clientId', '=', clientId)
    .where('status', '!=', 'closed')
    .execute();
  const counted = open.filter(
    ({ id, applicationId }) => !ignoring.includes(id) && !ignoring.includes(applicationId),
  );
  const owed = sum(counted.map(({ principalBalance }) => principalBalance));
  // Money that is on its way out, or may yet be taken back, backs nothing.
  return borrowingLimitOf(
    multiple,
    Math.max(deposits.balance - deposits.setAside - deposits.verifying, 0),
    owed,
  );
}

/** Under the most generous loan type that goes by deposits, or null where none does. */
export async function readCanBorrow(
  db: Db,
  member: { orgId: string; clientId: string; deposits: PotState },
): Promise<number | null> {
  const { multiple } = await db
    .selectFrom('loanTypes')
    .select(({ fn }) => fn.max('savingsMultiple').as('multiple'))
    .where('orgId', '=', member.orgId)
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
  return multiple === null ? null : readBorrowingLimit(db, member, multiple);
}
