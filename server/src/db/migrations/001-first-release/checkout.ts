import type { Ddl } from '../../ddl';

export async function createCheckoutTables({ table, index }: Ddl): Promise<void> {
  await table('checkoutQuotes', {
    id: 'text primary key',
    accountId: 'text references accounts (id)',
    chosenAmount: 'int?',
    chosenPhone: 'text?',
    shown: 'text',
    paymentId: 'text?',
    expiresAt: 'text',
  });
  await index('checkoutQuotes', ['accountId']);

  await table('paymentRequests', {
    number: 'serial',
    id: 'text unique',
    accountId: 'text references accounts (id)',
    amount: 'int check (amount > 0)',
    paidAtBalance: 'int',
    endedAs: 'text?',
    createdBy: 'text references staff (id)',
    createdAt: 'text',
    expiresAt: 'text',
  });
  await index('paymentRequests', ['accountId', 'number']);
}
