import {
  accountNoOf,
  found,
  hasRole,
  MANAGERS,
  type Page,
  type PageQuery,
  type PaymentBatch,
  type PaymentBatchDetail,
  potNameOf,
  potsIn,
  receiptNoOf,
  sum,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import { readPage } from '../../../db/paging';
import type { Db, Tables } from '../../../db/tables';
import { type PaymentRow, selectPayments } from '../../books/payments/queries';
import { addTo } from '../payers/directory';

function selectBatches(
  db: Db,
  caller: Caller,
): SelectQueryBuilder<Tables, 'paymentBatches' | 'staff', PaymentBatch> {
  const batches = db
    .selectFrom('paymentBatches')
    .innerJoin('staff', 'staff.id', 'paymentBatches.recordedBy')
    .select(['paymentBatches.number', 'paymentBatches.id', 'channel', 'reference', 'paidOn', 'lineCount'])
    .select(['amount as total', 'paymentBatches.createdAt', 'staff.name as recordedByName'])
    .select(
      sql<number>`(select coalesce(sum(amount), 0) from payments
        where "batchId" = "paymentBatches".id and "reversedAt" is null)`.as('standing'),
    )
    .where('paymentBatches.orgId', '=', caller.scope.orgId);
  return hasRole(caller.role, MANAGERS) ? batches : batches.where('recordedBy', '=', caller.id);
}

export function listBatches(db: Db, caller: Caller, page: PageQuery): Promise<Page<PaymentBatch>> {
  return readPage(selectBatches(db, caller), page, { 'paymentBatches.number': 'int' }, 'desc');
}

/** A line whose client has left the caller's branches is not shown. */
export async function getBatch(db: Db, caller: Caller, id: string): Promise<PaymentBatchDetail> {
  const batch = await selectBatches(db, caller).where('paymentBatches.id', '=', id).executeTakeFirst();
  const shown = found(batch, 'Batch');
  const payments = await selectPayments(db, caller.scope).where('payments.batchId', '=', id).execute();
  const paymentsOf = new Map<string, PaymentRow[]>();
  for (const payment of payments.sort((a, b) => a.number - b.number))
    addTo(paymentsOf, payment.lineId ?? payment.id, payment);

  const lines = [...paymentsOf].map(([lineId, parts]) => {
    const standing = parts.filter(({ reversedAt }) => !reversedAt);
    const counted = standing.length > 0 ? standing : parts.filter(({ correctsId }) => !correctsId);
    return {
      id: lineId,
      clientName: counted[0]?.clientName ?? '',
      amount: sum(counted.map(({ amount }) => amount)),
      reversed: standing.length === 0,
      payments: parts.map((payment) => ({
        ...payment,
        receiptNo: receiptNoOf(payment.number),
        paidTo: [
          ...(payment.accountNumber ? [accountNoOf(payment.accountNumber)] : []),
          ...potsIn(payment).map((pot) => potNameOf(caller.organization, pot)),
        ].join(' and '),
        reversed: payment.reversedAt !== null,
      })),
    };
  });
  return { ...shown, lines };
}
