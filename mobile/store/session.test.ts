import { scriptServer } from '@/testing/server';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://lender.test';
const { secretStorage } = require('@/services/storage');
const { TOKEN_KEY } = require('./calls');
const { resumeSession } = require('./session');
const { store } = require('./store');

test('an app built for one server resumes its own session, but not one left by an earlier install', async () => {
  scriptServer({ 'GET /about': { smsConnected: true, demo: null } });
  await secretStorage.setItem(TOKEN_KEY, 'from-an-earlier-install');
  await resumeSession();
  expect(store.getState().session).toMatchObject({
    status: 'signedOut',
    serverAddress: 'https://lender.test',
  });
  expect(await secretStorage.getItem(TOKEN_KEY)).toBeNull();

  await secretStorage.setItem(TOKEN_KEY, 'from-this-install');
  await resumeSession();
  expect(store.getState().session.status).toBe('signedIn');
});
