import {
  fieldRefusal,
  normalizePhone,
  type Organization,
  type organizationRoutes,
  potNameOf,
  POTS,
  type RouteRequest,
  searchTextOf,
} from '@lending/core';
import type { Change } from '../../../change';
import { requireAsSeen } from '../../../seen';
import { differences, recordAudit } from '../../base/audit/record';
import { ORGANIZATION_COLUMNS } from '../../base/organizations/queries';
import { findLoginOf } from '../access/logins';

async function requireSoundSavings({ tx }: Change, updated: Organization, turnedOff: boolean): Promise<void> {
  const names = POTS.map((pot) => searchTextOf(potNameOf(updated, pot)));
  const repeated = POTS.find((_, index) => names.indexOf(names[index] ?? '') < index);
  if (repeated) throw fieldRefusal(`${repeated}Name`, 'Give each pot a name of its own');
  if (!turnedOff) return;
  const filled = tx.selectFrom('pots').select('pot').where('orgId', '=', updated.id).where('balance', '>', 0);
  if (await filled.limit(1).executeTakeFirst()) {
    throw fieldRefusal('savingsOn', 'Members still have money here, so savings must stay on', 'conflict');
  }
}

/** So that an administrator has tried it before their colleagues must. */
async function requireOwnAuthenticator({ tx, actor }: Change): Promise<void> {
  if (actor.id && (await findLoginOf(tx, { kind: 'staff', id: actor.id }))?.hasAuthenticator) return;
  throw fieldRefusal(
    'managersNeedAuthenticator',
    'Add your own authenticator app first, under More',
    'conflict',
  );
}

/** Unlike a client's, it may be a landline. */
function readPhone(typed: string, country: string): string {
  const phone = normalizePhone(typed, country);
  if (!phone) throw fieldRefusal('phone', 'This is not a full phone number. Check its digits.');
  return phone;
}

export async function editOrganization(
  change: Change,
  { seen, ...typed }: RouteRequest<typeof organizationRoutes.edit>['body'],
): Promise<Organization> {
  const { id, country } = change.organization;
  const edits = { ...typed, phone: typed.phone && readPhone(typed.phone, country) };
  const organization = await change.tx
    .selectFrom('organizations')
    .select(ORGANIZATION_COLUMNS)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  requireAsSeen(organization, seen, edits);
  const edited = differences(organization, edits);
  if (!edited) return organization;
  const updated = { ...organization, ...edited.after };
  if (updated.bankAccountNumber && !updated.bankName) {
    throw fieldRefusal('bankName', 'Enter the bank that holds this account, or remove the account number');
  }
  if (edited.after.managersNeedAuthenticator) await requireOwnAuthenticator(change);
  await requireSoundSavings(change, updated, edited.after.savingsOn === false);
  await change.tx.updateTable('organizations').set(edited.after).where('id', '=', id).execute();
  await recordAudit(change, { entity: 'organization', entityId: id, action: 'edited', ...edited });
  return updated;
}
