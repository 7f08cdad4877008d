import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { followersCertainty } from '../../history/certainty';
import type { JudgedSnapshot } from '../../history/types';
import { useTexts } from '../../hooks/useTexts';
import { exportDateText, hedged, signed } from '../../i18n/phrases';
import { PARTS, type Change } from '../../storage/queries/changes';
import { palette, type PaletteColor } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';

type ChangeSumProps = { change: Change };
type SumLineProps = { label: string; figure: string; color?: PaletteColor };

function SumLine({ label, figure, color }: SumLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <AppText kind="note" color={color ? 'mutedInk' : 'ink'} style={shared.fill}>
        {label}
      </AppText>
      <AppText kind="chip" color={color}>
        {figure}
      </AppText>
    </View>
  );
}

/** Leads from the earlier follower count to the later one. */
export function ChangeSum({ change: { previous, snapshot, effects } }: ChangeSumProps): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;

  function totalAt(each: JudgedSnapshot): SumLineProps {
    return {
      label: t('change.followersOn', { date: exportDateText(texts, each) }),
      figure: hedged(texts, format.number(each.followerCount), followersCertainty(each)),
    };
  }

  return (
    <View testID="change-sum" style={[shared.card, styles.sum]}>
      <SumLine {...totalAt(previous)} />
      {PARTS.filter((part) => effects[part] !== 0).map((part) => (
        <SumLine
          key={part}
          label={t(`parts.${part}`)}
          figure={signed(texts, effects[part])}
          color={effects[part] < 0 ? 'danger' : 'accentInk'}
        />
      ))}
      <View style={styles.rule} />
      <SumLine {...totalAt(snapshot)} />
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { gap: 3, paddingVertical: 10 },
  line: { flexDirection: 'row', gap: 12 },
  rule: { height: 1, marginVertical: 2, backgroundColor: palette.soft },
});
