import { HOUR_MS, MINUTE_MS, type ServerStatus } from '@lending/core';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { getStoredSettings } from '../../people/providers/queries';
import { bad, good, unused, type Verdict } from './finding';

const SMS_LATE_MS = 15 * MINUTE_MS;
/** One wrong number is no fault of the sender's. */
const SMS_FAILURES_IN_A_ROW = 3;
const TEST_PROVIDERS = 'Run `lending providers test` on the server';

async function examineSms({ store, sms }: Context, orgId: string, now: string): Promise<Verdict> {
  if (!sms)
    return bad('No sender is connected, so no codes or receipts go out.', 'Set SMS_SENDER_FILE or SMS_URL.');
  const latest = await store.reader
    .selectFrom('sms')
    .select('status')
    .where('orgId', '=', orgId)
    .where((eb) =>
      eb.or([
        eb('status', 'in', ['sent', 'failed']),
        eb('status', '=', 'queued').and(
          eb('attempts', '>', 0).or('createdAt', '<', shiftedBy(now, -SMS_LATE_MS)),
        ),
      ]),
    )
    .where('kind', '!=', 'reminder')
    .orderBy('number', 'desc')
    .limit(SMS_FAILURES_IN_A_ROW)
    .execute();
  if (latest.length < SMS_FAILURES_IN_A_ROW || latest.some(({ status }) => status === 'sent'))
    return good('Connected.');
  return bad('The latest messages did not go out.', `${TEST_PROVIDERS}, and check your SMS credit.`);
}

async function examineGateway({ store }: Context, orgId: string, now: string): Promise<Verdict> {
  const { count } = await store.reader
    .selectFrom('transfers')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where('nextCheckAt', 'is not', null)
    .where('state', '=', 'pending')
    .where('raisedAt', 'is', null)
    .where('createdAt', '<', shiftedBy(now, -HOUR_MS))
    .executeTakeFirstOrThrow();
  return count === 0
    ? good('Connected.')
    : bad(`Transfers with no outcome after an hour: ${count}.`, `${TEST_PROVIDERS}.`);
}

async function examineChecks({ store }: Context, orgId: string): Promise<Verdict> {
  const latest = await store.reader
    .selectFrom('checks')
    .select('result')
    .where('orgId', '=', orgId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.result === 'error'
    ? bad('The last check ended in an error.', `${TEST_PROVIDERS}.`)
    : good('Connected.');
}

/** Read from this lender's own records alone. */
export async function examineLender(
  context: Context,
  orgId: string,
  { count }: ServerStatus['futureEntries'],
): Promise<Record<'sms' | 'gateway' | 'checks' | 'clock', Verdict>> {
  const now = context.clock.now().toISOString();
  const { gatewaySettings, checkSettings } = await getStoredSettings(context.store.db, orgId);
  return {
    sms: await examineSms(context, orgId, now),
    gateway: gatewaySettings ? await examineGateway(context, orgId, now) : unused('Not connected.'),
    checks: checkSettings ? await examineChecks(context, orgId) : unused('Not connected.'),
    clock:
      count === 0
        ? good('No money is dated in the future.')
        : bad(
            `Entries dated in the future: ${count}.`,
            "Turn on the server's time service, as with `timedatectl set-ntp true`.",
          ),
  };
}
