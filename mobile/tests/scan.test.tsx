import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { openApp, sees, signInAs, t, tap } from './support/app';

const mockPhoto = { uri: `${__dirname}/../../bench/scan-photos/tuning/07.jpg`, width: 1200, height: 1600 };

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'denied' }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [mockPhoto] })),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const edit = { crop: () => edit, renderAsync: async () => ({ saveAsync: async () => mockPhoto }) };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => edit } };
});
jest.mock('@/device/photo-access', () => ({
  ...jest.requireActual('@/device/photo-access'),
  toFormPart: async (uri) => new Blob([jest.requireActual('node:fs').readFileSync(uri)]),
}));

test('with both permissions denied, a list from the gallery is read, reviewed and added', async () => {
  getCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await signInAs('dentist');
  await openApp('/scan');
  await sees(t('scan.cameraDenied'));
  await tap(t('scan.pickPhoto'));
  await tap(t('scan.read'));
  await tap(t('scan.add'));

  await sees(t('cart.choosePickup'));
  await sees(/Wax Carver|كارفر|نحت/);
});

test('a system that refuses its picker gets a link to Settings', async () => {
  getCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
  launchImageLibraryAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await signInAs('dentist');
  await openApp('/scan');
  await tap(t('scan.pickPhoto'));
  await sees(t('scan.openSettings'));
});

test('a photo taken after the system ended the app opens on the screen that asked for it', async () => {
  getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });
  launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  await signInAs('dentist');
  await openApp('/scan');
  await tap(t('scan.takePhoto'));
  await waitFor(async () => expect(await AsyncStorage.getItem('store:photo-asker')).toContain('/scan'));
  screen.unmount();

  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [mockPhoto] });
  await openApp('/');
  expect(await screen.findByLabelText(t('scan.photo'))).toBeOnTheScreen();
});
