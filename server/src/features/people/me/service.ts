import { type Me, type ProfileEdits, utcOffsetMinutes } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import { differences, recordAudit } from '../../base/audit/record';
import { requireRecentPassword } from '../access/sessions';
import { getClient, lockClient } from '../clients/queries';
import { setReminderChoice } from '../clients/reminder-choice';

async function readPerson(
  db: Db,
  { id, role, scope }: Caller,
): Promise<Pick<Me, 'name' | 'phone' | 'email'>> {
  if (role === 'customer') {
    const client = await getClient(db, scope, id);
    return { ...client, name: client.fullName };
  }
  return db
    .selectFrom('staff')
    .select(['name', 'phone', 'email', 'active'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function readMe({ store, clock }: Context, caller: Caller): Promise<Me> {
  const { id, role, organization, scope } = caller;
  const now = clock.now();
  return {
    ...(await readPerson(store.db, caller)),
    id,
    orgId: organization.id,
    authSubject: caller.loginId,
    role,
    branchIds: [...(scope.branchIds ?? [])],
    organization,
    serverTime: now.toISOString(),
    utcOffsetMinutes: utcOffsetMinutes(now, organization.timezone),
  };
}

export async function editProfile(
  context: Context,
  caller: Caller,
  { reminderSmsOn, ...details }: ProfileEdits,
): Promise<Me> {
  await makeChange(context, caller, async (change) => {
    const client = await lockClient(change.tx, caller.scope, caller.id);
    if (reminderSmsOn !== undefined) await setReminderChoice(change, client, reminderSmsOn);
    const edited = differences(client, details);
    if (!edited) return;
    if ('email' in edited.after) requireRecentPassword(context, caller);
    await change.tx.updateTable('clients').set(edited.after).where('id', '=', client.id).execute();
    await recordAudit(change, { entity: 'client', entityId: client.id, action: 'edited', ...edited });
  });
  return readMe(context, caller);
}
