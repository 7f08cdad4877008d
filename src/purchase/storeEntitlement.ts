import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readFlag, writeFlag } from '../platform/flags';
import { installInfo } from '../platform/installInfo';
import { openInBrowser } from '../platform/links';
import type { Entitlement } from './entitlement';

const WAIT_AT_START_MS = 8000;
/** Long enough to sign in to the store. */
const WAIT_ON_RETRY_MS = 60_000;

function listingUrl(): string | null {
  const url: unknown = Constants.expoConfig?.extra?.storeListing?.[Platform.OS];
  return typeof url === 'string' && url !== '' ? url : null;
}

/** A yes is remembered, also one that comes too late, so nobody is ever locked out of their data offline. */
async function askStore(refresh: boolean): Promise<boolean> {
  const supplied = (await installInfo?.isFromStore(refresh).catch(() => false)) ?? false;

  if (supplied) {
    await writeFlag('unlocked', true);
  }

  return supplied;
}

async function check(refresh: boolean): Promise<boolean> {
  if (listingUrl() === null || (await readFlag('unlocked'))) {
    return true;
  }

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), refresh ? WAIT_ON_RETRY_MS : WAIT_AT_START_MS);
    askStore(refresh)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const storeEntitlement: Entitlement = {
  isUnlocked: () => check(false),
  restore: () => check(true),
  async purchase() {
    const url = listingUrl();

    if (url) {
      await openInBrowser(url);
    }
  },
};
