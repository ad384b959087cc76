import { isDeepStrictEqual } from 'node:util';
import {
  eachPot,
  type Membership,
  type PayoutQuote,
  payoutFigures,
  type Pot,
  type PotAmounts,
  potAmountsOf,
  potNameOf,
  POTS,
  potsIn,
  Refusal,
  totalOfPots,
  type Withdrawal,
  type WithdrawalDestination,
  type WithdrawalRequest,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange, timeOf } from '../../../change';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { findGateway } from '../../base/transfers/gateways';
import { IS_OPEN } from '../../books/loans/balance';
import {
  editMember,
  getMember,
  type LockedMember,
  lockMember,
  type Member,
} from '../../books/savings/members';
import { readPots, requireFree, setAside } from '../../books/savings/pots';
import { presentMembership } from '../../books/savings/queries';
import { requireRecentPassword } from '../../people/access/sessions';
import { bankAccountOf } from '../applications/queries';
import { textClient } from './messages';
import { askedText } from './pot-messages';
import { getPayout } from './queries';
import { chargeChanged, type Party, quoteTo } from './quote';
import { savePayout } from './steps';

function partyFor({ phone }: Member, { channel, bankAccount }: WithdrawalDestination): Party | undefined {
  if (channel === 'mobile_money') return { channel, phone };
  return channel === 'bank' && bankAccount ? { channel, ...bankAccount } : undefined;
}

/** A price, and the way that it was given for. What no gateway will carry has no charge until it is paid. */
export interface Price {
  figures: PayoutQuote;
  source: 'gateway' | 'outside';
}

export function unpriced(gross: number): Price {
  return { figures: payoutFigures({ fee: 0, refinanced: 0, gross }, 0), source: 'outside' };
}

export async function priceWithdrawal(
  context: Context,
  caller: Caller,
  clientId: string,
  { amount, ...destination }: WithdrawalDestination & { amount: number },
): Promise<Price> {
  const party = partyFor(await getMember(context.store.db, caller.scope, clientId), destination);
  const plain = unpriced(amount);
  if (!party || amount === 0 || !(await findGateway(context, caller.scope.orgId))) return plain;
  return { figures: await quoteTo(context, caller, party, plain.figures), source: 'gateway' };
}

/** Sets the parts aside and tells the member. Nothing is paid until a manager who did not ask has approved it. */
export async function saveWithdrawal(
  change: Change,
  member: LockedMember,
  { id, channel, bankAccount }: WithdrawalRequest,
  { figures, source }: Price,
  what: PotAmounts & { leaving?: boolean },
): Promise<void> {
  for (const pot of potsIn(what)) await setAside(change, { clientId: member.clientId, pot }, what[pot]);
  const bank = channel === 'bank' ? bankAccount : undefined;
  const payout = await savePayout(change, member, {
    ...figures,
    ...what,
    id,
    channel,
    source,
    confirmBy: 'staff',
    confirmedAt: null,
    walletPhone: channel === 'mobile_money' ? member.phone : undefined,
    bankName: bank?.bankName,
    bankAccountNumber: bank?.accountNumber,
    bankAccountName: bank?.accountName,
  });
  await textClient(change, member, askedText(change, payout));
}

/** Whether this id has already asked for exactly this. `parts` is null for leaving. */
async function isRepeat(
  db: Db,
  clientId: string,
  request: WithdrawalRequest,
  parts: PotAmounts | null,
): Promise<boolean> {
  if (!(await findIdUse(db, request.id))) return false;
  const first = await db.selectFrom('payouts').selectAll().where('id', '=', request.id).executeTakeFirst();
  if (first?.clientId !== clientId || first.accountId || first.channel !== request.channel) throw idReused();
  const sameParts = parts ? !first.leaving && POTS.every((pot) => first[pot] === parts[pot]) : first.leaving;
  const sameBank =
    first.channel !== 'bank' || isDeepStrictEqual(bankAccountOf(first), request.bankAccount ?? null);
  const shown = first.offeredNet ?? first.net;
  if (sameParts && sameBank && (request.net ?? shown) === shown) return true;
  throw idReused();
}

