import { screen } from '@testing-library/react-native';
import { openApp, press, type } from '@/testing/app';
import { refusal, unreachable } from '@/testing/server';

const NOBODY = { items: [], nextCursor: null };
const branches = (active) => ({ items: [{ id: 'branch-1', name: 'Kampala', active }], nextCursor: null });

test.each([
  ['whose only branch is not active', branches(false), /No branch is active/],
  ['with no branch', NOBODY, /Ask a manager/],
])('an officer %s is told why there is none to choose', async (_, theirs, reason) => {
  await openApp({
    link: 'new-client',
    replies: { 'GET /home': refusal('unavailable', 'Not part of this test'), 'GET /branches': theirs },
  });
  expect(await screen.findByText(reason)).toBeVisible();
});

test('searching for a client offline leads to the accounts saved on the phone', async () => {
  const { replies } = await openApp({
    link: 'clients',
    replies: { 'GET /branches': branches(true), 'GET /clients': NOBODY },
  });
  expect(await screen.findByText('Add your first client')).toBeVisible();
  for (const line of Object.keys(replies)) replies[line] = unreachable;
  await type('Name, phone or ID', 'Okello');
  await press('Find their account');
  expect(await screen.findByLabelText('Name, phone, ID or account number')).toBeVisible();
});

test('so does a Clients tab that is first opened offline', async () => {
  await openApp({ link: 'clients' });
  await press('Find their account');
  expect(await screen.findByLabelText('Name, phone, ID or account number')).toBeVisible();
});
