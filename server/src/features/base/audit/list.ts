import { addDays, type AuditEntry, type AuditQuery, type Page, Refusal, startOfDayIn } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../../caller';
import { mapPage, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { Store } from '../../../db/store';
import type { Db, Row, Tables } from '../../../db/tables';
import { findSubjects } from './names';

type Entries = SelectQueryBuilder<Tables, 'audit', Row<'audit'>>;

/** The records that belong to a client, and so are in the scope of whoever may see that client. */
const CLIENT_RECORDS = ['applications', 'accounts', 'payments', 'checks', 'collateral'] as const;

async function isClientRecordInScope(db: Db, scope: Scope, id: string): Promise<boolean> {
  const owners = CLIENT_RECORDS.reduce(
    (union, table) => union.unionAll(db.selectFrom(table).select('clientId').where('id', '=', id)),
    db.selectFrom('clients').select('id as clientId').where('id', '=', id),
  );
  const client = await db
    .selectFrom(owners.as('owners'))
    .innerJoin('clients', 'clients.id', 'owners.clientId')
    .select('clients.id')
    .where(inScope(scope, 'clients'))
    .executeTakeFirst();
  return client !== undefined;
}

async function isInOrganization(db: Db, orgId: string, id: string): Promise<boolean> {
  const owner = await db
    .selectFrom('audit')
    .select('orgId')
    .where('entityId', '=', id)
    .unionAll(db.selectFrom('staff').select('orgId').where('id', '=', id))
    .unionAll(db.selectFrom('branches').select('orgId').where('id', '=', id))
    .limit(1)
    .executeTakeFirst();
  return id === orgId || owner?.orgId === orgId;
}

/** A record's own entries and those of its parts. An officer reaches only their clients' records. */
async function historyOf(db: Db, scope: Scope, id: string): Promise<Entries> {
  const visible =
    (await isClientRecordInScope(db, scope, id)) ||
    (!scope.branchIds && (await isInOrganization(db, scope.orgId, id)));
  if (!visible) throw new Refusal('not_found', 'Record not found');
  const numbers = (
    column: 'entityId' | 'parentId',
  ): SelectQueryBuilder<Tables, 'audit', { number: number }> =>
    db.selectFrom('audit').select('number').where(column, '=', id);
  return db
    .selectFrom('audit')
    .selectAll()
    .where('number', 'in', numbers('entityId').unionAll(numbers('parentId')));
}

function filtered(entries: Entries, query: AuditQuery, timezone: string): Entries {
  const { from, to } = query;
  let narrowed = entries;
  for (const column of ['entity', 'action', 'actorId'] as const) {
    const value = query[column];
    if (value) narrowed = narrowed.where(column, '=', value);
  }
  if (from) narrowed = narrowed.where('at', '>=', startOfDayIn(from, timezone).toISOString());
  if (to) narrowed = narrowed.where('at', '<', startOfDayIn(addDays(to, 1), timezone).toISOString());
  return narrowed;
}

async function readEntries(
  { db, reader }: Store,
  caller: Caller,
  query: AuditQuery,
): Promise<Page<Row<'audit'>>> {
  const { scope, organization } = caller;
  if (query.entityId) {
    const history = filtered(await historyOf(db, scope, query.entityId), query, organization.timezone);
    return readPage(history, query, { number: 'int' }, 'desc');
  }
  if (scope.branchIds) throw new Refusal('forbidden', 'Only a manager can read the whole audit trail');
  const all = reader.selectFrom('audit').selectAll().where('orgId', '=', scope.orgId);
  return readPage(filtered(all, query, organization.timezone), query, { at: 'text', number: 'int' }, 'desc');
}

const parsed = (json: string | null): AuditEntry['after'] =>
  json ? (JSON.parse(json) as AuditEntry['after']) : null;

export async function listAudit(store: Store, caller: Caller, query: AuditQuery): Promise<Page<AuditEntry>> {
  const page = await readEntries(store, caller, query);
  const ids = page.items.flatMap(({ actorId, entityId, parentId }) =>
    [actorId ?? [], entityId, parentId ?? []].flat(),
  );
  const subjects = await findSubjects(store.db, [...new Set(ids)]);
  return mapPage(page, (row) => ({
    ...row,
    id: String(row.number),
    actorKind: row.actorType,
    actorName: subjects.get(row.actorId ?? '')?.name ?? null,
    subject: subjects.get(row.entityId) ?? subjects.get(row.parentId ?? '') ?? null,
    before: parsed(row.before),
    after: parsed(row.after),
  }));
}
