import { requireOptionalNativeModule } from 'expo';

/** Reads Android's content:// files without blocking. The caller gives each file an `id`. */
export type ProvidedFiles = {
  nameOf(uri: string): Promise<string | null>;
  /** Resolves to the size, or to null if the provider can only stream the file. */
  open(id: number, uri: string): Promise<number | null>;
  read(id: number, offset: number, length: number): Promise<Uint8Array>;
  copy(id: number, targetUri: string): Promise<void>;
  /** Also stops an `open` or a `copy` that is under way. */
  close(id: number): Promise<void>;
};

/** The local module in modules/provided-files. Null on iOS and in Expo Go. */
export const providedFiles: ProvidedFiles | null =
  requireOptionalNativeModule<ProvidedFiles>('ProvidedFiles');
