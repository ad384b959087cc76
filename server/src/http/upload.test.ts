import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_PHOTO_MB, MINUTE_MS } from '@lending/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startLender } from '../testing/lender';

const HEAD = '--cut\r\ncontent-disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';
const TAIL = '\r\n--cut--\r\n';
const photoOf = (size) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.alloc(size - 4)]);

async function startUpload() {
  const { officer, addClient, demo, tokenFor, staffIds } = await startLender();
  const { id: clientId } = await addClient();
  const item = await officer.post('/collateral', {
    clientId,
    type: 'other',
    description: 'Cart',
    estimatedValue: 1000,
  });
  const path = `/collateral/${item.id}/photo`;
  const headers = {
    authorization: `Bearer ${await tokenFor('staffId', staffIds.officer)}`,
    'content-type': 'multipart/form-data; boundary=cut',
  };
  const open = () => request(demo.url + path, { method: 'POST', headers });
  return { open, stored: async () => (await officer.try.get(path)).status === 200 };
}

test('a file that passes the limit between two of its pieces is refused, not stored cut short', async () => {
  const { open, stored } = await startUpload();
  const upload = open();
  upload.write(HEAD);
  await new Promise((resolve) => upload.write(photoOf(MAX_PHOTO_MB * 2 ** 20), resolve));
  await sleep(200);
  upload.end(`more${TAIL}`);
  const [reply] = await once(upload, 'response');
  expect([reply.statusCode, await text(reply)]).toEqual([413, expect.stringContaining('over 5 MB')]);
  expect(await stored()).toBe(false);
});

test('an upload that stalls loses its connection', async () => {
  const { open, stored } = await startUpload();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const upload = open();
  let fault;
  upload.on('error', (error) => (fault = error));
  upload.write(HEAD);
  upload.write(photoOf(1000));
  while (!fault) {
    await sleep(20);
    vi.advanceTimersByTime(MINUTE_MS);
  }
  vi.useRealTimers();
  expect(fault.code).toBe('ECONNRESET');
  expect(await stored()).toBe(false);
});
