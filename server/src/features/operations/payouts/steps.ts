import type { Day, PayoutQuote } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { type Scope, wholeOrganization } from '../../../db/scope';
import type { Row, Tables } from '../../../db/tables';
import { type AuditEvent, differences, recordAudit } from '../../base/audit/record';
import { postStrayPayout } from '../../books/journal/stray-payouts';
import type { LockedAccount } from '../../books/loans/balance';
import { startAccount } from '../../books/loans/opening';
import { accountOf, lockPayee, parentOf, type Payee } from '../../books/payments/payee';
import { sentText, textClient } from './messages';
import { getPayout } from './queries';
import { releaseEarlier, settleEarlier } from './top-up';

type Payout = Row<'payouts'>;
type Event = Omit<AuditEvent, 'entity' | 'entityId'>;

export const REVERSED = 'The provider reversed the transfer';

/** What the provider's word, or a manager's in its place, does to one payout. A loan and a member's pots each have theirs. */
export interface Outcomes {
  /** These two end a pending one. */
  complete(edits: Partial<Payout>): Promise<void>;
  fail(message: string, reason: string): Promise<void>;
  /** One that had failed has arrived. */
  arriveLate(reference: string): Promise<void>;
  /** These two are reversals: of one that was sent, and of one that still reads as failed. */
  takeBack(): Promise<void>;
  comeBack(): Promise<void>;
  /** A manager is about to mark its problem as dealt with. */
  settle?(): Promise<void>;
}

/** The payout as it is once nobody else can change it. Its client's lock guards it. */
export async function lockPayout(
  change: Change,
  id: string,
  scope: Scope = wholeOrganization(change.organization.id),
): Promise<[Payee, Payout]> {
  const shown = await getPayout(change.tx, scope, id);
  const query = change.tx.selectFrom('payouts').selectAll().where('id', '=', id);
  const payee = await lockPayee(change.tx, scope, shown);
  return [payee, await query.executeTakeFirstOrThrow()];
}

export function auditPayout(change: Change, payout: Payout, event: Event): Promise<void> {
  return recordAudit(change, {
    ...event,
    entity: payout.accountId ? 'disbursement' : 'withdrawal',
    entityId: payout.id,
    parentId: parentOf(payout),
  });
}

export async function savePayout(
  change: Change,
  payee: Payee,
  payout: PayoutQuote &
    Pick<Row<'payouts'>, 'id' | 'channel' | 'source' | 'confirmBy'> &
    Partial<Insertable<Tables['payouts']>>,
): Promise<Row<'payouts'>> {
  const { tx, now, actor } = change;
  const { orgId, clientId } = payee;
  const account = accountOf(payee);
  const saved = await tx
    .insertInto('payouts')
    .values({
      confirmedAt: payout.confirmBy === 'staff' ? now : null,
      ...payout,
      orgId,
      clientId,
      applicationId: account?.applicationId,
      accountId: account?.id,
      status: 'pending',
      createdBy: actor.kind === 'staff' ? actor.id : null,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { id: _id, ...after } = payout;
  await auditPayout(change, saved, { action: 'created', after });
  return saved;
}

/** Saves and audits the edits, and returns the payout as it now is. */
export async function editPayout(
  change: Change,
  payout: Payout,
  edits: Partial<Payout>,
  event: Event,
): Promise<Payout> {
  await change.tx.updateTable('payouts').set(edits).where('id', '=', payout.id).execute();
  await auditPayout(change, payout, { ...differences(payout, edits), ...event });
  return { ...payout, ...edits };
}

/** The customer reads `failureReason`; only staff see the event. */
export async function failPayout(
  change: Change,
  payout: Payout,
  failureReason: string,
  event: Event,
): Promise<void> {
  await editPayout(change, payout, { status: 'failed', failureReason, endedAt: change.now }, event);
  await releaseEarlier(change, payout);
}

/** The money has reached the customer, so the loan starts and they are told. */
export async function completePayout(
  change: Change,
  account: LockedAccount,
  payout: Payout,
  edits: Partial<Payout> = {},
  day: Day = change.today,
): Promise<void> {
  const action = payout.status === 'failed' ? 'succeeded_after_failure' : 'sent';
  await editPayout(
    change,
    payout,
    { ...edits, status: 'sent', failureReason: null, endedAt: change.now },
    { action },
  );
  // If it arrived on top of another, the books already have it as owed by the client.
  await postStrayPayout(change, payout, account.branchId, 'back');
  const started = await startAccount(change, account, payout, day);
  await textClient(change, account, sentText(change, started, payout));
  await settleEarlier(change, started, payout);
}
