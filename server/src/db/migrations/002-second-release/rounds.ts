import type { Ddl } from '../../ddl';

export async function createRoundTables({ table, addColumns, index }: Ddl): Promise<void> {
  await table('clientGroups', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    name: 'text',
    nameKey: 'text',
  });
  await index('clientGroups', ['orgId', 'nameKey'], { unique: true });
  // No reference to the groups: a move to PostgreSQL copies tables in the order that they were made.
  await addColumns('clients', { officerId: 'text?', groupId: 'text?' });
  await index('clients', ['officerId', 'branchId'], { where: '"officerId" is not null' });
  await index('clients', ['groupId', 'branchId'], { where: '"groupId" is not null' });

  await table('accountNotes', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text references organizations (id)',
    accountId: 'text references accounts (id)',
    text: 'text',
    notedOn: 'text',
    promisedAmount: 'int?',
    promisedBy: 'text?',
    afterPayment: 'int',
    writtenBy: 'text references staff (id)',
    createdAt: 'text',
  });
  await index('accountNotes', ['accountId', 'number']);

  await table('payCodes', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    name: 'text',
    kind: 'text',
    code: 'text',
    charges: 'text?',
    active: 'bool',
  });
  await index('payCodes', ['orgId', 'name']);
  await table(
    'messageWordings',
    { orgId: 'text references organizations (id)', kind: 'text', wording: 'text' },
    { key: ['orgId', 'kind'] },
  );
  await addColumns('organizations', { phone: 'text?', overdueRemindersOn: 'bool default false' });
}
