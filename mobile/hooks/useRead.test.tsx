import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Button, Loaded, Page, PagedList, Text } from '@/components/base';
import { callOf } from '@/services/http';
import { secretStorage } from '@/services/storage';
import { reads } from '@/store/reads';
import { UNSAVED_READS_KEPT } from '@/store/savedReads';
import { send } from '@/store/send';
import { endSession } from '@/store/session';
import { persistor, store } from '@/store/store';
import { meAs, openApp, press, settle, tableOf } from '@/testing/app';
import { refusal, timedOut, unreachable } from '@/testing/server';
import { useToday } from './useClock';
import { useGo } from './useGo';
import { useList, useRead } from './useRead';

const listRoute = { method: 'GET', path: '/people' };
const oneRoute = { method: 'GET', path: '/people/:id' };
const writeRoute = { method: 'POST', path: '/people' };

function People() {
  const go = useGo();
  const people = useList(listRoute, {});
  return (
    <Page title="People" subtitle={useToday()} reads={[people]} scroll={false}>
      <PagedList
        list={people}
        empty={{ title: 'Nobody' }}
        renderItem={({ id }) => <Button label={id} onPress={() => go.open('Client', { id })} />}
      />
    </Page>
  );
}

function Person({ route: { params } }) {
  const person = useRead(oneRoute, { params });
  return (
    <Page title="Person" reads={[person]}>
      <Loaded read={person}>{({ name }) => <Text>{name}</Text>}</Loaded>
    </Page>
  );
}

function open(replies = {}) {
  return openApp({
    table: tableOf(People, { Client: Person }),
    replies: {
      'GET /people': { items: [{ id: 'p1' }], nextCursor: null },
      'GET /people/p1': { name: 'Okello', nationalId: 'CM90012345ABCD' },
      'POST /people': {},
      ...replies,
    },
  });
}

async function write() {
  await act(() => send(writeRoute, {}));
  await settle();
}

async function savedReads() {
  await persistor.flush();
  return AsyncStorage.getItem('persist:reads');
}

test('pages by cursor, with the token', async () => {
  const server = await open({
    'GET /people': ({ query }) =>
      query.cursor === 'next'
        ? { items: [{ id: 'p2' }], nextCursor: null }
        : { items: [{ id: 'p1' }], nextCursor: 'next' },
  });
  await press('Show more');
  expect(screen.getAllByRole('button', { name: /^p\d$/ })).toHaveLength(2);
  expect(server.sent('GET /people').map(({ authorization }) => authorization)).toEqual([
    'Bearer token-1',
    'Bearer token-1',
  ]);
});

test("today is the server's day in the organization's zone", async () => {
  await open({ 'GET /me': meAs('officer', { serverTime: '2031-06-30T21:30:00.000Z' }) });
  expect(screen.getByText('2031-07-01')).toBeVisible();
});

test('a write renews the screen in front, and the one behind on coming back', async () => {
  const server = await open();
  await press('p1');
  server.replies['GET /people/p1'] = { name: 'Okello John' };
  server.replies['GET /people'] = { items: [], nextCursor: null };
  await write();
  expect(await screen.findByText('Okello John')).toBeVisible();
  expect(server.sent('GET /people')).toHaveLength(1);
  await press('Back');
  expect(await screen.findByText('Nobody')).toBeVisible();
});

test('offline, a record seen before shows with the time it was saved', async () => {
  const server = await open();
  await press('p1');
  server.replies['GET /people/p1'] = server.replies['GET /people'] = server.replies['GET /me'] = unreachable;
  await press('Back');
  await press('p1');
  expect(screen.getByText('Okello')).toBeVisible();
  expect(screen.getByText(/Last updated 1 Mar 2027, 12:0/)).toBeVisible();
  expect(await savedReads()).toContain('Okello');
  expect(await savedReads()).not.toContain('CM90012345ABCD');
});

