import { expect, test } from 'vitest';
import manifest from '../../../package.json';
import { startLender } from '../testing/lender';

test('an officer sees their own branch and a manager sees both, a page at a time', async () => {
  const { officer, manager, addOrganization } = await startLender();
  await addOrganization();
  expect((await officer.get('/branches')).items).toMatchObject([{ name: 'Kampala', active: true }]);

  const first = await manager.get('/branches?limit=1');
  const second = await manager.get(`/branches?limit=1&cursor=${first.nextCursor}`);
  expect([first.items[0].name, second.items[0].name, second.nextCursor]).toEqual([
    'Kampala',
    'Mbarara',
    null,
  ]);
  expect((await manager.try.get('/branches?cursor=nonsense')).body).toMatchObject({ code: 'invalid' });
});

test('refusals share one shape', async () => {
  const { nobody, manager } = await startLender();
  expect(await nobody.try.get('/me')).toMatchObject({ status: 401, body: { code: 'not_signed_in' } });
  expect(await nobody.try.get('/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  expect(await manager.try.get('/branches?limit=201')).toMatchObject({
    status: 400,
    body: { code: 'invalid', fields: { limit: expect.any(String) } },
  });
});

test('an app that is too old is told to update, and can still hand in its cash', async () => {
  const { officer, lend } = await startLender();
  const { id } = await lend();
  const from = (version, url, payload?) =>
    officer.request({
      method: payload ? 'POST' : 'GET',
      url,
      payload,
      headers: { 'lending-app-version': version },
    });
  expect(await from('0.1.9', '/accounts')).toMatchObject({ status: 426, body: { code: 'update_required' } });
  const cash = { id: crypto.randomUUID(), channel: 'cash', amount: 1000, recordedOffline: true };
  for (const reply of [
    await from('0.1.9', '/me'),
    await from('0.1.9', `/accounts/${id}/payments`, cash),
    await from(manifest.version, '/accounts'),
    await from('0.10.0', '/accounts'),
  ]) {
    expect(reply.status).toBe(200);
  }
});

test('the OpenAPI document describes the routes', async () => {
  const { nobody } = await startLender();
  const { paths } = await nobody.get('/openapi.json');
  expect(paths['/branches'].get.responses[200].content['application/json'].schema.required).toEqual([
    'items',
    'nextCursor',
  ]);
});

test('malformed or oversized JSON gets a clear refusal and stores nothing', async () => {
  const { officer } = await startLender();
  const post = (payload) =>
    officer.request({
      method: 'POST',
      url: '/clients',
      headers: { 'content-type': 'application/json' },
      payload,
    });
  expect(await post('{"fullName": ')).toMatchObject({
    status: 400,
    body: { code: 'invalid', message: expect.stringMatching(/JSON/) },
  });
  expect(await post(JSON.stringify({ fullName: 'x'.repeat(70_000) }))).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
  expect((await officer.get('/clients')).items).toEqual([]);
});
