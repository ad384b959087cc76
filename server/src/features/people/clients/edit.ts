import type { Change } from '../../../change';
import type { Scope } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { differences, recordAudit } from '../../base/audit/record';
import { requireActiveBranch, requireBirthDate, requireUnusedNationalId } from './guards';
import { clientKeys } from './keys';

type Client = Row<'clients'>;
type Details = Pick<Client, 'fullName' | 'phone' | 'email' | 'nationalId' | 'dob' | 'address' | 'employer'>;

/** `client` comes from `lockClient`; it is returned as it now is. */
export async function editDetails(
  change: Change,
  scope: Scope,
  client: Client,
  edits: Partial<Details>,
): Promise<Client> {
  const changed = differences<Details>(client, edits);
  if (!changed) return client;
  const { dob } = changed.after;
  if (dob) requireBirthDate(dob, change.today);
  const keys = clientKeys({ ...client, ...changed.after });
  const newId = keys.nationalIdKey !== client.nationalIdKey;
  if (newId) await requireUnusedNationalId(change.tx, scope, keys.nationalIdKey);
  const columns = { ...changed.after, ...keys, ...(newId && { repeatsClientId: null }) };
  await change.tx.updateTable('clients').set(columns).where('id', '=', client.id).execute();
  await recordAudit(change, { entity: 'client', entityId: client.id, action: 'edited', ...changed });
  return { ...client, ...columns };
}

/** Only the row. `changeClientPhone` does all that goes with it. */
export async function saveClientPhone({ tx, actor }: Change, id: string, phone: string): Promise<void> {
  // Whoever holds the new number can change it again as the client, so that must not clear their name.
  const columns = { phone, ...(actor.kind === 'staff' && { phoneChangedBy: actor.id }) };
  await tx.updateTable('clients').set(columns).where('id', '=', id).execute();
}

/** The caller moves their applications and accounts in the same change. */
export async function saveClientBranch(
  change: Change,
  scope: Scope,
  client: Client,
  branchId: string,
): Promise<void> {
  await requireActiveBranch(change.tx, scope, branchId);
  await change.tx.updateTable('clients').set({ branchId }).where('id', '=', client.id).execute();
  await change.tx
    .insertInto('clientMoves')
    .values({ clientId: client.id, fromBranchId: client.branchId })
    .execute();
  await recordAudit(change, {
    entity: 'client',
    entityId: client.id,
    action: 'moved',
    before: { branchId: client.branchId },
    after: { branchId },
  });
}
