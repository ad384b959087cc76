import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import type { Tables } from '../../../db/tables';

export interface AuditEvent {
  entity: string;
  entityId: string;
  /** The record whose history also shows this entry, such as a payment's account. */
  parentId?: string;
  /** A past participle in snake case, such as `recorded` or `default_cleared`. */
  action: string;
  reason?: string | null;
  before?: object;
  after?: object;
}

const insertRows = prepared((tx, rows: Insertable<Tables['audit']>[]) => tx.insertInto('audit').values(rows));

export async function recordAudit(change: Change, ...events: AuditEvent[]): Promise<void> {
  const rows = events.map(({ entity, entityId, parentId, action, reason, before, after }) => ({
    entity,
    entityId,
    parentId,
    action,
    reason,
    orgId: change.organization.id,
    actorType: change.actor.kind,
    actorId: change.actor.id,
    before: before ? JSON.stringify(before) : null,
    after: after ? JSON.stringify(after) : null,
    at: change.now,
  }));
  await insertRows(change.tx, rows);
}

/** The before and after of just the fields that differ, or null where none does. */
export function differences<T extends object>(
  record: T,
  edits: Partial<T>,
): { before: Partial<T>; after: Partial<T> } | null {
  const keys = (Object.keys(edits) as (keyof T)[]).filter(
    (key) => edits[key] !== undefined && edits[key] !== record[key],
  );
  const pick = (source: Partial<T>): Partial<T> =>
    Object.fromEntries(keys.map((key) => [key, source[key]])) as Partial<T>;
  return keys.length > 0 ? { before: pick(record), after: pick(edits) } : null;
}

/** Names an edit of something that can be switched off. */
export function editAction({ active }: { active?: boolean }): string {
  if (active === undefined) return 'edited';
  return active ? 'reactivated' : 'deactivated';
}
