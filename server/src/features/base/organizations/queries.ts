import type { Organization } from '@lending/core';
import type { Db } from '../../../db/tables';

/** Everything about an organization but its providers' secrets. */
export const ORGANIZATION_COLUMNS = [
  'organizations.id',
  'organizations.name',
  'organizations.country',
  'organizations.currency',
  'organizations.timezone',
  'organizations.planId',
  'organizations.phone',
  'organizations.overdueRemindersOn',
  'organizations.bankName',
  'organizations.bankAccountNumber',
  'organizations.bankAccountName',
  'organizations.managersNeedAuthenticator',
  'organizations.savingsOn',
  'organizations.sharesName',
  'organizations.depositsName',
  'organizations.savingsName',
  'organizations.maxMonthlyRatePct',
] as const;

const FIELDS = ORGANIZATION_COLUMNS.map((column) => column.split('.')[1] as keyof Organization);

/** Those columns alone, from a row that has others too. */
export function organizationIn(row: Organization): Organization {
  return Object.fromEntries(FIELDS.map((field) => [field, row[field]])) as Organization;
}

export function listOrganizations(db: Db): Promise<Organization[]> {
  return db.selectFrom('organizations').select(ORGANIZATION_COLUMNS).orderBy('createdAt').execute();
}

export function getOrganization(db: Db, id: string): Promise<Organization> {
  return db
    .selectFrom('organizations')
    .select(ORGANIZATION_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
