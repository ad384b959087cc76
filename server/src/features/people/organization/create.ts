import type { Organization } from '@lending/core';
import type { Db } from '../../../db/tables';
import { newId } from '../../../ids';
import { getOrganization } from '../../base/organizations/queries';
import { insertPlan, type PlanTerms } from '../plan/create';

export async function insertOrganization(
  tx: Db,
  details: Pick<Organization, 'name' | 'country' | 'currency' | 'timezone'> &
    Partial<Omit<Organization, 'id'>>,
  now: string,
  plan?: PlanTerms,
): Promise<Organization> {
  const [id, planId] = [newId(), await insertPlan(tx, plan)];
  await tx
    .insertInto('organizations')
    .values({ ...details, id, planId, createdAt: now })
    .execute();
  return getOrganization(tx, id);
}
