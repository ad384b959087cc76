import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

export type RunSql = (
  sql: string,
  parameters: readonly unknown[],
) => QueryResult<unknown> | Promise<QueryResult<unknown>>;

/** SQLite has one writer at a time, so the row locks that queries ask for are already held. */
class CompilerWithoutRowLocks extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier || node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

function connectionOf(run: RunSql): DatabaseConnection {
  return {
    executeQuery: async <R>({ sql, parameters }: CompiledQuery) =>
      (await run(sql, parameters)) as QueryResult<R>,
    streamQuery: () => {
      throw new Error('Read in batches instead of streaming');
    },
  };
}

/** A Kysely dialect over SQLite connections, each lent to one caller at a time. */
export function sqliteDialect(runs: RunSql[], begin: 'begin' | 'begin immediate'): Dialect {
  const idle = runs.map(connectionOf);
  const waiting: ((connection: DatabaseConnection) => void)[] = [];
  const execute = async (connection: DatabaseConnection, sql: string): Promise<void> =>
    void (await connection.executeQuery(CompiledQuery.raw(sql)));

  return {
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new CompilerWithoutRowLocks(),
    createDriver: () => ({
      init: async () => {},
      destroy: async () => {},
      acquireConnection: async () =>
        idle.pop() ?? new Promise<DatabaseConnection>((resolve) => waiting.push(resolve)),
      async releaseConnection(connection) {
        const next = waiting.shift();
        if (next) next(connection);
        else idle.push(connection);
      },
      beginTransaction: (connection) => execute(connection, begin),
      commitTransaction: (connection) => execute(connection, 'commit'),
      rollbackTransaction: (connection) => execute(connection, 'rollback'),
    }),
  };
}
