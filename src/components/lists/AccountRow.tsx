import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { reasonText } from '../../i18n/accountNotes';
import type { ListedAccount } from '../../storage/queries/accounts';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { LetterAvatar } from '../LetterAvatar';
import { Tappable } from '../Tappable';

type AccountRowProps = ComponentProps<typeof Tappable> & { account: ListedAccount; mayOpen?: () => boolean };

export function AccountRow({ account, mayOpen, ...props }: AccountRowProps): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const { id, name, formerly, deleted } = account;
  const notes = [
    deleted && t('flags.deleted'),
    formerly && t('rows.formerly', { name: formerly }),
    reasonText(texts, account),
  ];

  return (
    <Tappable
      {...props}
      testID="account-row"
      onPress={() => mayOpen?.() !== false && router.navigate(`/account/${id}`)}
      style={[shared.line, shared.inset, styles.row]}
    >
      <LetterAvatar name={name} />
      <View style={shared.fill}>
        <AppText kind="row">{name}</AppText>
        {notes.filter(Boolean).map((note) => (
          <AppText key={note} kind="note">
            {note}
          </AppText>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} color="faint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, backgroundColor: palette.page },
});
