import type { Ddl } from '../../ddl';

export async function createAccessTables({ table, index }: Ddl): Promise<void> {
  await table('logins', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    staffId: 'text? unique references staff (id)',
    clientId: 'text? unique references clients (id)',
    passwordHash: 'text?',
    setupCodeHash: 'text?',
    setupCodeExpiresAt: 'text?',
  });
  await table('lockouts', {
    subject: 'text primary key',
    failures: 'int',
    lockedUntil: 'text?',
    createdAt: 'text',
  });
  await table('challenges', {
    idHash: 'text primary key',
    purpose: 'text',
    phone: 'text',
    stamps: 'text',
    codeHash: 'text',
    codesSent: 'int',
    sentAt: 'text',
    createdAt: 'text',
  });
  await index('challenges', ['phone', 'sentAt']);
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
