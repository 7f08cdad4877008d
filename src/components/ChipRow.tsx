import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { palette } from '../theme/palette';
import { MARGIN, shared } from '../theme/shared';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** `count` is left out where it is not known. */
export type ChipChoice<T> = { value: T; label: string; count?: string };

type ChipRowProps<T> = {
  choices: ChipChoice<T>[];
  current: T;
  onChange: (value: T) => void;
  /** The chips stay in one row that scrolls, instead of wrapping. */
  scrolls?: boolean;
};

/** How much of the chip before the chosen one stays in view. */
const PEEK = 48;

export function ChipRow<T extends string>({
  choices,
  current,
  onChange,
  scrolls,
}: ChipRowProps<T>): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsets = useRef(new Map<T, number>());

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, (offsets.current.get(current) ?? 0) - PEEK) });
  }, [current]);

  const chips = (
    <View role="tablist" style={[styles.row, scrolls ? shared.inset : styles.wrapping]}>
      {choices.map(({ value, label, count }) => (
        <Tappable
          key={value}
          role="tab"
          aria-selected={value === current}
          onPress={() => onChange(value)}
          onLayout={({ nativeEvent }) => offsets.current.set(value, nativeEvent.layout.x)}
          style={styles.target}
        >
          <View style={[styles.chip, value === current && styles.current]}>
            <AppText kind="chip">{label}</AppText>
            {count !== undefined && (
              <AppText kind="note" color="ink" style={styles.count}>
                {count}
              </AppText>
            )}
          </View>
        </Tappable>
      ))}
    </View>
  );

  if (!scrolls) {
    return chips;
  }

  return (
    <ScrollView
      ref={scroller}
      testID="chip-row"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -MARGIN },
  row: { flexDirection: 'row', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 18,
    backgroundColor: palette.field,
  },
  current: { backgroundColor: palette.accent },
  count: { flexShrink: 0 },
});
