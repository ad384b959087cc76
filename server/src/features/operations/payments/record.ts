import {
  fieldRefusal,
  found,
  hasRole,
  MANAGERS,
  type Payment,
  type RecordPaymentBody,
  Refusal,
  repaymentRefusal,
  sum,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import { prepared } from '../../../db/prepared';
import { wholeOrganization } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { unpaidFees } from '../../books/accounts/check-fees';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { receivePayment } from '../../books/payments/receive';
import { keepRefusedCash, repeatRefusal } from '../refused-cash/keep';
import { wasOnceInReach } from '../refused-cash/reach';
import { keepUnmatchedCash } from '../refused-cash/unmatched';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { presentPayment, selectPayments } from '../../books/payments/queries';
import { checkReference } from './references';

const OUT_OF_BRANCH = 'The account is not in a branch of the person who took the cash';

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
    const [person] = await selectPerson(tx, { id, orgId: caller.scope.orgId });
    return found(person, 'Staff member');
  };
  return { taker: await read(takenBy), handedInBy: takenBy === caller.id ? null : await read(caller.id) };
}

function worksAt({ scope }: Caller, { branchId }: LockedAccount): boolean {
  return scope.branchIds?.includes(branchId) ?? true;
}

/** The first result again, provided that this really is the same payment. */
async function repeatPayment(
  tx: Db,
  caller: Caller,
  account: LockedAccount,
  { id, channel, amount }: RecordPaymentBody,
): Promise<Payment> {
  const first = await selectPayments(tx, wholeOrganization(account.orgId))
    .where('payments.id', '=', id)
    .where('payments.accountId', '=', account.id)
    .where('payments.source', '=', 'staff')
    .executeTakeFirst();
  if (!first || !(worksAt(caller, account) || first.recordedBy === caller.id)) throw idReused();
  const payment = presentPayment(caller, first);
  if (first.channel === channel && first.amount === amount) return payment;
  throw new Refusal(
    'id_reused',
    `This payment was already saved as receipt ${payment.receiptNo}, with another amount or channel`,
    { paymentId: id },
  );
}

async function feesOf(
  tx: Db,
  { clientId }: LockedAccount,
  { feeCheckIds = [], recordedOffline, shown }: RecordPaymentBody,
): Promise<Pick<Row<'payments'>, 'feesIncluded' | 'feeCheckIds'>> {
  if (feeCheckIds.length === 0) return { feesIncluded: 0, feeCheckIds: null };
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
  accountId: string,
  body: RecordPaymentBody,
): Promise<Payment | Refusal> {
  const { tx, today, organization } = change;
  const { id, channel, amount, paidOn = today, recordedOffline = false } = body;
  // Cash already taken must be kept even if the client or the officer has since changed branch.
  const scope = recordedOffline ? wholeOrganization(organization.id) : caller.scope;
  const account = await lockAccount(tx, scope, accountId);
  if (!worksAt(caller, account) && !(await wasOnceInReach(tx, caller, account))) {
    throw new Refusal('not_found', 'Account not found');
  }

  const use = await findIdUse(tx, id);
  if (use === 'payments') return repeatPayment(tx, caller, account, body);
  if (use === 'refusedCash') return repeatRefusal(change, account.id, body, worksAt(caller, account));
  if (use) throw idReused();

  const reference = body.reference ?? '';
  const { taker, handedInBy } = await recordersOf(tx, caller, body.takenBy);
  const recorders = { recordedBy: taker.id, handedInBy: handedInBy?.id ?? null };
  const taken = { id, amount, paidOn, reference, ...recorders, ...(await feesOf(tx, account, body)) };
  if (amount + taken.feesIncluded === 0) throw fieldRefusal('amount', 'Enter an amount above 0');
  if (!worksAt(caller, account)) return keepRefusedCash(change, account, taken, OUT_OF_BRANCH);
  const refusal = repaymentRefusal(account, taken, { today, currency: organization.currency });
  if (refusal && recordedOffline) return keepRefusedCash(change, account, taken, refusal.message);
  if (refusal) throw refusal;

  const payment = await receivePayment(change, account, {
    ...taken,
    ...(channel !== 'cash' && (await checkReference(tx, account, reference))),
    channel,
    source: 'staff',
    charge: 0,
    recordedOffline,
  });
  return presentPayment(caller, {
    ...payment,
    accountNumber: account.number,
    clientName: account.clientName,
    recordedByName: taker.name,
    handedInByName: handedInBy?.name ?? null,
    correctionId: null,
    repaid: amount,
  });
}

export async function recordPayment(
  context: Context,
  caller: Caller,
  accountId: string,
  body: RecordPaymentBody,
): Promise<Payment> {
  const result = await makeChange(context, caller, (change) => record(change, caller, accountId, body)).catch(
    (error: unknown) => {
      const { recordedOffline, shown } = body;
      if (!recordedOffline || !shown || !(error instanceof Refusal) || error.code !== 'not_found')
        throw error;
      return makeChange(context, caller, (change) =>
        keepUnmatchedCash(change, caller, accountId, { ...body, shown }),
      );
    },
  );
  if (result instanceof Refusal) throw result;
  return result;
}
