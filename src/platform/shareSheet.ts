import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { cacheFile, clearCacheFolder } from './cache';

/** About 1,300 names. Android passes text to another app through a buffer of 1 MB that it shares with all else. */
const LONGEST_MESSAGE = 20_000;

/** The receiving app may read the file after the sheet has closed, so it stays until the next share or start. */
export async function shareFile(name: string, content: string | Uint8Array, mimeType: string): Promise<void> {
  clearCacheFolder('shared');
  const file = cacheFile('shared', name);
  file.create();
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** A long text goes as a file of that name. */
export async function shareText(name: string, message: string): Promise<void> {
  if (message.length > LONGEST_MESSAGE) {
    await shareFile(name, message, 'text/plain');
  } else {
    await Share.share({ message });
  }
}
