import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { claimDatabase } from '../../../db/purpose';
import { approvingPrompts } from '../../../providers/testing/customer';
import { openStandIn } from '../../../providers/testing/rig';
import { runLending } from '../../../testing/command';
import { inRealTime, startLender } from '../../../testing/lender';

async function operate(options = {}) {
  const lender = await startLender(options);
  const { dataDir, databaseUrl } = lender.location;
  const { sms, gateway, checks } = lender.demo.standIn.settings;
  const env = {
    ...(databaseUrl && { DATABASE_URL: databaseUrl }),
    SMS_URL: sms.url,
    SMS_USERNAME: sms.username,
    SMS_PASSWORD: sms.password,
    SMS_FROM: sms.from,
  };
  const run = (...args) => runLending(['providers', ...args, '--data', dataDir], { env });
  function set(settings, ...args) {
    const file = join(dataDir, 'providers.json');
    writeFileSync(file, `\ufeff${JSON.stringify(settings)}`);
    return run('set', file, ...args);
  }
  return { lender, gateway, checks, run, set };
}

it('sets, shows and tests one organization, and lets no secret out', async () => {
  const { lender, gateway, checks, run, set } = await operate();
  await lender.addOrganization();
  const org = ['--org', lender.organization.name];
  const collection = { charges: [{ from: 500, to: '1,000,000', flat: 700 }] };
  expect((await set({ checks })).output).toContain('Name one organization with --org');

  const outcomes = [
    await set({ gateway: { ...gateway, collection }, checks }, ...org),
    await run('show', ...org),
    await run('test', '--phone', '0772 123456', ...org),
  ];
  expect(outcomes.map(({ status }) => status)).toEqual([0, 0, 0]);
  expect(JSON.parse(outcomes[1].output).gateway.collection.charges).toMatchObject([
    { to: '1000000', flat: '700' },
  ]);
  expect(outcomes[2].output.trim().split('\n')).toEqual([
    'Gateway: works',
    'Charge on a collection of UGX 10,000: UGX 700',
    'Charge on a payout of UGX 10,000: UGX 500',
    'Repeated payout: refused when last tried',
    'Checks: works',
    'SMS: accepted for +256772123456; see that it arrives',
  ]);
  expect(await lender.standIn('/messages')).toHaveLength(1);
  expect([await lender.standIn('/prompts'), await lender.standIn('/payouts')]).toEqual([[], []]);
  expect(JSON.parse((await run('show', '--org', 'Other Lender')).output).gateway.collection.charges).toBe(
    'quotation',
  );

  const { db } = lender.demo.context.store;
  const audit = await db.selectFrom('audit').selectAll().where('action', '=', 'providers_set').execute();
  expect(audit).toMatchObject([
    { entityId: lender.organization.id, after: expect.stringContaining('"700"') },
  ]);
  for (const secret of [gateway.clientSecret, gateway.apiKey]) {
    expect(JSON.stringify([outcomes, audit])).not.toContain(secret);
  }
});

it("runs the whole trial at a file's provider, and records whether it refuses repeats", async () => {
  const { lender, gateway, checks, run, set } = await operate(inRealTime());
  const sandbox = await openStandIn();
  const file = join(lender.location.dataDir, 'sandbox.json');
  writeFileSync(file, JSON.stringify({ gateway: sandbox.settings.gateway, checks }));
  const proof = async () => /Repeated payout: (.*)/.exec((await run('test', '--file', file)).output)[1];
  const rehearse = () =>
    approvingPrompts(sandbox, run('test', '--file', file, '--phone', '0772123456', '--move-money', '2,000'));
  expect(await proof()).toContain('not tried');
  expect((await run('test', '--move-money', '2000')).output).toContain('needs --phone');

  const { status, output } = await rehearse();
  expect(
    output
      .trim()
      .replaceAll(/[A-Z]{2}[0-9A-F]{14}/g, 'REF')
      .split('\n'),
  ).toEqual([
    'Gateway: works',
    'Prompt: sent; approve it on +256772123456',
    'Prompt: approved',
    'Settlement: completed as REF; see that exactly UGX 2,100 left the wallet',
    "Reversal: found in the account's transactions",
    'Payout: completed as REF; see that exactly UGX 1,500 reached the wallet',
    'Repeated payout: refused, so one whose answer is lost will be sent again',
    'Checks: works',
    'ID check: answered "pass", and the same when repeated',
    'SMS: accepted for +256772123456; see that it arrives',
  ]);
  expect([status, sandbox.prompts(), sandbox.payouts()]).toMatchObject([
    0,
    [{ amount: 2_100, state: 'reversed' }],
    [{ amount: 1_500 }],
  ]);
  expect(await lender.standIn('/prompts')).toEqual([]);
  expect(await proof()).toBe('refused when last tried');

  await sandbox.script({ forgetIds: true, reportedFee: 100 });
  expect(await rehearse()).toMatchObject({
    status: 1,
    output: expect.stringMatching(/Payout: FAILED.*fee was UGX 100, not UGX 500\nRepeated payout: FAILED/),
  });
  expect(await proof()).toContain('not tried');

  const { addsFeeToPrompt: _adds, deductsFeeFromPayout: _deducts, ...unsaid } = gateway;
  expect(await set({ gateway: unsaid })).toMatchObject({
    status: 1,
    output: expect.stringMatching(
      /addsFeeToPrompt: Give true or false.*\n.*deductsFeeFromPayout: Give true or false/,
    ),
  });
});

it('fails the test on wrong settings, but not on absent ones', async () => {
  const { gateway, checks, run, set } = await operate();
  await set({
    gateway: { ...gateway, lenderAccount: { key: 'accountid', value: 'NOBODY' } },
    checks: { ...checks, apiKey: 'x' },
  });
  expect(await run('test')).toMatchObject({
    status: 1,
    output: expect.stringMatching(
      /Gateway: FAILED.*account's transactions.*\n.*\nChecks: FAILED.*refused our key/,
    ),
  });
  await set({ gateway: null, checks: null });
  expect(await run('test')).toMatchObject({
    status: 0,
    output: expect.stringContaining('Gateway: not connected'),
  });
});

it('will not change gateway under an open prompt unless told to', async () => {
  const { lender, gateway, set } = await operate();
  const { id: accountId, clientId } = await lender.lend();
  const customer = lender.customer(clientId);
  const { quoteId, total } = await customer.post('/checkout/quote', { accountId });
  await customer.post('/checkout/confirm', { id: crypto.randomUUID(), quoteId, total });

  expect((await set({ gateway: { ...gateway, timeoutMs: 9_000 } })).status).toBe(0);
  const moved = { gateway: { ...gateway, baseUrl: `${gateway.baseUrl}/next` } };
  expect(await set(moved)).toMatchObject({ status: 1, output: expect.stringContaining('still open') });
  expect((await set(moved, '--despite-open-transfers')).status).toBe(0);
});

it('never connects demo data to another provider', async () => {
  const { lender, checks, set } = await operate();
  await claimDatabase(lender.demo.context.store, 'demo');
  expect(await set({ checks })).toMatchObject({ status: 1, output: expect.stringContaining('demo data') });
});
