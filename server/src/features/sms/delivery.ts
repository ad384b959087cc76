import { MINUTE_MS } from '@lending/core';
import type { Context } from '../../context';
import type { Db, Row } from '../../db/tables';
import type { SmsSender } from '../../providers/sms';
import type { Job } from '../../worker/job';
import { SMS_JOB, SMS_PRIORITY } from './outbox';

const BATCH = 10;
const CLAIM_MS = 2 * MINUTE_MS;

const later = (now: Date, ms: number): string => new Date(now.getTime() + ms).toISOString();

/** Takes the most urgent due messages. If this server dies, the claim lapses and another takes them. */
async function claimDue(tx: Db, now: Date): Promise<Row<'sms'>[]> {
  for (const priority of Object.values(SMS_PRIORITY)) {
    const due = await tx
      .selectFrom('sms')
      .selectAll()
      .where('priority', '=', priority)
      .where('nextAttemptAt', '<=', now.toISOString())
      .orderBy('nextAttemptAt')
      .orderBy('number')
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    if (due.length === 0) continue;
    const numbers = due.map(({ number }) => number);
    await tx
      .updateTable('sms')
      .set({ nextAttemptAt: later(now, CLAIM_MS) })
      .where('number', 'in', numbers)
      .execute();
    return due;
  }
  return [];
}

async function deliver({ store, clock }: Context, sender: SmsSender, message: Row<'sms'>): Promise<void> {
  const result = await sender.send({
    to: message.phone,
    text: message.text ?? '',
    urgent: message.priority === 0,
  });
  const attempts = message.attempts + 1;
  const outcome: Partial<Row<'sms'>> =
    result.outcome === 'sent'
      ? {
          status: 'sent',
          nextAttemptAt: null,
          failureReason: null,
          text: message.expiresAt ? null : message.text,
        }
      : { failureReason: result.reason, nextAttemptAt: later(clock.now(), attempts * MINUTE_MS) };
  await store.transact((tx) =>
    tx
      .updateTable('sms')
      .set({ ...outcome, attempts })
      .where('number', '=', message.number)
      .execute(),
  );
}

export const smsJob: Job = {
  name: SMS_JOB,
  everyMs: 1000,
  async run(context) {
    const { sms: sender, store, clock } = context;
    if (!sender) return false;
    const claimed = await store.transact((tx) => claimDue(tx, clock.now()));
    for (const message of claimed) await deliver(context, sender, message);
    return claimed.length > 0;
  },
};
