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
    referenceKey: 'text?',
    repeatsPaymentId: 'text?',
    repeatAcceptedAt: 'text?',
    cashCountId: 'text?',
    reversalCountId: 'text?',
    createdAt: 'text',
  });
  await index('payments', ['accountId']);
  await index('payments', ['referenceKey', 'orgId'], { where: '"referenceKey" is not null' });
  // Of two payments racing with one reference, the loser runs again and is marked as the repeat.
  await index('payments', ['orgId', 'referenceKey'], {
    unique: true,
    where: `"referenceKey" is not null and source = 'staff' and "repeatsPaymentId" is null and "reversedAt" is null`,
  });
  await index('payments', ['orgId', 'repeatsPaymentId'], { where: '"repeatsPaymentId" is not null' });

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
  await index('ledger', ['kind', 'orgId', 'day'], { where: `kind = 'reversal'` });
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
  await index('heldMoney', ['orgId', 'number'], { where: 'amount > 0 or "owedByClient" > 0' });
}
