import { router } from 'expo-router';

import { CHANGE_KINDS } from '../storage/queries/overview';

export const FIGURE_KINDS = ['followers', 'following', 'mutual', ...CHANGE_KINDS] as const;

export function goHome(): void {
  router.dismissTo('/');
}

/** After a reload in a browser there is nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function openAccounts(selection: { kind: (typeof FIGURE_KINDS)[number]; position?: number }): void {
  router.navigate({ pathname: '/accounts', params: selection });
}
