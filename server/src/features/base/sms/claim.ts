import { MINUTE_MS } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { shiftedBy } from '../../../clock';
import type { Db, Row, Tables } from '../../../db/tables';
import { SMS_PRIORITY } from './outbox';

type Message = Row<'sms'>;

const BATCH = 50;
/** How long a claim lasts. A code is of no use for long, so another server takes it over sooner. */
export const claimMsOf = (priority: number): number =>
  priority === SMS_PRIORITY.security_code ? MINUTE_MS : 2 * MINUTE_MS;
const TURN_MS = 1000;

export function selectDue(db: Db, priority: number, now: Date): SelectQueryBuilder<Tables, 'sms', Message> {
  return db
    .selectFrom('sms')
    .selectAll()
    .where('priority', '=', priority)
    .where('nextAttemptAt', '<=', now.toISOString())
    .orderBy('nextAttemptAt')
    .orderBy('number');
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
async function findWaiting(tx: Db, due: Message[], now: Date): Promise<Map<Message, string>> {
  const numbers = due.map(({ number }) => number);
  const outside = await tx
    .selectFrom('sms')
    .select(['number', 'phone', 'priority', 'attempts', 'nextAttemptAt'])
    .where('phone', 'in', [...new Set(due.map(({ phone }) => phone))])
    .where('nextAttemptAt', 'is not', null)
    .where('number', '<', Math.max(...numbers))
    .where('number', 'not in', numbers)
    .execute();
  const soon = shiftedBy(now, TURN_MS);
  const waiting = new Map<Message, string>();
  for (const message of due) {
    const { phone, priority, number } = message;
    const ahead = outside.filter(
      (row) => row.phone === phone && row.priority === priority && row.number < number,
    );
    if (ahead.length === 0) continue;
    const retry = ahead.find(({ attempts }) => attempts > 0)?.nextAttemptAt ?? soon;
    waiting.set(message, retry > soon ? retry : soon);
  }
  return waiting;
}

/** Takes due messages, oldest first. If this server dies, the claim lapses and another takes them. */
export async function claimDue(tx: Db, priority: number, now: Date): Promise<Message[]> {
  const due = await selectDue(tx, priority, now).limit(BATCH).forUpdate().skipLocked().execute();
  const inOrder = priority === SMS_PRIORITY.receipt && due.length > 0;
  const waiting = inOrder ? await findWaiting(tx, due, now) : new Map<Message, string>();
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
