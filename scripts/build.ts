import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json';
import { trimIconFont } from './icon-font';
import { makeIfStale, npm } from './steps';

const SHARED_INPUTS = ['core/src', 'package.json', 'package-lock.json', 'scripts/build.ts'];
const WEB_FOLDER = 'dist/web';
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function buildServer(): Promise<void> {
  const inputs = ['server/src', ...SHARED_INPUTS];
  return makeIfStale({ title: 'Building the server', inputs, stamp: 'dist/.server-stamp' }, async () => {
    await build({
      entryPoints: { lending: 'server/src/cli/main.ts' },
      outdir: 'dist',
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // Native modules, and what a thread loads for itself, cannot be bundled; they are the only dependencies.
      external: [...Object.keys(manifest.dependencies), 'pg-native'],
      // Bundled CommonJS packages call require, which an ES module lacks.
      banner: {
        js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`,
      },
      logLevel: 'warning',
    });
  });
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MAX_QUALITY };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }));
}

export function buildWeb(): Promise<void> {
  const inputs = ['mobile', 'scripts/icon-font.ts', ...SHARED_INPUTS];
  return makeIfStale({ title: 'Building the web app', inputs, stamp: `${WEB_FOLDER}/.stamp` }, async () => {
    await npm(['run', 'export:web', '--workspace', 'mobile'], EXPO_ENV);
    await rm(WEB_FOLDER, { recursive: true, force: true });
    await cp('mobile/dist', WEB_FOLDER, { recursive: true });
    await trimIconFont(WEB_FOLDER);
    const files = (await readdir(WEB_FOLDER, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
    await Promise.all(files.map((name) => precompress(join(WEB_FOLDER, name))));
  });
}
