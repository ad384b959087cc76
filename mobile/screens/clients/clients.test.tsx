import { screen } from '@testing-library/react-native';
import merge from 'lodash/merge';
import { openApp, press, type } from '@/testing/app';
import { SAMPLE_ID, sampleReplies } from '@/testing/sampleReplies';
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
  await openApp({ link: 'clients', replies: { 'GET /portfolios': unreachable } });
  await press('Find their account');
  expect(await screen.findByLabelText('Name, phone, ID or account number')).toBeVisible();
});

function repliesWith(edits) {
  const replies = sampleReplies('admin');
  const line = `GET /clients/${SAMPLE_ID}`;
  return { ...replies, [line]: merge(replies[line], { id: SAMPLE_ID }, edits) };
}

test('a lender with no check provider sees nothing of checks on a client', async () => {
  const replies = repliesWith({ checks: { quota: { connected: false } } });
  replies[`GET /clients/${SAMPLE_ID}`].checks.items = [];
  await openApp({ role: 'admin', link: `clients/${SAMPLE_ID}`, replies });
  expect(await screen.findByText('Profile')).toBeVisible();
  expect(screen.queryByText('Credit score')).toBeNull();
});

test('a landline that the first release stored does not block another edit', async () => {
  const replies = repliesWith({ phone: '+256414123456', email: null, dob: '1990-01-01' });
  const server = await openApp({ role: 'admin', link: `clients/${SAMPLE_ID}/edit`, replies });
  await type('Address (optional)', 'Plot 9');
  await press('Save client');
  expect(server.sent(`PATCH /clients/${SAMPLE_ID}`)).toMatchObject([{ body: { address: 'Plot 9' } }]);
});
