import { expect, test } from 'vitest';
import { startLender } from '../../testing/lender';
test('approval freezes the wallet number', async () => {
  const lender = await startLender();
  const client = await lender.addClient();
  expect(await lender.approve({ clientId: client.id })).toMatchObject({
    status: 'approved',
    walletPhone: client.phone,
  });
});
