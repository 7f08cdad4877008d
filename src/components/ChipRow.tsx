import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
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
};

/** How much of the chip before the chosen one stays in view. */
const PEEK = 48;

export function ChipRow<T extends string>({ choices, current, onChange }: ChipRowProps<T>): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Partial<Record<T, number>>>({});
  const currentOffset = offsets[current] ?? 0;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, currentOffset - PEEK) });
  }, [currentOffset]);

  function noteOffset(value: T, offset: number): void {
    setOffsets((before) => ({ ...before, [value]: offset }));
  }

  const chips = (
    <View role="tablist" style={[styles.row, shared.inset]}>
      {choices.map(({ value, label, count }) => (
        <Tappable
          key={value}
          role="tab"
          aria-selected={value === current}
          onPress={() => onChange(value)}
          onLayout={({ nativeEvent }) => noteOffset(value, nativeEvent.layout.x)}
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
  target: { justifyContent: 'center', paddingVertical: 3 },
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
