import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Api } from '../../../testing/api';
import { startLender } from '../../../testing/lender';

const BIKE = { type: 'vehicle', description: 'Motorcycle UEX 123A', estimatedValue: 3_000_000 };
const MB = 1024 * 1024;

function jpegOf(size: number) {
  return Buffer.concat([Buffer.from('ffd8ffe000104a46494600', 'hex')], size);
}

function upload(api: Api, id: string, bytes: Buffer) {
  const payload = new FormData();
  payload.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return api.request({ method: 'POST', url: `/collateral/${id}/photo`, payload });
}

async function start() {
  const lender = await startLender();
  const { id: clientId } = await lender.addClient();
  const item = await lender.officer.post('/collateral', { ...BIKE, clientId });
  const terms = {
    clientId,
    product: 'cash_loan',
    principal: 1000,
    termMonths: 1,
    monthlyRatePct: 0,
    collateralIds: [item.id],
  };
  return {
    lender,
    ...lender,
    clientId,
    item,
    terms,
    read: () => lender.officer.get(`/collateral/${item.id}`),
  };
}

test('an item starts held and unlinked, and a retry makes no second one', async () => {
  const { officer, clientId, item } = await start();
  expect(item).toMatchObject({ ...BIKE, custody: 'held', accountId: null, photoUri: null, inUse: false });
  expect(await officer.post('/collateral', { ...BIKE, clientId, id: item.id })).toEqual(item);
  expect((await officer.get('/collateral')).items).toEqual([item]);
});

test('an item backs several loans of its owner, and is free once all are paid off', async () => {
  const { lender, officer, manager, item, terms, read } = await start();
  const first = await lender.lend(terms);
  await lender.pay(first.id, 400);
  await officer.post('/applications', { ...terms, draft: true });
  const second = await officer.post('/applications', { ...terms, principal: 5000 });
  expect((await officer.get(`/applications/${second.id}`)).collateral).toMatchObject([
    { id: item.id, totalBacked: 5600, backs: [{ accountId: first.id }, { applicationId: second.id }] },
  ]);

  await manager.post(`/applications/${second.id}/reject`, { reason: 'No income' });
  const last = await lender.pay(first.id, 600);
  expect(await read()).toMatchObject({ accountId: first.id, inUse: false, backs: [], totalBacked: 0 });
  const next = await lender.lend(terms);
  await manager.post(`/payments/${last.id}/reverse`, { reason: 'Counterfeit note' });
  expect(await read()).toMatchObject({ accountId: next.id, totalBacked: 1600 });

  const takeOff = { fromAccountId: first.id, accountId: null, reason: 'Other security given' };
  expect((await manager.post(`/collateral/${item.id}/move`, takeOff)).backs).toMatchObject([
    { accountId: next.id },
  ]);
  expect((await manager.try.post(`/collateral/${item.id}/move`, takeOff)).status).toBe(409);
});

test('a change to an item sends back every application that it backs', async () => {
  const { lender, admin, item, terms } = await start();
  const approved = [await lender.approve(terms), await lender.approve(terms)];
  await admin.patch(`/collateral/${item.id}`, { estimatedValue: 1 });
  for (const { id } of approved) expect((await admin.get(`/applications/${id}`)).status).toBe('submitted');
});

test("an item can be added to a running account, but never to another client's loan", async () => {
  const { lender, officer, clientId, item, terms } = await start();
  const [own, other] = [await lender.lend({ clientId }), await lender.lend()];
  expect((await officer.try.patch(`/collateral/${item.id}`, { accountId: other.id })).status).toBe(404);
  expect((await officer.try.post('/applications', { ...terms, clientId: other.clientId })).status).toBe(404);
  expect((await officer.patch(`/collateral/${item.id}`, { accountId: own.id })).accountId).toBe(own.id);
});

test("custody is a manager's to change, with a reason, and a released item backs nothing new", async () => {
  const { officer, manager, secondManager, item, terms } = await start();
  const waiting = await officer.post('/applications', terms);
  const path = `/collateral/${item.id}/custody`;
  const release = { custody: 'released', reason: 'Client took it home' };
  expect((await officer.try.post(path, release)).status).toBe(403);
  expect((await manager.try.post(path, { ...release, reason: '' })).status).toBe(400);
  await manager.post(path, release);
  expect((await manager.get(`/audit?entityId=${item.id}`)).items[0]).toMatchObject({
    reason: release.reason,
    before: { custody: 'held' },
    after: { custody: 'released' },
  });
  expect((await officer.get('/collateral?custody=held')).items).toEqual([]);
  expect((await secondManager.try.post(`/applications/${waiting.id}/approve`)).body.message).toContain(
    'was released',
  );
});

