import type { Ddl } from '../../ddl';

export async function createSavingsTables({ table, index, addColumns }: Ddl): Promise<void> {
  await addColumns('organizations', {
    savingsOn: 'bool default false',
    sharesName: "text? default 'Shares'",
    depositsName: "text? default 'Deposits'",
    savingsName: "text? default 'Savings'",
  });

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

  await addColumns('payments', {
    shares: 'int default 0',
    deposits: 'int default 0',
    savings: 'int default 0',
  });
  await addColumns('refusedCash', { memberId: 'text?', pots: 'text?' });
}
