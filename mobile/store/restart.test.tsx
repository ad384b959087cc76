import { COPY_FORMAT, packAccount } from '@lending/core';
import { COPIED_ACCOUNT } from '@/testing/copy';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://lender.test';
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

/** What outlives the app's process. */
const disk = Object.fromEntries(
  ['@react-native-async-storage/async-storage', 'expo-file-system', 'expo-secure-store'].map((name) => [
    name,
    require(name),
  ]),
);
const keychain = disk['expo-secure-store'];
const asyncStorage = disk['@react-native-async-storage/async-storage'];

const PAY = 'POST /accounts/account-1/payments';
const COPY = {
  format: COPY_FORMAT,
  version: 'v1',
  leftOut: 0,
  movedClientIds: [],
  parts: [{ index: 1, digest: 'd1', accounts: [packAccount(COPIED_ACCOUNT)] }],
};

let app;

async function kill() {
  await app?.act(() => app.persistor.flush());
  app?.cleanup();
  app?.persistor.pause();
}
afterAll(kill);

/** Starts the app from nothing but the disk. Any request that `replies` lacks finds no network. */
async function restart({ link = null, replies = {} } = {}) {
  await kill();
  jest.resetModules();
  for (const [name, module] of Object.entries(disk)) jest.doMock(name, () => module);
  const library = require('@testing-library/react-native');
  library.configure({ asyncUtilTimeout: 10_000 });
  const server = require('@/testing/server').scriptServer(replies);
  app = { ...library, ...require('@/testing/app'), ...require('./store'), ...require('./session'), server };
  jest.spyOn(require('react-native').Linking, 'getInitialURL').mockResolvedValue(link && `lending://${link}`);
  app.shown = library.render(require('react').createElement(require('@/App').App));
  do await app.settle();
  while (app.store.getState().session.status === 'starting');
}

async function signIn(replies) {
  const everyRead = require('@/testing/sampleReplies').sampleReplies('officer');
  Object.assign(app.server.replies, everyRead, {
    'GET /me': app.meAs('officer'),
    'GET /health': {},
    ...replies,
  });
  await app.act(() => app.startSession('token-1', '2099-01-01T00:00:00.000Z'));
}

test('cash and accounts outlive kills, a shut keychain and an erased database', async () => {
  const leftOver = { keychainAccessible: keychain.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  await keychain.setItemAsync('token', 'from-an-earlier-install', leftOver);
  await keychain.setItemAsync('activity', '{}', leftOver);
  await restart();
  expect(app.store.getState().session.status).toBe('signedOut');
  expect(await keychain.getItemAsync('token')).toBeNull();

  await signIn({ 'POST /offline-copy/changes': COPY });
  await app.act(async () => void (await require('./offline/copy').refreshCopy('officer-1')));

  // Started with no network, behind the lock screen, and with a first read that fails.
  Object.assign(keychain.phone, { screenLocked: true, failingReads: 1 });
  await restart({ link: 'accounts/account-1/record-payment' });
  await app.type('Amount', '250000');
  await app.press(/^Save payment/);
  await app.shown.findByText('Provisional code');

  keychain.phone.failingReads = Infinity;
  await restart({ link: 'accounts/account-1' });
  await app.shown.findByText('The phone did not open your sign-in');
  keychain.phone.failingReads = 0;
  await app.press('Try again');
  await app.shown.findByText('250,000 repaid');

  // Android's AsyncStorage deletes its database after one failed open.
  await kill();
  app = undefined;
  await asyncStorage.clear();
  await restart();
  await signIn({ [PAY]: ({ body }) => ({ ...body, accountId: 'account-1', receiptNo: 'R1000001' }) });
  await app.waitFor(() => expect(app.store.getState().sent.payments).toHaveLength(1));
  expect(app.server.sent(PAY).map(({ body }) => body)).toMatchObject([
    { amount: 250_000, recordedOffline: true },
  ]);
  expect(await require('@/services/storedQueue').readStoredQueue()).toEqual({ items: [], unreadable: 0 });
});
