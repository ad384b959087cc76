import type { Ddl } from '../../ddl';

export async function createTransferTables({ table, index }: Ddl): Promise<void> {
  await table('transfers', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    direction: 'text',
    party: 'text',
    amount: 'int',
    charge: 'int',
    sendBy: 'text?',
    callbackSecret: 'text',
    tracking: 'text?',
    state: 'text',
    stateSince: 'text',
    reference: 'text?',
    detail: 'text?',
    problem: 'text?',
    movedAmount: 'int?',
    reversals: 'text?',
    nextCheckAt: 'text?',
    leasedUntil: 'text?',
    createdAt: 'text',
  });
  await index('transfers', ['nextCheckAt', 'orgId'], { where: '"nextCheckAt" is not null' });
  await index('transfers', ['orgId', 'reference'], { where: 'reference is not null' });
  await index('transfers', ['orgId', 'state', 'stateSince']);
  await index('transfers', ['orgId', 'problem'], { where: 'problem is not null' });

  await table('reversalSweeps', {
    orgId: 'text primary key references organizations (id)',
    sweptUntil: 'text',
    nextSweepAt: 'text',
  });
}
