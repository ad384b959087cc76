import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { COPY_FORMAT, DAY_MS, packAccount } from '@lending/core';
import { App } from '@/App';
import { beginActivity } from '@/services/activity';
import { openApp, press, type } from '@/testing/app';
import { COPIED_ACCOUNT } from '@/testing/copy';
import sample from '@/testing/samples/queue-v1.json';
import { refusal, timedOut, unreachable } from '@/testing/server';
import { networkSlice } from '../networkSlice';
import { store } from '../store';
import { refreshCopy } from './copy';
import { loadQueue, sendQueue } from './queue';
import { queueSlice } from './slices';
import { takePayment } from './takePayment';

const PAY = 'POST /accounts/account-1/payments';
const [SAMPLE] = Object.values(sample);
const account = packAccount(COPIED_ACCOUNT);
const COPY = {
  'POST /offline-copy/changes': {
    format: COPY_FORMAT,
    version: 'v1',
    leftOut: 0,
    movedClientIds: [],
    parts: [{ index: 1, digest: 'd1', accounts: [account] }],
  },
};

const receiptFor = ({ body }) => ({
  ...body,
  accountId: 'account-1',
  receiptNo: 'R1000001',
  balanceAfter: 1_200_000 - body.amount,
  entryNumber: 2,
});
const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queue:'));
const storeItems = (...changes) =>
  AsyncStorage.multiSet(
    changes.map((change) => [`queue:${change.id}`, JSON.stringify({ ...SAMPLE, ...change })]),
  );
const send = () => act(async () => void (await sendQueue()));

const onTestEnd = [];
afterEach(() => Promise.all(onTestEnd.splice(0).map((undo) => undo())));

const writeItem = AsyncStorage.setItem.getMockImplementation();
const queueFolder = new Directory(Paths.document, 'queue');
beforeEach(async () => {
  if (queueFolder.exists) queueFolder.delete();
  AsyncStorage.setItem.mockImplementation(writeItem);
  await AsyncStorage.clear();
  store.dispatch(queueSlice.actions.loaded({ items: [], unreadable: 0, ownerId: undefined }));
});

/** Only the copy can be fetched, so the form is drawn from it. */
async function openPaymentForm() {
  const server = await openApp({ link: 'accounts/account-1/record-payment', replies: COPY });
  await act(async () => void (await refreshCopy('officer-1')));
  await type('Amount', '250000');
  return server;
}

test('opens a queue stored by version 1 and sends it', async () => {
  await AsyncStorage.multiSet(Object.entries(sample).map(([key, item]) => [key, JSON.stringify(item)]));
  const server = await openApp({ link: 'queue' });
  expect(await screen.findByText('27 Feb 2027 • T-4F2A-91C')).toBeTruthy();
  server.replies[PAY] = receiptFor;
  await send();
  expect(server.sent(PAY).at(-1).body).toEqual({
    id: SAMPLE.id,
    channel: 'cash',
    amount: 300_000,
    paidOn: '2027-02-27',
    feeCheckIds: [SAMPLE.fees[0].id],
    takenBy: 'officer-1',
    recordedOffline: true,
    shown: { clientName: SAMPLE.clientName, accountNo: SAMPLE.accountNo, fees: SAMPLE.fees[0].fee },
  });
  expect(await storedKeys()).toEqual([]);
});

test("pauses, and keeps the cash, on anything but the server's own record or refusal", async () => {
  await storeItems({ id: 'b', position: 2 }, { id: 'a', position: 1 });
  const server = await openApp({ link: 'queue' });
  await screen.findAllByText('Not synced');
  const answers = [
    unreachable,
    timedOut,
    '<html>Sign in to Wi-Fi</html>',
    { success: true },
    { httpStatus: 404, error: 'proxy' },
    (request) => ({ ...receiptFor(request), id: 'another' }),
    refusal('internal', 'Something went wrong'),
    refusal('too_fast', 'Slow down'),
  ];
  for (const answer of answers) {
    server.replies[PAY] = answer;
    await send();
    expect(screen.getAllByText('Not synced')).toHaveLength(2);
  }
  server.replies[PAY] = refusal('not_signed_in', 'Sign in again');
  await send();
  expect(new Set(server.sent(PAY).map(({ body }) => body.id))).toEqual(new Set(['a']));
  expect(await storedKeys()).toHaveLength(2);
});

