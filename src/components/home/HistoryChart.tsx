import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { CurvePoint } from '../../history/curve';
import { useTexts } from '../../hooks/useTexts';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { BOTTOM, chartScale, HEIGHT, TOP } from './chartScale';
import { ChartDrawing } from './ChartDrawing';

/** There is a point for each day. */
type HistoryChartProps = { points: CurvePoint[] };

/** The follower curve. A finger, or the two arrows, choose the day to read. */
export function HistoryChart({ points }: HistoryChartProps): ReactNode {
  const { t, format } = useTexts();
  const [width, setWidth] = useState(0);
  const [chosenAt, setChosenAt] = useState<number | null>(null);
  const scale = useMemo(() => chartScale(points, width, format), [points, width, format]);

  const lastDay = points.length - 1;
  const chosenDay = points.findIndex(({ at }) => at === chosenAt);
  const day = chosenDay === -1 ? lastDay : chosenDay;

  const amount = ({ count, certainty }: CurvePoint): string => t(`chart.${certainty}`, { count });
  const spoken = [0, lastDay >> 1, lastDay].map(
    (each) => `${format.date(points[each].at)}: ${amount(points[each])}`,
  );

  function choose(wanted: number): void {
    setChosenAt(points[Math.max(0, Math.min(lastDay, wanted))].at);
  }

  function followFinger({ nativeEvent }: GestureResponderEvent): void {
    choose(scale.dayAt(nativeEvent.locationX));
  }

  return (
    <>
      <View style={[shared.line, styles.readout]}>
        <View aria-live="polite" style={shared.fill}>
          <AppText kind="row">{amount(points[day])}</AppText>
          <AppText kind="note">{format.date(points[day].at)}</AppText>
        </View>
        <RoundButton icon="chevron-back" label={t('chart.dayBefore')} onPress={() => choose(day - 1)} />
        <RoundButton icon="chevron-forward" label={t('chart.dayAfter')} onPress={() => choose(day + 1)} />
      </View>

      <View
        accessible
        role="img"
        aria-label={`${t('chart.title')}. ${spoken.join('. ')}`}
        onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={followFinger}
        onResponderMove={followFinger}
        style={styles.plot}
      >
        {width > 0 && (
          <Svg aria-hidden width={width} height={HEIGHT} style={styles.drawing}>
            <ChartDrawing points={points} scale={scale} />
            {chosenDay !== -1 && (
              <>
                <Line x1={scale.x(day)} x2={scale.x(day)} y1={TOP} y2={BOTTOM} stroke={palette.ink} />
                <Circle cx={scale.x(day)} cy={scale.y(points[day].count)} r={5} fill={palette.ink} />
              </>
            )}
          </Svg>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { gap: 8 },
  // In a browser, a finger that moves sideways reads the chart and one that moves up or down scrolls.
  plot: { height: HEIGHT, userSelect: 'none', ...{ touchAction: 'pan-y' } },
  drawing: { pointerEvents: 'none' },
});
