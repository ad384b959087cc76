import { MANAGERS } from '@lending/core';
import type { Db } from '../../../db/tables';

/** Whether a second person could be asked, besides these. */
export async function hasOtherManager(db: Db, orgId: string, exceptIds: string[]): Promise<boolean> {
  const other = await db
    .selectFrom('staff')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', 'in', MANAGERS)
    .where('active', '=', true)
    .where('readOnly', '=', false)
    .where('id', 'not in', exceptIds)
    .executeTakeFirst();
  return other !== undefined;
}
