import type { Ddl } from '../../ddl';

export async function createAccessTables({ table, index }: Ddl): Promise<void> {
  await table('logins', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    staffId: 'text? unique references staff (id)',
    clientId: 'text? unique references clients (id)',
    passwordHash: 'text?',
  });
  await table('sessions', {
    id: 'text primary key',
    tokenHash: 'text unique',
    loginId: 'text references logins (id)',
    device: 'text',
    keepSignedIn: 'bool',
    createdAt: 'text',
    lastSeenAt: 'text',
    passwordEnteredAt: 'text',
    expiresAt: 'text',
  });
  await index('sessions', ['loginId']);
}
