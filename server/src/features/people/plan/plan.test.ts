import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runLending } from '../../../testing/command';
import { startLender } from '../../../testing/lender';

test('managers see the plan, and only administrators each check', async () => {
  const { addClient, officer, manager, admin } = await startLender();
  const client = await addClient();
  await officer.post(`/clients/${client.id}/checks`, { id: randomUUID(), kind: 'id' });
  expect(await manager.get('/plan')).toMatchObject({
    name: 'Starter',
    periodStart: '2027-01-01',
    periodEnd: '2027-01-31',
    includedChecksPerMonth: 0,
    checksUsed: 1,
    extraCheckFee: 5000,
  });
  expect((await officer.try.get('/plan')).status).toBe(403);
  expect((await manager.try.get('/plan/checks')).status).toBe(403);
  expect((await admin.get('/plan/checks')).items).toMatchObject([
    { clientName: client.fullName, kind: 'id', fee: 5000 },
  ]);
  expect((await admin.get('/plan/checks?month=2026-12')).items).toEqual([]);
});

test('set-plan changes what it is given, reads the fee in major units, and refuses nonsense', async () => {
  const { location, manager } = await startLender({ currency: 'KES' });
  const setPlan = (...args: string[]) =>
    runLending(['set-plan', '--data', location.dataDir, ...args], {
      env: { ...(location.databaseUrl && { DATABASE_URL: location.databaseUrl }) },
    });
  expect((await setPlan('--name', 'Growth', '--included', '10', '--fee', '1,250.50')).output).toContain(
    'KES 1,250.50',
  );
  expect((await setPlan('--limit', '5')).output).toContain(
    'cannot include more checks (10) than its limit (5)',
  );
  expect((await setPlan('--included', '-1')).output).toContain('whole number');
  expect(await manager.get('/plan')).toMatchObject({
    name: 'Growth',
    includedChecksPerMonth: 10,
    extraCheckFee: 125_050,
    checkLimitPerMonth: 20,
  });
});
