import { router } from 'expo-router';
import { createContext, useContext, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { rowNotes } from '../../i18n/rowNotes';
import type { ListedAccount } from '../../storage/queries/accounts';
import type { Selection } from '../../storage/queries/selections';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { LetterAvatar } from '../LetterAvatar';
import { Tappable } from '../Tappable';

type AccountRowProps = ComponentProps<typeof Tappable> & { account: ListedAccount; mayOpen?: () => boolean };

/** The list that a row stands in, which decides what is worth saying of the account. */
export const SelectionContext = createContext<Selection>({ kind: 'everyone' });

export function AccountRow({ account, mayOpen, ...props }: AccountRowProps): ReactNode {
  const texts = useTexts();
  const notes = rowNotes(texts, account, useContext(SelectionContext));

  function open(): void {
    if (mayOpen?.() !== false) {
      router.navigate(`/account/${account.id}`);
    }
  }

  return (
    <Tappable {...props} testID="account-row" onPress={open} style={[shared.line, shared.inset, styles.row]}>
      <LetterAvatar name={account.name} />
      <View style={shared.fill}>
        <AppText kind="row">{account.name}</AppText>
        {notes.map((note, index) => (
          <AppText key={index} kind="note">
            {note}
          </AppText>
        ))}
        {account.done === 1 && (
          <AppText kind="chip" color="accentInk">
            {texts.t('rows.done')}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="faint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, backgroundColor: palette.page },
});
