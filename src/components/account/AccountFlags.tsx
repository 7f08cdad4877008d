import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { latestStint, type AccountDetail } from '../../storage/queries/accountDetail';
import { Chip } from '../Chip';

type AccountFlagsProps = { account: AccountDetail; followersComplete: boolean };

export function AccountFlags({ account, followersComplete }: AccountFlagsProps): ReactNode {
  const { t } = useTexts();
  const theirs = latestStint(account, 'followers');
  const followsMe = theirs?.end === null;
  const iFollow = latestStint(account, 'following')?.end === null;

  const flags = [
    ['deleted', account.deleted],
    ['mutual', followsMe && iFollow],
    ['followsYou', followsMe && !iFollow],
    ['left', theirs?.end?.unclear === false],
    ['leftOrRenamed', theirs?.end?.unclear === true],
    ['notFollowingBack', iFollow && !theirs && followersComplete],
    ['followUnfollow', account.followUnfollow === 'certain'],
    ['possiblyFollowUnfollow', account.followUnfollow === 'possible'],
  ] as const;
  return (
    <View style={styles.flags}>
      {flags.map(([flag, holds]) => holds && <Chip key={flag} label={t(`flags.${flag}`)} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
