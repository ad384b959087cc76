import {
  addDays,
  DAY_MS,
  dayIn,
  MINUTE_MS,
  PROMPT_OPEN_MS,
  Refusal,
  STAFF_PROMPTS_PER_DAY,
  utcOffsetMinutes,
} from '@lending/core';
import type { Change } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Row } from '../../../db/tables';

type Prompt = Pick<Row<'payments'>, 'id' | 'status' | 'recordedBy' | 'createdAt'>;

/** For any of the client's accounts or pots, newest first. */
function promptsWithin({ tx, now }: Change, clientId: string, periodMs: number): Promise<Prompt[]> {
  return tx
    .selectFrom('payments')
    .select(['payments.id', 'payments.status', 'payments.recordedBy', 'payments.createdAt'])
    .where('payments.clientId', '=', clientId)
    .where('payments.source', '=', 'gateway')
    .where('payments.createdAt', '>', shiftedBy(now, -periodMs))
    .orderBy('payments.number', 'desc')
    .execute();
}

export async function findOpenPrompt(change: Change, clientId: string): Promise<string | null> {
  const prompts = await promptsWithin(change, clientId, PROMPT_OPEN_MS);
  return prompts.find(({ status }) => status === 'pending')?.id ?? null;
}

/** Keeps staff from pestering a client. `earlier` holds the instants of what was already sent. */
export function requireUnderDailyLimit(change: Change, earlier: string[], what: string): void {
  const { timezone } = change.organization;
  const sentToday = earlier.filter((instant) => dayIn(new Date(instant), timezone) === change.today);
  if (sentToday.length < STAFF_PROMPTS_PER_DAY) return;
  const offsetMs = utcOffsetMinutes(new Date(change.now), timezone) * MINUTE_MS;
  throw new Refusal(
    'too_fast',
    `This client has had ${STAFF_PROMPTS_PER_DAY} ${what} from staff today. They can pay in their own app or another way.`,
    { retryAt: new Date(Date.parse(addDays(change.today, 1)) - offsetMs).toISOString() },
  );
}

export async function requireMayPrompt(change: Change, clientId: string): Promise<void> {
  const paymentId = await findOpenPrompt(change, clientId);
  if (paymentId) {
    throw new Refusal('prompt_open', 'Another payment is still in progress', {
      paymentId,
    });
  }
  if (change.actor.kind !== 'staff') return;
  const byStaff = (await promptsWithin(change, clientId, 2 * DAY_MS)).filter(({ recordedBy }) => recordedBy);
  const instants = byStaff.map(({ createdAt }) => createdAt);
  requireUnderDailyLimit(change, instants, 'prompts');
}
