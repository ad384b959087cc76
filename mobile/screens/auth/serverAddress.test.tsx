import { act, screen } from '@testing-library/react-native';
import { setServerAddress } from '@/store/session';
import { openApp, press, type } from '@/testing/app';
import { readServerAddress } from '@/utils/serverAddress';

const released = { allowHttp: false };

test.each([
  [' Loans.Example.com ', 'https://loans.example.com'],
  ['https://loans.example.com/', 'https://loans.example.com'],
  ['HTTPS://loans.example.com:8443/app/sign-in?next=1', 'https://loans.example.com:8443'],
  ['example.com/lending/app', 'https://example.com/lending'],
])('"%s" is read as %s', (typed, value) => {
  expect(readServerAddress(typed, released)).toEqual({ ok: true, value });
});

test.each([
  '',
  'my lender',
  'http://loans.example.com',
  'HTTP://192.168.1.4:4000',
  'ftp://example.com',
  'a.com@b.com',
])('a released app refuses "%s"', (typed) => expect(readServerAddress(typed, released).ok).toBe(false));

test('a phone asks for its server, and keeps only an address that answers as one', async () => {
  const about = { smsConnected: true, needsSetup: false, demo: null };
  const replies = {
    'GET https://loans.test/about': about,
    'GET https://shop.test/about': { name: 'A shop' },
  };
  await openApp({ role: null, replies });
  act(() => setServerAddress(null));
  await type('Server address', 'shop.test');
  await press('Connect');
  expect(screen.getByText(/No lender answered/)).toBeTruthy();

  await type('Server address', 'loans.test');
  await press('Connect');
  expect(await screen.findByText('https://loans.test')).toBeTruthy();
});
