import { act, screen } from '@testing-library/react-native';
import { endSession } from '@/store/session';
import { meAs, openApp, press, type } from '@/testing/app';
import { refusal } from '@/testing/server';

test("a lender's only branch is chosen for a new officer", async () => {
  await openApp({
    role: 'admin',
    link: 'staff',
    replies: {
      'GET /home': refusal('unavailable', 'Not part of this test'),
      'GET /staff': { items: [meAs('admin', { active: true, hasPassword: true })], nextCursor: null },
      'GET /branches': { items: [{ id: 'branch-1', name: 'Kampala', active: true }], nextCursor: null },
    },
  });
  await press('Add staff member');
  expect(await screen.findByRole('checkbox', { name: 'Kampala' })).toBeChecked();
});

test('an officer who was stored with no branch is told to ask a manager', async () => {
  await openApp({
    link: 'new-client',
    replies: {
      'GET /me': meAs('officer', { branchIds: [] }),
      'GET /home': refusal('unavailable', 'Not part of this test'),
      'GET /branches': { items: [], nextCursor: null },
    },
  });
  expect(await screen.findByText(/Ask a manager to give you one/)).toBeVisible();
});

test('the next sign-in names the last lender, until another is asked for', async () => {
  const server = await openApp({
    replies: {
      'GET /about': { smsConnected: true, severalLenders: true, demo: null },
      'GET /home': refusal('unavailable', 'Not part of this test'),
      'POST /auth/sign-out': {},
      'POST /auth/sign-in': refusal('incorrect_details', 'Incorrect details'),
    },
  });
  await act(endSession);
  await type('Phone number or e-mail', '0700000004');
  await type('Password', 'a typo');
  await press('Sign in');
  await press('Use another lender');
  await press('Sign in');
  expect(server.sent('POST /auth/sign-in').map(({ body }) => body.organizationId)).toEqual([
    'org-1',
    undefined,
  ]);
});
