import type { AccountEvent } from '@lending/core';
import type { Db } from '../../../db/tables';

/** What people did to one record, newest first, to show on its page. */
export function readHistory(db: Db, entity: string, entityId: string): Promise<AccountEvent[]> {
  return db
    .selectFrom('audit')
    .leftJoin('staff', 'staff.id', 'audit.actorId')
    .select(['audit.action', 'audit.reason', 'audit.at', 'staff.name as actorName'])
    .where('audit.entityId', '=', entityId)
    .where('audit.entity', '=', entity)
    .orderBy('audit.number', 'desc')
    .execute();
}
