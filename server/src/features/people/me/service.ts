import { type Me, type ProfileEdits, utcOffsetMinutes } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { differences } from '../../base/audit/record';
import { requireRecentPassword } from '../access/sessions';
import { editDetails } from '../clients/edit';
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
    .select(['name', 'phone', 'email', 'active', 'readOnly'])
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
    needsAuthenticator: caller.needsAuthenticator,
    branchIds: [...(scope.branchIds ?? [])],
    organization,
    serverTime: now.toISOString(),
    utcOffsetMinutes: utcOffsetMinutes(now, organization.timezone),
  };
}

export async function editProfile(
  context: Context,
  caller: Caller,
  { reminderSmsOn, seen, ...details }: ProfileEdits,
): Promise<Me> {
  await makeChange(context, caller, async (change) => {
    const client = await lockClient(change.tx, caller.scope, caller.id);
    requireAsSeen(client, seen, details);
    if (reminderSmsOn !== undefined) await setReminderChoice(change, client, reminderSmsOn);
    if (differences(client, { email: details.email })) requireRecentPassword(context, caller);
    await editDetails(change, caller.scope, client, details);
  });
  return readMe(context, caller);
}
