import {
  fieldRefusal,
  found,
  hasRole,
  MANAGERS,
  type Payment,
  type PotAmounts,
  potAmountsOf,
  POTS,
  type RecordPaymentBody,
  Refusal,
  sum,
  totalOfPots,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import { prepared } from '../../../db/prepared';
import { wholeOrganization } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { unpaidFees } from '../../books/accounts/check-fees';
import { lockAccount } from '../../books/loans/balance';
import { accountOf, type Payee } from '../../books/payments/payee';
import { lockMember } from '../../books/savings/members';
import type { PotRef } from '../../books/savings/pots';
import { receivePayment } from '../../books/payments/receive';
import { keepRefusedCash, repeatRefusal } from '../refused-cash/keep';
import { wasOnceInReach } from '../refused-cash/reach';
import { keepUnmatchedCash } from '../refused-cash/unmatched';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { presentPayment, selectPayments } from '../../books/payments/queries';
import { checkReference } from './references';
import { paymentRefusal, requirePayoff } from './refusal';

const OUT_OF_BRANCH = 'The account is not in a branch of the person who took the cash';

/** An account's id, or a member's pot. */
type Target = string | PotRef;

type Person = Pick<Row<'staff'>, 'id' | 'name'>;

const selectPerson = prepared((tx, { id, orgId }: { id: string; orgId: string }) =>
  tx.selectFrom('staff').select(['id', 'name']).where('id', '=', id).where('orgId', '=', orgId),
);

async function recordersOf(
  tx: Db,
  caller: Caller,
  takenBy = caller.id,
): Promise<{ taker: Person; handedInBy: Person | null }> {
  if (takenBy !== caller.id && !hasRole(caller.role, MANAGERS)) {
    throw new Refusal('forbidden', "Only a manager can hand in someone else's cash");
  }
  const read = async (id: string): Promise<Person> => {
    if (id === caller.id && caller.staffName) return { id, name: caller.staffName };
    const [person] = await selectPerson(tx, { id, orgId: caller.scope.orgId });
    return found(person, 'Staff member');
  };
  return { taker: await read(takenBy), handedInBy: takenBy === caller.id ? null : await read(caller.id) };
}

const idOf = (target: Target): string => (typeof target === 'string' ? target : target.clientId);

function worksAt({ scope }: Caller, { branchId }: Payee): boolean {
  return scope.branchIds?.includes(branchId) ?? true;
}

/** The pot that is named takes whatever the others do not. */
function potPartsOf(target: Target, { amount, pots }: RecordPaymentBody): PotAmounts {
  if (typeof target === 'string') return potAmountsOf(pots);
  const others = { ...pots, [target.pot]: 0 };
  return potAmountsOf({ ...others, [target.pot]: amount - totalOfPots(others) });
}

/** The first result again, provided that this really is the same payment. */
async function repeatPayment(
  tx: Db,
  caller: Caller,
  payee: Payee,
  { id, channel, amount }: RecordPaymentBody,
  parts: PotAmounts,
): Promise<Payment> {
  const first = await selectPayments(tx, wholeOrganization(payee.orgId))
    .where('payments.id', '=', id)
    .where('payments.clientId', '=', payee.clientId)
    .where('payments.source', '=', 'staff')
    .executeTakeFirst();
  if (first?.accountId !== (accountOf(payee)?.id ?? null)) throw idReused();
  if (!(worksAt(caller, payee) || first.recordedBy === caller.id)) throw idReused();
  const payment = presentPayment(caller, first);
  const sameParts = POTS.every((pot) => first[pot] === parts[pot]);
  if (first.channel === channel && first.amount === amount && sameParts) return payment;
  throw new Refusal(
    'id_reused',
    `This payment was already saved as receipt ${payment.receiptNo}, with another amount or channel`,
    { paymentId: id },
  );
}

async function feesOf(
  tx: Db,
  payee: Payee,
  { feeCheckIds = [], recordedOffline, shown }: RecordPaymentBody,
): Promise<Pick<Row<'payments'>, 'feesIncluded' | 'feeCheckIds'>> {
  if (feeCheckIds.length === 0) return { feesIncluded: 0, feeCheckIds: null };
  if (!accountOf(payee)) throw fieldRefusal('feeCheckIds', 'Check fees are collected with a repayment');
  const { clientId } = payee;
  // A fee taken offline is already in hand. If it has been settled or lost since, it is held for the client.
  const collectable = recordedOffline
    ? await tx.selectFrom('checks').select(['id', 'fee']).where('clientId', '=', clientId).execute()
    : await unpaidFees(tx, clientId);
  const fees = collectable.filter(({ id }) => feeCheckIds.includes(id));
  if (!recordedOffline && fees.length < new Set(feeCheckIds).size) {
    throw fieldRefusal('feeCheckIds', 'A check fee is no longer owed. Check the total again.', 'conflict');
  }
  return {
    feesIncluded: (recordedOffline && shown?.fees) || sum(fees.map(({ fee }) => fee)),
    feeCheckIds: JSON.stringify(fees.map(({ id }) => id)),
  };
}

/** Returns a refusal, rather than throwing it, where the refused cash must be committed. */
async function record(
  change: Change,
  caller: Caller,
  target: Target,
  body: RecordPaymentBody,
): Promise<Payment | Refusal> {
  const { tx, today, organization } = change;
  const { id, channel, amount, paidOn = today, recordedOffline = false } = body;
  // Cash already taken must be kept even if the client or the officer has since changed branch.
  const scope = recordedOffline ? wholeOrganization(organization.id) : caller.scope;
  const payee =
    typeof target === 'string'
      ? await lockAccount(tx, scope, target)
      : await lockMember(tx, scope, target.clientId);
  const account = accountOf(payee);
  if (!worksAt(caller, payee) && !(await wasOnceInReach(tx, caller, payee))) {
    throw new Refusal('not_found', `${account ? 'Account' : 'Member'} not found`);
  }

  const parts = potPartsOf(target, body);
  const use = await findIdUse(tx, id);
  if (use === 'payments') return repeatPayment(tx, caller, payee, body, parts);
  if (use === 'refusedCash') return repeatRefusal(change, idOf(target), body, worksAt(caller, payee));
  if (use) throw idReused();

  const reference = body.reference ?? '';
  const { taker, handedInBy } = await recordersOf(tx, caller, body.takenBy);
  const recorders = { recordedBy: taker.id, handedInBy: handedInBy?.id ?? null };
  const taken = { id, amount, paidOn, reference, ...recorders, ...parts, ...(await feesOf(tx, payee, body)) };
  if (amount + taken.feesIncluded === 0) throw fieldRefusal('amount', 'Enter an amount above 0');
  if (!worksAt(caller, payee)) return keepRefusedCash(change, payee, taken, OUT_OF_BRANCH);
  const refusal = await paymentRefusal(change, payee, taken);
  if (refusal && recordedOffline) return keepRefusedCash(change, payee, taken, refusal.message);
  if (refusal) throw refusal;
  // Cash that is already in hand is kept, and ends the loan only if it is enough.
  if (account && body.payOff && !recordedOffline) await requirePayoff(change, account, taken);

  const payment = await receivePayment(change, payee, {
    channel,
    ...taken,
    ...(channel !== 'cash' &&
      (await checkReference(change, payee, { channel, ...taken, amount: amount + taken.feesIncluded }))),
    payoffOn: body.payOff ? paidOn : null,
    source: 'staff',
    charge: 0,
    recordedOffline,
  });
  return presentPayment(caller, {
    accountNumber: account?.number ?? null,
    ...payment,
    clientName: payee.clientName,
    recordedByName: taker.name,
    handedInByName: handedInBy?.name ?? null,
    correctionId: null,
    repaid: amount - totalOfPots(parts),
  });
}

export async function recordPayment(
  context: Context,
  caller: Caller,
  target: Target,
  body: RecordPaymentBody,
): Promise<Payment> {
  const result = await makeChange(context, caller, (change) => record(change, caller, target, body)).catch(
    (error: unknown) => {
      const { recordedOffline, shown } = body;
      if (!recordedOffline || !shown || !(error instanceof Refusal) || error.code !== 'not_found')
        throw error;
      return makeChange(context, caller, (change) =>
        keepUnmatchedCash(change, caller, idOf(target), { ...body, shown }),
      );
    },
  );
  if (result instanceof Refusal) throw result;
  return result;
}
