import { router } from 'expo-router';

import type { ChangePart } from '../storage/queries/selections';

/** The lists that the Accounts screen shows. `left` and `renamed` reach over all exports there. */
export const ACCOUNT_LISTS = ['followers', 'following', 'mutual', 'everyone', 'left', 'renamed'] as const;
export type AccountListKind = (typeof ACCOUNT_LISTS)[number];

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

export function openAccounts(kind: AccountListKind, search?: string): void {
  router.navigate({ pathname: '/accounts', params: { kind, search } });
}

export function openChange(snapshotId: number, part?: ChangePart): void {
  router.navigate({ pathname: '/change/[id]', params: { id: snapshotId, part } });
}
