import { allowsStep, type ApplicationStatus, type ApplicationStep, Refusal } from '@lending/core';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { type AuditEvent, recordAudit } from '../../base/audit/record';
import { reviewCover } from '../../books/savings/cover';
import { makersAfterChange } from './makers';

const WHERE_IT_STANDS: Record<ApplicationStatus, string> = {
  draft: 'is still a draft',
  submitted: 'has already been submitted',
  approved: 'has already been approved',
  rejected: 'has already been rejected',
  disbursed: 'has already been disbursed',
};

export function requireStep({ status }: Row<'applications'>, step: ApplicationStep): void {
  if (!allowsStep(status, step)) throw new Refusal('conflict', `This application ${WHERE_IT_STANDS[status]}`);
}

export function auditApplication(
  change: Change,
  { id, clientId }: Pick<Row<'applications'>, 'id' | 'clientId'>,
  event: Omit<AuditEvent, 'entity' | 'entityId'>,
): Promise<void> {
  return recordAudit(change, { ...event, entity: 'application', entityId: id, parentId: clientId });
}

/** Sets the status, with any columns that go with it, and audits the step. */
export async function moveApplication(
  change: Change,
  application: Row<'applications'>,
  edits: Pick<Row<'applications'>, 'status'> & Partial<Omit<Row<'applications'>, 'number'>>,
  event: Pick<AuditEvent, 'action' | 'reason' | 'after'>,
): Promise<void> {
  await change.tx.updateTable('applications').set(edits).where('id', '=', application.id).execute();
  if (application.savingsMultiple) await reviewCover(change.tx, application.id);
  await auditApplication(change, application, {
    ...event,
    before: { status: application.status },
    after: { status: edits.status, ...event.after },
  });
}

/** Drops any decision, and frees any deposits that it locked. */
export async function reopenApplication(
  change: Change,
  application: Row<'applications'>,
  status: 'draft' | 'submitted',
): Promise<void> {
  const makers = await makersAfterChange(change, application);
  await change.tx
    .updateTable('applications')
    .set({
      status,
      ...makers,
      revision: sql`revision + 1`,
      walletPhone: null,
      rejectReason: null,
      withdrawn: false,
      decidedBy: null,
      decidedAt: null,
    })
    .where('id', '=', application.id)
    .execute();
  if (application.savingsMultiple) await reviewCover(change.tx, application.id);
}

/** An application's branch follows its client, who is locked. */
export async function moveApplicationsToBranch(tx: Db, clientId: string, branchId: string): Promise<void> {
  await tx.updateTable('applications').set({ branchId }).where('clientId', '=', clientId).execute();
}

/** Sends it back to be approved again, because of a change that the actor made. */
export async function resubmit(
  change: Change,
  application: Row<'applications'>,
  reason: string,
): Promise<void> {
  await reopenApplication(change, application, 'submitted');
  await auditApplication(change, application, {
    action: 'resubmitted',
    reason,
    before: { status: application.status },
    after: { status: 'submitted' },
  });
}
