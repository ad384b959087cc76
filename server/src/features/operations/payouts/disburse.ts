import { isDeepStrictEqual } from 'node:util';
import {
  type DisburseRequest,
  fieldRefusal,
  type Payout,
  type PayoutChannel,
  payoutFigures,
  type PayoutQuote,
} from '@lending/core';
import type { Insertable } from 'kysely';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Db, Row, Tables } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { lockApplication, type LockedApplication } from '../applications/queries';
import { moveApplication } from '../applications/steps';
import { requireMayBorrow } from '../applications/guards';
import { postStrayPayout } from '../../books/journal/stray-payouts';
import type { LockedAccount } from '../../books/loans/balance';
import { createAccount, startAccount } from '../../books/loans/opening';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { sendTransfer } from '../../base/transfers/follow';
import { saveTransfer } from '../../base/transfers/record';
import { requireNoDoubt, requireNoLivePayout } from './guards';
import { handedOverText, offerText, textClient } from './messages';
import { requireApprovalStands } from './outdated';
import { countAttempts, findAccountOf, getPayout } from './queries';
import { chargeChanged, type Party, partyOf, quoteTo, requireApproved } from './quote';
import { payoutHandler } from './reports';
import { auditPayout, completePayout } from './steps';

/** A price, and the destination that it was given for. */
interface Priced extends PayoutQuote {
  party: Party;
}

type Outcome = { done: 'sale' | 'payout' } | { toPrice: Party; gross: number };

/** Whether this id has already done exactly this. */
async function isRepeat(db: Db, application: LockedApplication, request: DisburseRequest): Promise<boolean> {
  const { id, channel, net, reference, charge, confirmBy } = request;
  const payout = await db.selectFrom('payouts').selectAll().where('id', '=', id).executeTakeFirst();
  const earlier =
    payout ??
    (await db.selectFrom('accounts').select('applicationId').where('id', '=', id).executeTakeFirst());
  if (!earlier) {
    if (await findIdUse(db, id)) throw idReused();
    return false;
  }
  const same = payout
    ? payout.channel === channel &&
      payout.confirmBy === confirmBy &&
      (payout.offeredNet ?? payout.net) === (net ?? payout.gross - (charge ?? NaN)) &&
      (payout.source === 'outside' ? payout.reference === reference : !reference)
    : application.product === 'credit_sale';
  if (same && earlier.applicationId === application.id) return true;
  throw idReused();
}

async function openAccount(
  change: Change,
  application: LockedApplication,
  id?: string,
): Promise<Row<'accounts'>> {
  await moveApplication(change, application, { status: 'disbursed' }, { action: 'disbursed' });
  return createAccount(change, application, id);
}

