import { MINUTE_MS } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { shiftedBy } from '../../../clock';
import type { Db, Row, Tables } from '../../../db/tables';
import { SMS_PRIORITY } from './outbox';

type Message = Row<'sms'>;

/** How long a claim lasts. A code is of no use for long, so another server takes it over sooner. */
export const claimMsOf = (priority: number): number =>
  priority === SMS_PRIORITY.security_code ? MINUTE_MS : 2 * MINUTE_MS;
const TURN_MS = 1000;

/** One lender's messages of one priority. */
export interface Queue {
  orgId: string;
  priority: number;
}

export function selectDue(
  db: Db,
  { orgId, priority }: Queue,
  now: Date,
): SelectQueryBuilder<Tables, 'sms', Message> {
  return db
    .selectFrom('sms')
    .selectAll()
    .where('priority', '=', priority)
    .where('orgId', '=', orgId)
    .where('nextAttemptAt', '<=', now.toISOString())
    .orderBy('nextAttemptAt')
    .orderBy('number');
}

/** Each lender's queues that have something due, the most urgent first. */
export async function findDueQueues(db: Db, priorities: readonly number[], now: Date): Promise<Queue[][]> {
  const byLender = new Map<string, Queue[]>();
  for (const priority of priorities) {
    const lenders = await db
      .selectFrom('organizations')
      .select('id')
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('sms')
            .select('sms.number')
            .where('priority', '=', priority)
            .whereRef('sms.orgId', '=', 'organizations.id')
            .where('nextAttemptAt', '<=', now.toISOString()),
        ),
      )
      .execute();
    for (const { id } of lenders) byLender.set(id, [...(byLender.get(id) ?? []), { orgId: id, priority }]);
  }
  return [...byLender.values()];
}

export async function putOff(
  tx: Db,
  messages: readonly Message[],
  until: string,
  edits: Partial<Message> = {},
): Promise<void> {
  if (messages.length === 0) return;
  const numbers = messages.map(({ number }) => number);
  await tx
    .updateTable('sms')
    .set({ ...edits, nextAttemptAt: until })
    .where('number', 'in', numbers)
    .where('nextAttemptAt', 'is not', null)
    .execute();
}

/**
 * For each message that must let an earlier one to the same phone go first, when to look again. Out of order, the last
 * receipt on a phone would show an old balance.
 */
async function findWaiting(
  tx: Db,
  { orgId, priority }: Queue,
  due: Message[],
  now: Date,
): Promise<Map<Message, string>> {
  const numbers = due.map(({ number }) => number);
  const outside = await tx
    .selectFrom('sms')
    .select(['number', 'phone', 'orgId', 'priority', 'attempts', 'nextAttemptAt'])
    .where('phone', 'in', [...new Set(due.map(({ phone }) => phone))])
    .where('nextAttemptAt', 'is not', null)
    .where('number', '<', Math.max(...numbers))
    .where('number', 'not in', numbers)
    .execute();
  const soon = shiftedBy(now, TURN_MS);
  const waiting = new Map<Message, string>();
  for (const message of due) {
    const { phone, number } = message;
    const ahead = outside.filter(
      (row) => row.phone === phone && row.orgId === orgId && row.priority === priority && row.number < number,
    );
    if (ahead.length === 0) continue;
    const retry = ahead.find(({ attempts }) => attempts > 0)?.nextAttemptAt ?? soon;
    waiting.set(message, retry > soon ? retry : soon);
  }
  return waiting;
}

/** Takes due messages, oldest first. If this server dies, the claim lapses and another takes them. */
export async function claimDue(tx: Db, queue: Queue, limit: number, now: Date): Promise<Message[]> {
  const { priority } = queue;
  const due = await selectDue(tx, queue, now).limit(limit).forUpdate().skipLocked().execute();
  const inOrder = priority === SMS_PRIORITY.receipt && due.length > 0;
  const waiting = inOrder ? await findWaiting(tx, queue, due, now) : new Map<Message, string>();
  for (const until of new Set(waiting.values())) {
    await putOff(
      tx,
      due.filter((message) => waiting.get(message) === until),
      until,
    );
  }
  const claimed = due.filter((message) => !waiting.has(message));
  // While it is on its way it does not read as failed, so nobody can send it again beside this try.
  await putOff(tx, claimed, shiftedBy(now, claimMsOf(priority)), { status: 'queued' });
  return claimed.sort((a, b) => a.number - b.number);
}
