import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { createImagePickerAdapter } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const imagePicker = createImagePickerAdapter();

test('pickPhoto asks iOS for JPEG instead of HEIC', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg' }],
  });
  expect(await imagePicker.pickPhoto()).toEqual({ uri: 'file:///a.jpg' });
  expect(launchImageLibraryAsync.mock.lastCall[0].preferredAssetRepresentationMode).toBe(
    'compatible',
  );
});

test('takePhoto returns null when the user cancels', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.takePhoto()).toBeNull();
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///a.jpg' }] }, { uri: 'file:///a.jpg' }],
  [{ code: 'ERR_FAILED', message: 'Failed' }, null],
  [null, null],
])('takeInterruptedPhoto maps the pending result %j to %j', async (result, expected) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await imagePicker.takeInterruptedPhoto()).toEqual(expected);
});
