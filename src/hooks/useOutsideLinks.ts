import { isOffline } from '../platform/connection';
import { openInBrowser } from '../platform/links';
import { profileUrl, REQUEST_EXPORT_URL } from '../sharing/links';
import { useAction } from './useAction';
import { useData } from './useData';
import { usePrompts } from './usePrompts';
import { useTexts } from './useTexts';

type OutsideLinks = { requestExport(): void; openProfile(name: string): void };

export function useOutsideLinks(): OutsideLinks {
  const run = useAction();
  const { tell } = usePrompts();
  const { t } = useTexts();
  const { isSample } = useData();

  const open = (url: string): void =>
    void run(async () =>
      (await isOffline()) ? tell(t('links.offline'), t('links.offlineBody')) : openInBrowser(url),
    );

  return {
    requestExport: () => open(REQUEST_EXPORT_URL),
    // An invented name may well belong to somebody.
    openProfile: (name) =>
      isSample ? void tell(t('sample.banner'), t('sample.noProfile')) : open(profileUrl(name)),
  };
}
