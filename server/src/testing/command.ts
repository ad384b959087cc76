import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from './ports';

const BUILT_COMMAND = [process.execPath, fileURLToPath(new URL('../../../dist/lending.js', import.meta.url))];
const READY_WITHIN_MS = 180_000;

interface CommandOptions {
  env?: Record<string, string>;
  cwd?: string;
  /** Turns the built command into another, for instance one under strace. */
  wrap?: (command: string[]) => string[];
}

export interface Outcome {
  status: number | null;
  output: string;
}

interface Launched {
  child: ChildProcess;
  /** Both output streams so far. */
  output(): string;
  ended: Promise<Outcome>;
}

export interface RunningServer extends Launched {
  url: string;
  port: number;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

export function launch(args: string[], { env, cwd, wrap = (command) => command }: CommandOptions): Launched {
  const [program = '', ...rest] = wrap([...BUILT_COMMAND, ...args]);
  // Nothing else is inherited, so a developer's own DATABASE_URL or providers are never used.
  const child = spawn(program, rest, { env: { PATH: process.env.PATH, ...env }, cwd });
  child.stdin.end();
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const ended = once(child, 'close').then(() => ({ status: child.exitCode, output }));
  return { child, ended, output: () => output };
}

/** Runs the built `lending` command to its end. */
export function runLending(args: string[], options: CommandOptions = {}): Promise<Outcome> {
  return launch(args, options).ended;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (reply) => reply.ok,
    () => false,
  );
}

/** Starts `lending serve` or `lending demo` in its own process and waits until it is healthy. */
export async function startLending(
  args: string[],
  options: CommandOptions & { port?: number } = {},
): Promise<RunningServer> {
  const port = options.port ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const launched = launch([...args, '--port', String(port)], options);
  const stop = (signal: NodeJS.Signals = 'SIGTERM'): Promise<Outcome> => {
    launched.child.kill(signal);
    return launched.ended;
  };
  const deadlineMs = Date.now() + READY_WITHIN_MS;
  while (!(await isHealthy(url))) {
    if (launched.child.exitCode !== null || launched.child.signalCode !== null || Date.now() > deadlineMs) {
      throw new Error(`lending ${args.join(' ')} did not start:\n${(await stop('SIGKILL')).output}`);
    }
    await sleep(50);
  }
  return { ...launched, url, port, stop };
}
