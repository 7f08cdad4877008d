import { isOffline } from '../platform/connection';
import { writeFlag } from '../platform/flags';
import { openInBrowser } from '../platform/links';
import { profileUrl, REQUEST_EXPORT_URL } from '../sharing/links';
import { useAction } from './useAction';
import { useData } from './useData';
import { usePrompts } from './usePrompts';
import { useTexts } from './useTexts';

type OutsideLinks = { requestExport(): void; openProfile(name: string): void };

export function useOutsideLinks(): OutsideLinks {
  const run = useAction();
  const { tell, confirm } = usePrompts();
  const { t } = useTexts();
  const { isSample } = useData();

  /** Some Android versions may report no network to an app without the INTERNET permission, so the user decides. */
  async function mayOpen(): Promise<boolean> {
    if (await isOffline()) {
      return confirm(t('links.offline'), t('links.offlineBody'), { label: t('links.openAnyway') });
    }

    return true;
  }

  async function requestExport(): Promise<void> {
    if (await mayOpen()) {
      await openInBrowser(REQUEST_EXPORT_URL);
      await writeFlag('exportRequested', true);
    }
  }

  async function openProfile(name: string): Promise<void> {
    // An invented name may well belong to somebody.
    if (isSample) {
      await tell(t('sample.banner'), t('sample.noProfile'));
    } else if (await mayOpen()) {
      await openInBrowser(profileUrl(name));
    }
  }

  return {
    requestExport: () => void run(requestExport),
    openProfile: (name) => void run(() => openProfile(name)),
  };
}
