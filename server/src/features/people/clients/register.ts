import { fieldRefusal, type NewClient, normalizeNationalId, Refusal, requirePhone } from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { insertMany } from '../../../db/bulk';
import { differences, recordAudit } from '../../base/audit/record';
import { firstOfficerFor, requireAssignable } from './assign';
import { requireActiveBranch, requireBirthDate, requireUnusedNationalId } from './guards';
import { clientKeys } from './keys';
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
    if (caller.role === 'officer' && (details.officerId ?? caller.id) !== caller.id)
      throw fieldRefusal('officerId', 'Only a manager can give a client to another officer', 'forbidden');
    await requireAssignable(change, [details], details);
    const officerId = details.officerId === undefined ? await firstOfficerFor(tx, caller) : details.officerId;
    const client = await tx
      .insertInto('clients')
      .values({
        ...details,
        officerId,
        id: id ?? newId(),
        orgId: organization.id,
        ...clientKeys(details),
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

export type ImportedClient = Pick<
  Row<'clients'>,
  'fullName' | 'phone' | 'nationalId' | 'dob' | 'address' | 'employer' | 'branchId'
> &
  Partial<Pick<Row<'clients'>, 'officerId' | 'groupId'>>;

/** The importer has already checked each of them. */
export async function registerImportedClients(
  change: Change,
  clients: { id: string; details: ImportedClient }[],
): Promise<void> {
  if (clients.length === 0) return;
  const shared = { orgId: change.organization.id, reminderSmsOn: true, createdAt: change.now };
  await insertMany(
    change.tx,
    'clients',
    clients.map(({ id, details }) => ({
      id,
      ...shared,
      ...details,
      ...clientKeys(details),
      officerId: details.officerId ?? null,
      groupId: details.groupId ?? null,
    })),
  ).execute();
  await recordAudit(
    change,
    ...clients.map(({ id, details }) => ({
      entity: 'client',
      entityId: id,
      action: 'imported',
      after: details,
    })),
  );
}
