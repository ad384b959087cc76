import type { Ddl } from '../../ddl';

async function addColumns({ run, index, engine }: Ddl): Promise<void> {
  const int = engine === 'sqlite' ? 'integer' : 'bigint';
  const add = (table: string, column: string, type: string): Promise<void> =>
    run(`alter table "${table}" add column "${column}" ${type}`);

  for (const column of ['principalDue', 'interestDue', 'dueThrough']) {
    await add('instalments', column, `${int} not null default 0`);
  }
  for (const column of ['principalBalance', 'penaltiesDue', 'lastEntry', 'dueDateSum']) {
    await add('accounts', column, `${int} not null default 0`);
  }
  await add('accounts', 'oldestUnpaidSeq', int);
  await add('accounts', 'closedAs', engine === 'sqlite' ? 'text' : 'text collate "C"');
  await add('payments', 'entryNumber', int);
  // Not all money that a client pays is for an account.
  await run('alter table payments alter column "accountId" drop not null');
  await index('payments', ['clientId']);
  await run(`update accounts set "dueDateSum" = (
    select sum(seq * cast(replace("dueDate", '-', '') as bigint)) from instalments where "accountNumber" = accounts.number
  ) where "bookedOn" is not null`);

  await run('drop index "accounts_orgId_oldestUnpaidDue_number_branchId_balance_status_t"');
  // Wide, so that arrears are added up without reading the accounts themselves.
  const owed = [
    'branchId',
    'balance',
    'status',
    'principalBalance',
    'oldestUnpaidSeq',
    'bookedOn',
    'lastEntry',
  ];
  await index('accounts', ['orgId', 'oldestUnpaidDue', 'number', ...owed]);
}

export async function createJournalTables(ddl: Ddl): Promise<void> {
  const { table, index, appendOnly } = ddl;
  await addColumns(ddl);

  await table('journal', {
    number: 'serial',
    orgId: 'text',
    branchId: 'text?',
    kind: 'text',
    day: 'text',
    happenedOn: 'text',
    enteredOn: 'text',
    amount: 'int',
    clientId: 'text?',
    accountNumber: 'int? references accounts (number)',
    balanceChange: 'int',
    principalChange: 'int',
    paidChange: 'int',
    paymentId: 'text?',
    sourceId: 'text?',
    reverses: 'int?',
    createdAt: 'text',
  });
  await index('journal', ['accountNumber', 'day', 'balanceChange', 'principalChange', 'paidChange']);
  await index('journal', ['orgId', 'day', 'branchId', 'kind', 'amount']);
  await index('journal', ['clientId'], { where: '"accountNumber" is null' });
  await index('journal', ['sourceId'], { where: '"sourceId" is not null' });
  await index('journal', ['reverses'], { unique: true, where: 'reverses is not null' });
  await appendOnly('journal');

  await table(
    'postings',
    {
      entryNumber: 'int',
      line: 'int',
      orgId: 'text',
      branchId: 'text?',
      day: 'text',
      book: 'text',
      clientId: 'text?',
      amount: 'int',
    },
    { key: ['entryNumber', 'line'] },
  );
  await index('postings', ['orgId', 'book', 'day', 'branchId', 'amount']);
  await index('postings', ['clientId', 'book', 'day', 'amount'], { where: '"clientId" is not null' });
  await appendOnly('postings');

  await table(
    'closedBooks',
    { orgId: 'text references organizations (id)', through: 'text' },
    { key: ['orgId'] },
  );

  await table(
    'pastInstalments',
    {
      accountNumber: 'int references accounts (number)',
      entryNumber: 'int',
      replacedOn: 'text',
      seq: 'int',
      dueDate: 'text',
      principalDue: 'int',
      interestDue: 'int',
      dueThrough: 'int',
    },
    { key: ['accountNumber', 'entryNumber', 'seq'] },
  );
  await appendOnly('pastInstalments');

  await table('accountMoves', {
    number: 'serial',
    accountNumber: 'int references accounts (number)',
    day: 'text',
    fromBranchId: 'text',
  });
  await index('accountMoves', ['accountNumber', 'day']);
  await appendOnly('accountMoves');
}
