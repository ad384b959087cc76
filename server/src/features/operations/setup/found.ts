import { dayIn, type NewOrganization, type SetupCode } from '@lending/core';
import { automatic } from '../../../caller';
import type { Change } from '../../../change';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import type { Person } from '../../people/access/logins';
import { drawSetupCode, issueSetupCode } from '../../people/access/setup-codes';
import { addBranch } from '../../people/branches/service';
import { insertOrganization } from '../../people/organization/create';
import { listOrganizations } from '../../base/organizations/queries';
import { hireStaff } from '../../people/staff/service';
import { startChecklist } from './checklist';
import { requirePlace } from './places';

/** An organization with its first branch and an administrator who has no password yet. */
export async function foundOrganization(
  tx: Db,
  now: string,
  typed: NewOrganization,
  by: 'administrator' | 'operator',
): Promise<{ change: Change; admin: Person }> {
  const details = { name: typed.organizationName, ...requirePlace(typed) };
  const organization = await insertOrganization(tx, details, now);
  const today = dayIn(new Date(now), organization.timezone);
  const id = newId();
  const author =
    by === 'operator' ? automatic(organization) : { organization, actor: { kind: 'staff' as const, id } };
  // Nothing here queues background work, so there is no job to wake.
  const change: Change = { ...author, tx, now, today, wake: () => {} };
  await recordAudit(change, {
    entity: 'organization',
    entityId: organization.id,
    action: 'created',
    after: details,
  });
  await startChecklist(tx, organization.id);
  await addBranch(change, { name: typed.branchName, code: typed.branchCode });
  await hireStaff(
    change,
    {
      name: typed.name,
      phone: typed.phone,
      email: typed.email,
      role: 'admin',
    },
    id,
  );
  return { change, admin: { kind: 'staff', id } };
}

/** For the operator. Returns the administrator's setup code. */
export async function addOrganization({ store, clock }: Context, typed: NewOrganization): Promise<SetupCode> {
  const code = await drawSetupCode();
  return store.transact(async (tx) => {
    const name = typed.organizationName;
    if ((await listOrganizations(tx)).some((other) => other.name.toLowerCase() === name.toLowerCase())) {
      throw new Error(`There is already an organization called ${name}.`);
    }
    const { change, admin } = await foundOrganization(tx, clock.now().toISOString(), typed, 'operator');
    return issueSetupCode(change, admin, code);
  });
}
