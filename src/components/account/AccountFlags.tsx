import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import type { AccountDetail } from '../../storage/queries/accountDetail';
import { Chip } from '../Chip';

type AccountFlagsProps = { account: AccountDetail };

export function AccountFlags({ account }: AccountFlagsProps): ReactNode {
  const { t } = useTexts();
  const { deleted, relation, loss, theirs, followUnfollow } = account;

  const flags = [
    deleted && t('reasons.deleted'),
    theirs?.end && t(loss ? 'flags.left' : 'rows.leftOrRenamed'),
    // That a leaver does not follow back goes without saying.
    !(theirs?.end && (relation === 'none' || relation === 'notFollowingBack')) && t(`relations.${relation}`),
    followUnfollow === 'certain' && t('titles.followUnfollow'),
    followUnfollow === 'possible' && t('flags.possiblyFollowUnfollow'),
  ];

  return <View style={styles.flags}>{flags.map((flag) => flag && <Chip key={flag} label={flag} />)}</View>;
}

const styles = StyleSheet.create({
  flags: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
