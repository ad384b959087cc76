import { act, screen } from '@testing-library/react-native';
import { endSession } from '@/store/session';
import { meAs, openApp, press, type } from '@/testing/app';
import { refusal } from '@/testing/server';

const ID = '11111111-1111-4111-8111-111111111111';

test("a lender's only branch is chosen for a new officer", async () => {
  const server = await openApp({
    role: 'admin',
    link: 'staff',
    replies: {
      'GET /home': refusal('unavailable', 'Not part of this test'),
      'GET /staff': { items: [meAs('admin', { active: true, hasPassword: true })], nextCursor: null },
      'GET /branches': { items: [{ id: ID, name: 'Kampala', active: true }], nextCursor: null },
    },
  });
  await press('Add staff member');
  await type('Full name', 'Peter Odongo');
  await type('Phone number', '0772 555010');
  server.replies['GET /staff'] = { items: [], nextCursor: null };
  await press('Save');
  expect(server.sent('POST /staff')).toMatchObject([{ body: { branchIds: [ID] } }]);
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
      'GET /me': meAs('officer', { organization: { ...meAs().organization, id: ID } }),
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
  expect(server.sent('POST /auth/sign-in').map(({ body }) => body.organizationId)).toEqual([ID, undefined]);
});