function requireAgreed(caller: Caller, { figures }: Price, { net = figures.net }: WithdrawalRequest): void {
  if (net !== figures.net) throw chargeChanged(caller, figures);
}

function requireWithdrawable({ organization }: Caller, { leftOn }: Member, pot: Pot): void {
  if (pot !== 'shares' || leftOn) return;
  throw new Refusal(
    'conflict',
    `${potNameOf(organization, pot)} go to another member, or are paid out on leaving`,
  );
}

export async function askWithdrawal(
  context: Context,
  caller: Caller,
  { id: clientId, pot }: { id: string; pot: Pot },
  request: WithdrawalRequest & { amount: number },
): Promise<Withdrawal> {
  const { db } = context.store;
  const parts = potAmountsOf({ [pot]: request.amount });
  const asker = await getMember(db, caller.scope, clientId);
  if (!(await isRepeat(db, clientId, request, parts))) {
    requireWithdrawable(caller, asker, pot);
    // Whoever holds the member's phone must not be able to name an account of their own.
    if (request.channel === 'bank' && caller.role === 'customer') requireRecentPassword(context, caller);
    await requireFree({ ...caller, tx: db }, { clientId, pot }, request.amount);
    const price = await priceWithdrawal(context, caller, clientId, request);
    await makeChange(context, caller, async (change) => {
      const member = await lockMember(change.tx, caller.scope, clientId);
      if (await isRepeat(change.tx, clientId, request, parts)) return;
      requireWithdrawable(caller, member, pot);
      requireAgreed(caller, price, request);
      await saveWithdrawal(change, member, request, price, parts);
    });
  }
  return getPayout(db, caller.scope, request.id);
}

export async function requireFreeToLeave(db: Db, clientId: string): Promise<void> {
  const open = db.selectFrom('accounts').select('id').where('clientId', '=', clientId).where(IS_OPEN);
  if (await open.executeTakeFirst()) throw new Refusal('conflict', 'A member with an open loan cannot leave');
  // A pledge stands even where the pot is too small to lock it.
  const held = db.selectFrom('covers').select('held').where('clientId', '=', clientId).where('held', '>', 0);
  if (await held.executeTakeFirst())
    throw new Refusal('conflict', 'A member whose deposits cover a loan cannot leave');
}

async function partsOnLeaving(db: Db, { clientId }: Member): Promise<PotAmounts> {
  await requireFreeToLeave(db, clientId);
  const pots = await readPots(db, clientId);
  if (POTS.some((pot) => pots[pot].free < pots[pot].balance)) {
    throw new Refusal(
      'conflict',
      'Some of this money is set aside, being verified or owed. Deal with that first.',
    );
  }
  return eachPot((pot) => pots[pot].balance);
}

/** A member with nothing in their pots leaves at once. */
export async function askToLeave(
  context: Context,
  caller: Caller,
  clientId: string,
  request: WithdrawalRequest,
): Promise<Membership> {
  const { db } = context.store;
  const read = (): Promise<Member> => getMember(db, caller.scope, clientId);
  await read();
  if (!(await isRepeat(db, clientId, request, null))) {
    const pots = await readPots(db, clientId);
    const amount = totalOfPots(eachPot((pot) => pots[pot].balance));
    const price = await priceWithdrawal(context, caller, clientId, { ...request, amount });
    await makeChange(context, caller, async (change) => {
      const member = await lockMember(change.tx, caller.scope, clientId);
      if (await isRepeat(change.tx, clientId, request, null)) return;
      const parts = await partsOnLeaving(change.tx, member);
      if (totalOfPots(parts) !== amount)
        throw new Refusal('conflict', 'The pots have just changed. Look again.');
      if (amount > 0) {
        requireAgreed(caller, price, request);
        await saveWithdrawal(change, member, request, price, { ...parts, leaving: true });
      } else if (!member.leftOn) {
        await editMember(change, member, { leftOn: change.today });
        await recordAudit(change, { entity: 'client', entityId: clientId, action: 'membership_ended' });
        await textClient(change, member, 'Your membership has ended.');
      }
    });
  }
  return presentMembership(db, { ...caller, ...timeOf(context, caller) }, await read());
}
