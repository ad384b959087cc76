import { MINUTE_MS } from '@lending/core';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../../../server';
import { startLender } from '../../../testing/lender';

test('an idle connection is kept open for longer than Caddy keeps it', async () => {
  const reply = await fetch(`${(await startLender()).demo.url}/health`);
  expect(reply.headers.get('keep-alive')).toBe('timeout=150');
});

test('health fails while a background job keeps failing, and recovers with it', async () => {
  const context = { ...(await startLender()).demo.context, log: pino({ level: 'silent' }) };
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  let broken = true;
  const job = {
    name: 'flaky',
    everyMs: 1000,
    run: async () => (broken ? Promise.reject(new Error()) : false),
  };
  const server = await startServer(context, { host: '127.0.0.1', port: 0 }, [job]);
  onTestFinished(server.close);
  async function healthAfter(minutes) {
    vi.advanceTimersByTime(minutes * MINUTE_MS);
    await server.worker.runDue();
    const reply = await server.app.inject('/health');
    return [reply.statusCode, reply.json().message];
  }

  expect(await healthAfter(4)).toEqual([200, undefined]);
  expect(await healthAfter(2)).toEqual([503, 'Background work has stalled: flaky']);
  broken = false;
  expect(await healthAfter(0)).toEqual([200, undefined]);
});
