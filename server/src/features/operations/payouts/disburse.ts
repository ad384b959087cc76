import { isDeepStrictEqual } from 'node:util';
import {
  type Deductions,
  type DisburseRequest,
  fieldRefusal,
  found,
  type Payout,
  type PayoutChannel,
  payoutFigures,
  type PayoutQuote,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Db, Row } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { lockApplication, type LockedApplication } from '../applications/queries';
import { moveApplication } from '../applications/steps';
import { requireCoverStands } from '../applications/cover';
import { requireMayBorrow } from '../applications/guards';
import type { LockedAccount } from '../../books/loans/balance';
import { createAccount } from '../../books/loans/opening';
import { findDeposit } from '../../books/payments/deposits';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { sendTransfer } from '../../base/transfers/follow';
import { saveTransfer } from '../../base/transfers/record';
import { handOver, payByHand, startDayOf } from './by-hand';
import { requireNoDoubt, requireNoLivePayout } from './guards';
import { offerText, textClient } from './messages';
import { requireApprovalStands } from './outdated';
import { countAttempts, findAccountOf, getPayout } from './queries';
import { chargeChanged, type Party, partyOf, quoteTo, requireApproved } from './quote';
import { payoutHandler } from './reports';
import { savePayout } from './steps';
import { freezeEarlier, readDeductions } from './top-up';

/** A price, and the destination that it was given for. */
interface Priced extends PayoutQuote {
  party: Party;
}

type Outcome = { done: 'sale' | 'by_hand' | 'transfer' } | { toPrice: Party; deductions: Deductions };

function isSamePayout(payout: Row<'payouts'>, caller: Caller, request: DisburseRequest): boolean {
  const { channel, net, reference = null, charge = 0, confirmBy, handedOverBy = caller.id } = request;
  return (
    payout.channel === channel &&
    payout.confirmBy === confirmBy &&
    (payout.offeredNet ?? payout.net) === (net ?? payout.gross - charge) &&
    (payout.handedOverBy ?? handedOverBy) === handedOverBy &&
    (payout.source === 'outside' ? payout.reference === reference : !reference)
  );
}

async function isSameSale(db: Db, caller: Caller, request: DisburseRequest): Promise<boolean> {
  const { depositChannel = 'cash', depositReference, handedOverBy = caller.id } = request;
  const deposit = await findDeposit(db, request.id);
  if (!deposit) return true;
  return (
    deposit.channel === depositChannel &&
    deposit.reference === (depositReference ?? '') &&
    deposit.recordedBy === handedOverBy
  );
}

/** Whether this id has already done exactly this. */
async function isRepeat(
  db: Db,
  caller: Caller,
  application: LockedApplication,
  request: DisburseRequest,
): Promise<boolean> {
  const { id, disbursedOn } = request;
  const payout = await db.selectFrom('payouts').selectAll().where('id', '=', id).executeTakeFirst();
  const account = await db
    .selectFrom('accounts')
    .select(['applicationId', 'disbursedOn'])
    .where('id', '=', payout?.accountId ?? id)
    .executeTakeFirst();
  if (!account) {
    if (await findIdUse(db, id)) throw idReused();
    return false;
  }
  const same = payout
    ? isSamePayout(payout, caller, request)
    : application.product === 'credit_sale' && (await isSameSale(db, caller, request));
  const sameDay = !disbursedOn || !account.disbursedOn || disbursedOn === account.disbursedOn;
  if (same && sameDay && account.applicationId === application.id) return true;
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
  await freezeEarlier(change, payout);
  if (confirmBy === 'customer') return textClient(change, account, offerText(change, payout));
  await saveTransfer(change, { id, direction: 'payout', party, amount: payout.net, charge: payout.charge });
}

function requireChannel({ channel }: DisburseRequest): PayoutChannel {
  if (!channel) throw fieldRefusal('channel', 'Choose mobile money, bank or cash');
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
  const { product, clientPhone: phone } = application;
  const way = request.channel === 'cash' || request.reference ? 'by_hand' : 'transfer';
  const done = product === 'credit_sale' ? 'sale' : way;
  if (await isRepeat(tx, caller, application, request)) return { done };
  requireApproved(application);
  const existing = await findAccountOf(tx, applicationId);
  if (existing) {
    await requireNoLivePayout(tx, existing);
    await requireApprovalStands(tx, existing);
  } else await requireMayBorrow(change, caller.scope, application.branchId, application.clientDob);
  const deductions = await readDeductions(change, application);
  const attempts = await countAttempts(tx, applicationId);
  requireAsSeen({ ...application, attempts, refinanced: deductions.refinanced }, request.seen);
  await requireCoverStands(change, application);
  const open = async (id?: string): Promise<LockedAccount> => ({
    ...(existing ?? (await openAccount(change, application, id))),
    phone,
    clientName: application.clientName,
  });

  const day = startDayOf(change, application, request);
  if (done === 'sale') {
    await handOver(change, caller, await open(request.id), request, day);
    return { done };
  }
  const channel = requireChannel(request);
  if (done === 'by_hand') {
    await payByHand(change, caller, await open(), request, { channel, day, deductions });
    return { done };
  }
  if (day !== change.today)
    throw fieldRefusal('disbursedOn', 'A loan that is sent from here starts on the day it arrives');
  const party = partyOf(application, channel, phone);
  if (request.net === undefined) throw fieldRefusal('net', 'Give the net from the payout quote');
  await requireNoDoubt(tx, applicationId);
  if (priced?.gross !== deductions.gross || !isDeepStrictEqual(priced.party, party))
    return { toPrice: party, deductions };
  if (priced.net !== request.net) throw chargeChanged(caller, payoutFigures(deductions, priced.charge));
  await startTransfer(change, await open(), request, priced);
  return { done };
}

export async function disburse(
  context: Context,
  caller: Caller,
  applicationId: string,
  request: DisburseRequest,
): Promise<Partial<Payout> & { accountId: string }> {
  const run = (priced?: Priced): Promise<Outcome> =>
    makeChange(context, caller, (change) => attempt(change, caller, applicationId, request, priced));
  let outcome = await run();
  while ('toPrice' in outcome) {
    const { toPrice: party, deductions } = outcome;
    outcome = await run({ ...(await quoteTo(context, caller, party, deductions)), party });
  }
  if (outcome.done === 'sale') return { accountId: request.id };
  if (outcome.done === 'transfer') await sendTransfer(context, payoutHandler, request.id);
  const payout = await getPayout(context.store.db, caller.scope, request.id);
  return { ...payout, accountId: found(payout.accountId, 'Account') };
}
