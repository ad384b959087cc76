import type { Ddl } from '../../ddl';

export async function createPayoutTables({ table, index }: Ddl): Promise<void> {
  await table('payouts', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    clientId: 'text references clients (id)',
    applicationId: 'text references applications (id)',
    accountId: 'text references accounts (id)',
    channel: 'text',
    source: 'text',
    gross: 'int',
    charge: 'int check (charge >= 0)',
    net: 'int check (net > 0 and net = gross - charge)',
    offeredNet: 'int?',
    status: 'text',
    confirmBy: 'text',
    confirmedAt: 'text?',
    walletPhone: 'text?',
    bankName: 'text?',
    bankAccountNumber: 'text?',
    bankAccountName: 'text?',
    reference: 'text?',
    failureReason: 'text?',
    problem: 'text?',
    createdBy: 'text references staff (id)',
    createdAt: 'text',
    endedAt: 'text?',
  });
  await index('payouts', ['accountId'], { unique: true, where: `status <> 'failed'` });
  await index('payouts', ['applicationId', 'number']);
  await index('payouts', ['clientId', 'number']);
  await index('payouts', ['orgId', 'number'], { where: `status <> 'sent' or problem is not null` });
}
