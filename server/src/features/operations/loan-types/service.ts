import {
  fieldRefusal,
  fieldsRefusal,
  foldText,
  found,
  type LoanType,
  type LoanTypeEdits,
  type LoanTypeFields,
  loanTypeOf,
  loanTypeProblems,
} from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { differences, editAction, recordAudit } from '../../base/audit/record';
import { storedTypeTerms } from '../../books/loans/terms';
import { lockLoanType } from './queries';

function columnsOf(type: Omit<LoanType, 'id'>): Omit<Row<'loanTypes'>, 'id' | 'orgId'> {
  const { fee: _fee, penalty: _penalty, ...plain } = type;
  return { ...plain, ...storedTypeTerms(type) };
}

async function requireSound({ tx, organization }: Change, type: LoanType): Promise<void> {
  const problems = loanTypeProblems(type, organization.maxMonthlyRatePct);
  if (Object.keys(problems).length > 0) throw fieldsRefusal(problems);
  const others = await tx
    .selectFrom('loanTypes')
    .select('name')
    .where('orgId', '=', organization.id)
    .where('id', '!=', type.id)
    .execute();
  if (others.some(({ name }) => foldText(name) === foldText(type.name)))
    throw fieldRefusal('name', 'Another loan type has this name', 'duplicate');
}

export async function addLoanType(change: Change, fields: LoanTypeFields): Promise<LoanType> {
  const [id, type] = [newId(), loanTypeOf(fields)];
  await requireSound(change, { ...type, id });
  const after = columnsOf(type);
  await change.tx
    .insertInto('loanTypes')
    .values({ ...after, id, orgId: change.organization.id })
    .execute();
  await recordAudit(change, { entity: 'loan_type', entityId: id, action: 'added', after });
  return { ...type, id };
}

/** One kind of rate takes the other's place, and a loan that is no longer daily skips no days. */
function displacedBy(edits: Partial<LoanTypeFields>): Partial<LoanTypeFields> {
  return {
    ...(edits.monthlyRatePct != null && { termRatePct: null }),
    ...(edits.termRatePct != null && { monthlyRatePct: null }),
    ...(edits.frequency && edits.frequency !== 'daily' && { skipWeekdays: [] }),
  };
}

export async function editLoanType(
  change: Change,
  id: string,
  { seen, ...edits }: LoanTypeEdits,
): Promise<LoanType> {
  const stored = found(await lockLoanType(change.tx, change.organization.id, id), 'Loan type');
  const type = loanTypeOf({ ...stored, ...displacedBy(edits), ...edits });
  requireAsSeen(stored, seen, Object.fromEntries(Object.entries(type).filter(([name]) => name in edits)));
  const edited = differences(columnsOf(loanTypeOf(stored)), columnsOf(type));
  if (!edited) return stored;
  // A type whose rate is no longer allowed can still be retired.
  const onlyRetired = !type.active && Object.keys(edited.after).join() === 'active';
  if (!onlyRetired) await requireSound(change, { ...type, id });
  await change.tx.updateTable('loanTypes').set(edited.after).where('id', '=', id).execute();
  await recordAudit(change, {
    entity: 'loan_type',
    entityId: id,
    action: editAction(edited.after),
    ...edited,
  });
  return { ...type, id };
}
