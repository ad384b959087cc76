import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { trimIconFont } from './icon-font';
import { addServiceWorker } from './service-worker';
import { makeIfStale, npm, SHARED_INPUTS } from './steps';

const WEB_FOLDER = 'dist/web';
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MAX_QUALITY };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }));
}

export function buildWeb(): Promise<void> {
  const inputs = [
    'mobile',
    'scripts/build-web.ts',
    'scripts/icon-font.ts',
    'scripts/service-worker.ts',
    ...SHARED_INPUTS,
  ];
  return makeIfStale({ title: 'Building the web app', inputs, stamp: `${WEB_FOLDER}/.stamp` }, async () => {
    await npm(['run', 'export:web', '--workspace', 'mobile'], EXPO_ENV);
    await rm(WEB_FOLDER, { recursive: true, force: true });
    await cp('mobile/dist', WEB_FOLDER, { recursive: true });
    await trimIconFont(WEB_FOLDER);
    await addServiceWorker(WEB_FOLDER);
    const files = (await readdir(WEB_FOLDER, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
    await Promise.all(files.map((name) => precompress(join(WEB_FOLDER, name))));
  });
}
