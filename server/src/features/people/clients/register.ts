import { foldText, type NewClient, normalizeNationalId, Refusal, requirePhone } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { differences, recordAudit } from '../../base/audit/record';
import { requireActiveBranch, requireBirthDate, requireUnusedNationalId } from './guards';
import { type ClientRow, findClient } from './queries';

async function findRepeat(
  tx: Db,
  scope: Scope,
  id: string,
  details: Partial<Row<'clients'>>,
): Promise<ClientRow | null> {
  if (!(await tx.selectFrom('clients').select('id').where('id', '=', id).executeTakeFirst())) return null;
  const first = await findClient(tx, scope, id);
  if (first && !differences(first, details)) return first;
  throw new Refusal('id_reused', 'This was already saved with other details. Look in the list of clients.');
}

export function registerClient(
  context: Context,
  caller: Caller,
  { id, ...typed }: NewClient,
): Promise<ClientRow> {
  const { organization, scope } = caller;
  const details = {
    ...typed,
    phone: requirePhone(typed.phone, organization.country),
    nationalId: normalizeNationalId(typed.nationalId),
  };
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const repeat = id && (await findRepeat(tx, scope, id, details));
    if (repeat) return repeat;
    requireBirthDate(details.dob, change.today);
    await requireActiveBranch(tx, scope, details.branchId);
    await requireUnusedNationalId(tx, scope, details.nationalId);
    const client = await tx
      .insertInto('clients')
      .values({
        ...details,
        id: id ?? newId(),
        orgId: organization.id,
        searchName: foldText(details.fullName),
        reminderSmsOn: true,
        createdAt: change.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordAudit(change, {
      entity: 'client',
      entityId: client.id,
      action: 'registered',
      after: details,
    });
    return { ...client, authSubject: null };
  });
}
