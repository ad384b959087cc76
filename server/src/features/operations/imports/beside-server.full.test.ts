import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { launch } from '../../../testing/command';
import { inRealTime } from '../../../testing/lender';
import { payOverHttp, serveForTest, startLenderOn, tokenOf } from '../../../testing/served';
import { findBreaches } from '../../views/verify/service';
import { TEMPLATE_HEADINGS } from './template';

const LOANS = 15_000;

test('on SQLite, an import killed half way is finished by a second run while a server takes payments', async () => {
  const lender = await startLenderOn('sqlite', inRealTime());
  const { dataDir } = lender.location;
  const [account, token] = [await lender.lend(), await tokenOf(lender, 'officer')];
  const server = await serveForTest(['serve', '--data', dataDir]);
  const file = join(dataDir, 'book.csv');
  const row = (_, n) =>
    `N${n},Zoe Akelo,0772000001,CF9${n},1990-04-12,,,Kampala,,,1000000,5,4,2024-10-02,300000,900000`;
  writeFileSync(file, [TEMPLATE_HEADINGS, ...Array.from({ length: LOANS }, row)].join('\n'));
  function startImport() {
    const run = launch(['import', file, '--data', dataDir], {});
    onTestFinished(() => void run.child.kill('SIGKILL'));
    return run;
  }
  const imported = async () => (await lender.admin.get('/home')).openCount - 1;
  await imported();

  const killed = startImport();
  await expect.poll(imported, { interval: 10 }).toBeGreaterThan(0);
  killed.child.kill('SIGKILL');
  await killed.ended;
  const before = await imported();
  expect(before).toBeLessThan(LOANS);
  expect(await findBreaches(lender.demo.context)).toEqual([]);

  const second = startImport();
  const seenMidway = new Set();
  while (second.child.exitCode === null) {
    expect((await payOverHttp(server.url, token, account.id)).status).toBe(200);
    seenMidway.add(await imported());
  }
  expect(await second.ended).toMatchObject({
    status: 0,
    output: expect.stringContaining(`${before} already imported`),
  });
  expect(seenMidway.size).toBeGreaterThan(5);
  expect(await imported()).toBe(LOANS);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});
