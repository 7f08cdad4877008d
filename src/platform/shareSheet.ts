import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { cacheFile, clearCacheFolder } from './cache';

/** The receiving app may read the file after the sheet has closed, so it stays until the next share or start. */
export async function shareFile(name: string, content: string | Uint8Array, mimeType: string): Promise<void> {
  clearCacheFolder('shared');
  const file = cacheFile('shared', name);
  file.create();
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export async function shareText(_name: string, message: string): Promise<void> {
  await Share.share({ message });
}
