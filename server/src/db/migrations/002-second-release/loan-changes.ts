import type { Ddl } from '../../ddl';

export async function createLoanChangeTables({ table, index, addColumns }: Ddl): Promise<void> {
  await addColumns('accounts', {
    penalizedThrough: "text default ''",
    rescheduledOn: 'text?',
    rescheduledRatePct: 'real?',
    writtenOffOn: 'text?',
    recoverable: 'int default 0',
    repossessedOn: 'text?',
    frozenOn: 'text?',
  });
  await index('accounts', ['orgId', 'penalizedThrough', 'oldestUnpaidDue'], {
    where: '"penaltyPct" is not null and "oldestUnpaidDue" is not null',
  });
  await addColumns('instalments', { interestCarried: 'int default 0' });
  await addColumns('pastInstalments', { interestCarried: 'int default 0' });
  await addColumns('payments', { payoffOn: 'text?' });
  await addColumns('paymentRequests', { afterEntry: 'int default 0' });
  await addColumns('checkoutQuotes', { payoffOn: 'text?' });

  await table(
    'loanChanges',
    {
      id: 'text',
      accountNumber: 'int references accounts (number)',
      kind: 'text',
      day: 'text',
      entryNumber: 'int',
      balanceBefore: 'int',
      balanceAfter: 'int',
      reason: 'text?',
      asked: 'text',
      editedFrom: 'text',
      details: 'text?',
      paymentId: 'text?',
      createdAt: 'text',
      undoneOn: 'text?',
    },
    { key: ['id'] },
  );
  await index('loanChanges', ['accountNumber', 'entryNumber']);

  await table(
    'penalties',
    {
      accountNumber: 'int references accounts (number)',
      entryNumber: 'int',
      id: 'text',
      day: 'text',
      amount: 'int',
      waived: 'int',
      dueDate: 'text?',
      amountDue: 'int?',
      dueThrough: 'int?',
      overdue: 'int?',
      reason: 'text?',
    },
    { key: ['accountNumber', 'entryNumber'] },
  );
  await index('penalties', ['accountNumber', 'dueDate'], { unique: true, where: '"dueDate" is not null' });
}
