import { expect, test } from 'vitest';
import { dropSequence, hasSequences } from '../../../db/sequences';
import { startLender } from '../../../testing/lender';

test('each lender has its own run of numbers, and finds only its own account by one', async () => {
  const first = await startLender();
  const lenders = [first, await first.addOrganization()];
  for (const [accountNo, receiptNos] of [
    ['A10001', ['R1000001', 'R1000002', 'R1000003']],
    ['A10002', ['R1000004', 'R1000005', 'R1000006']],
  ]) {
    for (const { lend, pay, manager } of lenders) {
      const account = await lend();
      expect(account.accountNo).toBe(accountNo);
      const payments = await Promise.all([1, 2, 3].map(() => pay(account.id, 100)));
      expect(payments.map(({ receiptNo }) => receiptNo).sort()).toEqual(receiptNos);
      expect((await manager.get(`/accounts?search=${accountNo}`)).items).toMatchObject([{ id: account.id }]);
    }
  }
});

test("a lender's run carries on from the numbers that it had before there were runs", async () => {
  const lender = await startLender();
  const old = await lender.lend();
  const { store } = lender.demo.context;
  await store.transact(async (tx) => {
    await tx.deleteFrom('numberRuns').execute();
    if (hasSequences(tx))
      await dropSequence(tx, `numbers_accounts_${lender.organization.id.replaceAll('-', '')}`);
  });
  const other = await lender.addOrganization();
  expect([(await other.lend()).accountNo, (await lender.lend()).accountNo]).toEqual(['A10001', 'A10002']);
  expect((await lender.manager.get('/accounts?search=A10001')).items).toMatchObject([{ id: old.id }]);
});
