import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useTexts } from '../../hooks/useTexts';
import { useOfferUndo, useUndoOffer } from '../../hooks/useUndo';
import { palette } from '../../theme/palette';
import { MARGIN, shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** Stands below a screen's content, and so covers none of it. */
export function UndoBar(): ReactNode {
  const { t } = useTexts();
  const run = useAction();
  const offer = useUndoOffer();
  const offerUndo = useOfferUndo();

  async function undo(): Promise<void> {
    await offer?.undo();
    offerUndo(null);
  }

  if (!offer) {
    return null;
  }

  return (
    <View role="status" aria-live="polite" style={[shared.line, styles.bar]}>
      <AppText kind="chip" style={shared.fill}>
        {offer.message}
      </AppText>
      <Button label={t('undo.button')} icon="arrow-undo-outline" look="link" onPress={() => run(undo)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: 4,
    paddingLeft: MARGIN,
    paddingRight: MARGIN - 10,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.wash,
  },
});
