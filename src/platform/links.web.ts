/** expo-linking would leave the app's own tab, and tell the other site where the user came from. */
export async function openInBrowser(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
