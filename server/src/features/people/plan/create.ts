import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';

export type PlanTerms = Omit<Row<'plans'>, 'id' | 'checksBlockedThrough' | 'providerRefusedOn'>;

const STARTING_PLAN: PlanTerms = {
  name: 'Standard',
  includedChecksPerMonth: 100,
  extraCheckFee: 0,
  checkLimitPerMonth: 100,
};

/** Returns its id. */
export async function insertPlan(tx: Db, terms: PlanTerms = STARTING_PLAN): Promise<string> {
  const id = newId();
  await tx
    .insertInto('plans')
    .values({ ...terms, id })
    .execute();
  return id;
}
