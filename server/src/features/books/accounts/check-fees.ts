import { dayIn, type Day } from '@lending/core';
import type { Db } from '../../../db/tables';

interface UnpaidFee {
  id: string;
  kind: 'credit' | 'id';
  day: Day;
  fee: number;
}

/** The check fees that a client owes, oldest first. The caller has already found the client within its scope. */
export async function unpaidFees(db: Db, clientId: string): Promise<UnpaidFee[]> {
  const rows = await db
    .selectFrom('checks')
    .innerJoin('organizations', 'organizations.id', 'checks.orgId')
    .select(['checks.id', 'kind', 'fee', 'checks.createdAt', 'timezone'])
    .where('clientId', '=', clientId)
    .where('result', 'in', ['pass', 'fail'])
    .where('fee', '>', 0)
    .where('feePaid', '=', false)
    .where('feeWaivedReason', 'is', null)
    .orderBy('checks.number')
    .execute();
  return rows.map(({ createdAt, timezone, ...fee }) => ({
    ...fee,
    day: dayIn(new Date(createdAt), timezone),
  }));
}
