import {
  fieldRefusal,
  foldText,
  mayManage,
  type NewSetupCode,
  NO_BRANCH,
  Refusal,
  requirePhone,
  type RouteRequest,
  type SetupCode,
  type StaffMember,
  type StaffRole,
  type staffRoutes,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import { wholeOrganization } from '../../../db/scope';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { differences, editAction } from '../../base/audit/record';
import { signOutEverywhere } from '../access/devices';
import { auditPerson, ensureLogin, type Person } from '../access/logins';
import { dropAuthenticator } from '../access/second-factor';
import { requireRecentPassword } from '../access/sessions';
import { drawSetupCode, issueSetupCode, withdrawAccess } from '../access/setup-codes';
import { changeStaffPhone } from './phone';
import { rememberBranches } from './former-branches';
import { getStaff, lockStaff } from './queries';

type NewStaff = RouteRequest<typeof staffRoutes.create>['body'];

function requireManages(caller: Caller, role: StaffRole): void {
  if (!mayManage(caller.role, role))
    throw new Refusal('forbidden', 'Only an administrator can do this for a manager');
}

/** The stored form of an officer's branches. Managers see every branch, so they have none of their own. */
async function storedBranches({ tx, organization }: Change, role: StaffRole, ids: string[]): Promise<string> {
  const branches = await tx
    .selectFrom('branches')
    .select('id')
    .where('orgId', '=', organization.id)
    .execute();
  if (!ids.every((id) => branches.some((branch) => branch.id === id))) {
    throw fieldRefusal('branchIds', 'Branch not found', 'not_found');
  }
  return JSON.stringify(role === 'officer' ? [...new Set(ids)].sort() : []);
}

/** The flag ends when a manager is given another role. */
function readOnlyFor(role: StaffRole, typed: boolean | undefined, stored = false): boolean {
  if (typed && role !== 'manager') throw fieldRefusal('readOnly', 'Only a manager can be read-only');
  return role === 'manager' && (typed ?? stored);
}

/** They can sign in once they have been given a setup code. */
export async function hireStaff(change: Change, typed: NewStaff, id = newId()): Promise<StaffMember> {
  const { tx, organization, now } = change;
  const { name, role, email = null, active = true } = typed;
  const readOnly = readOnlyFor(role, typed.readOnly);
  const phone = requirePhone(typed.phone, organization.country);
  const sameNumber = await tx
    .selectFrom('staff')
    .select('name')
    .where('orgId', '=', organization.id)
    .where('phone', '=', phone)
    .execute();
  if (sameNumber.some((other) => foldText(other.name) === foldText(name))) {
    throw fieldRefusal('phone', `${name} is already on the staff list with this number`, 'duplicate');
  }

  const branchIds = await storedBranches(change, role, typed.branchIds ?? []);
  await tx
    .insertInto('staff')
    .values({
      id,
      orgId: organization.id,
      name,
      phone,
      email,
      role,
      branchIds,
      active,
      readOnly,
      createdAt: now,
    })
    .execute();
  await ensureLogin(change, { kind: 'staff', id });
  const after = {
    name,
    phone,
    role,
    ...(readOnly && { readOnly }),
    branchIds: JSON.parse(branchIds) as string[],
  };
  await auditPerson(change, { kind: 'staff', id }, 'added', { after });
  return getStaff(tx, wholeOrganization(organization.id), id);
}

export function addStaff(context: Context, caller: Caller, typed: NewStaff): Promise<StaffMember> {
  requireManages(caller, typed.role);
  return makeChange(context, caller, (change) => hireStaff(change, typed));
}

async function saveEdits(change: Change, member: StaffMember, edits: Partial<NewStaff>): Promise<void> {
  const { name, email, role = member.role, active } = edits;
  const branchIds = await storedBranches(change, role, edits.branchIds ?? member.branchIds);
  const placed = edits.role !== undefined || edits.branchIds !== undefined;
  if (placed && role === 'officer' && branchIds === '[]') throw fieldRefusal('branchIds', NO_BRANCH);
  const stored = { ...member, branchIds: JSON.stringify(member.branchIds) };
  const readOnly = readOnlyFor(role, edits.readOnly, member.readOnly);
  const edited = differences(stored, { name, email, role, active, readOnly, branchIds });
  if (!edited) return;

  const person: Person = { kind: 'staff', id: member.id };
  const readable = (values: Partial<typeof stored>): object =>
    values.branchIds ? { ...values, branchIds: JSON.parse(values.branchIds) as string[] } : values;
  if (edited.after.role || edited.after.branchIds) await rememberBranches(change, member);
  await change.tx.updateTable('staff').set(edited.after).where('id', '=', member.id).execute();
  await auditPerson(change, person, edited.after.role ? 'role_changed' : editAction(edited.after), {
    before: readable(edited.before),
    after: readable(edited.after),
  });
  if (edited.after.active === false) await withdrawAccess(change, person);
}

/** A lender is never left without an administrator who can sign in. */
function requireSuccessor(otherAdmins: StaffMember[], field: 'role' | 'active'): void {
  if (otherAdmins.some(({ hasPassword }) => hasPassword)) return;
  const message = otherAdmins[0]
    ? `${otherAdmins[0].name} has no password yet. Give them a setup code, and wait until they have signed in.`
    : 'This is the only administrator. Make someone else an administrator first.';
  throw fieldRefusal(field, message, 'conflict');
}

export function editStaff(
  context: Context,
  caller: Caller,
  id: string,
  { seen, ...edits }: RouteRequest<typeof staffRoutes.edit>['body'],
): Promise<StaffMember> {
  return makeChange(context, caller, async (change) => {
    const { member, otherAdmins } = await lockStaff(change.tx, caller.scope, id);
    const { role = member.role, active = member.active } = edits;
    requireManages(caller, member.role);
    if (!mayManage(caller.role, role))
      throw fieldRefusal('role', 'Only an administrator can change a role', 'forbidden');
    const phone = edits.phone ? requirePhone(edits.phone, caller.organization.country) : member.phone;
    requireAsSeen(member, seen, { ...edits, phone: edits.phone && phone });
    if (id === caller.id && phone !== member.phone) {
      const message = 'Change your own number under More, where a code to the new number proves it';
      throw fieldRefusal('phone', message, 'conflict');
    }
    if (differences(member, { role, phone, email: edits.email, readOnly: edits.readOnly }))
      requireRecentPassword(context, caller);
    if (member.role === 'admin' && (role !== 'admin' || !active))
      requireSuccessor(otherAdmins, active ? 'role' : 'active');

    await saveEdits(change, member, edits);
    await changeStaffPhone(change, id, { from: member.phone, to: phone, keepSessionId: caller.sessionId });
    return getStaff(change.tx, caller.scope, id);
  });
}

export async function giveStaffSetupCode(
  context: Context,
  caller: Caller,
  id: string,
  asked: NewSetupCode,
): Promise<SetupCode> {
  const code = await drawSetupCode();
  return makeChange(context, caller, async (change) => {
    const { member } = await lockStaff(change.tx, caller.scope, id);
    requireManages(caller, member.role);
    // Otherwise whoever picked up an administrator's open phone would hold both halves of a reset.
    if (id === caller.id) throw new Refusal('forbidden', 'Use Change password for your own password');
    if (!member.active)
      throw new Refusal('conflict', `${member.name} is not active. Make them active first.`);
    return issueSetupCode(change, { kind: 'staff', id }, code, asked);
  });
}

export function removeStaffAuthenticator(context: Context, caller: Caller, id: string): Promise<void> {
  return makeChange(context, caller, async (change) => {
    requireManages(caller, (await lockStaff(change.tx, caller.scope, id)).member.role);
    if (id === caller.id) throw new Refusal('forbidden', 'Remove your own under More, with one of its codes');
    await dropAuthenticator(change, { kind: 'staff', id });
  });
}

export function endStaffSessions(context: Context, caller: Caller, id: string): Promise<{ ended: number }> {
  return makeChange(context, caller, async (change) => {
    requireManages(caller, (await getStaff(change.tx, caller.scope, id)).role);
    return signOutEverywhere(change, { kind: 'staff', id });
  });
}