test('a photo is kept whole and served only to staff who may see the client', async () => {
  const { lender, officer, secondOfficer, clientId, item } = await start();
  const { body } = await upload(officer, item.id, jpegOf(5 * MB));
  expect((await officer.get(body.photoUri)).length).toBe(5 * MB);
  expect((await lender.nobody.try.get(body.photoUri)).status).toBe(401);
  expect((await lender.customer(clientId).try.get(body.photoUri)).status).toBe(403);
  for (const stranger of [secondOfficer, (await lender.addOrganization()).admin]) {
    expect((await stranger.try.get(body.photoUri)).status).toBe(404);
    expect((await upload(stranger, item.id, jpegOf(100))).status).toBe(404);
    expect((await stranger.get('/collateral')).items).toEqual([]);
  }
  expect((await upload(officer, randomUUID(), jpegOf(100))).status).toBe(404);
});

test('a file that is too large or not a picture is refused, and the old photo stays', async () => {
  const { officer, item, read } = await start();
  const { body: before } = await upload(officer, item.id, jpegOf(100));
  expect(await upload(officer, item.id, jpegOf(5 * MB + 1))).toMatchObject({
    status: 413,
    body: { message: 'This file is over 5 MB. Use a smaller one.' },
  });
  for (const text of ['', '%PDF-1.7', '<svg xmlns="http://www.w3.org/2000/svg"/>']) {
    expect(await upload(officer, item.id, Buffer.from(text))).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('not a picture') },
    });
  }
  expect((await officer.try.post(`/collateral/${item.id}/photo`, { file: 'x' })).status).toBe(400);
  expect(await read()).toEqual({ ...before, earlierPhotos: [] });
});

test('only a manager changes a pledged or seized item, and the photo that is replaced is kept', async () => {
  const { lender, officer, manager, clientId, item, read } = await start();
  const path = `/collateral/${item.id}`;
  const account = await lender.lend({ clientId, collateralIds: [item.id] });
  const { body: first } = await upload(officer, item.id, jpegOf(100));
  expect((await upload(officer, item.id, jpegOf(100))).body.photoId).toBe(first.photoId);
  const officersEdits = async () => [
    (await officer.try.patch(path, { estimatedValue: 1 })).status,
    (await upload(officer, item.id, jpegOf(200))).status,
  ];
  expect(await officersEdits()).toEqual([403, 403]);
  await manager.post(`${path}/custody`, { custody: 'seized', reason: 'Not paying' });
  await lender.pay(account.id, account.balance);
  expect(await officersEdits()).toEqual([403, 403]);

  await upload(manager, item.id, jpegOf(200));
  expect((await read()).earlierPhotos).toMatchObject([{ photoId: first.photoId }]);
  expect((await officer.get(`${path}/photo?photoId=${first.photoId}`)).length).toBe(100);
  expect((await officer.get(`${path}/photo`)).length).toBe(200);
});

test('a manager moves an item that was linked to the wrong account', async () => {
  const { lender, officer, manager, clientId, item } = await start();
  const [wrong, right] = [
    await lender.lend({ clientId, collateralIds: [item.id] }),
    await lender.lend({ clientId }),
  ];
  const move = (api, accountId) =>
    api.try.post(`/collateral/${item.id}/move`, { accountId, reason: 'Wrong account' });
  const backing = async ({ id }) => (await officer.get(`/collateral?accountId=${id}`)).items.length;
  expect((await move(officer, right.id)).status).toBe(403);
  expect((await move(manager, (await lender.lend()).id)).status).toBe(404);
  expect([await backing(wrong), await backing(right)]).toEqual([1, 0]);
  expect((await move(manager, right.id)).body.accountId).toBe(right.id);
  expect([await backing(wrong), await backing(right)]).toEqual([0, 1]);
  expect((await move(manager, null)).body).toMatchObject({ accountId: null, inUse: false });
});

test('a search finds an item by its description, however punctuated, or by its owner', async () => {
  const { lender, officer, item } = await start();
  const { id: clientId } = await lender.addClient({ fullName: 'Mary Okello' });
  const other = await officer.post('/collateral', { ...BIKE, clientId, description: 'Sofa' });
  const search = async (text) => (await officer.get(`/collateral?search=${text}`)).items.map(({ id }) => id);
  expect([await search('uex-123a'), await search('okello'), await search('_')]).toEqual([
    [item.id],
    [other.id],
    [],
  ]);
});
