import { Linking } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { EVERYONE } from '@lending/core';
import { App } from '@/App';
import { secretStorage } from '@/services/storage';
import { forgetSession, identify, TOKEN_KEY } from '@/store/calls';
import { setServerAddress } from '@/store/session';
import { restored, store } from '@/store/store';
import { refusal, scriptServer } from './server';

const QUIET_TURNS = 5;

export function meAs(role, changes = {}) {
  return {
    id: `${role}-1`,
    role,
    name: 'Grace Namuli',
    phone: '+256700000004',
    email: null,
    branchIds: role === 'officer' ? ['branch-1'] : [],
    organization: {
      id: 'org-1',
      name: 'Harvest Credit',
      country: 'UG',
      currency: 'UGX',
      timezone: 'Africa/Kampala',
      planId: 'plan-1',
      bankName: null,
      bankAccountNumber: null,
      bankAccountName: null,
    },
    serverTime: '2027-03-01T09:00:00.000Z',
    utcOffsetMinutes: 180,
    ...changes,
  };
}

/**
 * Starts the whole app against a scripted server: as `role`, or signed out with null, and at `link` if given.
 * `table` replaces the app's own screens.
 */
export async function openApp({ role = 'officer', replies = {}, link = null, table = undefined } = {}) {
  const server = scriptServer({
    'GET /about': { smsConnected: true, demo: null },
    'GET /me': meAs(role),
    // Asked in the background. With no answer the app would go offline in the middle of a test.
    'POST /offline-copy/changes': refusal('unavailable', 'No copy in this test'),
    'GET /portfolios': { officers: [], groups: [] },
    'GET /server-status': refusal('unavailable', 'No status in this test'),
    'GET /checklist': { stepsLeft: [] },
    ...replies,
  });
  await restored;
  await forgetSession(store, { expired: false });
  setServerAddress('https://lender.test');
  if (role) {
    await secretStorage.setItem(TOKEN_KEY, 'token-1');
    await identify(store);
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link && `lending://${link}`);
  render(<App table={table} />);
  await settle();
  return server;
}

/**
 * Lets requests finish, and those that their answers start. Each step of that is a turn of the event loop however
 * slow the machine is, so this counts turns in which the store did not change.
 */
export async function settle() {
  for (let quietTurns = 0; quietTurns < QUIET_TURNS;) {
    const before = store.getState();
    await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
    quietTurns = store.getState() === before ? quietTurns + 1 : 0;
  }
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
  await settle();
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** A table with the given home and, under their own names, the other screens. */
export function tableOf(Home, others = {}) {
  const entry = (component, path, roles = EVERYONE) => ({ component, path, roles });
  return {
    StaffHome: entry(Home, 'home'),
    SignIn: entry(() => null, 'sign-in', 'public'),
    ...Object.fromEntries(Object.entries(others).map(([name, component]) => [name, entry(component, name)])),
  };
}
