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

/** A Kysely dialect over one SQLite connection, lent to one caller at a time. */
export function sqliteDialect(run: RunSql, begin: 'begin' | 'begin immediate'): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async <R>({ sql, parameters }: CompiledQuery) =>
      (await run(sql, parameters)) as QueryResult<R>,
    streamQuery: () => {
      throw new Error('Read in batches instead of streaming');
    },
  };
  const execute = async (sql: string): Promise<void> =>
    void (await connection.executeQuery(CompiledQuery.raw(sql)));
  const waiting: (() => void)[] = [];
  let lent = false;

  return {
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new CompilerWithoutRowLocks(),
    createDriver: () => ({
      init: async () => {},
      destroy: async () => {},
      async acquireConnection() {
        if (lent) await new Promise<void>((resolve) => waiting.push(resolve));
        lent = true;
        return connection;
      },
      async releaseConnection() {
        const next = waiting.shift();
        if (next) next();
        else lent = false;
      },
      beginTransaction: () => execute(begin),
      commitTransaction: () => execute('commit'),
      rollbackTransaction: () => execute('rollback'),
    }),
  };
}
