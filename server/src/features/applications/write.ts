import { type Application, fieldRefusal, itemProblem, type NewApplication, Refusal } from '@lending/core';
import type { Caller } from '../../caller';
import { makeChange } from '../../change';
import type { Context } from '../../context';
import type { Row } from '../../db/tables';
import { newId } from '../../ids';
import { differences } from '../audit/record';
import { requireActiveBranch } from '../clients/guards';
import { lockClient } from '../clients/queries';
import { getApplication } from './queries';
import { auditApplication } from './steps';

type Terms = Pick<
  Row<'applications'>,
  | 'product'
  | 'principal'
  | 'termMonths'
  | 'monthlyRatePct'
  | 'itemDescription'
  | 'bankName'
  | 'bankAccountNumber'
  | 'bankAccountName'
>;

/** Only a credit sale has an item, and only a cash loan is paid into a bank. */
function termsOf(fields: Omit<NewApplication, 'id' | 'clientId'>): Terms {
  const problem = itemProblem(fields);
  if (problem) throw fieldRefusal('itemDescription', problem);
  const { product, principal, termMonths, monthlyRatePct } = fields;
  const bank = product === 'cash_loan' ? fields.bankAccount : null;
  return {
    product,
    principal,
    termMonths,
    monthlyRatePct,
    itemDescription: product === 'credit_sale' ? (fields.itemDescription ?? null) : null,
    bankName: bank?.bankName ?? null,
    bankAccountNumber: bank?.accountNumber ?? null,
    bankAccountName: bank?.accountName ?? null,
  };
}

export function createApplication(
  context: Context,
  caller: Caller,
  fields: NewApplication,
): Promise<Application> {
  const { id = newId(), clientId } = fields;
  const terms = termsOf(fields);
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const { orgId, branchId } = await lockClient(tx, caller.scope, clientId);
    const first = await tx.selectFrom('applications').selectAll().where('id', '=', id).executeTakeFirst();
    if (first && differences(first, { ...terms, clientId })) {
      throw new Refusal(
        'id_reused',
        'This was already saved with other details. Look in the list of applications.',
      );
    }
    if (first) return getApplication(tx, caller, id);

    await requireActiveBranch(tx, caller.scope, branchId);
    const status = fields.draft ? 'draft' : 'submitted';
    await tx
      .insertInto('applications')
      .values({
        ...terms,
        id,
        orgId,
        branchId,
        clientId,
        status,
        imported: false,
        createdBy: caller.id,
        createdAt: change.now,
      })
      .execute();
    await auditApplication(
      change,
      { id, clientId },
      { action: fields.draft ? 'drafted' : 'submitted', after: terms },
    );
    return getApplication(tx, caller, id);
  });
}
