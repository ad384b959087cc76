import type { Ddl } from '../../ddl';

const POT_PARTS = { shares: 'int default 0', deposits: 'int default 0', savings: 'int default 0' };

async function addWaysInAndOut({ table, index, addColumns, run }: Ddl): Promise<void> {
  await addColumns('payments', POT_PARTS);
  await addColumns('refusedCash', { memberId: 'text?', pots: 'text?' });
  await run('alter table "checkoutQuotes" alter column "accountId" drop not null');
  await addColumns('checkoutQuotes', { memberId: 'text?', pot: 'text?' });
  await index('checkoutQuotes', ['memberId'], { where: '"memberId" is not null' });

  for (const column of ['applicationId', 'accountId', 'createdBy']) {
    await run(`alter table payouts alter column "${column}" drop not null`);
  }
  await addColumns('payouts', { ...POT_PARTS, leaving: 'bool default false', approvedBy: 'text?' });
  await index('payouts', ['orgId', 'status', 'number'], {
    where: `status = 'pending' and "accountId" is null and "approvedBy" is null`,
  });

  await table('potTransfers', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    clientId: 'text references members ("clientId")',
    pot: 'text',
    amount: 'int check (amount > 0)',
    toClientId: 'text?',
    accountId: 'text?',
    status: 'text',
    askedBy: 'text?',
    createdAt: 'text',
  });
  await index('potTransfers', ['orgId', 'number'], { where: `status = 'waiting'` });
}

export async function createSavingsTables(ddl: Ddl): Promise<void> {
  const { table, index, addColumns } = ddl;
  await addColumns('organizations', {
    savingsOn: 'bool default false',
    sharesName: "text? default 'Shares'",
    depositsName: "text? default 'Deposits'",
    savingsName: "text? default 'Savings'",
  });

  await addColumns('clients', { phoneChangedBy: 'text?' });

  await table(
    'members',
    {
      clientId: 'text references clients (id)',
      orgId: 'text',
      memberNo: 'text',
      memberNoKey: 'text',
      serial: 'int?',
      monthlyDeposit: 'int',
      joinedOn: 'text',
      leftOn: 'text?',
    },
    { key: ['clientId'] },
  );
  await index('members', ['orgId', 'memberNoKey'], { unique: true });
  await index('members', ['orgId', 'serial']);
  await table(
    'memberSkips',
    { orgId: 'text references organizations (id)', through: 'int' },
    { key: ['orgId'] },
  );

  await table(
    'pots',
    {
      clientId: 'text references members ("clientId")',
      pot: 'text',
      orgId: 'text',
      setAside: 'int check ("setAside" >= 0)',
      locked: 'int check (locked >= 0)',
      balance: 'int check (balance >= "setAside" + locked)',
    },
    { key: ['clientId', 'pot'] },
  );
  await index('pots', ['orgId', 'pot']);
  await addWaysInAndOut(ddl);
}
