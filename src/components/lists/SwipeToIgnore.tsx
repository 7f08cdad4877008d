import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useTexts } from '../../hooks/useTexts';
import { useOfferUndo } from '../../hooks/useUndo';
import type { ListedAccount } from '../../storage/queries/accounts';
import { setIgnored } from '../../storage/record/marks';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { AccountRow } from './AccountRow';

type SwipeToIgnoreProps = { account: ListedAccount; ignored: boolean };

// In a browser, gesture-handler 3.3 loses its own `pan-y` and forbids all scrolling by touch.
// A scroll container inside it allows that again.
const SCROLLS_BY_TOUCH = { overflowY: 'auto', touchAction: 'pan-y' } as ViewStyle;

/** A swipe to the left ignores an account. A swipe either way restores an ignored one. */
export function SwipeToIgnore({ account, ignored }: SwipeToIgnoreProps): ReactNode {
  const { t } = useTexts();
  const { shown: db } = useData();
  const run = useAction();
  const offerUndo = useOfferUndo();
  const swipeable = useRef<SwipeableMethods>(null);
  // True from the start of a drag on this account until the row is back in its place.
  const dragged = useRef(false);
  const { id, name } = account;
  const label = t(ignored ? 'lists.restore' : 'lists.ignore');

  // The list gives this row to one account after another, and none may inherit a swipe.
  useLayoutEffect(() => {
    if (dragged.current) {
      dragged.current = false;
      // `reset` alone would leave the gesture on that takes every tap on an open row.
      swipeable.current?.close();
      swipeable.current?.reset();
    }
  }, [id, ignored]);

  async function toggle(): Promise<void> {
    try {
      await setIgnored(db, id, !ignored);
    } catch (error) {
      swipeable.current?.close();
      throw error;
    }

    offerUndo({
      message: t(ignored ? 'undo.restored' : 'undo.ignored', { name }),
      undo: () => setIgnored(db, id, ignored),
    });
  }

  function handleSwipe(): void {
    if (dragged.current) {
      void run(toggle);
    } else {
      // The drag began on the account that had this row before.
      swipeable.current?.close();
    }
  }

  function renderAction(): ReactNode {
    return (
      <View aria-hidden style={[shared.centre, styles.action]}>
        <Icon name={ignored ? 'eye-outline' : 'eye-off-outline'} />
        <AppText kind="chip">{label}</AppText>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderAction}
      renderLeftActions={ignored ? renderAction : undefined}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableWillOpen={handleSwipe}
    >
      <View style={Platform.OS === 'web' && SCROLLS_BY_TOUCH}>
        <AccountRow
          account={account}
          // In a browser, the end of a drag is also a click.
          mayOpen={() => !dragged.current}
          accessibilityActions={[{ name: 'toggleIgnored', label }]}
          onAccessibilityAction={() => run(toggle)}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 110, paddingHorizontal: 12, backgroundColor: palette.accent },
});
