import { accountNoOf, dayIn, type Organization, type Payout, receiptNoOf } from '@lending/core';
import { automatic } from '../../../caller';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Store } from '../../../db/store';
import type { Db, Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { skipNumbers } from '../../base/numbers/runs';
import { listOrganizations } from '../../base/organizations/queries';
import { dropWaitingMessages } from '../../base/sms/recovery';
import { stopSendingTransfers } from '../../base/transfers/recovery';
import { skipMemberNumbers } from '../../books/savings/members';
import { endAllAccess } from '../../people/access/recovery';
import { outdateApprovals } from '../approvals/outdate';
import { dropWaitingTransfers } from '../members/transfers';
import { dropWaitingWithdrawals } from '../payouts/pot-approval';
import { getPayout } from '../payouts/queries';

const REASON = 'The records were restored from a backup';
/** Room for the largest import. One more is added for each second that was lost, so a later restore goes further still. */
const NUMBERS_SKIPPED = 100_000;

type LoanInDoubt = Pick<Row<'applications'>, 'id' | 'clientId' | 'principal' | 'status'> & {
  fullName: string;
};

export interface RestoredLender {
  organization: Organization;
  lastReceipt: { receiptNo: string; at: string } | null;
  nextReceiptNo: string;
  nextAccountNo: string;
  /** Each may have been paid out after the backup. */
  loansInDoubt: LoanInDoubt[];
  withdrawalsInDoubt: Pick<Payout, 'clientName' | 'gross'>[];
}

function findLoansInDoubt({ tx, organization }: Change): Promise<LoanInDoubt[]> {
  const awaitingPayout = tx
    .selectFrom('accounts')
    .select('applicationId')
    .where('orgId', '=', organization.id)
    .where('status', '<>', 'closed')
    .where('bookedOn', 'is', null);
  return tx
    .selectFrom('applications')
    .innerJoin('clients', 'clients.id', 'applications.clientId')
    .select(['applications.id', 'clientId', 'principal', 'status', 'fullName'])
    .where('applications.orgId', '=', organization.id)
    .where((row) =>
      row('status', 'in', ['submitted', 'approved']).or('applications.id', 'in', awaitingPayout),
    )
    .orderBy('applications.number')
    .execute();
}

async function prepareLender(change: Change, skip: number): Promise<RestoredLender> {
  const { tx, organization } = change;
  const loansInDoubt = await findLoansInDoubt(change);
  for (const { id, clientId } of loansInDoubt)
    await outdateApprovals(change, { clientId, applicationId: id }, REASON);
  const withdrawalsInDoubt: Payout[] = [];
  for (const { id } of await dropWaitingWithdrawals(change, REASON))
    withdrawalsInDoubt.push(await getPayout(tx, wholeOrganization(organization.id), id));
  await dropWaitingTransfers(change, REASON);
  if (organization.savingsOn) await skipMemberNumbers(change, skip);
  const last = await tx
    .selectFrom('payments')
    .select(['number', 'createdAt'])
    .where('orgId', '=', organization.id)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const next = {
    nextReceiptNo: receiptNoOf(await skipNumbers(change, 'payments', skip)),
    nextAccountNo: accountNoOf(await skipNumbers(change, 'accounts', skip)),
  };
  await recordAudit(change, {
    entity: 'organization',
    entityId: organization.id,
    action: 'restored',
    reason: REASON,
  });
  const lastReceipt = last ? { receiptNo: receiptNoOf(last.number), at: last.createdAt } : null;
  return { organization, lastReceipt, loansInDoubt, withdrawalsInDoubt, ...next };
}

/** Every sign-in and payment leaves a message, so the newest is from shortly before the backup. */
async function secondsLost(db: Db, now: Date): Promise<number> {
  const newest = await db
    .selectFrom('sms')
    .select('createdAt')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest ? Math.max(0, Math.ceil((now.getTime() - Date.parse(newest.createdAt)) / 1000)) : 0;
}

/** Makes a database that has gone back in time safe to serve: it repeats nothing that may have been done since. */
export function prepareRestored(store: Store, instant: Date): Promise<RestoredLender[]> {
  const now = instant.toISOString();
  return store.transact(async (tx) => {
    const skip = NUMBERS_SKIPPED + (await secondsLost(tx, instant));
    const lenders: RestoredLender[] = [];
    for (const organization of await listOrganizations(tx)) {
      const today = dayIn(instant, organization.timezone);
      lenders.push(await prepareLender({ ...automatic(organization), tx, now, today, wake() {} }, skip));
    }
    await endAllAccess(tx);
    await stopSendingTransfers(tx, now);
    await dropWaitingMessages(tx, REASON);
    return lenders;
  });
}
