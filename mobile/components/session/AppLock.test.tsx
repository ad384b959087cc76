import { AppState } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { DAY_MS, MINUTE_MS } from '@lending/core';
import { App } from '@/App';
import { Page } from '@/components/base';
import { InputBox } from '@/components/form';
import { activity } from '@/services/activity';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { sessionSlice } from '@/store/sessionSlice';
import { store } from '@/store/store';
import { meAs, openApp, press, settle, tableOf, type } from '@/testing/app';
import { SAMPLE_ID } from '@/testing/sampleReplies';
import { unreachable } from '@/testing/server';

const table = {
  ...tableOf(() => (
    <Page title="Home">
      <InputBox label="Amount" />
    </Page>
  )),
  SignIn: { component: SignInScreen, path: 'sign-in', roles: 'public' },
  Code: { component: CodeScreen, path: 'code', roles: 'public' },
};

const realNow = Date.now;
let aheadMs;
let listeners;

beforeEach(() => {
  aheadMs = 0;
  listeners = new Set();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + aheadMs);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  phoneAnswers(false);
});

function phoneAnswers(success) {
  jest.mocked(authenticateAsync).mockResolvedValue({ success, error: 'user_cancel' });
}

async function comeBackAfter(ms) {
  aheadMs += ms;
  await act(async () => listeners.forEach((listener) => listener('active')));
  await settle();
}

async function reachCode(forStaff = true) {
  const expiresAt = new Date(Date.now() + 7 * DAY_MS).toISOString();
  // The next sign-in names the last lender, by an id that its form checks.
  const organization = { ...meAs('officer').organization, id: SAMPLE_ID };
  const replies = {
    'POST /auth/sign-in': { challengeId: 'challenge-1', phoneEnd: '004', forStaff },
    'POST /auth/verify-code': { token: 'token-2', role: 'officer', expiresAt },
    'GET /me': () => meAs('officer', { organization, serverTime: new Date(Date.now()).toISOString() }),
  };
  const server = await openApp({ role: null, replies, table });
  await type('Phone number or e-mail', '0700000004');
  await type('Password', 'mango boda sunrise');
  await press('Sign in');
  await type('Security code', '123 456');
  return server;
}

async function signIn() {
  const server = await reachCode();
  await press('Continue');
  await screen.findByLabelText('Amount');
  return server;
}

const locked = () => screen.queryByText('Lending is locked') !== null;

test('a kept session locks after 5 idle minutes, offline too, and unlocks to the same form', async () => {
  const server = await signIn();
  expect(server.sent('POST /auth/verify-code')[0].body.keepSignedIn).toBe(true);
  const form = screen.getByLabelText('Amount');
  server.replies['GET /me'] = unreachable;

  await comeBackAfter(4 * MINUTE_MS);
  fireEvent(screen.getByTestId('guarded'), 'touchStart');
  await comeBackAfter(4 * MINUTE_MS);
  expect(locked()).toBe(false);

  await comeBackAfter(MINUTE_MS);
  await press('Unlock');
  expect([locked(), screen.queryByLabelText('Amount')]).toEqual([true, null]);

  jest.mocked(authenticateAsync).mockRejectedValue({ code: 'ERR_MISSING_ACTIVITY' });
  await press('Unlock');
  expect(locked()).toBe(true);

  phoneAnswers(true);
  await press('Unlock');
  expect(locked()).toBe(false);
  expect(screen.getByLabelText('Amount') === form).toBe(true);
});

test('neither restarting the app nor turning the clock back gets round the lock', async () => {
  await signIn();
  screen.unmount();
  aheadMs -= 10 * MINUTE_MS;
  Object.assign(activity, { atMs: Date.now(), keptUntil: null });
  store.dispatch(sessionSlice.actions.signedOut({ expired: false }));
  render(<App table={table} />);
  expect(await screen.findByText('Lending is locked')).toBeTruthy();
});

test('on the last day, unlocking suggests signing in afresh', async () => {
  await signIn();
  phoneAnswers(true);
  await comeBackAfter(5 * DAY_MS);
  expect(screen.queryByText(/You will be signed out/)).toBeNull();

  await comeBackAfter(1.5 * DAY_MS);
  expect(screen.getByText(/You will be signed out on/)).toBeTruthy();
  await press('Sign in again now');
  expect(await screen.findByLabelText('Phone number or e-mail')).toBeTruthy();
});

test('a phone with no screen lock is told to set one, and its session ends after 30 idle minutes', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  const server = await reachCode();
  expect(screen.getByText(/First set a PIN or fingerprint/)).toBeTruthy();
  await press('Continue');
  expect(server.sent('POST /auth/verify-code')[0].body.keepSignedIn).toBe(false);

  await comeBackAfter(29 * MINUTE_MS);
  expect(screen.getByLabelText('Amount')).toBeTruthy();
  await comeBackAfter(2 * MINUTE_MS);
  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeTruthy();
});

test('removing the screen lock leaves the app locked', async () => {
  await signIn();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  phoneAnswers(true);
  await comeBackAfter(6 * MINUTE_MS);
  expect(locked()).toBe(true);
  expect(screen.getByText(/no longer has a screen lock/)).toBeTruthy();
});

test('a customer is not kept signed in unless they ask', async () => {
  await reachCode(false);
  expect(screen.getByRole('switch', { name: 'Keep me signed in' })).not.toBeChecked();
});
