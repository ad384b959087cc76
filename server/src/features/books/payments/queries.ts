import {
  accountNoOf,
  dayIn,
  found,
  isBackDated,
  type Organization,
  type Page,
  type PageQuery,
  type Payment,
  paymentStatusLabel,
  potAmountsOf,
  receiptNoOf,
  Refusal,
  totalOfPots,
} from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

/** Whose eyes a record is read for. A `Caller` is one. */
export interface Viewer {
  organization: Organization;
  scope: Scope;
}

export type PaymentRow = Row<'payments'> & {
  accountNumber: number | null;
  clientName: string;
  recordedByName: string | null;
  handedInByName: string | null;
  correctionId: string | null;
  /** These four are read only where some of it was held. */
  repaid?: number | null;
  heldApplied?: number | null;
  heldRefunded?: number | null;
  refundReference?: string | null;
};

/** A payment is seen by whoever sees its client now, whichever branch took it. */
export function selectPayments(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'payments' | 'clients', PaymentRow> {
  return db
    .selectFrom('payments')
    .innerJoin('clients', 'clients.id', 'payments.clientId')
    .selectAll('payments')
    .select('clients.fullName as clientName')
    .select(({ selectFrom }) => [
      selectFrom('accounts')
        .select('accounts.number')
        .whereRef('accounts.id', '=', 'payments.accountId')
        .as('accountNumber'),
      selectFrom('staff')
        .select('name')
        .whereRef('staff.id', '=', 'payments.recordedBy')
        .as('recordedByName'),
      selectFrom('staff')
        .select('name')
        .whereRef('staff.id', '=', 'payments.handedInBy')
        .as('handedInByName'),
      selectFrom('payments as correction')
        .select('correction.id')
        .whereRef('correction.correctsId', '=', 'payments.id')
        .as('correctionId'),
    ])
    .select(({ selectFrom }) => {
      const held = selectFrom('heldMoney').whereRef('heldMoney.paymentId', '=', 'payments.id');
      return [
        selectFrom('journal')
          .select('journal.amount')
          .where('payments.held', '>', 0)
          .whereRef('journal.number', '=', 'payments.entryNumber')
          .as('repaid'),
        held.select('applied').as('heldApplied'),
        held.select('refunded').as('heldRefunded'),
        held.select('refundReference').as('refundReference'),
      ];
    })
    .where(inScope(scope, 'clients'));
}

function holdOf(row: PaymentRow): Payment['hold'] {
  const [applied, refunded] = [row.heldApplied ?? 0, row.heldRefunded ?? 0];
  const stillHeld = row.reversedAt ? 0 : row.held - applied - refunded;
  return {
    repaid: row.repaid ?? 0,
    stillHeld,
    applied,
    refunded,
    refundReference: row.refundReference ?? null,
  };
}

export function presentPayment({ organization, scope }: Viewer, row: PaymentRow): Payment {
  return {
    id: row.id,
    receiptNo: receiptNoOf(row.number),
    accountId: row.accountId,
    accountNo: row.accountNumber === null ? null : accountNoOf(row.accountNumber),
    clientId: row.clientId,
    clientName: row.clientName,
    channel: row.channel,
    source: row.source,
    purpose: row.purpose ?? undefined,
    amount: row.amount,
    pots: totalOfPots(row) > 0 ? potAmountsOf(row) : undefined,
    feesIncluded: row.feesIncluded,
    charge: row.charge,
    total: row.amount + row.feesIncluded + row.charge,
    held: row.held,
    hold: row.held > 0 ? holdOf(row) : undefined,
    correctionId: scope.clientId ? null : row.correctionId,
    reference: row.reference,
    status: row.status,
    statusLabel: paymentStatusLabel(row),
    failureReason: row.failureReason,
    gatewayRef: row.gatewayRef,
    paidOn: row.paidOn,
    backDated: isBackDated(row.paidOn, dayIn(new Date(row.createdAt), organization.timezone)),
    balanceAfter: row.balanceAfter,
    entryNumber: row.entryNumber,
    reversedAt: row.reversedAt,
    reversalReason: scope.clientId ? null : row.reversalReason,
    recordedBy: row.recordedBy,
    recordedByName: row.recordedByName,
    handedInBy: row.handedInBy,
    handedInByName: row.handedInByName,
    recordedOffline: row.recordedOffline,
    createdAt: row.createdAt,
  };
}

export async function getPayment(db: Db, viewer: Viewer, id: string): Promise<Payment> {
  const row = await selectPayments(db, viewer.scope).where('payments.id', '=', id).executeTakeFirst();
  return presentPayment(viewer, found(row, 'Payment'));
}

export async function listPayments(
  db: Db,
  viewer: Viewer,
  { accountId, clientId, ...page }: PageQuery & { accountId?: string; clientId?: string },
): Promise<Page<Payment>> {
  if (!accountId && !clientId && !viewer.scope.clientId) {
    throw new Refusal('invalid', 'Give an accountId or a clientId. GET /collections lists payments by day.');
  }
  let query = selectPayments(db, viewer.scope);
  if (accountId) query = query.where('payments.accountId', '=', accountId);
  if (clientId) query = query.where('payments.clientId', '=', clientId);
  const rows = await readPage(query, page, { 'payments.number': 'int' }, 'desc');
  return mapPage(rows, (row) => presentPayment(viewer, row));
}
