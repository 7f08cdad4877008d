import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOutsideLinks } from '../../hooks/useOutsideLinks';
import { useTexts } from '../../hooks/useTexts';
import type { ListedAccount } from '../../storage/queries/accounts';
import { shared } from '../../theme/shared';
import { AccountHeading } from '../account/AccountHeading';
import { AppText } from '../AppText';
import { Button } from '../Button';

type CleanupCardProps = {
  account: ListedAccount;
  onDone: () => void;
  onKeep: () => void;
  onSkip: () => void;
};

/** The second half of a double tap must not land on the next card. */
const SETTLE_MS = 400;

export function CleanupCard({ account, onDone, onKeep, onSkip }: CleanupCardProps): ReactNode {
  const { t, format } = useTexts();
  const { openProfile } = useOutsideLinks();
  const [settling, setSettling] = useState(true);
  const { name, deleted, youFollowSince } = account;

  useEffect(() => {
    const timer = setTimeout(() => setSettling(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  const since =
    youFollowSince === null ? t('rows.undated') : t('rows.youFollow', { date: format.date(youFollowSince) });

  return (
    <>
      <AccountHeading name={name}>
        <AppText kind="note" centred>
          {deleted ? t('reasons.deleted') : since}
        </AppText>
      </AccountHeading>
      <View style={shared.stack}>
        {!deleted && (
          <Button
            label={t('account.openProfile')}
            icon="open-outline"
            look="secondary"
            onPress={() => openProfile(name)}
          />
        )}
        <Button label={t('cleanup.done')} icon="checkmark" disabled={settling} onPress={onDone} />
        <View style={shared.line}>
          <View style={shared.fill}>
            <Button label={t('cleanup.keep')} look="link" disabled={settling} onPress={onKeep} />
          </View>
          <View style={shared.fill}>
            <Button label={t('cleanup.skip')} look="link" disabled={settling} onPress={onSkip} />
          </View>
        </View>
      </View>
    </>
  );
}
