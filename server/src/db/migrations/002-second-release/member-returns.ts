import type { Ddl } from '../../ddl';

export async function createCoverAndReturns({ table, index }: Ddl): Promise<void> {
  await table(
    'covers',
    {
      applicationId: 'text references applications (id)',
      clientId: 'text references members ("clientId")',
      amount: 'int check (amount >= 0)',
      held: 'int check (held >= 0)',
      frozen: 'int?',
      taken: 'int',
      released: 'bool',
    },
    { key: ['applicationId', 'clientId'] },
  );
  await index('covers', ['clientId', 'held']);

  await table(
    'coverTakings',
    { id: 'text', accountId: 'text references accounts (id)', reason: 'text' },
    { key: ['id'] },
  );

  await table('memberReturns', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    pot: 'text',
    basis: 'text',
    fromDay: 'text',
    toDay: 'text',
    yearlyRatePct: 'real?',
    pool: 'int?',
    taxPct: 'real',
    status: 'text',
    memberCount: 'int',
    gross: 'int',
    tax: 'int',
    declaredBy: 'text references staff (id)',
    postedBy: 'text? references staff (id)',
    createdAt: 'text',
  });
  await index('memberReturns', ['orgId', 'number']);

  await table(
    'returnLines',
    {
      returnNumber: 'int references "memberReturns" (number)',
      clientId: 'text',
      gross: 'int',
      tax: 'int',
      payoutId: 'text?',
    },
    { key: ['returnNumber', 'clientId'] },
  );
}
