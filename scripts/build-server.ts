import { readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';
import { makeIfStale, SHARED_INPUTS } from './steps';

export function buildServer(): Promise<void> {
  const inputs = ['server/src', 'scripts/build-server.ts', ...SHARED_INPUTS];
  return makeIfStale({ title: 'Building the server', inputs, stamp: 'dist/.server-stamp' }, async () => {
    const { metafile } = await build({
      entryPoints: { lending: 'server/src/cli/main.ts', demo: 'server/src/cli/run-demo.ts' },
      outdir: 'dist',
      bundle: true,
      splitting: true,
      metafile: true,
      // Node keeps a program's text in memory. Names stay, for stack traces.
      minifyWhitespace: true,
      lineLimit: 200,
      legalComments: 'linked',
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
    for (const name of await readdir('dist')) {
      if (name.includes('.js') && !metafile.outputs[`dist/${name}`]) await rm(`dist/${name}`);
    }
  });
}
