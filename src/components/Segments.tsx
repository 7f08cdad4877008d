import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

type SegmentsProps<T> = {
  values: readonly T[];
  current: T;
  label: (value: T) => string;
  onChange: (value: T) => void;
};

export function Segments<T extends string>({
  values,
  current,
  label,
  onChange,
}: SegmentsProps<T>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {values.map((value) => (
        <Tappable
          key={value}
          role="tab"
          aria-selected={value === current}
          onPress={() => onChange(value)}
          style={[shared.centre, styles.segment, value === current && styles.current]}
        >
          <AppText kind="chip" centred>
            {label(value)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 12, backgroundColor: palette.field },
  segment: { flexGrow: 1, paddingHorizontal: 8, paddingVertical: 4, borderRadius: 12 },
  current: { backgroundColor: palette.accent },
});