test('goes on past refused cash, which stays until a manager has resolved it', async () => {
  await storeItems({ id: 'a', position: 1 }, { id: 'b', position: 2 });
  let resolved = false;
  const reply = (request) =>
    request.body.id === 'a'
      ? refusal('refused_cash', 'This account is fully paid.', {
          resolved,
          outcome: 'It was given back to the payer.',
        })
      : receiptFor(request);
  await openApp({ link: 'queue', replies: { [PAY]: reply } });
  await send();
  expect(await screen.findByText('Needs attention')).toBeTruthy();
  expect(await storedKeys()).toEqual(['queue:a']);
  resolved = true;
  await send();
  expect(await screen.findByText('It was given back to the payer.')).toBeTruthy();
  expect(await storedKeys()).toEqual([]);
});

test("neither sends nor changes another person's, another server's, damaged or newer entries", async () => {
  await storeItems(
    { id: 'a', takenBy: 'officer-2' },
    { id: 'b', serverAddress: 'https://other.test' },
    { id: 'c', version: 99 },
    { id: 'mine' },
  );
  await AsyncStorage.setItem('queue:d', '{"version":1,"id');
  const others = () => AsyncStorage.multiGet(['queue:a', 'queue:b', 'queue:c', 'queue:d']);
  const before = await others();
  const server = await openApp({ link: 'queue', replies: { [PAY]: receiptFor } });
  expect(await screen.findByText('2 saved payments cannot be opened')).toBeTruthy();
  await send();
  expect(server.sent(PAY).map(({ body }) => body.id)).toEqual(['mine']);
  expect(await others()).toEqual(before);
});

test('a failed write is shown and leaves nothing to send, and a full cache gives way to cash', async () => {
  await openPaymentForm();
  const writeFile = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  onTestEnd.push(() => writeFile.mockRestore());
  let hasRoom = async () => false;
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    // iOS puts a value in its manifest before it finds that the manifest cannot be saved.
    if (key.startsWith('queue:')) await writeItem(key, value);
    if (!(await hasRoom())) throw new Error('Failed to write manifest file.');
    return writeItem(key, value);
  });
  await press(/^Save payment/);
  expect(await screen.findByText(/This payment is NOT saved/)).toBeTruthy();
  expect(screen.queryByText('Not synced')).toBeNull();
  expect(await storedKeys()).toEqual([]);

  await writeItem('persist:reads', 'the saved lists');
  hasRoom = async () => (await AsyncStorage.getItem('persist:reads')) === null;
  await press(/^Save payment/);
  expect(await screen.findByText('Provisional code')).toBeTruthy();
  const [key] = await storedKeys();
  expect(JSON.parse(await AsyncStorage.getItem(key))).toMatchObject({
    amount: 250_000,
    paidOn: '2027-03-01',
    balanceAfter: 950_000,
  });
});

test('cash stored by version 1 gets a file, which outlives damage to its entry', async () => {
  await storeItems({ id: 'a' });
  await loadQueue({ starting: true });
  await AsyncStorage.setItem('queue:a', '{"version":1,"id');
  store.dispatch(queueSlice.actions.resolved('a'));
  await loadQueue({ starting: true });
  expect(store.getState().queue).toMatchObject({ items: [{ id: 'a', amount: 300_000 }], unreadable: 0 });
});

test.each([2, 365])("with the phone's clock %i days back, cash takes the server's last day", async (days) => {
  const server = await openPaymentForm();
  server.replies['GET /me'] = unreachable;
  const realNow = Date.now;
  const now = jest.spyOn(Date, 'now').mockImplementation(() => realNow() - days * DAY_MS);
  onTestEnd.push(
    () => now.mockRestore(),
    () => beginActivity(null),
  );
  screen.unmount();
  await beginActivity(null);
  render(<App />);
  await type('Amount', '250000');
  expect(screen.getByText("Offline, and this phone's clock is behind")).toBeTruthy();
  await press(/^Save payment/);
  expect(store.getState().queue.items).toMatchObject([
    { paidOn: '2027-03-01', takenAt: expect.stringMatching(/^2027-03-01/) },
  ]);
});

