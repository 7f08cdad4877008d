import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useTexts } from '../../hooks/useTexts';
import type { ChartPoint } from '../../storage/queries/chart';
import { palette } from '../../theme/palette';
import { typeStyles } from '../../theme/type';
import { roundTicks } from '../../utils/axis';
import { DAY } from '../../utils/time';
import { AppText } from '../AppText';

type HistoryChartProps = { points: ChartPoint[]; complete: boolean };

const HEIGHT = 170;
const [TOP, BOTTOM, RIGHT] = [8, HEIGHT - 24, 7];
const LABEL = { fontFamily: typeStyles.note.fontFamily, fontSize: 12, fill: palette.mutedInk };
const DIGIT_WIDTH = 7.5;

export function HistoryChart({ points, complete }: HistoryChartProps): ReactNode {
  const { t, format } = useTexts();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<ChartPoint | null>(null);

  const [first, last] = [points[0], points[points.length - 1]];
  const counts = points.map((point) => point.count);
  const ticks = roundTicks(Math.min(...counts), Math.max(...counts));
  const [low, high] = [ticks[0], ticks[ticks.length - 1]];
  const left = format.number(high).length * DIGIT_WIDTH + 8;
  const x = (at: number): number => left + ((at - first.at) / (last.at - first.at)) * (width - left - RIGHT);
  const y = (count: number): number => BOTTOM - ((count - low) / (high - low)) * (BOTTOM - TOP);
  const trace = (along: ChartPoint[]): string =>
    `M${along.map(({ at, count }) => `${x(at)} ${y(count)}`).join('L')}`;

  const known = points.filter((point) => !point.beforeFirstExport);
  const estimated = points.slice(0, points.length - known.length + 1);
  const shown = touched && points.includes(touched) ? touched : last;
  const dateLabel = last.at - first.at > 200 * DAY ? format.shortMonth : format.day;
  const amount = ({ count, beforeFirstExport }: ChartPoint): string =>
    t(beforeFirstExport || !complete ? 'chart.atLeast' : 'chart.count', { count });
  const spoken = [first, points[points.length >> 1], last].map(
    (point) => `${format.date(point.at)}: ${amount(point)}`,
  );

  function follow({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const distance = (point: ChartPoint): number => Math.abs(x(point.at) - locationX);
    setTouched(points.reduce((nearest, point) => (distance(point) < distance(nearest) ? point : nearest)));
  }

  return (
    <>
      <View style={styles.readout}>
        <AppText kind="row">{amount(shown)}</AppText>
        <AppText kind="note">{format.date(shown.at)}</AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${t('chart.title')}. ${spoken.join('. ')}`}
        onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={styles.plot}
      >
        {width > 0 && (
          <Svg aria-hidden width={width} height={HEIGHT} style={styles.drawing}>
            <Path d={`${trace(known)}V${BOTTOM}H${x(known[0].at)}Z`} fill={palette.hairline} />
            {ticks.map((tick) => (
              <G key={tick}>
                <Line
                  x1={left}
                  x2={width - RIGHT}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={palette.soft}
                  strokeWidth={0.5}
                />
                <SvgText {...LABEL} x={left - 8} y={y(tick) + 4} textAnchor="end">
                  {format.number(tick)}
                </SvgText>
              </G>
            ))}
            {(['start', 'middle', 'end'] as const).map((anchor, i) => {
              const at = first.at + ((last.at - first.at) * i) / 2;
              return (
                <SvgText {...LABEL} key={anchor} x={x(at)} y={HEIGHT - 5} textAnchor={anchor}>
                  {dateLabel(at)}
                </SvgText>
              );
            })}
            <Path
              d={trace(estimated)}
              fill="none"
              stroke={palette.mutedInk}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
            <Path
              d={trace(known)}
              fill="none"
              stroke={palette.accentInk}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {known
              .filter((point) => point.isExport)
              .map(({ at, count }) => (
                <Circle
                  key={at}
                  cx={x(at)}
                  cy={y(count)}
                  r={3}
                  fill={palette.page}
                  stroke={palette.accentInk}
                  strokeWidth={1.5}
                />
              ))}
            {shown === touched && (
              <G>
                <Line x1={x(shown.at)} x2={x(shown.at)} y1={TOP} y2={BOTTOM} stroke={palette.ink} />
                <Circle cx={x(shown.at)} cy={y(shown.count)} r={5} fill={palette.ink} />
              </G>
            )}
          </Svg>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  plot: { height: HEIGHT, userSelect: 'none' },
  drawing: { pointerEvents: 'none' },
});
