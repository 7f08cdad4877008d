// Stands in for the operating system behind each native library. SQLite, files and hashes are real.
import * as mockCrypto from 'node:crypto';
import * as mockFs from 'node:fs';
import { tmpdir } from 'node:os';
import * as mockPath from 'node:path';

import { connect as mockConnect } from '../../scripts/node/platform';
import { contentProviders as mockContentProviders, fileSystem as mockFileSystem } from './phoneFiles';

// expo-router's testing library installs its own mocks of these two, which are completed here.
jest.requireActual('expo-router/testing-library');
Object.assign(jest.requireMock('expo-linking'), {
  openURL: jest.fn(),
  openSettings: jest.fn(async () => {}),
  getLinkingURL: () => mockPhone.launchLink,
  addEventListener(_type, listener) {
    mockPhone.linkListeners.add(listener);
    return { remove: () => mockPhone.linkListeners.delete(listener) };
  },
});
const reanimated = jest.requireMock('react-native-reanimated');
const { useSharedValue } = reanimated;
reanimated.useSharedValue = function useListenedValue(initial) {
  const value = useSharedValue(initial);
  return new Proxy(value, {
    get: (_, key) => (/^(add|remove)Listener$/.test(String(key)) ? () => {} : value[key]),
  });
};

const mockPhone = { root: '', scheduled: new Map(), linkListeners: new Set() };
globalThis.phone = mockPhone;

beforeEach(async () => {
  mockPhone.root = mockFs.mkdtempSync(mockPath.join(tmpdir(), 'follower-phone-'));
  for (const folder of ['cache', 'tmp', 'Documents', 'Download']) {
    mockFs.mkdirSync(mockPath.join(mockPhone.root, folder));
  }
  mockPhone.scheduled.clear();
  Object.assign(mockPhone, {
    isExpoGo: false,
    /** The link that the app was started with, and the addresses of Android's last share. */
    launchLink: null,
    sharedUris: [],
    wakeLocks: new Set(),
    /** By address: what a provider calls a file, and whether it can only stream it. */
    displayNames: new Map(),
    unseekable: new Set(),
    /** The steps `name`, `open`, `copy` and `read` wait for the promise that a test puts here. */
    delays: {},
    /** Every address that was opened, and the descriptors that have not been closed. */
    opened: [],
    descriptors: new Set(),
  });
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
  jest.clearAllMocks();
});
afterEach(() => mockFs.rmSync(mockPhone.root, { recursive: true }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: (settings) => (mockPhone.netInfoSettings = settings),
  refresh: jest.fn(async () => ({ isConnected: true })),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: () => mockPhone.sharedUris.map((value) => ({ value, shareType: 'file' })),
  clearSharedPayloads: () => (mockPhone.sharedUris = []),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);

jest.mock('../../src/platform/installInfo', () => ({
  installInfo: { isFromStore: jest.fn(), excludeFromBackup: jest.fn() },
}));

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(mockCrypto.createHash(algorithm).update(bytes).digest()).buffer,
  getRandomValues: (bytes) => mockCrypto.randomFillSync(bytes),
}));

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  async openDatabaseAsync(name) {
    const sql = mockConnect(name === ':memory:' ? name : mockPath.join(mockPhone.root, name));
    return {
      execAsync: sql.exec,
      runAsync: sql.run,
      getAllAsync: sql.all,
      closeAsync: async () => sql.close(),
    };
  },
}));

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', MONTHLY: 'monthly' },
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.clear(),
  scheduleNotificationAsync: async (request) => mockPhone.scheduled.set(Symbol(), request),
}));

jest.mock('expo-file-system', () => mockFileSystem(mockPhone));

jest.mock('../../src/platform/providedFiles', () => {
  const { Platform } = jest.requireActual('react-native');
  const providers = mockContentProviders(mockPhone);
  return {
    get providedFiles() {
      return Platform.OS === 'android' && !mockPhone.isExpoGo ? providers : null;
    },
  };
});

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockPhone.wakeLocks.add(tag),
  deactivateKeepAwake: async (tag) => mockPhone.wakeLocks.delete(tag),
}));
