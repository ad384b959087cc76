import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Organization } from '@lending/core';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { Context } from '../context';
import { listOrganizations } from '../features/base/organizations/queries';

export function dataOption(defaultDir = 'data'): Option {
  return new Option('--data <dir>', 'the data folder').default(defaultDir);
}

export function organizationOption(): Option {
  return new Option('--org <name or id>', 'the organization, where there are several');
}

export async function chooseOrganization(
  { store }: Context,
  wanted: string | undefined,
): Promise<Organization> {
  const all = await listOrganizations(store.db);
  const [match, ...others] = all.filter(
    ({ id, name }) => !wanted || id === wanted || name.toLowerCase() === wanted.toLowerCase(),
  );
  if (match && others.length === 0) return match;
  if (all.length === 0)
    throw new Error('There is no organization yet. Run `lending serve` and open its set-up link.');
  throw new Error(
    `Name one organization with --org: ${all.map(({ id, name }) => `${name} (${id})`).join(', ')}`,
  );
}

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_534)
    throw new InvalidArgumentError('Use a number up to 65534.');
  return Number(text);
}

export interface ListenOptions {
  port: number;
  host: string;
  data: string;
}

export function withListenOptions(command: Command, defaultDir?: string): Command {
  return command
    .option('--port <number>', 'the port to listen on', readPort, 4000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .addOption(dataOption(defaultDir));
}

/** The browser build, which lies beside the bundled command. */
export function findWebDir(): string | undefined {
  const dir = fileURLToPath(new URL('./web/', import.meta.url));
  return existsSync(dir) ? dir : undefined;
}

/** Under systemd's 90 seconds. Whatever is cut off is rolled back, or taken over when its claim lapses. */
const LONGEST_CLOSE_MS = 45_000;

export function closeOnSignal(close: () => Promise<void>): void {
  const closeInTime = (): Promise<never> =>
    Promise.race([close().then(() => 0), sleep(LONGEST_CLOSE_MS, 1)]).then((status) => process.exit(status));
  // Under npm, Ctrl-C arrives twice: from the terminal and from npm.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (closing ??= closeInTime()));
  }
}
