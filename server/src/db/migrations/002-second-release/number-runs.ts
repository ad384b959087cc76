import type { Ddl } from '../../ddl';

/** A lender's row is made at its first use, and carries on from the highest number that lender has. */
export async function createNumberRuns({ table, index }: Ddl): Promise<void> {
  await table(
    'numberRuns',
    { orgId: 'text references organizations (id)', kind: 'text', base: 'int', last: 'int' },
    { key: ['orgId', 'kind'] },
  );
  await index('numberRuns', ['kind', 'base'], { unique: true });
}