test('a failed first read offers a retry', async () => {
  const server = await open({ 'GET /people/p1': refusal('internal', 'Something broke') });
  await press('p1');
  expect(await screen.findByText('Something broke')).toBeVisible();
  server.replies['GET /people/p1'] = { name: 'Okello' };
  await press('Try again');
  expect(await screen.findByText('Okello')).toBeVisible();
});

test('a first read that timed out keeps its retry when the server answers something else', async () => {
  const server = await open({ 'GET /people/p1': timedOut });
  await press('p1');
  expect(await screen.findByText(/took too long/)).toBeVisible();
  await write();
  expect(server.sent('GET /people/p1')).toHaveLength(1);
  server.replies['GET /people/p1'] = { name: 'Okello' };
  await press('Try again');
  expect(await screen.findByText('Okello')).toBeVisible();
});

test('a record that is no longer mine leaves the screen and the saved copy', async () => {
  const server = await open();
  await press('p1');
  server.replies['GET /people/p1'] = refusal('not_found', 'Client not found');
  await write();
  expect(await screen.findByText('Client not found')).toBeVisible();
  expect(await savedReads()).not.toContain('Okello');
});

test('a change of branches wipes what was read and reads the screen again', async () => {
  const server = await open();
  await press('p1');
  await press('Back');
  server.replies['GET /me'] = meAs('officer', { branchIds: ['branch-2'] });
  server.replies['GET /people'] = { items: [{ id: 'p9' }], nextCursor: null };
  await write();
  expect(await screen.findByText('p9')).toBeVisible();
  expect(await savedReads()).not.toContain('Okello');
});

test('an ended session leaves nothing of the person behind', async () => {
  const server = await open();
  await press('p1');
  expect(await savedReads()).toContain('Okello');
  server.replies['POST /people'] = refusal('not_signed_in', 'Sign in again');
  await write();
  expect(screen.queryByText('Okello')).toBeNull();
  expect(await savedReads()).not.toContain('Okello');
  expect(await AsyncStorage.getItem('persist:session')).not.toContain('Grace');
  expect(await secretStorage.getItem('token')).toBeNull();
});

test('signing out tells the server which session to end', async () => {
  const server = await open();
  await act(endSession);
  expect(server.sent('POST /auth/sign-out')).toMatchObject([{ authorization: 'Bearer token-1' }]);
});

test('a full disk does not stop a read', async () => {
  await open();
  await savedReads();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('p1');
  await savedReads();
  expect(screen.getByText('Okello')).toBeVisible();
  logged.mockRestore();
});

test('a read that always fails does not keep the ones beside it repeating', async () => {
  function Both() {
    const lost = useRead(oneRoute, { params: { id: 'lost' } });
    const found = useRead(oneRoute, { params: { id: 'p1' } });
    return (
      <Page title="Both" reads={[lost, found]}>
        <Loaded read={found}>{({ name }) => <Text>{name}</Text>}</Loaded>
      </Page>
    );
  }
  const server = await openApp({
    table: tableOf(Both),
    replies: { 'GET /people/lost': unreachable, 'GET /people/p1': async () => ({ name: 'Okello' }) },
  });
  expect(await screen.findByText('Okello')).toBeVisible();
  expect(server.sent('GET /people/lost')).toHaveLength(1);
});

test('lets go of a search once there are too many, and keeps what the screen shows', async () => {
  await open();
  const searches = Array.from({ length: UNSAVED_READS_KEPT + 1 }, (_, at) =>
    callOf(listRoute, { query: { search: `s${at}` } }),
  );
  for (const call of searches) {
    await act(() => store.dispatch(reads.endpoints.pages.initiate(call, { subscribe: false })));
  }
  await settle();
  const held = searches.filter((call) => reads.endpoints.pages.select(call)(store.getState()).data);
  expect(held).toHaveLength(UNSAVED_READS_KEPT);
  expect(screen.getByText('p1')).toBeOnTheScreen();
});
