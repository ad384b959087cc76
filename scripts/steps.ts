import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

const NOT_AN_INPUT = /^(node_modules|dist|android|ios|testing|\..*)$|\.test\.tsx?$|\.tsbuildinfo$/;

export const SHARED_INPUTS = ['core/src', 'package.json', 'package-lock.json'];

export class StepFailed extends Error {}

/** Progress goes to stderr, so that a command's own output can be piped. */
export async function step(title: string, work: () => Promise<void>): Promise<void> {
  console.error(`» ${title}`);
  const startedMs = Date.now();
  await work();
  console.error(`✓ ${title} (${((Date.now() - startedMs) / 1000).toFixed(1)} s)`);
}

/** Runs npm with the Node that runs this script. */
export async function npm(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const options = { stdio: 'inherit', env: { ...process.env, npm_config_global: 'false', ...env } } as const;
  const child = process.env.npm_execpath
    ? spawn(process.execPath, [process.env.npm_execpath, ...args], options)
    : spawn('npm', args, options);
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new StepFailed(`Failed: npm ${args.join(' ')}`);
}

export function tool(args: string[], env?: NodeJS.ProcessEnv): Promise<void> {
  return npm(['exec', '--no', '--', ...args], env);
}

function inputFiles(path: string): string[] {
  if (NOT_AN_INPUT.test(basename(path))) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => inputFiles(join(path, name)));
}

interface Target {
  title: string;
  inputs: string[];
  /** Holds the hash of the inputs that the output was made from. */
  stamp: string;
}

/** Judges by content, since a clone or a change of branch resets file times. */
export async function makeIfStale(
  { title, inputs, stamp }: Target,
  make: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(inputFiles)) hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  rmSync(stamp, { force: true });
  await step(title, make);
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
