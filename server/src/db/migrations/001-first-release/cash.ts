import type { Ddl } from '../../ddl';

export async function createCashTables({ table, index, appendOnly }: Ddl): Promise<void> {
  await table('refusedCash', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    accountId: 'text? references accounts (id)',
    shownClientName: 'text?',
    shownAccountNo: 'text?',
    amount: 'int check (amount > 0)',
    feesIncluded: 'int',
    feeCheckIds: 'text?',
    reference: 'text',
    paidOn: 'text',
    reason: 'text',
    recordedBy: 'text references staff (id)',
    handedInBy: 'text? references staff (id)',
    cashCountId: 'text?',
    resolution: 'text?',
    createdAt: 'text',
  });
  await index('refusedCash', ['orgId', 'number'], { where: 'resolution is null' });

  await table('cashCounts', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    staffId: 'text references staff (id)',
    countedBy: 'text references staff (id)',
    expected: 'int',
    counted: 'int',
    note: 'text?',
    createdAt: 'text',
  });
  await index('cashCounts', ['orgId', 'number']);
  await appendOnly('cashCounts');
  await index('payments', ['orgId', 'recordedBy'], { where: `channel = 'cash' and "cashCountId" is null` });
  await index('payments', ['orgId', 'recordedBy', 'reversedAt'], {
    where: `channel = 'cash' and "reversedAt" is not null and "reversalCountId" is null`,
  });
}
