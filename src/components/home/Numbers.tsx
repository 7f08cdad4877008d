import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useTexts } from '../../hooks/useTexts';
import { hedgeOf } from '../../i18n/phrases';
import { openAccounts } from '../../navigation/routes';
import { startedAfresh, uiChanged } from '../../state/slices';
import type { Overview } from '../../storage/queries/overview';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListIncomplete } from '../lists/ListIncomplete';
import { Tappable } from '../Tappable';

type NumbersProps = { overview: Overview };

const COUNTED = ['followers', 'following', 'mutual'] as const;

export function Numbers({ overview }: NumbersProps): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;
  const dispatch = useDispatch();
  const { notFollowingBack, ignored, notConfirmed } = overview;

  function openNotFollowingBack(): void {
    dispatch(uiChanged({ listTab: 'notFollowingBack' }));
    dispatch(startedAfresh('lists'));
    router.navigate('/lists');
  }

  return (
    <View style={styles.numbers}>
      <View style={styles.figures}>
        {COUNTED.map((kind) => (
          <Tappable key={kind} onPress={() => openAccounts(kind)} style={[styles.tile, styles.figure]}>
            {overview[kind].certainty !== 'exact' && (
              <AppText kind="note">{hedgeOf(texts, overview[kind].certainty)}</AppText>
            )}
            <AppText kind="figure">{format.number(overview[kind].count)}</AppText>
            <View style={styles.label}>
              <AppText kind="note">{t(`titles.${kind}`)}</AppText>
              <Icon name="chevron-forward" size={13} color="accentInk" />
            </View>
          </Tappable>
        ))}
      </View>

      {notFollowingBack === null ? (
        <ListIncomplete list="followers" />
      ) : (
        <Tappable onPress={openNotFollowingBack} style={[shared.line, styles.tile, styles.wide]}>
          <View style={shared.fill}>
            <AppText kind="row">{t('titles.notFollowingBack')}</AppText>
            {notConfirmed > 0 && (
              <AppText kind="note">{t('home.notConfirmed', { count: notConfirmed })}</AppText>
            )}
            {ignored > 0 && <AppText kind="note">{t('home.ignored', { count: ignored })}</AppText>}
          </View>
          <AppText kind="figure">{format.number(notFollowingBack)}</AppText>
          <Icon name="chevron-forward" size={20} color="accentInk" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  numbers: { gap: 8 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { borderRadius: 14, borderWidth: 1, borderColor: palette.soft },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 6,
    paddingVertical: 10,
  },
  label: { flexDirection: 'row', alignItems: 'center' },
  wide: { padding: 14 },
});
