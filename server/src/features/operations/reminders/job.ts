import { DAY_MS, dayIn, HOUR_MS, MINUTE_MS, type Organization, utcOffsetMinutes } from '@lending/core';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import type { Job } from '../../../worker/job';
import { listOrganizations } from '../../base/organizations/queries';
import { dueRounds } from './due';
import { overdueRounds } from './overdue';
import { continueRound } from './round';

const SENDING_STARTS_MS = 9 * HOUR_MS;

/** Says whether there may be more. Each round ends before the next begins, so an overdue one knows who has been reminded. */
async function continueDay(context: Context, organization: Organization): Promise<boolean> {
  const [now, { timezone }] = [context.clock.now(), organization];
  const sinceMidnightMs = (now.getTime() + utcOffsetMinutes(now, timezone) * MINUTE_MS) % DAY_MS;
  if (sinceMidnightMs < SENDING_STARTS_MS) return false;
  const [today, endOfDay] = [dayIn(now, timezone), shiftedBy(now, DAY_MS - sinceMidnightMs)];
  for (const round of dueRounds(today)) {
    if (await continueRound(context, organization, round, endOfDay)) return true;
  }
  for (const round of organization.overdueRemindersOn ? overdueRounds(today) : []) {
    if (await continueRound(context, organization, round, endOfDay)) return true;
  }
  return false;
}

export const reminderJob: Job = {
  name: 'reminders',
  everyMs: 15_000,
  async run(context) {
    let more = false;
    for (const organization of await listOrganizations(context.store.db)) {
      if (await continueDay(context, organization)) more = true;
    }
    return more;
  },
};
