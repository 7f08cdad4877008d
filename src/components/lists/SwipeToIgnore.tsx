import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useTexts } from '../../hooks/useTexts';
import { setIgnored } from '../../storage/record/marks';
import type { ListedAccount } from '../../storage/queries/accounts';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { AccountRow } from './AccountRow';

type SwipeToIgnoreProps = { account: ListedAccount };

/** A swipe to the left ignores an account. A swipe either way restores an ignored one. */
export function SwipeToIgnore({ account }: SwipeToIgnoreProps): ReactNode {
  const { t } = useTexts();
  const { shown } = useData();
  const run = useAction();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the end of a drag is also a click.
  const dragged = useRef(false);
  const ignored = account.reason === 'ignored';
  const label = t(ignored ? 'lists.restore' : 'lists.ignore');

  const toggle = (): Promise<void> =>
    run(() =>
      setIgnored(shown, account.id, !ignored).catch((error: unknown) => {
        swipeable.current?.close();
        throw error;
      }),
    );
  const action = (): ReactNode => (
    <View aria-hidden style={[shared.centre, styles.action]}>
      <Icon name={ignored ? 'eye-outline' : 'eye-off-outline'} />
      <AppText kind="chip">{label}</AppText>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={action}
      renderLeftActions={ignored ? action : undefined}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableWillOpen={toggle}
    >
      <AccountRow
        account={account}
        mayOpen={() => !dragged.current}
        accessibilityActions={[{ name: 'toggleIgnored', label }]}
        onAccessibilityAction={toggle}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 110, paddingHorizontal: 12, backgroundColor: palette.accent },
});
