import { found, type Page, type PageQuery, Refusal, type SmsLog } from '@lending/core';
import { type RawBuilder, sql, type SqlBool, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import { inBranches, inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { isSecret, SECURITY_SMS_JOB, SMS_JOB } from './outbox';

type Logged = Row<'sms'> & { recipientName: string };

/** Written out in full, so that the partial index is used. */
const FAILED_SMS = sql<SqlBool>`sms.status = 'failed' and sms."dismissedAt" is null`;

function present(row: Logged, now: string): SmsLog {
  const { clientId, recipientName, phone, kind, status, createdAt } = row;
  return {
    id: String(row.number),
    clientId,
    recipientName,
    phone,
    kind,
    status,
    createdAt,
    text: kind === 'security_code' || isSecret(row) ? null : row.text,
    // What follows a colon is for the operator, such as "HTTP 503".
    reason: row.failureReason?.replace(/: .*/s, '') ?? null,
    retrying: row.nextAttemptAt !== null && row.attempts > 0,
    canResend: status === 'failed' && row.text !== null && (!row.expiresAt || row.expiresAt > now),
  };
}

async function readLog(
  db: Db,
  scope: Scope,
  filter: RawBuilder<SqlBool>,
  page: PageQuery,
  now: string,
): Promise<Page<SmsLog>> {
  const query = db
    .selectFrom('sms')
    .leftJoin('clients', 'clients.id', 'sms.clientId')
    .leftJoin('staff', 'staff.id', 'sms.staffId')
    .selectAll('sms')
    .select(sql<string>`coalesce(clients."fullName", staff.name, sms.phone)`.as('recipientName'))
    .where('sms.orgId', '=', scope.orgId)
    .where(inBranches(scope, 'clients.branchId'))
    .where(filter);
  return mapPage(await readPage(query, page, { 'sms.number': 'int' }, 'desc'), (row) => present(row, now));
}

export async function listClientSms(
  { store, clock }: Context,
  scope: Scope,
  clientId: string,
  page: PageQuery,
): Promise<Page<SmsLog>> {
  const client = store.db
    .selectFrom('clients')
    .select('id')
    .where('id', '=', clientId)
    .where(inScope(scope, 'clients'));
  found(await client.executeTakeFirst(), 'Client');
  return readLog(store.db, scope, sql`sms."clientId" = ${clientId}`, page, clock.now().toISOString());
}

export function listFailedSms(
  { store, clock }: Context,
  scope: Scope,
  page: PageQuery,
): Promise<Page<SmsLog>> {
  return readLog(store.db, scope, FAILED_SMS, page, clock.now().toISOString());
}

export async function countFailedSms(db: Db, { orgId }: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('sms')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where(FAILED_SMS)
    .executeTakeFirstOrThrow();
  return count;
}

/** Puts failed messages back in the outbox. A receipt goes to the client's present number, which may have been mended. */
function requeue({
  tx,
  now,
  organization,
  wake,
}: Change): UpdateQueryBuilder<Tables, 'sms', 'sms', UpdateResult> {
  [SECURITY_SMS_JOB, SMS_JOB].forEach(wake);
  const presentPhone = sql`(select phone from clients where clients.id = sms."clientId" and sms.kind <> 'security_code')`;
  return tx
    .updateTable('sms')
    .set({
      status: 'queued',
      attempts: 0,
      nextAttemptAt: now,
      failureReason: null,
      dismissedAt: null,
      phone: sql`coalesce(${presentPhone}, phone)`,
    })
    .where('orgId', '=', organization.id)
    .where('text', 'is not', null)
    .where((row) => row.or([row('expiresAt', 'is', null), row('expiresAt', '>', now)]));
}

export function resendSms(context: Context, caller: Caller, number: number): Promise<SmsLog> {
  return makeChange(context, caller, async (change) => {
    const read = async (): Promise<SmsLog> =>
      found(
        (await readLog(change.tx, caller.scope, sql`sms.number = ${number}`, { limit: 1 }, change.now))
          .items[0],
        'Message',
      );
    const message = await read();
    if (message.status === 'queued' || message.status === 'sent') return message;
    if (!message.canResend)
      throw new Refusal('conflict', 'This message is out of date, so it cannot be sent again');
    await requeue(change).where('number', '=', number).where('status', '=', 'failed').execute();
    return read();
  });
}

export function resendFailedSms(context: Context, caller: Caller): Promise<{ count: number }> {
  return makeChange(context, caller, async (change) => {
    const { numUpdatedRows } = await requeue(change).where(FAILED_SMS).executeTakeFirstOrThrow();
    return { count: Number(numUpdatedRows) };
  });
}

export function dismissFailedSms(
  context: Context,
  caller: Caller,
  seen?: { newestId?: string | null },
): Promise<{ count: number }> {
  return makeChange(context, caller, async ({ tx, now }) => {
    const [newest] = (await readLog(tx, caller.scope, FAILED_SMS, { limit: 1 }, now)).items;
    requireAsSeen({ newestId: newest?.id ?? null }, seen);
    const { numUpdatedRows } = await tx
      .updateTable('sms')
      .set({ dismissedAt: now })
      .where('orgId', '=', caller.scope.orgId)
      .where(FAILED_SMS)
      .executeTakeFirstOrThrow();
    return { count: Number(numUpdatedRows) };
  });
}
