import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

// The app stops waiting for an answer after 20 seconds.
const DRAIN_MS = 20_000;

/** On close, answers the requests in flight and then drops every connection, since phones keep theirs open. */
export function drainOnClose(app: FastifyInstance): void {
  let inFlight = 0;
  app.server.on('request', (_request, response) => {
    inFlight++;
    response.once('close', () => inFlight--);
  });

  async function dropConnectionsOnceIdle(): Promise<void> {
    const deadlineMs = performance.now() + DRAIN_MS;
    while (inFlight > 0 && performance.now() < deadlineMs) await sleep(20);
    app.server.closeAllConnections();
  }
  // Not awaited, so that the server stops accepting connections meanwhile.
  app.addHook('preClose', async () => void dropConnectionsOnceIdle());
}
