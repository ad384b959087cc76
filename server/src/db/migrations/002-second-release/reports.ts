import type { Ddl } from '../../ddl';

export async function createReportTables({ table, index }: Ddl): Promise<void> {
  await table('bookEntries', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    branchId: 'text?',
    entryNumber: 'int',
    kind: 'text',
    amount: 'int',
    channel: 'text',
    toChannel: 'text?',
    happenedOn: 'text',
    note: 'text?',
    recordedBy: 'text references staff (id)',
    createdAt: 'text',
    reversedAt: 'text?',
    reversalReason: 'text?',
  });
  await index('bookEntries', ['orgId', 'entryNumber']);
  await table(
    'provisionRules',
    { orgId: 'text references organizations (id)', appliesFrom: 'text', bands: 'text' },
    { key: ['orgId', 'appliesFrom'] },
  );
  // Without what is paid, so that a payment need not write to it.
  await index('instalments', ['dueDate', 'amountDue', 'accountNumber']);
}
