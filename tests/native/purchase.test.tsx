import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform, Text } from 'react-native';

import { PurchaseGate } from '../../src/components/frame/PurchaseGate';
import '../../src/i18n';
import { installInfo } from '../../src/platform/installInfo';
import { storeEntitlement } from '../../src/purchase/storeEntitlement';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const LISTING = { ios: 'https://store.example/ios', android: 'https://store.example/android' };
const LOCK = "Your purchase isn't confirmed";
const { isFromStore } = installInfo;

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const after = (seconds, answer) => () =>
  new Promise((resolve) => setTimeout(resolve, seconds * 1000, answer));
const unreachable = () => Promise.reject(new Error('offline'));
const expectShown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Starts the app, with these answers of the store in turn. */
async function start(...answers) {
  for (const answer of answers) {
    isFromStore.mockImplementationOnce(answer);
  }
  await render(
    <PurchaseGate entitlement={storeEntitlement}>
      <Text>The app</Text>
    </PurchaseGate>,
  );
  await pass(0);
}

async function press(label) {
  await fireEvent.press(screen.getByText(label));
  await pass(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  Constants.expoConfig.extra.storeListing = LISTING;
});
afterEach(() => jest.useRealTimers());

test('without a store listing the app is unlocked, and asks nobody', async () => {
  Constants.expoConfig.extra.storeListing = {};
  await start();
  expectShown('The app');
  expect(isFromStore).not.toHaveBeenCalled();
});

test('a yes is remembered, and the store is never asked again', async () => {
  await start(after(0, true));
  expectShown('The app');
  expect([await storeEntitlement.isUnlocked(), isFromStore.mock.calls]).toEqual([true, [[false]]]);
});

test('an unreachable store keeps the lock until a retry succeeds', async () => {
  await start(unreachable, unreachable, after(0, true));
  await press('Open store');
  expect(openURL).toHaveBeenCalledWith(LISTING[Platform.OS]);
  await press('Try again');
  expectShown(LOCK);
  await press('Try again');
  expectShown('The app');
  expect(isFromStore.mock.calls.flat()).toEqual([false, true, true]);
});

test('a slow store brings the lock after 8 seconds, and its late yes unlocks without a tap', async () => {
  await start(after(20, true));
  await pass(7.9);
  expect(screen.toJSON()).toBeNull();
  await pass(0.1);
  expectShown(LOCK);
  await pass(12);
  expectShown('The app');
});

test("a retry's yes unlocks however late, and the button works again meanwhile", async () => {
  await start(unreachable, after(300, true));
  await press('Try again');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  await pass(8);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  await pass(292);
  expectShown('The app');
});

test('a late no does not take back a yes', async () => {
  await start(after(20, false), after(0, true));
  await pass(8);
  await press('Try again');
  await pass(12);
  expectShown('The app');
});

test('a no asks for a reinstall on Android, where it names the installer, and for a retry on iOS', async () => {
  await start(after(0, false));
  const android = Platform.OS === 'android';
  expectShown(android ? 'Reinstall from the store' : LOCK);
  expect(screen.queryAllByText('Try again')).toHaveLength(android ? 0 : 1);
  await press('Open store');
  expect(openURL).toHaveBeenCalledWith(LISTING[Platform.OS]);
});
