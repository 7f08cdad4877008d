import type { OpenFile, PickedFile } from '../exports/types';
import { accessFile } from './fileAccess';

/** A file as the system hands it over. Only a browser gives `file`. */
export type HandedFile = { name: string; uri: string; file?: File };

/** The file is opened once, however often the reader asks, and stays open until `discard`. */
export function toPickedFile({ name, uri }: HandedFile): PickedFile & { discard(): void } {
  const access = accessFile(uri);
  let opening: Promise<OpenFile> | null = null;
  let discarded = false;

  async function open(): Promise<OpenFile> {
    if (discarded) {
      throw new Error(`${name} is no longer open.`);
    }

    opening ??= access.open();
    return { ...(await opening), close: () => undefined };
  }

  function discard(): void {
    if (discarded) {
      return;
    }

    discarded = true;
    access.release();

    // A copy that was under way may still be written, and is then deleted too.
    void opening
      ?.then(
        (file) => file.close(),
        () => undefined,
      )
      .finally(access.release);
  }

  return { name, open, discard };
}
