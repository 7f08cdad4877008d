/** The address of the last download, which holds its content in memory. */
let download = '';

export function clearCachedFiles(): void {
  URL.revokeObjectURL(download);
}

export function cacheDownload(content: Blob): string {
  clearCachedFiles();
  download = URL.createObjectURL(content);
  return download;
}
