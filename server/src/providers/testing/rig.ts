import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { startStandIn } from '../../standin';
import type { StandInHooks } from '../../standin/controls';
import { gatewaySettingsSchema, neverHeardOf, type Tracking, type Transfer } from '../gateway';
import { createGsmaGateway } from '../gsma/gateway';

export const WALLET = { channel: 'mobile_money', phone: '+256772123456' } as const;
export const BANK = {
  channel: 'bank',
  bankName: 'Harvest Bank',
  accountNumber: '0140001234567',
  accountName: "Nakato N'gombe",
} as const;

export async function openStandIn(currency = 'UGX', hooks: StandInHooks = {}) {
  const standIn = await startStandIn({ port: 0, host: '127.0.0.1', currency, hooks });
  onTestFinished(() => standIn.close());
  return standIn;
}

/** A loopback server that lasts as long as the test. Resolves to its address. */
export async function listen(
  handle: (request: IncomingMessage, body: string, response: ServerResponse) => unknown,
) {
  const server = createServer(async (request, response) => handle(request, await text(request), response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

interface Exchange {
  method: string;
  path: string;
  headers: IncomingMessage['headers'];
  body: string;
  status?: number;
  reply?: string;
}

/** Passes requests on to `target` and keeps a copy of both directions. */
async function wiretap(target: string, log: Exchange[]) {
  return listen(async ({ method = 'GET', url: path = '/', headers }, body, response) => {
    const exchange: Exchange = { method, path, headers, body };
    log.push(exchange);
    const passed = Object.entries(headers).filter(([name]) => /^(x-|authorization|content-type)/.test(name));
    const init = { method, headers: passed as [string, string][], body: body || undefined };
    const reply = await fetch(target + path, init).catch(() => null);
    if (!reply) return response.destroy();
    Object.assign(exchange, { status: reply.status, reply: await reply.text() });
    return response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(exchange.reply);
  });
}

/** The real adapter and the stand-in, with every request and callback on record. */
export async function openRig({ settings = {}, currency = 'UGX', tapped = true, hooks = {} } = {}) {
  const standIn = await openStandIn(currency, hooks);
  const exchanges: Exchange[] = [];
  const origin = tapped ? await wiretap(standIn.url, exchanges) : standIn.url;
  const rerouted = JSON.parse(JSON.stringify(standIn.settings.gateway).replaceAll(standIn.url, origin));
  const gateway = createGsmaGateway(gatewaySettingsSchema.parse({ ...rerouted, ...settings }), currency);
  const callbacks: Exchange[] = [];
  const callbackUrl = await listen(({ method = '', url: path = '', headers }, body, response) => {
    callbacks.push({ method, path, headers, body });
    response.writeHead(204).end();
  });

  /** A transfer whose tracking is stored as JSON between calls, as the server stores it. */
  function track(details: object) {
    const transfer = { id: randomUUID(), createdAt: new Date(), callbackUrl, ...details } as Transfer;
    let stored = 'null';
    const ask = (maySend: boolean) => async () => {
      const tracking = JSON.parse(stored) as Tracking | null;
      let report = await gateway.recheck(transfer, tracking);
      if (maySend && neverHeardOf(report))
        report = await gateway.send(transfer, { repeat: tracking !== null });
      stored = JSON.stringify(report.tracking);
      return report;
    };
    return { transfer, advance: ask(true), recheck: ask(false), crash: () => (stored = 'null') };
  }

  return {
    standIn,
    gateway,
    exchanges,
    callbacks,
    collection: (details = {}) =>
      track({ direction: 'collection', party: WALLET, amount: 308_000, charge: 3_000, ...details }),
    payout: (details = {}) =>
      track({ direction: 'payout', party: WALLET, amount: 98_500, charge: 1_500, ...details }),
    answer: (outcome: Parameters<typeof standIn.answerPrompt>[1]) =>
      standIn.answerPrompt(standIn.prompts().at(-1)?.id ?? '', outcome),
    count: (pathPart: string) => exchanges.filter(({ path }) => path.includes(pathPart)).length,
  };
}
