import { existsSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json';
import { startPostgres } from '../server/src/testing/postgres';
import { buildServer } from './build-server';
import { buildWeb, EXPO_ENV } from './build-web';
import { checkNativeProjects } from './check-native';
import { npm, step, StepFailed, tool } from './steps';
import { tryInstalls } from './try-install';

const QUICK_TESTS = ['vitest', 'run', '--exclude', '**/*.full.test.ts'];
// These use no database, or only SQLite.
const SAME_ON_POSTGRES = ['--exclude', '**/src/{providers,standin,backup}/**'];
const TYPED_FOLDERS = ['core', 'server', 'mobile', '.'];

async function buildAll(): Promise<void> {
  await buildServer();
  await buildWeb();
}

/**
 * `npm install --global git+…` prepares its temporary clone with a second global install, which leaves
 * a link to that clone where the package belongs. A real copy put in its place outlives the clone.
 */
async function prepare(): Promise<void> {
  await buildAll();
  const { _PACOTE_NO_PREPARE_: isClone, npm_config_global_prefix: prefix = '' } = process.env;
  const link = join(prefix, 'lib/node_modules', manifest.name);
  if (!isClone || !existsSync(link) || realpathSync(link) !== process.cwd()) return;
  unlinkSync(link);
  await npm(['install', '--global', '--install-links', '--ignore-scripts', '.']);
}

/** With arguments, runs only the core and server tests that they name. */
async function testQuick(args: string[]): Promise<void> {
  await step('Core and server tests', () => tool([...QUICK_TESTS, ...args]));
  if (args.length === 0) await step('App tests', () => npm(['test', '--workspace', 'mobile']));
}

async function testOnPostgres(args: string[]): Promise<void> {
  const postgres = await startPostgres();
  try {
    const env = { TEST_DATABASE_URL: postgres.url };
    await step('Server tests on PostgreSQL', () =>
      tool([...QUICK_TESTS, ...SAME_ON_POSTGRES, '--dir', 'server', ...args], env),
    );
  } finally {
    await postgres.remove();
  }
}

async function testInBrowser(args: string[]): Promise<void> {
  await buildAll();
  await step('Browser tests', () => tool(['playwright', 'test', '--config', 'e2e', ...args]));
}

/** Everything that needs more than Node. */
async function testSystem(): Promise<void> {
  await testOnPostgres([]);
  await step('Tests against other programs', () => tool(['vitest', 'run', '.full.test.ts']));
  await testInBrowser([]);
}

const TASKS: Record<string, (args: string[]) => Promise<void>> = {
  build: buildAll,
  prepare,
  'build:server': buildServer,
  'build:native': async () => {
    await step('Checking the Android and iOS projects', checkNativeProjects);
    await step('Bundling for Android and iOS', () => npm(['run', 'export:native', '-w', 'mobile'], EXPO_ENV));
  },
  test: testQuick,
  'test:postgres': testOnPostgres,
  'test:browser': testInBrowser,
  'test:system': testSystem,
  'test:install': tryInstalls,
  'test:full': async () => {
    await testQuick([]);
    await testSystem();
  },
  bench: async (args) => {
    await buildAll();
    await tool(['tsx', 'bench/main.ts', ...args]);
  },
  screenshots: async () => {
    await buildAll();
    await tool(['tsx', 'e2e/screenshots.ts']);
  },
  'store-sample': () => tool(['tsx', 'scripts/store-sample.ts']),
  lint: (args) => step('Lint', () => tool(['eslint', '--max-warnings', '0', ...args])),
  format: () => tool(['prettier', '--write', '--log-level', 'warn', '.']),
  'format:check': () => step('Format check', () => tool(['prettier', '--check', '.'])),
  typecheck: async () => {
    for (const folder of TYPED_FOLDERS)
      await step(`Type check: ${folder}`, () => tool(['tsc', '-p', folder]));
  },
};

const [name = '', ...args] = process.argv.slice(2);
try {
  const task = TASKS[name];
  if (!task) throw new StepFailed(`There is no task called "${name}"`);
  await task(args);
} catch (error) {
  if (!(error instanceof StepFailed)) throw error;
  console.error(`✗ ${error.message}`);
  process.exitCode = 1;
}
