import { type PortfolioFilter, UNASSIGNED } from '@lending/core';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** What a caller may see. Every query for users' records takes one. */
export interface Scope {
  orgId: string;
  /** An officer's branches; null means all. */
  branchIds: readonly string[] | null;
  /** Set for a customer. */
  clientId: string | null;
  /** A list's filter by officer and group. It never widens what the caller may see. */
  portfolio?: PortfolioFilter;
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

function clientFits(portfolio: PortfolioFilter): RawBuilder<SqlBool> {
  const conditions = (['officerId', 'groupId'] as const).flatMap((name) => {
    const [column, wanted] = [sql.ref(`clients.${name}`), portfolio[name]];
    if (!wanted) return [];
    return wanted === UNASSIGNED ? sql`${column} is null` : sql`${column} = ${wanted}`;
  });
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** For a column that holds a client's id. `inScope` includes it. */
export function clientInPortfolio({ portfolio }: Scope, column: string): RawBuilder<SqlBool> {
  if (!portfolio) return sql`1 = 1`;
  return sql`${sql.ref(column)} in (select clients.id from clients where ${clientFits(portfolio)})`;
}

/** For a column that holds an account's number, as the journal's does. */
export function accountInPortfolio({ portfolio }: Scope, column: string): RawBuilder<SqlBool> {
  if (!portfolio) return sql`1 = 1`;
  return sql`${sql.ref(column)} in (
    select accounts.number from clients join accounts on accounts."clientId" = clients.id where ${clientFits(portfolio)})`;
}

export function inScope(scope: Scope, table: ScopedTable): RawBuilder<SqlBool> {
  const organization = sql`${sql.ref(`${table}.orgId`)} = ${scope.orgId}`;
  if (scope.clientId) {
    const clientColumn = table === 'clients' ? 'clients.id' : `${table}.clientId`;
    return sql`${organization} and ${sql.ref(clientColumn)} = ${scope.clientId}`;
  }
  const visible = sql<SqlBool>`${organization} and ${inBranches(scope, `${table}.branchId`)}`;
  if (!scope.portfolio) return visible;
  return sql`${visible} and ${table === 'clients' ? clientFits(scope.portfolio) : clientInPortfolio(scope, `${table}.clientId`)}`;
}
