import { act } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { endSession } from '@/store/session';
import { openApp } from '@/testing/app';
import { printHtml, shareFile } from './sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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

test('cancelling a print is no failure', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printHtml('<p>')).resolves.toBeUndefined();
  jest.mocked(printAsync).mockRejectedValue(new Error('No print service'));
  await expect(printHtml('<p>')).rejects.toThrow('No print service');
});
