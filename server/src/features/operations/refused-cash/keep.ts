import { type RecordPaymentBody, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import { moveCash } from '../../books/cash/movements';
import { receiveUnmatched } from '../../books/journal/unmatched';
import { getRefusedCash, OUT_OF_SIGHT } from './queries';

type Account = Pick<Row<'accounts'>, 'id' | 'branchId'>;
type Shown = NonNullable<RecordPaymentBody['shown']>;
type Taken = Pick<
  Row<'refusedCash'>,
  'id' | 'amount' | 'feesIncluded' | 'feeCheckIds' | 'reference' | 'paidOn' | 'recordedBy' | 'handedInBy'
>;

/** `resolved` tells the phone that it can stop showing the payment as needing attention, and `outcome` why. */
function refusalOf(reason: string, outcome: string | null): Refusal {
  const next = outcome ?? 'It is saved for a manager to deal with.';
  return new Refusal('refused_cash', `${reason}. ${next}`, { resolved: outcome !== null, outcome });
}

/** Saves cash that was taken offline and cannot be posted. Returns the refusal to send after the commit. */
export async function keepRefusedCash(
  change: Change,
  meantFor: Account | Shown,
  taken: Taken,
  reason: string,
): Promise<Refusal> {
  const accountId = 'id' in meantFor ? meantFor.id : undefined;
  const shown =
    'id' in meantFor ? {} : { shownClientName: meantFor.clientName, shownAccountNo: meantFor.accountNo };
  await change.tx
    .insertInto('refusedCash')
    .values({ ...taken, ...shown, orgId: change.organization.id, accountId, reason, createdAt: change.now })
    .execute();
  const amount = taken.amount + taken.feesIncluded;
  const branchId = 'id' in meantFor ? meantFor.branchId : null;
  await receiveUnmatched(change, { id: taken.id, branchId, channel: 'cash', amount, paidOn: taken.paidOn });
  await moveCash(change, { staffId: taken.recordedBy, kind: 'payment', amount, sourceId: taken.id });
  await recordAudit(change, {
    entity: 'refused_cash',
    entityId: taken.id,
    parentId: accountId,
    action: 'refused',
    reason,
    after: { amount, paidOn: taken.paidOn, recordedBy: taken.recordedBy },
  });
  return refusalOf(reason, null);
}

/** The reason can name the balance, so it goes only to someone who sees the account. */
export async function repeatRefusal(
  { tx, organization }: Change,
  accountId: string,
  { id, channel, amount }: RecordPaymentBody,
  seesAccount: boolean,
): Promise<Refusal> {
  const kept = await tx
    .selectFrom('refusedCash')
    .select(['amount', 'reason', 'accountId'])
    .where('id', '=', id)
    .where('orgId', '=', organization.id)
    .where((row) => row('accountId', '=', accountId).or('accountId', 'is', null))
    .executeTakeFirst();
  if (!kept || kept.amount !== amount || channel !== 'cash') return idReused();
  const { outcome } = await getRefusedCash(tx, wholeOrganization(organization.id), id);
  return refusalOf(seesAccount || !kept.accountId ? kept.reason : OUT_OF_SIGHT, outcome);
}
