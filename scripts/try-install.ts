import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import manifest from '../package.json';
import { runLending, startLending } from '../server/src/testing/command';
import { npm, step } from './steps';

// Where SQLite has to be compiled, leaving it unoptimized saves a minute for each install.
const QUICK_COMPILE = { CFLAGS: '-O0', CXXFLAGS: '-O0', JOBS: 'max' };

async function tryCommand(prefix: string): Promise<void> {
  const installed = join(prefix, 'lib/node_modules', manifest.name);
  assert(!existsSync(join(installed, 'node_modules/expo')), "the app's toolchain was installed too");
  const options = { cwd: prefix, wrap: ([, , ...args]: string[]) => [join(prefix, 'bin/lending'), ...args] };

  async function tryServing(command: string[]): Promise<void> {
    const server = await startLending(command, options);
    try {
      const page = await (await fetch(server.url)).text();
      const script = await fetch(server.url + /<script src="([^"]+)"/.exec(page)?.[1]);
      assert.match(script.headers.get('content-type') ?? '', /javascript/);
      await script.arrayBuffer();
    } finally {
      assert.equal((await server.stop()).status, 0);
    }
  }

  assert.equal((await runLending(['--version'], options)).output.trim(), manifest.version);
  await tryServing(['demo', '--empty']);
  await rm(join(installed, 'dist/demo.js'));
  await tryServing(['serve']);
  assert.equal((await runLending(['backup'], options)).status, 0);
}

/** Installs the tarball and the last commit as an operator would, and runs each outside the checkout. */
export async function tryInstalls(): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'lending-install-'));
  try {
    await npm(['pack', '--loglevel', 'warn', '--pack-destination', folder]);
    const sources = {
      tarball: join(folder, `${manifest.name}-${manifest.version}.tgz`),
      git: `git+${pathToFileURL('.').href}`,
    };
    for (const [name, source] of Object.entries(sources)) {
      await step(`Installing from ${name}`, async () => {
        const prefix = join(folder, name);
        await npm(['install', '--global', '--loglevel', 'warn', '--prefix', prefix, source], QUICK_COMPILE);
        await tryCommand(prefix);
      });
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
