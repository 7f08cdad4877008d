import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '../exports/types';
import { toPickedFile } from './files';

/** `discard` deletes the copies that picking made. */
export type FilePick = { files: PickedFile[]; discard(): void };

// Android's file providers label ZIP and JSON in all these ways. HTML is let in to be explained.
const EXPORT_TYPES = [
  'application/zip',
  'application/x-zip',
  'application/x-zip-compressed',
  'application/json',
  'application/octet-stream',
  'text/json',
  'text/html',
];

async function pick(type: string[], multiple: boolean): Promise<FilePick | null> {
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: false, base64: false });

  if (!assets?.length) {
    return null;
  }

  const files = assets.map(toPickedFile);
  return { files, discard: () => files.forEach((file) => file.discard()) };
}

export function pickExport(): Promise<FilePick | null> {
  return pick(EXPORT_TYPES, true);
}

export function pickBackup(): Promise<FilePick | null> {
  return pick(['*/*'], false);
}
