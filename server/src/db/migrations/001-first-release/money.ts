import type { Ddl } from '../../ddl';

export async function createMoneyTables({ table, index, appendOnly }: Ddl): Promise<void> {
  await table('payments', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    branchId: 'text',
    clientId: 'text',
    accountId: 'text references accounts (id)',
    channel: 'text',
    source: 'text',
    amount: 'int check (amount >= 0)',
    charge: 'int',
    feesIncluded: 'int',
    feeCheckIds: 'text?',
    held: 'int',
    reference: 'text',
    status: 'text',
    failureReason: 'text?',
    gatewayRef: 'text?',
    paidOn: 'text',
    countedAt: 'text?',
    balanceAfter: 'int?',
    reversedAt: 'text?',
    reversalReason: 'text?',
    recordedBy: 'text?',
    handedInBy: 'text?',
    recordedOffline: 'bool',
    createdAt: 'text',
  });
  await index('payments', ['accountId']);

  await table('ledger', {
    number: 'serial',
    orgId: 'text',
    branchId: 'text',
    accountNumber: 'int references accounts (number)',
    paymentId: 'text?',
    kind: 'text',
    amount: 'int',
    day: 'text',
    createdAt: 'text',
  });
  await index('ledger', ['accountNumber', 'day', 'amount']);
  await index('ledger', ['orgId', 'day', 'branchId', 'kind', 'amount']);
  await appendOnly('ledger');

  await table('heldMoney', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    clientId: 'text references clients (id)',
    paymentId: 'text unique references payments (id)',
    amount: 'int check (amount >= 0)',
    applied: 'int',
    refunded: 'int',
    refundReference: 'text?',
    owedByClient: 'int',
    createdAt: 'text',
  });
  await index('heldMoney', ['clientId']);
}
