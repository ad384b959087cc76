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
  incompleteProblem,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Db, Row } from '../../../db/tables';
import type { CheckOutcome } from '../../../providers/checks';
import { recordAudit } from '../../base/audit/record';
import { identityOf } from '../clients/keys';
import { type ClientRow, getClient } from '../clients/queries';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { checkProviderOf } from '../providers/connections';
import { dropReservation, editCheck, insertCheck } from './store';
import { presentCheck } from './queries';
import { countChecks, noteProviderLimit, readPlan, readQuota, reservationCutOff } from '../plan/quota';

type CheckRow = Row<'checks'>;
/** Called in the transaction that saves the result. */
type OnFailedId = (change: Change, clientId: string) => Promise<void>;

function findCheck(tx: Db, id: string): Promise<CheckRow | undefined> {
  return tx.selectFrom('checks').selectAll().where('id', '=', id).executeTakeFirst();
}

function limitRefusal(quota: Quota): Refusal | null {
  const message = checkLimitMessage(quota);
  return message ? new Refusal('check_limit', message) : null;
}

/** The provider may have run and billed a check whose answer never came. Asked by that id, it answers for nothing. */
async function unansweredId(
  tx: Db,
  { clientId, kind, identity, month }: Pick<CheckRow, 'clientId' | 'kind' | 'identity' | 'month'>,
): Promise<string | null> {
  const last = await tx
    .selectFrom('checks')
    .selectAll()
    .where((eb) => eb.and({ clientId, kind }))
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const unanswered = last?.result === 'error' && last.identity === identity && last.month === month;
  return unanswered ? (last.askedAs ?? last.id) : null;
}

/** Takes a place in the month's quota before the provider is asked. A repeat gets the check that its id already made. */
async function reserve(
  change: Change,
  caller: Caller,
  client: ClientRow,
  { id, kind, fee: shownFee }: NewCheck,
): Promise<CheckRow> {
  const { tx, now, organization } = change;
  const clientId = client.id;
  const quota = await readQuota(tx, organization.id, change, 'lock');
  const first = await findCheck(tx, id);
  if (first ? first.clientId !== clientId || first.kind !== kind : await findIdUse(tx, id)) throw idReused();
  if (first && (first.result || first.createdAt >= reservationCutOff(now))) return first;
  if (first) await dropReservation(tx, id);

  const incomplete = incompleteProblem(client);
  if (incomplete) throw new Refusal('conflict', incomplete);
  if (!quota.connected) throw new Refusal('not_connected', CHECKS_NOT_CONNECTED);
  const limit = limitRefusal(quota);
  if (limit) throw limit;
  const fee = quota.nextCheckFee;
  if (shownFee !== undefined && fee > shownFee) {
    throw new Refusal(
      'quote_changed',
      `This check now costs the client ${formatMoney(fee, organization.currency)}`,
      { fee },
    );
  }
  // A retry gets the provider's first answer, which was about the details as they were then.
  const identity = first?.identity ?? identityOf(client);
  const subject = { kind, clientId, identity, month: monthOf(change.today) };
  const reservation = { ...subject, id, fee, feePaid: false, askedAs: await unansweredId(tx, subject) };
  return insertCheck(tx, { ...reservation, orgId: organization.id, createdBy: caller.id, createdAt: now });
}

async function saveOutcome(
  change: Change,
  id: string,
  outcome: Exclude<CheckOutcome, { result: 'limit_reached' }>,
  onFailedId: OnFailedId,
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
  if (check.kind === 'id' && edits.result === 'fail') await onFailedId(change, check.clientId);
  return { ...check, ...edits };
}

export async function runCheck(
  context: Context,
  caller: Caller,
  clientId: string,
  request: NewCheck,
  onFailedId: OnFailedId,
): Promise<Check> {
  const { store, log } = context;
  const { id, kind } = request;
  const { organization } = caller;
  const client = await getClient(store.db, caller.scope, clientId);
  const reserved = await makeChange(context, caller, (change) => reserve(change, caller, client, request));
  if (reserved.result) return presentCheck({ ...client, ...reserved });

  const provider = await checkProviderOf(context, organization);
  const outcome = (await provider?.run({ ...client, id: reserved.askedAs ?? id, kind })) ?? {
    result: 'error',
    reason: 'Not connected',
  };
  if (outcome.result === 'limit_reached') {
    throw await makeChange(context, caller, async (change) => {
      await noteProviderLimit(change);
      await dropReservation(change.tx, id);
      return limitRefusal(await readQuota(change.tx, organization.id, change));
    });
  }
  if (outcome.result === 'error') log.warn({ checkId: id, reason: outcome.reason }, 'check failed');
  const saved = await makeChange(context, caller, (change) => saveOutcome(change, id, outcome, onFailedId));
  return presentCheck({ ...client, ...saved });
}
