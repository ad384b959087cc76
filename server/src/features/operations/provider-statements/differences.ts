import { type AmountDifference, found, type Page, type PageQuery, type PaymentChannel } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Change } from '../../../change';
import { readPage } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import type { Db, Tables } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import type { Line } from './read';
import type { Recorded } from './repeats';

/** Listed once, however many statements show it. */
export async function noteDifference(
  { tx, organization, now }: Change,
  channel: PaymentChannel,
  { reference, paidOn, amount }: Line,
  { recordId, total: recorded }: Recorded,
): Promise<void> {
  await tx
    .insertInto('amountDifferences')
    .values({
      id: newId(),
      orgId: organization.id,
      channel,
      reference,
      paidOn,
      amount,
      recordId,
      recorded,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.columns(['recordId', 'amount']).doNothing())
    .execute();
}

/** Reversing or correcting the payment takes one off the list too. */
function selectWaiting(
  db: Db,
  { orgId }: Scope,
): SelectQueryBuilder<Tables, 'amountDifferences', AmountDifference> {
  return db
    .selectFrom('amountDifferences')
    .select(['number', 'id', 'channel', 'reference', 'paidOn', 'amount', 'recorded'])
    .select(({ selectFrom }) =>
      selectFrom('payments').select('payments.id').whereRef('payments.id', '=', 'recordId').as('paymentId'),
    )
    .where('orgId', '=', orgId)
    .where('acceptedAt', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('payments')
            .select('payments.id')
            .whereRef('payments.id', '=', 'recordId')
            .where('reversedAt', 'is not', null),
        ),
      ),
    );
}

export function listDifferences(db: Db, scope: Scope, page: PageQuery): Promise<Page<AmountDifference>> {
  return readPage(selectWaiting(db, scope), page, { 'amountDifferences.number': 'int' }, 'asc');
}

export async function countDifferences(db: Db, scope: Scope): Promise<number> {
  const { count } = await selectWaiting(db, scope)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function acceptDifference(change: Change, id: string): Promise<void> {
  const { tx, organization, now } = change;
  const query = tx.selectFrom('amountDifferences').selectAll().where('orgId', '=', organization.id);
  const difference = found(await query.where('id', '=', id).forUpdate().executeTakeFirst(), 'Difference');
  if (difference.acceptedAt) return;
  await tx.updateTable('amountDifferences').set({ acceptedAt: now }).where('id', '=', id).execute();
  const { recordId, reference, amount, recorded } = difference;
  await recordAudit(change, {
    entity: 'provider_statement',
    entityId: id,
    parentId: recordId,
    action: 'difference_accepted',
    after: { reference, amount, recorded },
  });
}
