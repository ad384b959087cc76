import {
  accountNoOf,
  fieldRefusal,
  formatMoney,
  found,
  type PotAmounts,
  provisionalCodeOf,
  Refusal,
  type RefusedCash,
  repaymentRefusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { recordAudit } from '../../base/audit/record';
import { moveCash, wasCounted } from '../../books/cash/movements';
import { releaseUnmatched } from '../../books/journal/unmatched';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { accountOf, type Payee } from '../../books/payments/payee';
import { lockMember } from '../../books/savings/members';
import { allowedDay, receivePayment } from '../../books/payments/receive';
import { queueSms } from '../../base/sms/outbox';
import { getRefusedCash } from './queries';

type Cash = Row<'refusedCash'>;

type Resolution =
  | { kind: 'applied'; seen?: Partial<Pick<RefusedCash, 'balance'>> }
  | { kind: 'moved'; accountId: string }
  | { kind: 'returned'; note: string; paidFrom?: 'taker' | 'office' };

const wholeOf = ({ amount, feesIncluded }: Cash): number => amount + feesIncluded;

async function post(change: Change, payee: Payee, cash: Cash): Promise<void> {
  const { id, amount, feesIncluded, feeCheckIds, reference, recordedBy, handedInBy } = cash;
  // The phone's date may be what was refused.
  const paidOn = allowedDay(cash.paidOn, payee, change.today);
  await releaseUnmatched(change, id, 'unmatched_assigned', paidOn);
  await receivePayment(change, payee, {
    ...(JSON.parse(cash.pots ?? '{}') as Partial<PotAmounts>),
    id,
    amount,
    reference,
    recordedBy,
    handedInBy,
    paidOn,
    channel: 'cash',
    source: 'staff',
    charge: 0,
    feesIncluded,
    feeCheckIds,
    recordedOffline: true,
  });
}

/** Tells the client whose account it was taken for that it went elsewhere. */
async function tellPayer(change: Change, payee: Payee, cash: Cash, what: string): Promise<void> {
  const account = accountOf(payee);
  const text =
    `Your cash payment ${provisionalCodeOf(cash.id)} of ${formatMoney(wholeOf(cash), change.organization.currency)} ` +
    `was ${what}. It was not paid into ${account ? `account ${accountNoOf(account.number)}` : 'your savings'}.`;
  await queueSms(change, { kind: 'receipt', phone: payee.phone, clientId: payee.clientId, text });
}

function refusalToTake(
  { today, organization }: Change,
  account: LockedAccount,
  amount: number,
): Refusal | null {
  return repaymentRefusal(account, { amount, paidOn: today }, { today, currency: organization.currency });
}

async function carryOut(
  change: Change,
  { scope }: Caller,
  cash: Cash,
  resolution: Resolution,
): Promise<void> {
  const { tx } = change;
  const meantAccount = cash.accountId ? await lockAccount(tx, scope, cash.accountId) : null;
  const meant = cash.memberId ? await lockMember(tx, scope, cash.memberId) : meantAccount;
  if (resolution.kind === 'applied') {
    if (!meant) {
      throw new Refusal(
        'conflict',
        'This cash has no account. Move it to one, or record that it was returned.',
      );
    }
    requireAsSeen(meantAccount ?? { balance: null }, resolution.seen);
    // Whatever does not fit is held.
    const refusal = meantAccount && refusalToTake(change, meantAccount, 0);
    if (refusal) throw refusal;
    return post(change, meant, cash);
  }
  if (resolution.kind === 'moved') {
    const account = await lockAccount(tx, scope, resolution.accountId);
    const refusal = refusalToTake(change, account, wholeOf(cash));
    if (refusal) throw fieldRefusal('accountId', refusal.message, refusal.code);
    // The fees were those of the account that it was not meant for.
    await post(change, account, {
      ...cash,
      amount: wholeOf(cash),
      feesIncluded: 0,
      feeCheckIds: null,
      pots: null,
    });
    if (!meant || meantAccount?.id === account.id) return;
    const where =
      meant.clientId === account.clientId
        ? `account ${accountNoOf(account.number)}`
        : "another customer's account";
    return tellPayer(change, meant, cash, `moved to ${where}`);
  }
  await releaseUnmatched(change, cash.id, 'unmatched_returned');
  const carried = await wasCounted(tx, cash.id);
  const { note, paidFrom = carried ? 'office' : 'taker' } = resolution;
  if (paidFrom === 'taker') {
    const movement = { staffId: cash.recordedBy, amount: -wholeOf(cash), sourceId: cash.id, carried, note };
    await moveCash(change, { ...movement, kind: 'returned' });
  }
  if (meant) await tellPayer(change, meant, cash, 'given back to you');
}

async function requireSameResolution({ tx }: Change, cash: Cash, resolution: Resolution): Promise<void> {
  const payment = await tx
    .selectFrom('payments')
    .select('accountId')
    .where('id', '=', cash.id)
    .executeTakeFirst();
  const sameAccount = resolution.kind !== 'moved' || payment?.accountId === resolution.accountId;
  if (cash.resolution !== resolution.kind || !sameAccount) {
    throw new Refusal('conflict', `This cash was already ${cash.resolution}`);
  }
}

/** Acts once. The same resolution again returns the record, and any other is refused. */
export function resolveRefusedCash(
  context: Context,
  caller: Caller,
  id: string,
  resolution: Resolution,
): Promise<RefusedCash> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const row = await tx
      .selectFrom('refusedCash')
      .selectAll()
      .where('id', '=', id)
      .where('orgId', '=', caller.scope.orgId)
      .forUpdate()
      .executeTakeFirst();
    const cash = found(row, 'Refused cash');
    if (cash.resolution) {
      await requireSameResolution(change, cash, resolution);
      return getRefusedCash(tx, caller.scope, id);
    }
    await carryOut(change, caller, cash, resolution);
    await tx.updateTable('refusedCash').set({ resolution: resolution.kind }).where('id', '=', id).execute();
    await recordAudit(change, {
      entity: 'refused_cash',
      entityId: id,
      parentId: cash.accountId ?? cash.memberId ?? undefined,
      action: resolution.kind,
      reason: resolution.kind === 'returned' ? resolution.note : null,
      after: {
        amount: wholeOf(cash),
        ...(resolution.kind === 'moved' && { accountId: resolution.accountId }),
      },
    });
    return getRefusedCash(tx, caller.scope, id);
  });
}
