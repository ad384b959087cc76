import { fieldRefusal, groupThousands, MAX_REASSIGNED, type Reassignment, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { differences, recordAudit } from '../../base/audit/record';
import { getGroup } from '../portfolios/groups';
import { getOfficer, narrowScope, seesBranch } from '../portfolios/queries';

type Assignment = Partial<Pick<Row<'clients'>, 'officerId' | 'groupId'>>;
type Assigned = Pick<Row<'clients'>, 'id' | 'fullName' | 'branchId' | 'officerId' | 'groupId'>;

const BATCH = 200;

/** Access stays by branch, so an officer can only be given clients whom they can already see. */
export async function requireAssignable(
  { tx, organization }: Change,
  clients: Pick<Assigned, 'fullName' | 'branchId'>[],
  { officerId, groupId }: Assignment,
): Promise<void> {
  if (groupId) await getGroup(tx, organization.id, groupId);
  if (!officerId) return;
  const officer = await getOfficer(tx, organization.id, officerId);
  if (!officer.active) throw fieldRefusal('officerId', `${officer.name} is not active`, 'conflict');
  const unseen = clients.find(({ branchId }) => !seesBranch(officer, branchId));
  if (unseen) {
    const message = `${officer.name} does not work in the branch of ${unseen.fullName}`;
    throw fieldRefusal('officerId', message, 'conflict');
  }
}

/** The audit trail shows no ids, so its entry carries the names. */
async function describe({ tx, organization }: Change, { officerId, groupId }: Assignment): Promise<string> {
  const officer = officerId && (await getOfficer(tx, organization.id, officerId)).name;
  const group = groupId && (await getGroup(tx, organization.id, groupId)).name;
  return [
    officer !== undefined && `Officer: ${officer ?? 'none'}`,
    group !== undefined && `Group: ${group ?? 'none'}`,
  ]
    .filter(Boolean)
    .join('. ');
}

/** The clients are locked. Returns how many of them changed. */
export async function assignClients(change: Change, clients: Assigned[], to: Assignment): Promise<number> {
  const edits = clients.flatMap((client) => {
    const edited = differences<Assignment>(client, to);
    return edited ? [{ client, ...edited }] : [];
  });
  if (edits.length === 0) return 0;
  const newOfficers = edits.filter(({ after }) => after.officerId).map(({ client }) => client);
  await requireAssignable(change, newOfficers, {
    ...to,
    ...(newOfficers.length === 0 && { officerId: null }),
  });
  const reason = await describe(change, to);
  for (let start = 0; start < edits.length; start += BATCH) {
    const batch = edits.slice(start, start + BATCH);
    const ids = batch.map(({ client }) => client.id);
    await change.tx.updateTable('clients').set(to).where('id', 'in', ids).execute();
    await recordAudit(
      change,
      ...batch.map(({ client, ...edited }) => ({
        entity: 'client',
        entityId: client.id,
        action: 'reassigned',
        reason,
        ...edited,
      })),
    );
  }
  return edits.length;
}

/** A client who moves to where their officer does not work is left with none. */
export async function dropDistantOfficer(change: Change, client: Assigned, branchId: string): Promise<void> {
  const officer = client.officerId && (await getOfficer(change.tx, change.organization.id, client.officerId));
  if (officer && !seesBranch(officer, branchId)) await assignClients(change, [client], { officerId: null });
}

/** A client who is registered by an officer with a portfolio joins it, and so is not missed on their round. */
export async function firstOfficerFor(tx: Db, { id, role }: Caller): Promise<string | null> {
  if (role !== 'officer') return null;
  const another = tx.selectFrom('clients').select('id').where('officerId', '=', id).limit(1);
  return (await another.executeTakeFirst()) ? id : null;
}

export function countClients(db: Db, scope: Scope): Promise<{ count: number }> {
  return db
    .selectFrom('clients')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(inScope(scope, 'clients'))
    .executeTakeFirstOrThrow();
}

export async function reassignClients(
  change: Change,
  callerScope: Scope,
  { from: { clientIds, ...filter }, seen, ...to }: Reassignment,
): Promise<{ count: number }> {
  if (to.officerId === undefined && to.groupId === undefined)
    throw fieldRefusal('officerId', 'Choose the officer or the group to give them');
  const scope = await narrowScope(change.tx, callerScope, filter);
  const chosen = change.tx
    .selectFrom('clients')
    .select(['id', 'fullName', 'branchId', 'officerId', 'groupId'])
    .where(inScope(scope, 'clients'));
  const clients = await (clientIds ? chosen.where('id', 'in', clientIds) : chosen)
    .orderBy('number')
    .limit(MAX_REASSIGNED + 1)
    .forNoKeyUpdate()
    .execute();
  if (clientIds && clients.length < new Set(clientIds).size)
    throw new Refusal('not_found', 'Client not found');
  if (clients.length > MAX_REASSIGNED) {
    const message = `Reassign at most ${groupThousands(MAX_REASSIGNED)} clients at a time. Choose a branch, officer or group.`;
    throw new Refusal('conflict', message);
  }
  requireAsSeen({ count: clients.length }, seen);
  return { count: await assignClients(change, clients, to) };
}
