import type { Organization } from '@lending/core';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { getOrganization } from '../../base/organizations/queries';

export type PlanTerms = Omit<Row<'plans'>, 'id' | 'checksBlockedThrough'>;

const STARTING_PLAN: PlanTerms = {
  name: 'Standard',
  includedChecksPerMonth: 100,
  extraCheckFee: 0,
  checkLimitPerMonth: 100,
};

export async function insertOrganization(
  tx: Db,
  details: Pick<Organization, 'name' | 'country' | 'currency' | 'timezone'> &
    Partial<Omit<Organization, 'id'>>,
  now: string,
  plan: PlanTerms = STARTING_PLAN,
): Promise<Organization> {
  const [id, planId] = [newId(), newId()];
  await tx
    .insertInto('plans')
    .values({ ...plan, id: planId })
    .execute();
  await tx
    .insertInto('organizations')
    .values({ ...details, id, planId, createdAt: now })
    .execute();
  return getOrganization(tx, id);
}
