import {
  accountNoOf,
  addDays,
  type Day,
  DAY_MS,
  dayIn,
  formatDay,
  formatMoney,
  HOUR_MS,
  MINUTE_MS,
  type Organization,
  type PaidInstalment,
  unpaidOf,
  utcOffsetMinutes,
} from '@lending/core';
import { automatic } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { readSetting, writeSetting } from '../../../db/settings';
import type { Db } from '../../../db/tables';
import type { Job } from '../../../worker/job';
import { listOrganizations } from '../../base/organizations/queries';
import { outboxRowOf, SMS_JOB } from '../../base/sms/outbox';
import { SKIP_REASONS, skipped } from '../../base/sms/skipping';

const SENDING_STARTS_MS = 9 * HOUR_MS;
const DAYS_BEFORE = [0, 3];
const BATCH = 100;

/** One day's reminders of one kind. */
interface Round {
  dueDate: Day;
  daysBefore: number;
  /** The end of the day, after which the wording would be wrong. */
  expiresAt: string;
}

type Unpaid = PaidInstalment & {
  accountNumber: number;
  clientId: string;
  phone: string;
  reminderSmsOn: boolean;
};

function findUnpaid(db: Db, orgId: string, dueDate: Day, afterAccount: number): Promise<Unpaid[]> {
  return db
    .selectFrom('instalments')
    .innerJoin('accounts', 'accounts.number', 'instalments.accountNumber')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .selectAll('instalments')
    .select(['accounts.clientId', 'clients.phone', 'clients.reminderSmsOn'])
    .where('instalments.dueDate', '=', dueDate)
    .where('instalments.accountNumber', '>', afterAccount)
    .whereRef('instalments.amountPaid', '<', 'instalments.amountDue')
    .where('accounts.orgId', '=', orgId)
    .where('accounts.status', '<>', 'closed')
    .orderBy('instalments.accountNumber')
    .limit(BATCH)
    .execute();
}

function reminderText({ organization }: Change, instalment: Unpaid, { dueDate, daysBefore }: Round): string {
  const amount = formatMoney(unpaidOf(instalment), organization.currency);
  const when = `${daysBefore === 0 ? 'today,' : 'on'} ${formatDay(dueDate)}`;
  return `Reminder: ${amount} is due ${when} for account ${accountNoOf(instalment.accountNumber)}. Thank you.`;
}

/** A unique index makes each reminder once, whichever server or restart reaches it. */
async function queueReminders(change: Change, round: Round, instalments: Unpaid[]): Promise<void> {
  const rows = instalments.map((instalment) => {
    const { accountNumber, clientId, phone, reminderSmsOn } = instalment;
    return {
      ...outboxRowOf(change, {
        kind: 'reminder',
        clientId,
        phone,
        text: reminderText(change, instalment, round),
      }),
      ...round,
      ...(!reminderSmsOn && skipped(SKIP_REASONS.switchedOff)),
      accountNumber,
    };
  });
  await change.tx
    .insertInto('sms')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  change.wake(SMS_JOB);
}

/** Queues the round's next batch. A bookmark keeps the place, so a finished round costs two reads. */
async function continueRound(context: Context, organization: Organization, round: Round): Promise<boolean> {
  const { db } = context.store;
  const key = `reminders:${organization.id}:${round.daysBefore}`;
  const [bookmarkedDate, lastAccount] = ((await readSetting(db, key)) ?? '').split(' ');
  const after = bookmarkedDate === round.dueDate ? Number(lastAccount) : 0;
  const instalments = await findUnpaid(db, organization.id, round.dueDate, after);
  const last = instalments.at(-1);
  if (!last) return false;
  await makeChange(context, automatic(organization), async (change) => {
    await writeSetting(change.tx, key, `${round.dueDate} ${last.accountNumber}`);
    await queueReminders(change, round, instalments);
  });
  return instalments.length === BATCH;
}

function roundsAt(now: Date, timeZone: string): Round[] {
  const sinceMidnightMs = (now.getTime() + utcOffsetMinutes(now, timeZone) * MINUTE_MS) % DAY_MS;
  if (sinceMidnightMs < SENDING_STARTS_MS) return [];
  const expiresAt = shiftedBy(now, DAY_MS - sinceMidnightMs);
  return DAYS_BEFORE.map((daysBefore) => ({
    daysBefore,
    dueDate: addDays(dayIn(now, timeZone), daysBefore),
    expiresAt,
  }));
}

export const reminderJob: Job = {
  name: 'reminders',
  everyMs: 15_000,
  async run(context) {
    let more = false;
    for (const organization of await listOrganizations(context.store.db)) {
      for (const round of roundsAt(context.clock.now(), organization.timezone)) {
        if (await continueRound(context, organization, round)) more = true;
      }
    }
    return more;
  },
};
