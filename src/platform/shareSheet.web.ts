import { cacheDownload } from './cache.web';

/** A browser has no dependable share sheet, so the file is downloaded. */
export async function shareFile(name: string, content: string | Uint8Array, type: string): Promise<void> {
  const href = cacheDownload(
    new Blob([typeof content === 'string' ? content : new Uint8Array(content)], { type }),
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export function shareText(name: string, message: string): Promise<void> {
  return shareFile(name, message, 'text/plain');
}
