import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** What a caller may see. Every query for users' records takes one. */
export interface Scope {
  orgId: string;
  /** An officer's branches; null means all. */
  branchIds: readonly string[] | null;
  /** Set for a customer. */
  clientId: string | null;
}

export function wholeOrganization(orgId: string): Scope {
  return { orgId, branchIds: null, clientId: null };
}

/** These tables' `branchId` follows the client. Anything else is scoped by joining one of them. */
type ScopedTable = 'clients' | 'applications' | 'accounts';

export function inBranches(scope: Scope, column: string): RawBuilder<SqlBool> {
  if (!scope.branchIds) return sql`1 = 1`;
  return scope.branchIds.length > 0 ? sql`${sql.ref(column)} in (${sql.join(scope.branchIds)})` : sql`1 = 0`;
}

/** Keeps a condition away from the indexes. SQLite takes an organization for a few rows, and would walk all of it. */
export function checkedLast(condition: RawBuilder<SqlBool>): RawBuilder<SqlBool> {
  return sql`(${condition}) is true`;
}

export function inScope(scope: Scope, table: ScopedTable): RawBuilder<SqlBool> {
  const organization = sql`${sql.ref(`${table}.orgId`)} = ${scope.orgId}`;
  if (scope.clientId) {
    const clientColumn = table === 'clients' ? 'clients.id' : `${table}.clientId`;
    return sql`${organization} and ${sql.ref(clientColumn)} = ${scope.clientId}`;
  }
  return sql`${organization} and ${inBranches(scope, `${table}.branchId`)}`;
}
