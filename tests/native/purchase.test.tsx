import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform, Text } from 'react-native';

import { PurchaseGate } from '../../src/components/frame/PurchaseGate';
import '../../src/i18n';
import { installInfo } from '../../src/platform/installInfo';
import { storeEntitlement } from '../../src/purchase/storeEntitlement';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const LISTING = { ios: 'https://store.example/ios', android: 'https://store.example/android' };
const { isFromStore } = installInfo;

describe('the shipped entitlement', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    Constants.expoConfig.extra.storeListing = LISTING;
  });
  afterEach(() => jest.useRealTimers());

  test('is unlocked without a store listing, and asks nobody', async () => {
    Constants.expoConfig.extra.storeListing = {};
    expect([await storeEntitlement.isUnlocked(), isFromStore.mock.calls]).toEqual([true, []]);
  });

  test('remembers a yes, and never asks again', async () => {
    isFromStore.mockResolvedValueOnce(true);
    expect([await storeEntitlement.isUnlocked(), await storeEntitlement.isUnlocked()]).toEqual([true, true]);
    expect(isFromStore.mock.calls).toEqual([[false]]);
  });

  test.each([
    ['refuses', () => Promise.resolve(false)],
    ['is unreachable', () => Promise.reject(new Error('offline'))],
  ])('stays locked when the store %s, until a retry succeeds', async (_, answer) => {
    isFromStore.mockImplementationOnce(answer).mockImplementationOnce(answer).mockResolvedValueOnce(true);
    const answers = [
      await storeEntitlement.isUnlocked(),
      await storeEntitlement.restore(),
      await storeEntitlement.restore(),
    ];
    expect([answers, isFromStore.mock.calls.flat()]).toEqual([
      [false, false, true],
      [false, true, true],
    ]);
  });

  test('stays locked when the store is slow, and keeps its late yes', async () => {
    isFromStore.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 20_000, true)));
    const first = storeEntitlement.isUnlocked();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await first).toBe(false);
    await jest.advanceTimersByTimeAsync(10_000);
    expect([await storeEntitlement.restore(), isFromStore.mock.calls.length]).toEqual([true, 1]);
  });

  test("opens this platform's listing to purchase", async () => {
    await storeEntitlement.purchase();
    expect(openURL).toHaveBeenCalledWith(LISTING[Platform.OS]);
  });
});

describe('the gate', () => {
  const fixed = (unlocked, restored) => ({
    isUnlocked: async () => unlocked,
    restore: async () => restored,
    purchase: jest.fn(),
  });
  const show = (entitlement) =>
    render(
      <PurchaseGate entitlement={entitlement}>
        <Text>The app</Text>
      </PurchaseGate>,
    );

  test('shows the app when unlocked', async () => {
    await show(fixed(true, true));
    expect(await screen.findByText('The app')).toBeOnTheScreen();
  });

  test.each([true, false])(
    'offers the store and a retry when locked (retry succeeds: %s)',
    async (restored) => {
      const entitlement = fixed(false, restored);
      await show(entitlement);
      await fireEvent.press(await screen.findByText('Open store'));
      expect([entitlement.purchase.mock.calls.length, screen.queryByText('The app')]).toEqual([1, null]);
      await fireEvent.press(screen.getByText('Try again'));
      expect(
        await screen.findByText(restored ? 'The app' : "Your purchase isn't confirmed"),
      ).toBeOnTheScreen();
    },
  );
});
