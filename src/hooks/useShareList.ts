import { shareFile, shareText } from '../platform/shareSheet';
import { toCsv, toText } from '../sharing/listFormats';
import { listAccounts, standsApart } from '../storage/queries/accounts';
import type { Selection } from '../storage/queries/selections';
import { useAction } from './useAction';
import { useData } from './useData';
import { usePrompts } from './usePrompts';
import { useTexts } from './useTexts';

const FORMATS = ['text', 'csv'] as const;

/** Asks for a format and shares what the list shows. Accounts that stand apart keep their own heading. */
export function useShareList(selection: Selection, title: string, search: string): () => void {
  const run = useAction();
  const { shown } = useData();
  const { choose } = usePrompts();
  const { t } = useTexts();

  async function share(): Promise<void> {
    const format = await choose(t('share.title'), FORMATS, (each) => t(`share.${each}`));

    if (!format) {
      return;
    }

    const accounts = await shown.read((sql) => listAccounts(sql, selection, { search }));
    const sections = [
      { title, accounts: accounts.filter(({ section }) => !standsApart(section)) },
      {
        title: t('flags.possiblyFollowUnfollow'),
        accounts: accounts.filter(({ section }) => section === 'possibly'),
      },
      {
        title: t('sections.notConfirmed.title'),
        accounts: accounts.filter(({ section }) => section === 'notConfirmed'),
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
