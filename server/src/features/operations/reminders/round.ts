import { type Day, formatMoney, type Message, type Organization, sum } from '@lending/core';
import type { Insertable } from 'kysely';
import { automatic } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import { readSetting, writeSetting } from '../../../db/settings';
import type { Db, Tables } from '../../../db/tables';
import { outboxRowOf } from '../../base/sms/outbox';
import { queueRemindersOnce } from '../../base/sms/reminders';
import { SKIP_REASONS, skipped } from '../../base/sms/skipping';
import { putInWords, readWordings } from '../../base/sms/wordings';
import { unpaidFees } from '../../books/accounts/check-fees';
import { howToPay } from '../../people/pay-codes/queries';

export const BATCH = 100;

export interface Reminded {
  accountNumber: number;
  clientId: string;
  fullName: string;
  phone: string;
  reminderSmsOn: boolean;
}

/** One day's reminders of one kind. */
export interface Round<T extends Reminded> {
  dueDate: Day;
  /** Below 0 for an overdue reminder. */
  daysBefore: number;
  /** The next batch, in the order of their accounts. */
  find(db: Db, orgId: string, afterAccount: number): Promise<T[]>;
  /** Null where they get nothing after all. */
  say(change: Change, reminded: T): Promise<Message | null>;
}

/** The figures that follow `amounts` in every reminder. Those that are 0 are blank, as is the total of only one. */
export async function otherFigures(
  { tx, organization }: Change,
  { clientId, fullName }: Reminded,
  { amounts, penalties }: { amounts: number[]; penalties: number },
): Promise<Record<'name' | 'penalties' | 'fees' | 'total' | 'how_to_pay', string>> {
  const money = (amount: number): string => (amount > 0 ? formatMoney(amount, organization.currency) : '');
  const fees = sum((await unpaidFees(tx, clientId)).map(({ fee }) => fee));
  const parts = [...amounts, penalties, fees].filter((amount) => amount > 0);
  return {
    name: fullName,
    penalties: money(penalties),
    fees: money(fees),
    total: parts.length > 1 ? money(sum(parts)) : '',
    how_to_pay: await howToPay(tx, organization),
  };
}

async function queueReminders<T extends Reminded>(
  change: Change,
  round: Round<T>,
  batch: T[],
  expiresAt: string,
): Promise<void> {
  const wordings = await readWordings(change.tx, change.organization.id);
  const rows: Insertable<Tables['sms']>[] = [];
  for (const reminded of batch) {
    const message = await round.say(change, reminded);
    if (!message || (round.daysBefore < 0 && rows.some((row) => row.clientId === reminded.clientId)))
      continue;
    const { accountNumber, clientId, phone, reminderSmsOn } = reminded;
    const text = putInWords([message], wordings);
    rows.push({
      ...outboxRowOf(change, { kind: 'reminder', clientId, phone, text, expiresAt }),
      ...(!reminderSmsOn && skipped(SKIP_REASONS.switchedOff)),
      dueDate: round.dueDate,
      daysBefore: round.daysBefore,
      accountNumber,
    });
  }
  if (rows.length > 0) await queueRemindersOnce(change, rows);
}

/**
 * Queues the round's next batch, and says whether there may be more. A bookmark keeps the place, so a finished round costs
 * two reads. `expiresAt` is the end of the day, after which the wording would be wrong.
 */
export async function continueRound<T extends Reminded>(
  context: Context,
  organization: Organization,
  round: Round<T>,
  expiresAt: string,
): Promise<boolean> {
  const { db } = context.store;
  const key = `reminders:${organization.id}:${round.daysBefore}`;
  const [bookmarkedDate, lastAccount] = ((await readSetting(db, key)) ?? '').split(' ');
  const batch = await round.find(
    db,
    organization.id,
    bookmarkedDate === round.dueDate ? Number(lastAccount) : 0,
  );
  const last = batch.at(-1);
  if (!last) return false;
  await makeChange(context, automatic(organization), async (change) => {
    await writeSetting(change.tx, key, `${round.dueDate} ${last.accountNumber}`);
    await queueReminders(change, round, batch, expiresAt);
  });
  return batch.length === BATCH;
}
