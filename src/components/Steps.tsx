import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';

type Step = { mark: ReactNode; title: string; note?: string };

type StepsProps = { steps: Step[] };

/** Small circles joined by a line. */
export function Steps({ steps }: StepsProps): ReactNode {
  return (
    <View>
      {steps.map(({ mark, title, note }, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.rail}>
            <View style={[shared.centre, styles.circle]}>{mark}</View>
            {index < steps.length - 1 && <View style={styles.line} />}
          </View>
          <View style={[shared.fill, styles.words]}>
            <AppText kind="row">{title}</AppText>
            {note ? <AppText kind="note">{note}</AppText> : null}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  circle: { minWidth: 28, minHeight: 28, borderRadius: 14, backgroundColor: palette.hairline },
  line: { flex: 1, width: 2, backgroundColor: palette.hairline },
  words: { gap: 2, paddingTop: 3, paddingBottom: 14 },
});
