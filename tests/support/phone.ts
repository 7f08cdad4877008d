// Stands in for the operating system behind each native library. SQLite, files and hashes are real.
import * as mockCrypto from 'node:crypto';
import * as mockFs from 'node:fs';
import { tmpdir } from 'node:os';
import * as mockPath from 'node:path';

import { connect as mockConnect } from '../../scripts/node/platform';

// expo-router's testing library installs its own mocks of these two, which are completed here.
jest.requireActual('expo-router/testing-library');
Object.assign(jest.requireMock('expo-linking'), {
  openURL: jest.fn(),
  openSettings: jest.fn(async () => {}),
});
const reanimated = jest.requireMock('react-native-reanimated');
const { useSharedValue } = reanimated;
reanimated.useSharedValue = function useListenedValue(initial) {
  const value = useSharedValue(initial);
  return new Proxy(value, {
    get: (_, key) => (/^(add|remove)Listener$/.test(String(key)) ? () => {} : value[key]),
  });
};

const mockPhone = { root: '', unseekable: new Set(), scheduled: new Map() };
globalThis.phone = mockPhone;

beforeEach(async () => {
  mockPhone.root = mockFs.mkdtempSync(mockPath.join(tmpdir(), 'follower-phone-'));
  for (const folder of ['cache', 'tmp', 'Download']) {
    mockFs.mkdirSync(mockPath.join(mockPhone.root, folder));
  }
  mockPhone.scheduled.clear();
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
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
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

jest.mock('expo-file-system', () => {
  class Item {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.path = mockPath.join(mockPhone.root, this.uri.replace(/^\w+:\/\//, ''));
    }
    get exists() {
      return mockFs.existsSync(this.path);
    }
    delete = () => mockFs.rmSync(this.path, { recursive: true });
  }
  class Directory extends Item {
    create = () => mockFs.mkdirSync(this.path, { recursive: true });
  }
  class File extends Item {
    create = () => mockFs.writeFileSync(this.path, '', { flag: 'wx' });
    write = async (content) => mockFs.writeFileSync(this.path, content);
    copy = async (to) => mockFs.copyFileSync(this.path, to.path);
    open() {
      const bytes = Uint8Array.from(mockFs.readFileSync(this.path));
      return {
        size: bytes.length,
        offset: mockPhone.unseekable.has(this.uri) ? null : 0,
        async readBytes(length) {
          return bytes.slice(this.offset, (this.offset += length));
        },
        close() {},
      };
    }
  }
  return { Directory, File, FileMode: { ReadOnly: 'r' }, Paths: { cache: 'file:///cache' } };
});

// The preset's Modal never reports that it has gone, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useRef } = jest.requireActual('react');
  function Modal({ visible, onDismiss, children }) {
    const shown = useRef(false);
    useEffect(() => {
      if (shown.current && !visible) {
        onDismiss?.();
      }
      shown.current = visible;
    });
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});
