import {
  accountNoOf,
  addDays,
  type Day,
  DAY_MS,
  dayIn,
  formatDay,
  formatMoney,
  type Frequency,
  HOUR_MS,
  MINUTE_MS,
  type Organization,
  type PaidInstalment,
  sum,
  unpaidOf,
  utcOffsetMinutes,
} from '@lending/core';
import { sql } from 'kysely';
import { automatic } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { readSetting, writeSetting } from '../../../db/settings';
import type { Db } from '../../../db/tables';
import type { Job } from '../../../worker/job';
import { listOrganizations } from '../../base/organizations/queries';
import { outboxRowOf } from '../../base/sms/outbox';
import { queueRemindersOnce } from '../../base/sms/reminders';
import { SKIP_REASONS, skipped } from '../../base/sms/skipping';
import { unpaidFees } from '../../books/accounts/check-fees';

const SENDING_STARTS_MS = 9 * HOUR_MS;
/** Who is reminded, by the days before an instalment. A daily loan would get a text every day, so it gets none. */
const REMINDED: [daysBefore: number, frequencies: Frequency[]][] = [
  [0, ['weekly', 'fortnightly', 'monthly']],
  [3, ['fortnightly', 'monthly']],
];
const BATCH = 100;

/** One day's reminders of one kind. */
interface Round {
  dueDate: Day;
  daysBefore: number;
  frequencies: Frequency[];
  /** The end of the day, after which the wording would be wrong. */
  expiresAt: string;
}

type Unpaid = PaidInstalment & {
  accountNumber: number;
  clientId: string;
  phone: string;
  reminderSmsOn: boolean;
  /** What is unpaid of the instalments before it. */
  earlier: number | null;
  penaltiesDue: number;
};

function findUnpaid(
  db: Db,
  orgId: string,
  { dueDate, frequencies }: Round,
  afterAccount: number,
): Promise<Unpaid[]> {
  return db
    .selectFrom('instalments')
    .innerJoin('accounts', 'accounts.number', 'instalments.accountNumber')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .selectAll('instalments')
    .select(['accounts.clientId', 'clients.phone', 'clients.reminderSmsOn', 'accounts.penaltiesDue'])
    .select(({ selectFrom }) =>
      selectFrom('instalments as prior')
        .select(sql<number>`sum(prior."amountDue" - prior."amountPaid")`.as('unpaid'))
        .whereRef('prior.accountNumber', '=', 'instalments.accountNumber')
        .whereRef('prior.seq', '<', 'instalments.seq')
        .as('earlier'),
    )
    .where('instalments.dueDate', '=', dueDate)
    .where('instalments.accountNumber', '>', afterAccount)
    .whereRef('instalments.amountPaid', '<', 'instalments.amountDue')
    .where('accounts.orgId', '=', orgId)
    .where('accounts.status', '<>', 'closed')
    .where('accounts.repossessedOn', 'is', null)
    .where('accounts.frequency', 'in', frequencies)
    .orderBy('instalments.accountNumber')
    .limit(BATCH)
    .execute();
}

async function reminderText(
  { tx, organization }: Change,
  instalment: Unpaid,
  { dueDate, daysBefore }: Round,
): Promise<string> {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  const when = `${daysBefore === 0 ? 'today,' : 'on'} ${formatDay(dueDate)}`;
  const due = `${money(unpaidOf(instalment))} is due ${when} for account ${accountNoOf(instalment.accountNumber)}.`;
  const others = [
    { amount: instalment.earlier ?? 0, what: 'from before' },
    { amount: instalment.penaltiesDue, what: 'in penalties' },
    { amount: sum((await unpaidFees(tx, instalment.clientId)).map(({ fee }) => fee)), what: 'in check fees' },
  ].filter(({ amount }) => amount > 0);
  if (others.length === 0) return `Reminder: ${due} Thank you.`;
  const listed = others.map(({ amount, what }) => `${money(amount)} ${what}`).join(' and ');
  const total = unpaidOf(instalment) + sum(others.map(({ amount }) => amount));
  return `Reminder: ${due} With ${listed}, the total is ${money(total)}.`;
}

async function queueReminders(change: Change, round: Round, instalments: Unpaid[]): Promise<void> {
  const { dueDate, daysBefore, expiresAt } = round;
  const rows = [];
  for (const instalment of instalments) {
    const { accountNumber, clientId, phone, reminderSmsOn } = instalment;
    const text = await reminderText(change, instalment, round);
    rows.push({
      ...outboxRowOf(change, { kind: 'reminder', clientId, phone, text }),
      dueDate,
      daysBefore,
      expiresAt,
      ...(!reminderSmsOn && skipped(SKIP_REASONS.switchedOff)),
      accountNumber,
    });
  }
  await queueRemindersOnce(change, rows);
}

/** Queues the round's next batch. A bookmark keeps the place, so a finished round costs two reads. */
async function continueRound(context: Context, organization: Organization, round: Round): Promise<boolean> {
  const { db } = context.store;
  const key = `reminders:${organization.id}:${round.daysBefore}`;
  const [bookmarkedDate, lastAccount] = ((await readSetting(db, key)) ?? '').split(' ');
  const after = bookmarkedDate === round.dueDate ? Number(lastAccount) : 0;
  const instalments = await findUnpaid(db, organization.id, round, after);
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
  return REMINDED.map(([daysBefore, frequencies]) => ({
    daysBefore,
    frequencies,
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
