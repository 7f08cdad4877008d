import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useTexts } from '../../hooks/useTexts';
import { openAccounts } from '../../navigation/routes';
import { uiChanged } from '../../state/slices';
import type { Overview } from '../../storage/queries/overview';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FollowersIncomplete } from '../lists/FollowersIncomplete';
import { Tappable } from '../Tappable';
import { Figures } from './Figures';

type NumbersProps = { overview: Overview };

const COUNTED = ['followers', 'following', 'mutual'] as const;

export function Numbers({ overview }: NumbersProps): ReactNode {
  const { t, format } = useTexts();
  const dispatch = useDispatch();
  const { notFollowingBack, ignored, latest } = overview;

  const figures = COUNTED.map((kind) => ({
    label: t(`titles.${kind}`),
    value: format.number(overview[kind]),
    above: kind === 'following' || latest.complete ? undefined : t('home.atLeast'),
    onPress: () => openAccounts({ kind }),
  }));

  function openList(): void {
    dispatch(uiChanged({ listTab: 'notFollowingBack' }));
    router.navigate('/lists');
  }

  return (
    <>
      <Figures figures={figures} />
      {notFollowingBack === null ? (
        <FollowersIncomplete />
      ) : (
        <Tappable onPress={openList} style={[shared.line, styles.card]}>
          <View style={shared.fill}>
            <AppText kind="row">{t('titles.notFollowingBack')}</AppText>
            {ignored > 0 && <AppText kind="note">{t('home.ignored', { count: ignored })}</AppText>}
          </View>
          <AppText kind="figure">{format.number(notFollowingBack)}</AppText>
          <Icon name="chevron-forward" size={20} color="mutedInk" />
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.soft,
    backgroundColor: palette.wash,
  },
});
