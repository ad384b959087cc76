import { type PotAmounts, type RecordPaymentBody, Refusal, totalOfPots } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import { moveCash } from '../../books/cash/movements';
import { receiveUnmatched } from '../../books/journal/unmatched';
import { accountOf, type Payee } from '../../books/payments/payee';
import { getRefusedCash, OUT_OF_SIGHT } from './queries';

type Shown = NonNullable<RecordPaymentBody['shown']>;
type Taken = Pick<
  Row<'refusedCash'>,
  'id' | 'amount' | 'feesIncluded' | 'feeCheckIds' | 'reference' | 'paidOn' | 'recordedBy' | 'handedInBy'
> &
  Partial<PotAmounts>;

/** `resolved` tells the phone that it can stop showing the payment as needing attention, and `outcome` why. */
function refusalOf(reason: string, outcome: string | null): Refusal {
  const next = outcome ?? 'It is saved for a manager to deal with.';
  return new Refusal('refused_cash', `${reason}. ${next}`, { resolved: outcome !== null, outcome });
}

/** Saves cash that was taken offline and cannot be posted. Returns the refusal to send after the commit. */
export async function keepRefusedCash(
  change: Change,
  meantFor: Payee | Shown,
  { shares, deposits, savings, ...taken }: Taken,
  reason: string,
): Promise<Refusal> {
  const payee = 'clientId' in meantFor ? meantFor : null;
  const accountId = payee && accountOf(payee)?.id;
  const memberId = accountId ? null : payee?.clientId;
  const parts = { shares, deposits, savings };
  const meant =
    'clientId' in meantFor
      ? { accountId, memberId, pots: totalOfPots(parts) > 0 ? JSON.stringify(parts) : null }
      : { shownClientName: meantFor.clientName, shownAccountNo: meantFor.accountNo };
  await change.tx
    .insertInto('refusedCash')
    .values({ ...taken, ...meant, orgId: change.organization.id, reason, createdAt: change.now })
    .execute();
  const amount = taken.amount + taken.feesIncluded;
  const branchId = payee?.branchId ?? null;
  await receiveUnmatched(change, { id: taken.id, branchId, channel: 'cash', amount, paidOn: taken.paidOn });
  await moveCash(change, { staffId: taken.recordedBy, kind: 'payment', amount, sourceId: taken.id });
  await recordAudit(change, {
    entity: 'refused_cash',
    entityId: taken.id,
    parentId: accountId ?? payee?.clientId,
    action: 'refused',
    reason,
    after: { amount, paidOn: taken.paidOn, recordedBy: taken.recordedBy },
  });
  return refusalOf(reason, null);
}

/** The reason can name the balance, so it goes only to someone who sees the account. */
export async function repeatRefusal(
  { tx, organization }: Change,
  accountOrMemberId: string,
  { id, channel, amount }: RecordPaymentBody,
  seesAccount: boolean,
): Promise<Refusal> {
  const kept = await tx
    .selectFrom('refusedCash')
    .select(({ fn }) => ['amount', 'reason', fn.coalesce('accountId', 'memberId').as('meantFor')])
    .where('id', '=', id)
    .where('orgId', '=', organization.id)
    .executeTakeFirst();
  if (!kept || kept.amount !== amount || channel !== 'cash') return idReused();
  if (kept.meantFor && kept.meantFor !== accountOrMemberId) return idReused();
  const { outcome } = await getRefusedCash(tx, wholeOrganization(organization.id), id);
  return refusalOf(seesAccount || !kept.meantFor ? kept.reason : OUT_OF_SIGHT, outcome);
}
