import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOutsideLinks } from '../../hooks/useOutsideLinks';
import { useTexts } from '../../hooks/useTexts';
import { reasonText } from '../../i18n/accountNotes';
import type { ListedAccount } from '../../storage/queries/accounts';
import { shared } from '../../theme/shared';
import { AccountHeading } from '../account/AccountHeading';
import { AppText } from '../AppText';
import { Button } from '../Button';

type CleanupCardProps = { account: ListedAccount; onDone: () => void; onSkip: () => void };

/** The second half of a double tap must not land on the next card. */
const SETTLE_MS = 400;

export function CleanupCard({ account, onDone, onSkip }: CleanupCardProps): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const { openProfile } = useOutsideLinks();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <AccountHeading name={account.name}>
        <AppText kind="note" centred>
          {account.deleted ? t('flags.deleted') : reasonText(texts, account)}
        </AppText>
      </AccountHeading>
      <View style={shared.stack}>
        {!account.deleted && (
          <Button
            label={t('account.openProfile')}
            icon="open-outline"
            look="secondary"
            onPress={() => openProfile(account.name)}
          />
        )}
        <Button label={t('cleanup.done')} icon="checkmark" disabled={!settled} onPress={onDone} />
        <Button label={t('cleanup.skip')} look="link" onPress={onSkip} />
      </View>
    </>
  );
}
