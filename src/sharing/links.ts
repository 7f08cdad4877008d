export const REQUEST_EXPORT_URL = 'https://accountscenter.instagram.com/info_and_permissions/dyi/';

export function profileUrl(name: string): string {
  return `https://www.instagram.com/${encodeURIComponent(name)}`;
}
