import {
  type Check,
  checkFeeAfter,
  checkLimitMessage,
  CHECKS_NOT_CONNECTED,
  formatMoney,
  monthOf,
  type NewCheck,
  type Quota,
  Refusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange, timeOf } from '../../../change';
import type { Context } from '../../../context';
import type { Db, Row } from '../../../db/tables';
import type { CheckOutcome } from '../../../providers/checks';
import { recordAudit } from '../../base/audit/record';
import { getClient } from '../../people/clients/queries';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { checkProviderOf } from '../../people/providers/connections';
import { dropReservation, editCheck, insertCheck } from '../../books/checks/store';
import { presentCheck } from './queries';
import { blockChecksThrough, countChecks, readPlan, readQuota, reservationCutOff } from './quota';

type CheckRow = Row<'checks'>;

function findCheck(tx: Db, id: string): Promise<CheckRow | undefined> {
  return tx.selectFrom('checks').selectAll().where('id', '=', id).executeTakeFirst();
}

const limitRefusal = (quota: Quota): Refusal => new Refusal('check_limit', checkLimitMessage(quota));

/** Takes a place in the month's quota before the provider is asked. A repeat gets the check that its id already made. */
async function reserve(
  change: Change,
  caller: Caller,
  clientId: string,
  { id, kind, fee: shownFee }: NewCheck,
): Promise<CheckRow> {
  const { tx, now, organization } = change;
  const quota = await readQuota(tx, organization.id, change, 'lock');
  const first = await findCheck(tx, id);
  if (first ? first.clientId !== clientId || first.kind !== kind : await findIdUse(tx, id)) throw idReused();
  if (first && (first.result || first.createdAt >= reservationCutOff(now))) return first;
  if (first) await dropReservation(tx, id);

  if (!quota.connected) throw new Refusal('not_connected', CHECKS_NOT_CONNECTED);
  if (quota.limitReached) throw limitRefusal(quota);
  const fee = quota.nextCheckFee;
  if (shownFee !== undefined && fee > shownFee) {
    throw new Refusal(
      'quote_changed',
      `This check now costs the client ${formatMoney(fee, organization.currency)}`,
      { fee },
    );
  }
  const reservation = { id, kind, clientId, fee, feePaid: false, month: monthOf(change.today) };
  return insertCheck(tx, { ...reservation, orgId: organization.id, createdBy: caller.id, createdAt: now });
}

async function saveOutcome(
  change: Change,
  id: string,
  outcome: Exclude<CheckOutcome, { result: 'limit_reached' }>,
): Promise<CheckRow> {
  const { tx, now } = change;
  const plan = await readPlan(tx, change.organization.id, 'lock');
  const check = await findCheck(tx, id);
  if (!check) throw new Refusal('conflict', 'This check did not finish. Run it again.');
  if (check.result) return check;

  // A lapsed reservation's place may have gone to another check. One ahead that failed may have left a free place.
  const edits =
    outcome.result === 'error' || check.createdAt < reservationCutOff(now)
      ? { result: 'error' as const, fee: 0 }
      : { ...outcome, fee: Math.min(check.fee, checkFeeAfter(await countChecks(tx, check, now), plan)) };
  await editCheck(tx, id, edits);
  await recordAudit(change, {
    entity: 'check',
    entityId: id,
    parentId: check.clientId,
    action: 'run',
    after: { kind: check.kind, result: edits.result, fee: edits.fee },
  });
  return { ...check, ...edits };
}

export async function runCheck(
  context: Context,
  caller: Caller,
  clientId: string,
  request: NewCheck,
): Promise<Check> {
  const { store, log } = context;
  const { id, kind } = request;
  const { organization } = caller;
  const client = await getClient(store.db, caller.scope, clientId);
  const reserved = await makeChange(context, caller, (change) => reserve(change, caller, clientId, request));
  if (reserved.result) return presentCheck(reserved);

  const provider = await checkProviderOf(context, organization);
  const outcome = (await provider?.run({ ...client, id, kind })) ?? {
    result: 'error',
    reason: 'Not connected',
  };
  if (outcome.result === 'limit_reached') {
    // Only for today, in case the lender buys more from the provider.
    await makeChange(context, caller, async ({ tx, today }) => {
      await blockChecksThrough(tx, organization.id, today);
      await dropReservation(tx, id);
    });
    throw limitRefusal(await readQuota(store.db, organization.id, timeOf(context, caller)));
  }
  if (outcome.result === 'error') log.warn({ checkId: id, reason: outcome.reason }, 'check failed');
  return presentCheck(await makeChange(context, caller, (change) => saveOutcome(change, id, outcome)));
}
