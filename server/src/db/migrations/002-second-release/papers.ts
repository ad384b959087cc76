import type { Ddl } from '../../ddl';

export async function createPaperTables({ table, index, appendOnly }: Ddl): Promise<void> {
  await table('guarantors', {
    number: 'serial',
    id: 'text unique',
    applicationId: 'text references applications (id)',
    clientId: 'text? references clients (id)',
    name: 'text?',
    phone: 'text?',
    nationalId: 'text?',
    nationalIdKey: 'text?',
    amount: 'int',
    answer: 'text?',
  });
  await index('guarantors', ['applicationId']);
  await index('guarantors', ['clientId']);
  await index('guarantors', ['nationalIdKey']);

  await table('wordings', { number: 'serial', orgId: 'text', cashLoan: 'text', creditSale: 'text' });
  await index('wordings', ['orgId', 'number']);
  await appendOnly('wordings');

  await table('agreements', {
    accountId: 'text primary key references accounts (id)',
    wordingNumber: 'int? references wordings (number)',
    particulars: 'text',
  });

  await table('attachments', {
    number: 'serial',
    id: 'text unique',
    applicationId: 'text references applications (id)',
    kind: 'text',
    digest: 'text?',
    createdBy: 'text references staff (id)',
    createdAt: 'text',
    mediaType: 'text',
    bytes: 'blob',
  });
  await index('attachments', ['applicationId', 'digest'], { unique: true });
}
