import type { Ddl } from '../../ddl';

export async function extendPayouts({ addColumns, table }: Ddl): Promise<void> {
  await addColumns('payouts', {
    fee: 'int default 0',
    refinanced: 'int default 0',
    handedOverBy: 'text? references staff (id)',
  });
  await table(
    'strayClearances',
    {
      id: 'text',
      applicationId: 'text references applications (id)',
      outcome: 'text',
      amount: 'int',
      channel: 'text',
      note: 'text',
    },
    { key: ['id'] },
  );
  await addColumns('payments', { purpose: 'text?' });
  await addColumns('applications', { settlesAccountId: 'text?' });
  await table(
    'goodsSales',
    { paymentId: 'text', collateralId: 'text?', price: 'int', costs: 'int', reason: 'text' },
    { key: ['paymentId'] },
  );
}
