import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readFlag, writeFlag } from '../platform/flags';
import { installInfo } from '../platform/installInfo';
import { openInBrowser } from '../platform/links';
import type { Entitlement } from './entitlement';

function listingUrl(): string | null {
  const url: unknown = Constants.expoConfig?.extra?.storeListing?.[Platform.OS];
  return typeof url === 'string' && url !== '' ? url : null;
}

/** A yes is remembered, so nobody is ever locked out of their data offline. */
async function check(refresh: boolean): Promise<boolean> {
  if (listingUrl() === null || (await readFlag('unlocked'))) {
    return true;
  }

  const supplied = (await installInfo?.isFromStore(refresh)) ?? false;

  if (supplied) {
    // With the storage full, the store is asked again at the next start.
    await writeFlag('unlocked', true).catch(() => undefined);
  }

  return supplied;
}

export const storeEntitlement: Entitlement = {
  isUnlocked: () => check(false),
  restore: () => check(true),
  // Android goes by the app that installed this copy, which a phone-transfer tool replaces.
  refusalIsFinal: Platform.OS === 'android',

  async purchase() {
    const url = listingUrl();

    if (url) {
      await openInBrowser(url);
    }
  },
};
