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

it('signs in with a security code that went through the outbox and a real Kannel', async () => {
  const { dataDir, remove } = await scratchDatabase('');
  onTestFinished(remove);
  const store = await openStore({ dataDir });
  await createDemoLender({ store, clock: systemClock }, { currency: 'UGX' });
  await store.close();

  const { stdout } = await inPrivateNetwork(process.execPath, '--import', 'tsx', JOURNEY, dataDir);
  const { received, code, role, wrongPassword, serverLog } = JSON.parse(stdout);

  const envelope = `Lender ${DEMO_PEOPLE.officer.phone}`;
  expect(received[0]).toContain(`${envelope} text `);
  expect(received[0]).toContain('code');
  expect(role).toBe('officer');
  expect(serverLog).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(received.slice(1).sort()).toEqual([
    `${envelope} text Received - being verified`,
    `${envelope} ucs-2 %01J%01K%00a%00n%00d%00a`,
  ]);
  expect(wrongPassword).toEqual({
    outcome: 'retry',
    reason: 'The SMS sender refused our username or password',
  });
});
