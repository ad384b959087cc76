import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

/** The export also holds fonts and pictures of libraries that the app never draws. */
const NEEDED = /\.(html|js|webmanifest)$|^(assets\/assets\/)?[^/]+\.(png|ico)$|Ionicons.*\.ttf$/;
/** These carry a hash of their content in their names. */
const HASHED = /^(_expo|assets)\//;
const WORKER = 'service-worker.js';

/** Adds the worker that lets the installed app open with no network. Any changed file changes the worker. */
export async function addServiceWorker(webFolder: string): Promise<void> {
  const names = await readdir(webFolder, { recursive: true });
  const urls = names
    .map((name) => name.replaceAll('\\', '/'))
    .filter((url) => NEEDED.test(url) && url !== WORKER);
  const digestOf = async (url: string): Promise<string> =>
    createHash('sha256')
      .update(await readFile(join(webFolder, url)))
      .digest('hex')
      .slice(0, 32);
  const files = await Promise.all(
    urls.sort().map(async (url) => ({ url, revision: HASHED.test(url) ? null : await digestOf(url) })),
  );
  await build({
    entryPoints: ['mobile/serviceWorker.ts'],
    outfile: join(webFolder, WORKER),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
