import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { HOUR_MS } from '@lending/core';
import { expect } from 'vitest';
import { shiftedBy } from '../clock';
import type { StoreLocation } from '../db/open';
import { findBreaches } from '../features/views/verify/service';
import { type Outcome, runLending } from './command';
import { inRealTime } from './lender';
import { scratchLocation, startLenderOn } from './served';

export function runLendingOn({ dataDir, databaseUrl }: StoreLocation, ...args: string[]): Promise<Outcome> {
  return runLending([...args, '--data', dataDir], { env: databaseUrl ? { DATABASE_URL: databaseUrl } : {} });
}

/** Backs up, works on, restores, and expects that nothing done in between can be done twice. */
export async function expectSafeRestore(server: string | 'sqlite'): Promise<void> {
  const lender = await startLenderOn(server, inRealTime());
  const { manager } = lender;
  await lender.standIn('/script', { payoutCharge: 1500 });
  const account = await lender.lend();
  await lender.pay(account.id, 100);
  const approve = (): Promise<{ id: string; clientId: string }> => lender.approve({ principal: 100_000 });
  const [approved, offered, sending] = [await approve(), await approve(), await approve()];
  const disburse = ({ id }: { id: string }, confirmBy = 'staff'): ReturnType<typeof manager.try.post> =>
    manager.try.post(`/applications/${id}/disburse`, {
      id: randomUUID(),
      channel: 'mobile_money',
      net: 98_500,
      confirmBy,
    });
  const customer = lender.customer(offered.clientId);
  await customer.get('/me');
  const offer = (await disburse(offered, 'customer')).body;
  await lender.standIn('/script', { nextPayout: 'pending' });
  expect((await disburse(sending)).body.status).toBe('pending');
  const dismissed = lender.withToken(await lender.tokenFor('staffId', lender.staffIds.secondManager));

  const backup = join(lender.location.dataDir, 'backup');
  expect((await runLendingOn(lender.location, 'backup', backup)).status).toBe(0);
  const lost = [(await lender.pay(account.id, 100)).receiptNo, (await lender.lend()).accountNo];

  const restored = await scratchLocation(server);
  const { status, output } = await runLendingOn(restored, 'restore', backup);
  expect([status, output]).toEqual([
    0,
    expect.stringMatching(/last receipt is R1000001[^]*Redo what happened/),
  ]);
  expect(output.match(/May have been paid out: .*UGX 100,000/g)).toHaveLength(3);
  Object.assign(lender.location, { dataDir: restored.dataDir, databaseUrl: restored.databaseUrl });
  await lender.restart();
  expect((await dismissed.try.get('/me')).status).toBe(401);
  await lender.moveTo(shiftedBy(lender.demo.clock.now(), HOUR_MS));

  await lender.standIn('/script', { payoutCharge: 1500 });
  expect((await manager.get(`/applications/${approved.id}`)).status).toBe('submitted');
  for (const application of [approved, offered, sending])
    expect((await disburse(application)).status).toBe(409);
  expect((await customer.try.post(`/withdrawals/${offer.id}/confirm`, { net: 98_500 })).status).toBe(409);
  expect(await lender.standIn('/payouts')).toEqual([]);
  expect((await manager.get('/stuck-payouts')).items).toMatchObject([
    { applicationId: offered.id },
    { applicationId: sending.id, status: 'pending' },
  ]);
  expect(JSON.stringify(await lender.standIn('/messages'))).not.toContain('R1000001');

  const fresh = [(await lender.pay(account.id, 100)).receiptNo, (await lender.lend()).accountNo];
  for (const [place, number] of fresh.entries()) {
    expect(Number(number.slice(1))).toBeGreaterThan(Number(lost[place].slice(1)) + 99_000);
    expect(output).toContain(number);
  }
  expect(await findBreaches(lender.demo.context)).toEqual([]);
}
