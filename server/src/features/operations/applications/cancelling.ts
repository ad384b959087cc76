import { Refusal } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { requireSerialFree } from './guards';
import { lockApplication } from './queries';
import { moveApplication } from './steps';

type Account = Pick<Row<'accounts'>, 'id' | 'orgId' | 'applicationId'>;

/** Its account has been cancelled. Returns what `restoreApplication` needs. */
export async function cancelApplication(
  change: Change,
  { orgId, applicationId }: Account,
  status: 'approved' | 'rejected',
  reason: string,
): Promise<{ revision: number }> {
  const application = await lockApplication(change.tx, wholeOrganization(orgId), applicationId);
  const rejectReason = status === 'rejected' ? reason : null;
  await moveApplication(
    change,
    application,
    { status, rejectReason },
    { action: 'disbursement_cancelled', reason },
  );
  return { revision: application.revision };
}

/** Gives the application its cancelled account back, unless it has gone on without it. */
export async function restoreApplication(
  change: Change,
  account: Account,
  revision: number,
  reason: string,
): Promise<void> {
  const application = await lockApplication(
    change.tx,
    wholeOrganization(account.orgId),
    account.applicationId,
  );
  if (application.status === 'disbursed' || application.revision !== revision) {
    throw new Refusal('conflict', 'Its application has since been edited or disbursed again');
  }
  await requireSerialFree(change, application);
  await moveApplication(
    change,
    application,
    { status: 'disbursed', rejectReason: null, withdrawn: false },
    { action: 'disbursed', reason },
  );
}
