import { memberNoAfter, searchTextOf } from '@lending/core';
import type { Change } from '../../../change';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { openImportedAccounts } from '../../books/loans/importing';
import { storedTerms } from '../../books/loans/terms';
import { addMembers, type NewMember, nextMemberNo } from '../../books/savings/members';
import { postOpenings, totalIn } from '../../books/savings/opening';
import { assignClients } from '../../people/clients/assign';
import { registerImportedClients } from '../../people/clients/register';
import { addGroup, findGroupNamed } from '../../people/portfolios/groups';
import { saveImportedApplications } from '../applications/imported';
import type { MatchedRow } from './matching';
import { countIntoImport } from './records';

/** The id of each group that the rows name, which is made if it is new. */
async function groupIdsOf(change: Change, rows: MatchedRow[]): Promise<(row: MatchedRow) => string | null> {
  const ids = new Map<string, string>();
  for (const { group } of rows) {
    if (!group || ids.has(searchTextOf(group))) continue;
    const known = await findGroupNamed(change.tx, change.organization.id, group);
    ids.set(searchTextOf(group), (known ?? (await addGroup(change, group))).id);
  }
  return ({ group }) => (group && ids.get(searchTextOf(group))) || null;
}

/** A client who is in already keeps their details, and gains an officer or a group only where they have none. */
async function storeClients(change: Change, rows: MatchedRow[]): Promise<void> {
  const groupIdOf = await groupIdsOf(change, rows);
  const added = rows.filter(({ isNewClient }) => isNewClient);
  for (const row of added) row.owner.groupId = groupIdOf(row);
  await registerImportedClients(
    change,
    added.map(({ client, owner }) => ({ id: owner.id, details: { ...client, groupId: owner.groupId } })),
  );
  for (const row of rows.filter(({ isNewClient }) => !isNewClient)) {
    const { owner, client } = row;
    const officerId = owner.officerId ?? (owner.branchId === client.branchId ? client.officerId : null);
    const assignment = { officerId, groupId: owner.groupId ?? groupIdOf(row) };
    await assignClients(change, [owner], assignment);
    Object.assign(owner, assignment);
  }
}

async function storeMembers(change: Change, importId: string, rows: MatchedRow[]): Promise<void> {
  const members: NewMember[] = [];
  let given: string | undefined;
  for (const { owner, membership, isNewMember } of rows) {
    if (!membership || !isNewMember) continue;
    const memberNo =
      membership.memberNo ?? (given = given ? memberNoAfter(given) : await nextMemberNo(change));
    members.push({ ...membership, clientId: owner.id, memberNo });
  }
  await addMembers(change, members);
  const audits = members.map(({ clientId, memberNo }) => ({
    entity: 'client',
    entityId: clientId,
    action: 'made_member',
    after: { memberNo },
  }));
  if (audits.length > 0) await recordAudit(change, ...audits);
  const openings = rows.flatMap(({ owner, membership }) =>
    membership && totalIn(membership.pots) > 0
      ? [{ ...membership, clientId: owner.id, branchId: owner.branchId }]
      : [],
  );
  await postOpenings(change, importId, openings);
}

async function storeLoans(change: Change, importId: string, rows: MatchedRow[]): Promise<void> {
  const opened = rows.flatMap(({ loan, owner }) => {
    if (!loan) return [];
    const { product, itemDescription, loanTypeId, terms } = loan;
    const application = {
      id: newId(),
      orgId: change.organization.id,
      branchId: owner.branchId,
      clientId: owner.id,
      status: 'disbursed' as const,
      imported: true,
      createdBy: change.actor.id,
      createdAt: change.now,
      product,
      itemDescription,
      loanTypeId,
      ...storedTerms(terms),
    };
    return [{ ...loan, application }];
  });
  if (opened.length === 0) return;
  await saveImportedApplications(
    change.tx,
    opened.map(({ application }) => application),
  );
  await openImportedAccounts(change, importId, opened);
}

/** Clients, members, applications and accounts go in together, so an interruption leaves none half made. */
export async function storeRows(change: Change, importId: string, rows: MatchedRow[]): Promise<void> {
  if (rows.length === 0) return;
  await countIntoImport(change, importId, rows);
  await storeClients(change, rows);
  await storeMembers(change, importId, rows);
  await storeLoans(change, importId, rows);
}
