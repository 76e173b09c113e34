// Stand-ins for what only a phone has. The server is real.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: require('react-native').FlatList,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count) => Uint8Array.from(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    version: '1.0.0',
    scheme: 'dentalsupplies',
    extra: { apiUrl: process.env.TEST_SERVER_URL },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

// Compiling a screen can stall Jest for longer than the server keeps an idle connection.
require('node:http').globalAgent.keepAlive = false;
