import { MINUTE_MS } from '@lending/core';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { prepared } from '../../../db/prepared';
import type { Row } from '../../../db/tables';
import type { SmsResult, SmsSender } from '../../../providers/sms';
import type { Job } from '../../../worker/job';
import { skipUnwanted } from './skipping';
import { claimDue, claimMsOf, findDueQueues, putOff, type Queue } from './claim';
import { dropStaleReceipts, expireMessages } from './expiry';
import { isSecret, SECURITY_SMS_JOB, SMS_JOB, SMS_PRIORITY } from './outbox';

type Message = Row<'sms'>;

/** These two are shared equally among the lenders that have messages waiting. */
const BATCH = 50;
const PHONES_AT_ONCE = 10;
const CODE_BATCHES_AT_ONCE = 20;
/** Longer than the sender's time-out, so no message is still on its way when its claim lapses. */
const CLAIM_MARGIN_MS = 20_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_WAIT_MS = { secret: 30_000, other: 60 * MINUTE_MS };
/** From here a message reads as failed, though it is still retried. */
const ATTEMPTS_BEFORE_FAILED = 3;
/** About three days. */
const MAX_ATTEMPTS = 80;

function outcomeOf(message: Message, result: SmsResult, now: Date): Partial<Message> {
  const attempts = message.attempts + 1;
  const ended = { attempts, nextAttemptAt: null, ...(isSecret(message) && { text: null }) };
  if (result.outcome === 'sent') return { status: 'sent', failureReason: null, ...ended };
  const failureReason = result.reason;
  if (result.outcome === 'failed' || attempts >= MAX_ATTEMPTS)
    return { ...ended, status: 'failed', failureReason };
  const longestMs = LONGEST_WAIT_MS[isSecret(message) ? 'secret' : 'other'];
  return {
    attempts,
    failureReason,
    status: attempts < ATTEMPTS_BEFORE_FAILED ? 'queued' : 'failed',
    nextAttemptAt: shiftedBy(now, Math.min(FIRST_RETRY_MS * 3 ** message.attempts, longestMs)),
  };
}

const saveOutcome = prepared((tx, { number, outcome }: { number: number; outcome: Partial<Message> }) =>
  tx
    .updateTable('sms')
    .set(outcome)
    .where('number', '=', number)
    .$if(Boolean(outcome.nextAttemptAt), (query) => query.where('nextAttemptAt', 'is not', null)),
);

function send(sender: SmsSender, message: Message, now: Date): Promise<SmsResult> {
  const { phone, text, kind, expiresAt } = message;
  return sender.send({
    to: phone,
    text: text ?? '',
    urgent: kind === 'security_code',
    ...(expiresAt && { validityMinutes: (Date.parse(expiresAt) - now.getTime()) / MINUTE_MS }),
  });
}

/** Sends one phone's messages in order. Says whether the sender was answering. */
async function sendInOrder(
  { store, clock }: Context,
  sender: SmsSender,
  messages: Message[],
  stopAt: string,
): Promise<boolean> {
  let result: SmsResult | undefined;
  for (const [index, message] of messages.entries()) {
    const now = clock.now().toISOString();
    if (now > stopAt) {
      await store.transact((tx) => putOff(tx, messages.slice(index), now));
      break;
    }
    if (message.expiresAt && message.expiresAt <= now) continue;
    // What follows a message that must be retried shares its fate, and so keeps its place behind it.
    if (result?.outcome !== 'retry') result = await send(sender, message, clock.now());
    const outcome = outcomeOf(message, result, clock.now());
    await store.transactOne((tx) => saveOutcome(tx, { number: message.number, outcome }));
  }
  return result?.outcome !== 'retry';
}

/** Says whether to go straight on to the next batch: not while the sender is down. */
async function sendBatch(
  context: Context,
  sender: SmsSender,
  queue: Queue,
  lenders: number,
): Promise<boolean> {
  const { priority } = queue;
  const now = context.clock.now();
  const { claimed, wanted } = await context.store.transact(async (tx) => {
    const due = await claimDue(tx, queue, Math.ceil(BATCH / lenders), now);
    return { claimed: due, wanted: priority === SMS_PRIORITY.reminder ? await skipUnwanted(tx, due) : due };
  });
  const phones = [...new Set(wanted.map(({ phone }) => phone))];
  const stopAt = shiftedBy(now, claimMsOf(priority) - CLAIM_MARGIN_MS);
  let answered = phones.length === 0 && claimed.length > 0;

  async function takeTurns(): Promise<void> {
    for (let phone = phones.shift(); phone; phone = phones.shift()) {
      const messages = wanted.filter((message) => message.phone === phone);
      if (await sendInOrder(context, sender, messages, stopAt)) answered = true;
    }
  }
  // Someone is waiting for each code, so none waits for another.
  const length =
    priority === SMS_PRIORITY.security_code ? phones.length : Math.ceil(PHONES_AT_ONCE / lenders);
  await Promise.all(Array.from({ length }, takeTurns));
  return answered;
}

/** Looks before taking a write lock, so an empty outbox costs only reads. */
async function sendMostUrgent(context: Context, priorities: readonly number[]): Promise<boolean> {
  const { sms: sender, store, clock } = context;
  if (!sender) return false;
  const lenders = await findDueQueues(store.db, priorities, clock.now());
  const sent = lenders.map(async (queues) => {
    for (const queue of queues) if (await sendBatch(context, sender, queue, lenders.length)) return true;
    return false;
  });
  return (await Promise.all(sent)).includes(true);
}

export const securitySmsJob: Job = {
  name: SECURITY_SMS_JOB,
  everyMs: 1000,
  atOnce: CODE_BATCHES_AT_ONCE,
  async run(context) {
    const moreExpired = await expireMessages(context);
    return (await sendMostUrgent(context, [SMS_PRIORITY.security_code])) || moreExpired;
  },
};

export const smsJob: Job = {
  name: SMS_JOB,
  everyMs: 1000,
  run: (context) =>
    context.sms
      ? sendMostUrgent(context, [SMS_PRIORITY.receipt, SMS_PRIORITY.reminder])
      : dropStaleReceipts(context),
};
