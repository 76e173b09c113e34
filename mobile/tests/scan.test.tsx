import { getCameraPermissionsAsync } from 'expo-image-picker';
import { openApp, sees, signInAs, t, tap } from './support/app';

const mockPhoto = { uri: `${__dirname}/../../bench/scan-photos/tuning/07.jpg`, width: 1200, height: 1600 };

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'granted' }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: async () => ({ assets: [mockPhoto] }),
}));
jest.mock('expo-image-manipulator', () => {
  const edit = { crop: () => edit, renderAsync: async () => ({ saveAsync: async () => mockPhoto }) };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => edit } };
});
jest.mock('@/device/photo-access', () => ({
  ...jest.requireActual('@/device/photo-access'),
  toFormPart: async (uri) => new Blob([jest.requireActual('node:fs').readFileSync(uri)]),
}));

test('with the camera denied, a list from the gallery is read, reviewed and added', async () => {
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
