import { Linking, Platform } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { App } from '@/App';
import { openApp, press, settle, type } from '@/testing/app';
import { refusal } from '@/testing/server';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: jest.fn(),
      renderAsync: async () => ({ saveAsync: mockShrink }),
    }),
  },
}));

const SHRUNK = { uri: 'file:///small.jpg' };
const mockShrink = jest.fn(async () => SHRUNK);
const CLIENT_ID = '11111111-1111-4111-8111-111111111111';

async function fillForm(granted) {
  jest
    .mocked(launchCameraAsync)
    .mockReset()
    .mockResolvedValue({ assets: [{ uri: 'file:///large.jpg', width: 4000, height: 3000 }] });
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted });
  const server = await openApp({
    link: `new-collateral?clientId=${CLIENT_ID}`,
    replies: {
      'GET /home': refusal('unavailable', 'Not part of this test'),
      'GET /accounts': { items: [], nextCursor: null },
      'POST /collateral': ({ body }) => body,
    },
  });
  await press('Vehicle', 'radio');
  await type('Description', 'Motorcycle');
  await type('Estimated value', '3,000,000');
  await press('Take photo');
  return server;
}

test('with the camera denied, the form points to settings and saves without a photo', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const server = await fillForm(false);
  expect(screen.getByText(/allow the camera in your phone's settings/)).toBeTruthy();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Save collateral');
  const [{ body }] = server.sent('POST /collateral');
  expect(body).toMatchObject({ clientId: CLIENT_ID, type: 'vehicle', estimatedValue: 3_000_000 });
  expect(server.sent(`POST /collateral/${body.id}/photo`)).toEqual([]);
  expect(screen.queryByText('New collateral')).toBeNull();
});

test('the form cannot be saved without a photo that is still being shrunk', async () => {
  let finish;
  mockShrink.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await fillForm(true);
  expect(screen.getByText('Preparing the photo…')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save collateral' })).toBeDisabled();
  await act(async () => finish(SHRUNK));
  expect(screen.getByRole('button', { name: 'Remove this photo' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save collateral' })).toBeEnabled();
});

test('a photo that fails to go up is kept, and a retry makes no second item', async () => {
  const server = await fillForm(true);
  await press('Save collateral');
  expect(screen.getByText(/The item is saved, but its photo is not/)).toBeTruthy();

  const [{ body }] = server.sent('POST /collateral');
  server.replies[`POST /collateral/${body.id}/photo`] = body;
  await press('Save collateral');
  expect(server.sent('POST /collateral')).toMatchObject([{ body }, { body }]);
  expect(server.sent(`POST /collateral/${body.id}/photo`)).toHaveLength(2);
});

test('refusing the storage that an old Android camera needs also points to settings', async () => {
  await fillForm(true);
  jest.mocked(launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await press('Take photo');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
});

test('on Android, which may kill the app behind the camera, the form and its photo come back', async () => {
  await fillForm(true);
  jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => {}));
  await press('Take photo');
  screen.unmount();

  const photo = { uri: 'file:///kept.jpg', width: 4000, height: 3000 };
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets: [photo] });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  render(<App />);
  await settle();
  const cameBack = [
    screen.queryByDisplayValue('Motorcycle'),
    screen.queryByDisplayValue('3,000,000'),
    screen.queryByRole('radio', { name: 'Vehicle', checked: true }),
    screen.queryByRole('button', { name: 'Remove this photo' }),
  ];
  expect(cameBack.map(Boolean)).toEqual(cameBack.map(() => Platform.OS === 'android'));
});
