import type { Ddl } from '../../ddl';

export async function createCollectionTables({ table, index, addColumns }: Ddl): Promise<void> {
  await table(
    'columnChoices',
    { orgId: 'text', purpose: 'text', layout: 'text', columns: 'text' },
    { key: ['orgId', 'purpose', 'layout'] },
  );

  const transfer = {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    channel: 'text',
    reference: 'text',
    paidOn: 'text',
    amount: 'int check (amount > 0)',
    createdAt: 'text',
  };
  await table('unmatchedMoney', {
    ...transfer,
    referenceKey: 'text',
    accountText: 'text',
    description: 'text',
    payer: 'text',
    payerName: 'text',
    why: 'text',
    candidateIds: 'text',
    outcome: 'text?',
    outcomeNote: 'text?',
    paymentId: 'text?',
  });
  await index('unmatchedMoney', ['referenceKey', 'orgId']);
  await index('unmatchedMoney', ['orgId', 'number'], { where: 'outcome is null' });

  await table('amountDifferences', { ...transfer, recordId: 'text', recorded: 'int', acceptedAt: 'text?' });
  await index('amountDifferences', ['recordId', 'amount'], { unique: true });
  await index('amountDifferences', ['orgId', 'number'], { where: '"acceptedAt" is null' });

  await table('knownPayers', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    textKey: 'text',
    text: 'text',
    clientId: 'text references clients (id)',
    accountId: 'text?',
  });
  await index('knownPayers', ['orgId', 'textKey'], { unique: true });

  await table('paymentBatches', { ...transfer, lineCount: 'int', digest: 'text', recordedBy: 'text' });
  await index('paymentBatches', ['orgId', 'number']);
  await addColumns('payments', { batchId: 'text?', lineId: 'text?' });
  await index('payments', ['batchId'], { where: '"batchId" is not null' });
}
