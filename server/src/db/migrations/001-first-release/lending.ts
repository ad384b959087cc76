import type { Ddl } from '../../ddl';

export async function createLendingTables({ table, index }: Ddl): Promise<void> {
  await table('applications', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    branchId: 'text references branches (id)',
    clientId: 'text references clients (id)',
    product: 'text',
    itemDescription: 'text?',
    principal: 'int check (principal > 0)',
    termMonths: 'int',
    monthlyRatePct: 'real',
    status: 'text',
    rejectReason: 'text?',
    walletPhone: 'text?',
    bankName: 'text?',
    bankAccountNumber: 'text?',
    bankAccountName: 'text?',
    imported: 'bool',
    revision: 'int default 0',
    createdBy: 'text? references staff (id)',
    createdAt: 'text',
    decidedBy: 'text? references staff (id)',
    decidedAt: 'text?',
  });
  await index('applications', ['orgId', 'status', 'number']);
  await index('applications', ['orgId', 'number']);
  await index('applications', ['clientId', 'number']);

  await table('accounts', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    branchId: 'text references branches (id)',
    clientId: 'text references clients (id)',
    applicationId: 'text references applications (id)',
    product: 'text',
    principal: 'int',
    termMonths: 'int',
    monthlyRatePct: 'real',
    totalDue: 'int',
    balance: 'int check (balance >= 0)',
    status: 'text',
    defaultReason: 'text?',
    defaultedAt: 'text?',
    defaultedBy: 'text?',
    disbursedAt: 'text?',
    disbursedOn: 'text?',
    disbursedBranchId: 'text',
    bookedOn: 'text?',
    loanNo: 'text?',
    cancelledAt: 'text?',
    oldestUnpaidDue: 'text?',
    createdAt: 'text',
  });
  // With the organization too, or SQLite is as happy to walk the whole organization for one client.
  await index('accounts', ['clientId', 'orgId']);
  await index('accounts', ['branchId', 'number']);
  await index('accounts', ['applicationId'], { unique: true, where: '"cancelledAt" is null' });
  // Discarding a draft checks that no account names it, cancelled ones included.
  await index('accounts', ['applicationId', 'number']);
  await index('accounts', ['orgId', 'loanNo'], { unique: true, where: '"loanNo" is not null' });
  // Wide, so that arrears are added up without reading the accounts themselves.
  const owed = ['branchId', 'balance', 'status', 'totalDue', 'termMonths', 'disbursedOn'];
  await index('accounts', ['orgId', 'oldestUnpaidDue', 'number', ...owed]);
  await index('accounts', ['orgId', 'number']);
  await index('accounts', ['orgId', 'status', 'number', 'branchId']);
  await index('accounts', ['orgId', 'number', 'branchId', 'balance', 'status'], {
    where: `status = 'defaulted'`,
  });
  await index('accounts', ['orgId', 'disbursedOn', 'disbursedBranchId', 'principal', 'loanNo']);

  await table(
    'instalments',
    {
      accountNumber: 'int references accounts (number)',
      seq: 'int',
      dueDate: 'text',
      amountDue: 'int',
      amountPaid: 'int',
    },
    { key: ['accountNumber', 'seq'] },
  );
  await index('instalments', ['dueDate', 'accountNumber', 'amountDue', 'amountPaid'], {
    where: '"amountPaid" < "amountDue"',
  });

  await table('defaultPeriods', {
    accountNumber: 'int references accounts (number)',
    fromDay: 'text',
    clearedOn: 'text?',
  });
  await index('defaultPeriods', ['accountNumber']);

  await table('checks', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    clientId: 'text references clients (id)',
    kind: 'text',
    result: 'text?',
    score: 'int?',
    band: 'text?',
    providerRef: 'text?',
    month: 'text',
    fee: 'int',
    feePaid: 'bool',
    feePaymentId: 'text?',
    feeWaivedReason: 'text?',
    createdBy: 'text references staff (id)',
    createdAt: 'text',
  });
  await index('checks', ['orgId', 'month']);
  await index('checks', ['clientId']);
}
