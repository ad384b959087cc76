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
import { requireAsSeen } from '../../../seen';
import { differences } from '../../base/audit/record';
import { moveAccounts } from '../../books/loans/moves';
import { findLoginOf } from '../../people/access/logins';
import { requireRecentPassword } from '../../people/access/sessions';
import { assignClients, dropDistantOfficer } from '../../people/clients/assign';
import { editDetails, saveClientBranch } from '../../people/clients/edit';
import { isPhoneProtected } from '../../people/clients/guards';
import { identityOf } from '../../people/clients/keys';
import { type ClientRow, getClient, lockClient } from '../../people/clients/queries';
import { setReminderChoice } from '../../people/clients/reminder-choice';
import { moveApplicationsToBranch } from '../applications/steps';
import { outdateApprovals } from '../approvals/outdate';
import { changeClientPhone } from '../phone-change/service';

function requireManager({ role }: Caller, field: string, message: string): void {
  if (!hasRole(role, MANAGERS)) throw fieldRefusal(field, message, 'forbidden');
}

/** Applications and accounts go along. Payments and the journal keep the branch that took the money. */
async function moveClient(
  change: Change,
  caller: Caller,
  client: ClientRow,
  branchId: string,
): Promise<void> {
  requireManager(caller, 'branchId', 'Only a manager can move a client to another branch');
  await saveClientBranch(change, caller.scope, client, branchId);
  await dropDistantOfficer(change, client, branchId);
  await moveApplicationsToBranch(change.tx, client.id, branchId);
  await moveAccounts(change, client, branchId);
}

export function editClient(
  context: Context,
  caller: Caller,
  id: string,
  edits: ClientEdits,
): Promise<ClientRow> {
  const {
    branchId,
    officerId,
    groupId,
    reminderSmsOn,
    seen,
    phone: typedPhone,
    nationalId: typedId,
    ...details
  } = edits;
  const phone = typedPhone && requirePhone(typedPhone, caller.organization.country);
  const nationalId = typedId && normalizeNationalId(typedId);
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const client = await lockClient(tx, caller.scope, id);
    requireAsSeen(client, seen, { ...details, branchId, officerId, groupId, phone, nationalId });
    const newPhone = phone === client.phone ? undefined : phone;
    const isProtected = newPhone && (await isPhoneProtected(tx, id));
    if (isProtected) requireManager(caller, 'phone', "Only a manager can change this client's phone number");
    const newSignInEmail =
      differences(client, { email: details.email }) && (await findLoginOf(tx, { kind: 'client', id }));
    if (newPhone || newSignInEmail) requireRecentPassword(context, caller);
    if (isProtected) await changeClientPhone(change, client, newPhone);
    const edited = await editDetails(change, caller.scope, client, {
      ...details,
      nationalId,
      phone: isProtected ? undefined : phone,
    });
    if (identityOf(edited) !== identityOf(client)) {
      await outdateApprovals(
        change,
        { clientId: id },
        "The client's name, national ID or date of birth changed",
      );
    }
    if (branchId && branchId !== client.branchId) await moveClient(change, caller, client, branchId);
    if (differences(client, { officerId }))
      requireManager(caller, 'officerId', "Only a manager can change a client's officer");
    if (differences(client, { officerId, groupId }))
      await assignClients(change, [await getClient(tx, caller.scope, id)], { officerId, groupId });
    if (reminderSmsOn !== undefined) await setReminderChoice(change, client, reminderSmsOn);
    return getClient(tx, caller.scope, id);
  });
}
