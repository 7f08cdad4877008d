import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { HandedFile } from './files';
import { toFilePick, type FilePick } from './picker';
import { providedFiles } from './providedFiles';

/** expo-sharing announces Android's share with this link, and keeps the files' addresses itself. */
const SHARE_LINK = /^[\w.+-]+:\/\/expo-sharing\b/;

/** Android hands over a provider's address, and iOS a file. */
function isFileUri(uri: string): boolean {
  return uri.startsWith(Platform.OS === 'android' ? 'content://' : 'file://');
}

function takeSharedUris(): string[] {
  const uris = getSharedPayloads().map((payload) => payload.value);
  clearSharedPayloads();

  return uris;
}

function lastSegment(uri: string): string {
  const segment = uri.replace(/[?#].*/, '').replace(/.*(\/|%2F)/i, '');

  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

/** The name dates the export, and a provider's address often holds only a number. */
async function askForName(uri: string): Promise<HandedFile> {
  const name = await providedFiles?.nameOf(uri).catch(() => null);

  return { uri, name: name ?? lastSegment(uri) };
}

/** The files that a link from the system stands for, or null if it is some other link. */
export function receiveFiles(link: string): Promise<FilePick> | null {
  const isShare = Platform.OS === 'android' && SHARE_LINK.test(link);
  const uris = (isShare ? takeSharedUris() : [link]).filter(isFileUri);

  if (uris.length === 0) {
    return null;
  }

  // iOS's copy has to leave the inbox now, before the start-up empties that.
  if (Platform.OS === 'ios') {
    return Promise.resolve(toFilePick(uris.map((uri) => ({ uri, name: lastSegment(uri) }))));
  }

  return Promise.all(uris.map(askForName)).then(toFilePick);
}
