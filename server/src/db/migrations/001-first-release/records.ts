import type { Ddl } from '../../ddl';

export async function createRecordTables({ table, index, appendOnly }: Ddl): Promise<void> {
  await table('audit', {
    number: 'serial',
    orgId: 'text',
    actorKind: 'text',
    actorId: 'text?',
    entity: 'text',
    entityId: 'text',
    parentId: 'text?',
    action: 'text',
    reason: 'text?',
    before: 'text?',
    after: 'text?',
    at: 'text',
  });
  await index('audit', ['entityId']);
  await index('audit', ['parentId'], { where: '"parentId" is not null' });
  await index('audit', ['orgId', 'at', 'number']);
  await index('audit', ['orgId', 'entity', 'at', 'number']);
  await index('audit', ['orgId', 'action', 'at', 'number']);
  await index('audit', ['actorId', 'at', 'number'], { where: '"actorId" is not null' });
  await appendOnly('audit');

  await table('sms', {
    number: 'serial',
    orgId: 'text',
    clientId: 'text?',
    staffId: 'text?',
    kind: 'text',
    phone: 'text',
    text: 'text?',
    expiresAt: 'text?',
    priority: 'int',
    status: 'text',
    attempts: 'int',
    nextAttemptAt: 'text?',
    failureReason: 'text?',
    dismissedAt: 'text?',
    accountNumber: 'int?',
    dueDate: 'text?',
    daysBefore: 'int?',
    createdAt: 'text',
  });
  await index('sms', ['clientId', 'number']);
  await index('sms', ['priority', 'nextAttemptAt', 'number'], { where: '"nextAttemptAt" is not null' });
  await index('sms', ['phone', 'number'], { where: '"nextAttemptAt" is not null' });
  await index('sms', ['expiresAt'], { where: '"nextAttemptAt" is not null and "expiresAt" is not null' });
  await index('sms', ['orgId', 'number'], { where: `status = 'failed' and "dismissedAt" is null` });
  await index('sms', ['dueDate', 'daysBefore', 'accountNumber'], {
    unique: true,
    where: '"dueDate" is not null',
  });
}
