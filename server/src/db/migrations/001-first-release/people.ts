import type { Ddl } from '../../ddl';

export async function createPeopleTables({ table, index }: Ddl): Promise<void> {
  await table('settings', { key: 'text primary key', value: 'text' });
  await table('plans', {
    id: 'text primary key',
    name: 'text',
    includedChecksPerMonth: 'int',
    extraCheckFee: 'int',
    checkLimitPerMonth: 'int',
    checksBlockedThrough: 'text?',
  });
  await table('organizations', {
    id: 'text primary key',
    name: 'text',
    country: 'text',
    currency: 'text',
    timezone: 'text',
    planId: 'text references plans (id)',
    bankName: 'text?',
    bankAccountNumber: 'text?',
    bankAccountName: 'text?',
    gatewaySettings: 'text?',
    checkSettings: 'text?',
    createdAt: 'text',
  });

  await table('branches', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    name: 'text',
    code: 'text',
    active: 'bool',
  });
  await index('branches', ['orgId', 'code'], { unique: true });

  await table('staff', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    name: 'text',
    phone: 'text',
    email: 'text?',
    role: 'text',
    branchIds: 'text',
    active: 'bool',
    createdAt: 'text',
  });
  await index('staff', ['orgId']);
  await index('staff', ['phone']);
  await index('staff', ['email'], { where: 'email is not null' });

  await table('clients', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text references organizations (id)',
    branchId: 'text references branches (id)',
    fullName: 'text',
    searchName: 'text',
    phone: 'text',
    email: 'text?',
    nationalId: 'text',
    dob: 'text',
    address: 'text',
    employer: 'text',
    reminderSmsOn: 'bool',
    reminderChangedBy: 'text?',
    reminderChangedAt: 'text?',
    createdAt: 'text',
  });
  await index('clients', ['orgId', 'nationalId'], { unique: true });
  // With the phone and national ID, a search that walks the list in order reads only the index.
  await index('clients', ['orgId', 'searchName', 'number', 'phone', 'nationalId']);
  await index('clients', ['branchId', 'searchName', 'number', 'phone', 'nationalId']);
  await index('clients', ['phone']);
  await index('clients', ['email'], { where: 'email is not null' });
}
