import { shareFile, shareText } from '../platform/shareSheet';
import { toCsv, toText } from '../sharing/listFormats';
import { listAccounts } from '../storage/queries/accounts';
import type { Selection } from '../storage/queries/selections';
import { useAction } from './useAction';
import { useData } from './useData';
import { usePrompts } from './usePrompts';
import { useTexts } from './useTexts';

const FORMATS = ['text', 'csv'] as const;

/** Asks for a format and shares the whole list. Accounts that are only "possibly" in it stay marked so. */
export function useShareList(selection: Selection, title: string): () => void {
  const run = useAction();
  const { shown } = useData();
  const { choose, tell } = usePrompts();
  const { t } = useTexts();

  async function share(): Promise<void> {
    const accounts = await shown.read((sql) => listAccounts(sql, selection));

    if (accounts.length === 0) {
      return tell(t('share.title'), t('share.empty'));
    }

    const format = await choose(t('share.title'), FORMATS, (each) => t(`share.${each}`));

    if (!format) {
      return;
    }

    const sections = [
      { title, accounts: accounts.filter(({ reason }) => reason !== 'possiblyLeftEarly') },
      {
        title: t('flags.possiblyFollowUnfollow'),
        accounts: accounts.filter(({ reason }) => reason === 'possiblyLeftEarly'),
      },
    ];
    const name = selection.kind.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

    if (format === 'csv') {
      await shareFile(`${name}.csv`, toCsv(sections), 'text/csv');
    } else {
      await shareText(`${name}.txt`, toText(sections));
    }
  }

  return () => void run(share);
}
