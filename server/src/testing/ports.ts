import { randomInt } from 'node:crypto';
import { createServer, type Server } from 'node:net';

function occupy(port: number): Promise<Server | null> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(null));
    server.unref().listen(port, '127.0.0.1', () => resolve(server));
  });
}

async function isFree(port: number): Promise<boolean> {
  const probe = await occupy(port);
  if (probe) await probe[Symbol.asyncDispose]();
  return probe !== null;
}

/**
 * A free loopback port whose next one up is free too, for the demo's stand-in. They stay free while a server starts or
 * restarts: they lie below the range that the system gives to outgoing connections, and this process holds the port
 * after them until it ends, which keeps other tests away.
 */
export async function freePort(): Promise<number> {
  for (;;) {
    const port = 3 * randomInt(7_000, 10_500);
    if ((await occupy(port + 2)) && (await isFree(port)) && (await isFree(port + 1))) return port;
  }
}
