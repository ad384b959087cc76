import { Platform, Share } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { importRoutes } from '@lending/core';
import { Page } from '@/components/base';
import { queueSlice, sentSlice } from '@/store/offline/slices';
import { endSession } from '@/store/session';
import { store } from '@/store/store';
import { openApp, press, tableOf } from '@/testing/app';
import { SAMPLE_ID, sampleReplies } from '@/testing/sampleReplies';
import sample from '@/testing/samples/queue-v1.json';
import { shareFile } from './sharing';

jest.unmock('react-error-boundary');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const [QUEUED] = Object.values(sample);
const nativeError = (code) => Object.assign(new Error('Call to function has been rejected'), { code });

afterEach(() => store.dispatch(queueSlice.actions.resolved(QUEUED.id)));

test('signing out removes shared reports, imported files and photos, and nothing else', async () => {
  await openApp();
  await shareFile('portfolio.csv', 'text/csv', 'Branch,Outstanding');
  const report = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  const others = [
    'DocumentPicker/loans.csv',
    'ImagePicker/deed.jpg',
    'ImageManipulator/deed.jpg',
    'font.ttf',
  ].map((path) => new File(Paths.cache, path));
  for (const file of others) file.create({ intermediates: true });
  expect(report.exists).toBe(true);

  await act(() => endSession());
  expect([report, ...others].filter((file) => file.exists).map((file) => file.name)).toEqual(['font.ttf']);
});

async function openStatement() {
  const replies = sampleReplies('officer');
  await openApp({ link: `accounts/${SAMPLE_ID}/statement`, replies });
  return replies[`GET /accounts/${SAMPLE_ID}/statement`].account.id;
}

test("a saved statement that is shared or printed names this phone's later payments", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  jest.mocked(printAsync).mockResolvedValue();
  const accountId = await openStatement();
  await press('Share');
  expect(share.mock.lastCall[0].message).not.toContain('leave out');

  act(() => {
    const payment = { id: 'sent-online', accountId, amount: 50_000 };
    store.dispatch(sentSlice.actions.confirmed({ payment, sentAt: Date.now() }));
    store.dispatch(queueSlice.actions.stored({ ...QUEUED, accountId }));
  });
  const gap = 'This statement and its balance leave out 2 recent payments (UGX 350,000).';
  await press('Share');
  await press('Print');
  expect(share.mock.lastCall[0].message.replaceAll(/\s/g, ' ')).toContain(gap);
  expect(jest.mocked(printAsync).mock.lastCall[0].html.replaceAll(/\s/g, ' ')).toContain(gap);
});

test('a print or share that fails says so, and a cancelled print does not', async () => {
  await openStatement();
  jest.mocked(printAsync).mockRejectedValue(nativeError('ERR_PRINT_INCOMPLETE'));
  await press('Print');
  expect(screen.queryByText(/did not start/)).toBeNull();

  const code = Platform.select({
    android: 'ERR_PRINT_MANAGER_NOT_AVAILABLE',
    ios: 'ERR_PRINTING_JOB_FAILED',
  });
  jest.mocked(printAsync).mockRejectedValue(nativeError(code));
  await press('Print');
  expect(await screen.findByText(/Printing did not start/)).toBeTruthy();

  jest.spyOn(Share, 'share').mockRejectedValue(nativeError('E_UNABLE_TO_OPEN_DIALOG'));
  await press('Share');
  expect(await screen.findByText(/Sharing did not start/)).toBeTruthy();
});

test('the file picker may be cancelled or fail, and so may sharing a file', async () => {
  const server = await openApp({ role: 'admin', link: 'import', replies: sampleReplies('admin') });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await press('Choose a file');
  expect(screen.queryByRole('alert')).toBeNull();

  const code = Platform.select({ android: 'ERR_FAILED_TO_READ_DOCUMENT', ios: 'ERR_INVALID_FILE' });
  jest.mocked(getDocumentAsync).mockRejectedValue(nativeError(code));
  await press('Choose a file');
  expect(screen.getByText(/could not be opened/)).toBeTruthy();

  jest.mocked(shareAsync).mockRejectedValue(nativeError('ERR_SHARING_FAILED'));
  await press('Get the template');
  expect(await screen.findByText(/could not be shared/)).toBeTruthy();

  const file = { uri: 'file:///cache/DocumentPicker/loans.csv', name: 'loans.csv', size: 90 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [file] });
  await press('Choose a file');
  expect(server.sent(`POST ${importRoutes.run.path}`)).toHaveLength(1);
  expect(screen.getByText('loans.csv')).toBeTruthy();
});

test('a screen that crashes leaves the app open, and the queue is still sent', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Home() {
    if (broken) throw new Error('A fault while drawing');
    return <Page title="Working again" />;
  }
  const server = await openApp({ table: tableOf(Home) });
  expect(screen.getByText('This screen stopped working')).toBeTruthy();

  act(() => void store.dispatch(queueSlice.actions.stored(QUEUED)));
  server.replies['POST /accounts/account-1/payments'] = { ...QUEUED, receiptNo: 'R1000001' };
  await waitFor(() => expect(store.getState().queue.items).toEqual([]));

  broken = false;
  await press('Start again');
  expect(screen.getByRole('heading', { name: 'Working again' })).toBeTruthy();
});
