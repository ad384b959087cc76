import {
  fieldRefusal,
  foldText,
  found,
  MAX_PAY_CODES,
  type PayCode,
  type PayCodeEdits,
  type PayCodeFields,
  Refusal,
} from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { differences, editAction, recordAudit } from '../../base/audit/record';
import { listPayCodes } from './queries';

/** The organization's row stands for its whole list, so that two edits cannot make the same code twice. */
async function lockPayCodes({ tx, organization: { id } }: Change): Promise<PayCode[]> {
  await tx.selectFrom('organizations').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return listPayCodes(tx, id);
}

function columnsOf({ id: _id, charges, ...code }: PayCode): Omit<Row<'payCodes'>, 'id' | 'orgId'> {
  return { ...code, charges: charges.length > 0 ? JSON.stringify(charges) : null };
}

/** Customers choose a code by its name. */
function requireOwnName(codes: PayCode[], { id, name }: PayCode): void {
  if (codes.some((other) => other.id !== id && foldText(other.name) === foldText(name)))
    throw fieldRefusal('name', 'Another code has this name', 'duplicate');
}

export async function addPayCode(change: Change, fields: PayCodeFields): Promise<PayCode> {
  const codes = await lockPayCodes(change);
  const code = { charges: [], active: true, ...fields, id: newId() };
  requireOwnName(codes, code);
  if (codes.length >= MAX_PAY_CODES)
    throw new Refusal(
      'conflict',
      `There can be at most ${MAX_PAY_CODES} codes. Change one that is not used.`,
    );
  const after = columnsOf(code);
  await change.tx
    .insertInto('payCodes')
    .values({ ...after, id: code.id, orgId: change.organization.id })
    .execute();
  await recordAudit(change, { entity: 'pay_code', entityId: code.id, action: 'added', after });
  return code;
}

export async function editPayCode(
  change: Change,
  id: string,
  { seen, ...edits }: PayCodeEdits,
): Promise<PayCode> {
  const codes = await lockPayCodes(change);
  const stored = found(
    codes.find((code) => code.id === id),
    'Code',
  );
  requireAsSeen(stored, seen, edits);
  const code = { ...stored, ...edits };
  const edited = differences(columnsOf(stored), columnsOf(code));
  if (!edited) return stored;
  requireOwnName(codes, code);
  await change.tx.updateTable('payCodes').set(edited.after).where('id', '=', id).execute();
  await recordAudit(change, {
    entity: 'pay_code',
    entityId: id,
    action: editAction(edited.after),
    ...edited,
  });
  return code;
}