async function savePayout(
  change: Change,
  { id: accountId, orgId, clientId, applicationId }: LockedAccount,
  payout: PayoutQuote &
    Pick<Row<'payouts'>, 'id' | 'channel' | 'source' | 'confirmBy'> &
    Partial<Insertable<Tables['payouts']>>,
): Promise<Row<'payouts'>> {
  const { tx, now, actor } = change;
  const confirmedAt = payout.confirmBy === 'staff' ? now : null;
  const saved = await tx
    .insertInto('payouts')
    .values({
      ...payout,
      orgId,
      clientId,
      applicationId,
      accountId,
      status: 'pending',
      confirmedAt,
      createdBy: actor.id as string,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { id: _id, ...after } = payout;
  await auditPayout(change, saved, { action: 'created', after });
  return saved;
}

/** Money that arrived after a cancellation becomes the loan by being recorded by hand, and must not go out twice in the books. */
async function takeInLateArrival(
  change: Change,
  account: LockedAccount,
  channel: PayoutChannel,
): Promise<void> {
  const late = await change.tx
    .selectFrom('payouts')
    .selectAll()
    .where((eb) => eb.and({ applicationId: account.applicationId, status: 'failed', channel }))
    .execute();
  for (const payout of late) await postStrayPayout(change, payout, account.branchId, 'back');
}

function outsideFigures(gross: number, { net, charge, confirmBy }: DisburseRequest): PayoutQuote {
  if (confirmBy === 'customer')
    throw fieldRefusal('confirmBy', 'The customer cannot confirm a transfer that was already made');
  const paid = charge ?? (net === undefined ? undefined : gross - net);
  if (paid === undefined) throw fieldRefusal('charge', 'Enter the charge, or 0 if there was none');
  const figures = payoutFigures(gross, paid);
  if (figures.net <= 0) throw fieldRefusal('charge', 'The charge leaves nothing to receive');
  if (paid < 0 || figures.net !== (net ?? figures.net)) {
    throw fieldRefusal('net', 'The amount received must be the loan less the charge');
  }
  return figures;
}

async function startTransfer(
  change: Change,
  account: LockedAccount,
  { id, confirmBy }: DisburseRequest,
  { party, ...figures }: Priced,
): Promise<void> {
  const destination =
    party.channel === 'bank'
      ? {
          bankName: party.bankName,
          bankAccountNumber: party.accountNumber,
          bankAccountName: party.accountName,
        }
      : { walletPhone: party.phone };
  const payout = await savePayout(change, account, {
    ...figures,
    ...destination,
    id,
    channel: party.channel,
    source: 'gateway',
    confirmBy,
  });
  if (confirmBy === 'customer') return textClient(change, account, offerText(change, payout));
  await saveTransfer(change, { id, direction: 'payout', party, amount: payout.net, charge: payout.charge });
}

function requireChannel({ channel }: DisburseRequest): PayoutChannel {
  if (!channel) throw fieldRefusal('channel', 'Choose mobile money or bank');
  return channel;
}

/** Writes nothing where it needs a price first, because the gateway is never called inside a transaction. */
async function attempt(
  change: Change,
  caller: Caller,
  applicationId: string,
  request: DisburseRequest,
  priced?: Priced,
): Promise<Outcome> {
  const { tx } = change;
  const application = await lockApplication(tx, caller.scope, applicationId);
  const { product, principal: gross, clientPhone: phone } = application;
  const done = product === 'credit_sale' ? 'sale' : 'payout';
  if (await isRepeat(tx, application, request)) return { done };
  requireApproved(application);
  const existing = await findAccountOf(tx, applicationId);
  if (existing) {
    await requireNoLivePayout(tx, existing);
    await requireApprovalStands(tx, existing);
  } else await requireMayBorrow(change, caller.scope, application.branchId, application.clientDob);
  requireAsSeen({ ...application, attempts: await countAttempts(tx, applicationId) }, request.seen);
  const open = async (id?: string): Promise<LockedAccount> => ({
    ...(existing ?? (await openAccount(change, application, id))),
    phone,
    clientName: application.clientName,
  });

  const { id, reference } = request;
  if (product === 'credit_sale') {
    const account = await startAccount(change, await open(id), null);
    await textClient(change, account, handedOverText(change, account));
  } else if (reference) {
    const payout = { ...outsideFigures(gross, request), id, channel: requireChannel(request), reference };
    const account = await open();
    await takeInLateArrival(change, account, payout.channel);
    await completePayout(
      change,
      account,
      await savePayout(change, account, { ...payout, source: 'outside', confirmBy: 'staff' }),
    );
  } else {
    const party = partyOf(application, requireChannel(request), phone);
    if (request.net === undefined) throw fieldRefusal('net', 'Give the net from the payout quote');
    await requireNoDoubt(tx, applicationId);
    if (priced?.gross !== gross || !isDeepStrictEqual(priced.party, party)) return { toPrice: party, gross };
    if (priced.net !== request.net) throw chargeChanged(caller, payoutFigures(gross, priced.charge));
    await startTransfer(change, await open(), request, priced);
  }
  return { done };
}

export async function disburse(
  context: Context,
  caller: Caller,
  applicationId: string,
  request: DisburseRequest,
): Promise<Payout | { accountId: string }> {
  const run = (priced?: Priced): Promise<Outcome> =>
    makeChange(context, caller, (change) => attempt(change, caller, applicationId, request, priced));
  let outcome = await run();
  while ('toPrice' in outcome) {
    const { toPrice: party, gross } = outcome;
    outcome = await run({ ...(await quoteTo(context, caller, party, gross)), party });
  }
  if (outcome.done === 'sale') return { accountId: request.id };
  if (!request.reference) await sendTransfer(context, payoutHandler, request.id);
  return getPayout(context.store.db, caller.scope, request.id);
}
