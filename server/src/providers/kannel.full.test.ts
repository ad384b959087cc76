import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { systemClock } from '../clock';
import { openStore } from '../db/open';
import { createDemoLender } from '../demo/lender';
import { DEMO_PEOPLE } from '../demo/people';
import { scratchDatabase } from '../testing/database';

const JOURNEY = fileURLToPath(new URL('./testing/kannel-journey.ts', import.meta.url));

/** Kannel's admin port listens on every interface, so it runs where loopback is the only one. */
function inPrivateNetwork(...command) {
  const asRoot = process.getuid() === 0 ? [] : ['--map-root-user'];
  const env = { PATH: `${process.env.PATH}:/usr/sbin:/sbin` };
  const flags = [...asRoot, '--net', '--pid', '--fork', '--kill-child'];
  return promisify(execFile)('unshare', [...flags, ...command], {
    env,
    timeout: 110_000,
    killSignal: 'SIGKILL',
  });
}

it("signs in and passes the providers' trial through a real Kannel", async () => {
  const { dataDir, remove } = await scratchDatabase('');
  onTestFinished(remove);
  const store = await openStore({ dataDir });
  await createDemoLender({ store, clock: systemClock }, { currency: 'UGX' });
  await store.close();

  const { stdout } = await inPrivateNetwork(process.execPath, '--import', 'tsx', JOURNEY, dataDir);
  const { received, code, role, refusals, trial, serverLog } = JSON.parse(stdout);

  const envelope = `Lender ${DEMO_PEOPLE.officer.phone}`;
  expect(received[0]).toBe(`${envelope} text Outlasts a crash`);
  expect(received[1]).toContain(`${envelope} text `);
  expect(received[1]).toContain('code');
  expect(role).toBe('officer');
  expect(serverLog).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(received.slice(2, 4).sort()).toEqual([
    `${envelope} text Received - being verified`,
    `${envelope} ucs-2 %01J%01K%00a%00n%00d%00a`,
  ]);
  expect(refusals).toEqual({
    wrongPassword: { outcome: 'retry', reason: 'The SMS sender refused our username or password' },
    noSender: { outcome: 'retry', reason: expect.stringContaining('SMS_FROM') },
    noRoute: { outcome: 'failed', reason: expect.stringContaining('no route') },
  });
  expect(trial).toMatchObject({
    status: 0,
    output: expect.stringMatching(/Prompt.*Settlement.*Reversal.*Payout.*ID check.*SMS: accepted/s),
  });
  expect(received[4]).toContain('this is a test message');
});
