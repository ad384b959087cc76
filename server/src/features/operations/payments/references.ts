import {
  fieldRefusal,
  found,
  type Page,
  type PageQuery,
  type PotAmounts,
  potsIn,
  receiptNoOf,
  keyOf,
  type RepeatedReference,
} from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import { prepared } from '../../../db/prepared';
import { type Scope, wholeOrganization } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';
import { extend } from '../../../extend';
import { recordAudit } from '../../base/audit/record';
import { acceptRepeat, notePayment } from '../../books/payments/edits';
import { accountOf, lockPayee, parentOf, type Payee } from '../../books/payments/payee';
import { reversePayment } from '../../books/payments/reverse';
import {
  getPayment,
  type PaymentRow,
  presentPayment,
  selectPayments,
  type Viewer,
} from '../../books/payments/queries';
import { settleUnmatched } from '../../books/unmatched/records';
import { findUnmatchedCopy, lockReferences, replaceUnmatchedCopy, type Transfer } from './arrivals';

export const readLiveUses = prepared((tx, { referenceKey, orgId }: { referenceKey: string; orgId: string }) =>
  tx
    .selectFrom('payments')
    .selectAll()
    .where('referenceKey', '=', referenceKey)
    .where('orgId', '=', orgId)
    .where('reversedAt', 'is', null)
    .orderBy('number'),
);

/** Whether an earlier payment went to the same account, or into one of the same pots. */
function wentToSame(earlier: Row<'payments'>, payee: Payee, pots?: Partial<PotAmounts>): boolean {
  if (earlier.clientId !== payee.clientId) return false;
  return earlier.accountId === accountOf(payee)?.id || potsIn(pots).some((pot) => earlier[pot] > 0);
}

type Typed = Omit<Transfer, 'referenceKey'> & { reference: string; amount: number } & Partial<PotAmounts>;

/**
 * Refuses a reference that is live on this account or pot, or that a statement has brought in already,
 * and notes one that is live on another. `amount` is all that was sent.
 */
export async function checkReference(
  change: Change,
  payee: Payee,
  typed: Typed,
): Promise<Pick<Row<'payments'>, 'referenceKey' | 'repeatsPaymentId'>> {
  const referenceKey = keyOf(typed.reference);
  if (!referenceKey) throw fieldRefusal('reference', 'Enter the reference from the slip or message');
  await lockReferences(change, [referenceKey]);
  const uses = await readLiveUses(change.tx, { referenceKey, orgId: payee.orgId });
  const here = uses.find(
    (use) => wentToSame(use, payee, typed) || (use.source === 'statement' && use.channel === typed.channel),
  );
  if (here) {
    const message = `This reference is already on receipt ${receiptNoOf(here.number)}`;
    throw fieldRefusal('reference', message, 'duplicate');
  }
  await replaceUnmatchedCopy(change, extend(typed, { referenceKey }));
  return { referenceKey, repeatsPaymentId: uses[0]?.id ?? null };
}

/**
 * Stops a gateway's payment from also being typed in or posted from a statement. It cannot itself be refused, so a copy
 * that came first is taken out. One that was typed on another account is listed for a manager.
 */
export async function claimReference(
  change: Change,
  payee: Payee,
  payment: Row<'payments'>,
  reference: string,
): Promise<void> {
  const { tx } = change;
  const { id, channel } = payment;
  const referenceKey = keyOf(reference);
  if (!referenceKey || referenceKey === payment.referenceKey) return;
  await lockReferences(change, [referenceKey]);
  await notePayment(tx, id, { referenceKey });
  const key = { referenceKey, orgId: payee.orgId };
  const copies = (await readLiveUses(tx, key)).filter(
    (use) =>
      use.channel === channel &&
      (use.source === 'statement' || (use.source !== 'gateway' && wentToSame(use, payee, payment))),
  );
  for (const copy of copies.toReversed()) {
    const reason = `The provider reported it as ${receiptNoOf(payment.number)}`;
    await reversePayment(
      change,
      await lockPayee(tx, wholeOrganization(payee.orgId), copy),
      copy,
      reason,
      true,
    );
  }
  const waiting = await findUnmatchedCopy(change, { channel, referenceKey });
  if (waiting && !waiting.outcome)
    await settleUnmatched(change, waiting, { outcome: 'assigned', day: waiting.paidOn, paymentId: id });

  const [first, ...later] = await readLiveUses(tx, key);
  for (const use of later.filter(({ batchId }) => !batchId || batchId !== first?.batchId)) {
    await notePayment(tx, use.id, { repeatsPaymentId: first?.id });
  }
}

/** Repeats that no manager has accepted, where the reference still counts more than once. */
function selectRepeatedReferences(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'payments' | 'clients', PaymentRow & { firstId: string | null }> {
  const earlierUses = db
    .selectFrom('payments as earlier')
    .select(({ fn }) => fn.min('earlier.id').as('id'))
    .whereRef('earlier.referenceKey', '=', db.dynamic.ref('payments.referenceKey'))
    .whereRef('earlier.orgId', '=', db.dynamic.ref('payments.orgId'))
    .whereRef('earlier.number', '<', db.dynamic.ref('payments.number'))
    .where('earlier.reversedAt', 'is', null);
  return selectPayments(db, scope)
    .select(earlierUses.as('firstId'))
    .where('payments.orgId', '=', scope.orgId)
    .where('payments.repeatsPaymentId', 'is not', null)
    .where('payments.repeatAcceptedAt', 'is', null)
    .where('payments.reversedAt', 'is', null)
    .where(earlierUses, 'is not', null);
}

export async function countRepeatedReferences(db: Db, scope: Scope): Promise<number> {
  const { count } = await selectRepeatedReferences(db, scope)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listRepeatedReferences(
  db: Db,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<RepeatedReference>> {
  const repeats = selectRepeatedReferences(db, viewer.scope);
  const page = await readPage(repeats, query, { 'payments.number': 'int' }, 'asc');
  if (page.items.length === 0) return { items: [], nextCursor: null };
  const firstIds = page.items.map(({ firstId }) => firstId);
  const firsts = await selectPayments(db, viewer.scope).where('payments.id', 'in', firstIds).execute();
  return mapPage(page, (row) => ({
    id: row.id,
    payment: presentPayment(viewer, row),
    first: presentPayment(
      viewer,
      found(
        firsts.find(({ id }) => id === row.firstId),
        'Payment',
      ),
    ),
  }));
}

export function acceptRepeatedReference(context: Context, caller: Caller, id: string): Promise<void> {
  return makeChange(context, caller, async (change) => {
    const { reference, ...payment } = await getPayment(change.tx, caller, id);
    if (!(await acceptRepeat(change, id))) return;
    await recordAudit(change, {
      entity: 'payment',
      entityId: id,
      parentId: parentOf(payment),
      action: 'repeated_reference_accepted',
      after: { reference },
    });
  });
}
