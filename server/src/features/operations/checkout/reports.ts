import type { Day } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { type AuditEvent, recordAudit } from '../../base/audit/record';
import { notePayment } from '../../books/payments/edits';
import { lockPayee, parentOf, type Payee } from '../../books/payments/payee';
import { countPendingPayment } from '../../books/payments/receive';
import { reversePayment } from '../../books/payments/reverse';
import { claimReference } from '../payments/references';
import { dayMoved, type TransferHandler, type TransferNews } from '../../base/transfers/record';

type Payment = Row<'payments'>;

/** The payment as it is once nobody else can change it. */
export async function lockPayment(change: Change, id: string): Promise<[Payee, Payment]> {
  const query = change.tx.selectFrom('payments').selectAll().where('id', '=', id);
  const unlocked = await query.executeTakeFirstOrThrow();
  const payee = await lockPayee(change.tx, wholeOrganization(unlocked.orgId), unlocked);
  return [payee, await query.executeTakeFirstOrThrow()];
}

export function auditPayment(
  change: Change,
  payment: Payment,
  event: Omit<AuditEvent, 'entity' | 'entityId'>,
): Promise<void> {
  return recordAudit(change, {
    ...event,
    entity: 'payment',
    entityId: payment.id,
    parentId: parentOf(payment),
  });
}

/** For a move that changes no balance. */
async function restate(
  change: Change,
  payment: Payment,
  edits: Pick<Payment, 'status'> & Partial<Payment>,
  event: Pick<AuditEvent, 'action' | 'reason'>,
): Promise<void> {
  await notePayment(change.tx, payment.id, edits);
  await auditPayment(change, payment, { ...event, before: { status: payment.status }, after: edits });
}

async function takeMoney(
  change: Change,
  payee: Payee,
  payment: Payment,
  news: Extract<TransferNews, { state: 'verifying' | 'completed' }>,
  paidOn: Day,
): Promise<void> {
  const status = news.state === 'completed' ? 'received' : 'received_verifying';
  const edits = { status, gatewayRef: news.reference, reference: news.receipt ?? news.reference } as const;
  await claimReference(change, payee, payment, edits.reference);
  if (payment.countedAt) {
    if (payment.status === 'received_verifying' && status === 'received') {
      await restate(change, payment, edits, { action: 'verified' });
    }
    return;
  }
  if (payment.status === 'failed') {
    const statuses = { before: { status: payment.status }, after: { status } };
    await auditPayment(change, payment, { action: 'succeeded_after_failure', ...statuses });
  }
  // Reversing a typed copy changes the balance.
  const current = await lockPayee(change.tx, wholeOrganization(payee.orgId), payment);
  await countPendingPayment(change, current, payment, { ...edits, paidOn });
}

export const paymentHandler: TransferHandler = {
  async apply(change, transfer, news) {
    const [payee, payment] = await lockPayment(change, transfer.id);
    if (payment.reversedAt) return;
    switch (news.state) {
      case 'verifying':
      case 'completed':
        return takeMoney(change, payee, payment, news, dayMoved(change, transfer, news.movedAt));
      case 'failed': {
        const edits = { status: 'failed', failureReason: news.message } as const;
        return restate(change, payment, edits, { action: 'failed', reason: news.code });
      }
      case 'reversed':
        return void (await reversePayment(change, payee, payment, 'Reversed by the payment provider'));
      case 'mismatch': {
        // Nothing is posted until a manager has compared it with the provider's statement.
        // Money has moved all the same, so an earlier failure no longer stands.
        const edits = { status: 'pending', gatewayRef: news.reference, failureReason: null } as const;
        return restate(change, payment, edits, { action: 'mismatched', reason: news.detail });
      }
    }
  },
};
