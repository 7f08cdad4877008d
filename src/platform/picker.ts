import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '../exports/types';
import { toPickedFile, type HandedFile } from './files';
import ZIP_TYPES from './zipTypes.json';

/** `discard` closes the files, and deletes the app's copies of them. */
export type FilePick = { files: PickedFile[]; discard(): void };

// Android's file providers label ZIP and JSON in all these ways. HTML is let in to be explained.
const EXPORT_TYPES = [...ZIP_TYPES, 'application/json', 'application/octet-stream', 'text/json', 'text/html'];

export function toFilePick(handed: HandedFile[]): FilePick {
  const files = handed.map(toPickedFile);

  return { files, discard: () => files.forEach((file) => file.discard()) };
}

async function pick(options: { type: string[]; multiple: boolean }): Promise<FilePick | null> {
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: false, base64: false });

  return assets?.length ? toFilePick(assets) : null;
}

export function pickExport(): Promise<FilePick | null> {
  return pick({ type: EXPORT_TYPES, multiple: true });
}

export function pickBackup(): Promise<FilePick | null> {
  return pick({ type: ['*/*'], multiple: false });
}