test('a payment stays on its account, counted once, although the account cannot be read again', async () => {
  const server = await openPaymentForm();
  await press(/^Save payment/);
  await press(/^Account/);
  expect(await screen.findByText('250,000 repaid')).toBeTruthy();

  server.replies[PAY] = (request) => ({
    ...receiptFor(request),
    status: 'received',
    statusLabel: 'Received',
  });
  await send();
  await waitFor(() => expect(screen.queryByText('Not synced')).toBeNull());
  expect(screen.getByText('+250,000')).toBeTruthy();
  expect(screen.getByText('250,000 repaid')).toBeTruthy();
});

/** Saves 250,000 online. The server's answer waits for `answer`. */
async function saveOnline() {
  const server = await openPaymentForm();
  const waiting = [];
  server.replies[PAY] = (request) =>
    new Promise((resolve) => waiting.push((reply) => resolve(reply(request))));
  // Any request with no answer would take the app offline.
  Object.setPrototypeOf(server.replies, new Proxy({}, { get: () => refusal('unavailable', 'Not now') }));
  await act(async () => void store.dispatch(networkSlice.actions.reached(true)));
  await press(/^Save payment/);
  await waitFor(() => expect(waiting).toHaveLength(1));
  return { server, answer: (reply) => act(async () => waiting[0](reply)) };
}
const PAID_OFF = () => refusal('conflict', 'This account is fully paid.');

test('cash saved online is on the phone before the answer, but is neither shown nor sent again', async () => {
  const { server, answer } = await saveOnline();
  expect(await storedKeys()).toEqual([`queue:${server.sent(PAY)[0].body.id}`]);
  await act(() => loadQueue({ starting: true }));
  await send();
  expect(store.getState().queue.items).toEqual([]);
  await answer(receiptFor);
  await waitFor(async () => expect(await storedKeys()).toEqual([]));
  expect(server.sent(PAY)).toHaveLength(1);
});

test('a retry with another reference learns that the first try stands', async () => {
  const server = await openApp({ link: 'queue' });
  const payable = { ...COPIED_ACCOUNT, id: 'account-1', balance: 1_200_000, unpaidFees: [] };
  async function save(body) {
    let outcome;
    await act(async () => {
      store.dispatch(networkSlice.actions.reached(true));
      outcome = await takePayment(payable, body, () => true);
    });
    return outcome;
  }
  for (const [reference, reply] of [
    ['FT1', 'stored'],
    ['FT2', 'storedBefore'],
  ]) {
    const body = { id: reply, channel: 'bank', amount: 1_000, paidOn: '2027-03-01', reference: 'FT1' };
    server.replies[PAY] = timedOut;
    expect((await save(body)).ok).toBe(false);
    server.replies[PAY] = () => ({ ...receiptFor({ body }), feesIncluded: 0 });
    expect(await save({ ...body, reference })).toEqual({ ok: true, reply });
  }
});

test('cash that is refused on the form is dropped', async () => {
  const { answer } = await saveOnline();
  await answer(PAID_OFF);
  expect(await screen.findByText('This account is fully paid.')).toBeTruthy();
  expect(await storedKeys()).toEqual([]);
});

test('cash that is refused after its form has gone is queued', async () => {
  const { answer } = await saveOnline();
  screen.unmount();
  await answer(PAID_OFF);
  await waitFor(() => expect(store.getState().queue.items).toMatchObject([{ amount: 250_000 }]));
  expect(await storedKeys()).toHaveLength(1);
});

test('cash written ahead is left to the tab that is saving it, and sent after a restart', async () => {
  await storeItems({ id: 'a', writtenAhead: true });
  await loadQueue({ starting: false });
  expect(store.getState().queue.items).toEqual([]);
  const server = await openApp({ link: 'queue' });
  await screen.findByText('Not synced');
  server.replies[PAY] = receiptFor;
  await send();
  expect(server.sent(PAY).at(-1).body).toMatchObject({ id: 'a', recordedOffline: true });
  expect(await storedKeys()).toEqual([]);
});
