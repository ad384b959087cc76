import {
  type ClientEdits,
  fieldRefusal,
  hasRole,
  MANAGERS,
  normalizeNationalId,
  requirePhone,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { differences, recordAudit } from '../../base/audit/record';
import { findLoginOf } from '../access/logins';
import { requireRecentPassword } from '../access/sessions';
import { changeClientPhone } from '../../operations/phone-change/service';
import { isPhoneProtected, requireActiveBranch, requireBirthDate, requireUnusedNationalId } from './guards';
import { clientKeys } from './keys';
import { type ClientRow, getClient, lockClient } from './queries';
import { setReminderChoice } from './reminder-choice';

function requireManager({ role }: Caller, field: string, message: string): void {
  if (!hasRole(role, MANAGERS)) throw fieldRefusal(field, message, 'forbidden');
}

async function editDetails(
  change: Change,
  caller: Caller,
  client: ClientRow,
  edits: Partial<Row<'clients'>>,
): Promise<void> {
  const changed = differences(client, edits);
  if (!changed) return;
  const { dob } = changed.after;
  if (dob) requireBirthDate(dob, change.today);
  const keys = clientKeys({ ...client, ...changed.after });
  const newId = keys.nationalIdKey !== client.nationalIdKey;
  if (newId) await requireUnusedNationalId(change.tx, caller.scope, keys.nationalIdKey);
  await change.tx
    .updateTable('clients')
    .set({ ...changed.after, ...keys, ...(newId && { repeatsClientId: null }) })
    .where('id', '=', client.id)
    .execute();
  await recordAudit(change, { entity: 'client', entityId: client.id, action: 'edited', ...changed });
}

/** Applications and accounts go along. Payments and the ledger keep the branch that took the money. */
async function moveClient(
  change: Change,
  caller: Caller,
  client: ClientRow,
  branchId: string,
): Promise<void> {
  const { tx } = change;
  requireManager(caller, 'branchId', 'Only a manager can move a client to another branch');
  await requireActiveBranch(tx, caller.scope, branchId);
  await tx.updateTable('clients').set({ branchId }).where('id', '=', client.id).execute();
  await tx.updateTable('applications').set({ branchId }).where('clientId', '=', client.id).execute();
  await tx.updateTable('accounts').set({ branchId }).where('clientId', '=', client.id).execute();
  await recordAudit(change, {
    entity: 'client',
    entityId: client.id,
    action: 'moved',
    before: { branchId: client.branchId },
    after: { branchId },
  });
}

export function editClient(
  context: Context,
  caller: Caller,
  id: string,
  edits: ClientEdits,
): Promise<ClientRow> {
  const { branchId, reminderSmsOn, phone: typedPhone, nationalId: typedId, ...details } = edits;
  const phone = typedPhone && requirePhone(typedPhone, caller.organization.country);
  const nationalId = typedId && normalizeNationalId(typedId);
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const client = await lockClient(tx, caller.scope, id);
    const newPhone = phone === client.phone ? undefined : phone;
    const isProtected = newPhone && (await isPhoneProtected(tx, id));
    if (isProtected) requireManager(caller, 'phone', "Only a manager can change this client's phone number");
    const newSignInEmail =
      differences(client, { email: details.email }) && (await findLoginOf(tx, { kind: 'client', id }));
    if (newPhone || newSignInEmail) requireRecentPassword(context, caller);
    if (isProtected) {
      await changeClientPhone(change, client, newPhone);
      await editDetails(change, caller, client, { ...details, nationalId });
    } else {
      await editDetails(change, caller, client, { ...details, nationalId, phone });
    }
    if (branchId && branchId !== client.branchId) await moveClient(change, caller, client, branchId);
    if (reminderSmsOn !== undefined) await setReminderChoice(change, client, reminderSmsOn);
    return getClient(tx, caller.scope, id);
  });
}
