import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import type { CurvePoint } from '../../history/curve';
import { useTexts } from '../../hooks/useTexts';
import { palette } from '../../theme/palette';
import { typeStyles } from '../../theme/type';
import { BOTTOM, HEIGHT, type ChartScale } from './chartScale';

type ChartDrawingProps = { points: CurvePoint[]; scale: ChartScale };

/** Consecutive days, by their index among the points. The counts of a `minimum` stretch are "at least". */
type Stretch = { days: number[]; minimum: boolean };

const LABEL = { fontFamily: typeStyles.note.fontFamily, fontSize: 12, fill: palette.mutedInk };
const ANCHORS = ['start', 'middle', 'end'] as const;
const MOST_DAYS_DRAWN = 200;
const MOST_DAYS_LABELLED = 200;

function stretchesOf(points: CurvePoint[]): Stretch[] {
  const stride = Math.ceil(points.length / MOST_DAYS_DRAWN);
  const stretches: Stretch[] = [];
  let previous = 0;

  for (let day = 1; day < points.length; day++) {
    if (day % stride !== 0 && !points[day].isExport) {
      continue;
    }

    const minimum = points[previous].certainty === 'atLeast' || points[day].certainty === 'atLeast';

    if (stretches.at(-1)?.minimum !== minimum) {
      stretches.push({ days: [previous], minimum });
    }

    stretches[stretches.length - 1].days.push(day);
    previous = day;
  }

  return stretches;
}

/** All of the chart that stays as it is while a finger moves over it. */
export const ChartDrawing = memo(function ChartDrawing({ points, scale }: ChartDrawingProps): ReactNode {
  const { format } = useTexts();
  const { ticks, x, y } = scale;
  const lastDay = points.length - 1;
  const dateLabel = lastDay > MOST_DAYS_LABELLED ? format.shortMonth : format.day;

  function drawStretch({ days, minimum }: Stretch): ReactNode {
    const trace = `M${days.map((day) => `${x(day)} ${y(points[day].count)}`).join('L')}`;

    if (minimum) {
      return (
        <Path
          key={days[0]}
          d={trace}
          fill="none"
          stroke={palette.mutedInk}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      );
    }

    return (
      <G key={days[0]}>
        <Path d={`${trace}V${BOTTOM}H${x(days[0])}Z`} fill={palette.soft} fillOpacity={0.4} />
        <Path d={trace} fill="none" stroke={palette.accentInk} strokeWidth={2.5} strokeLinejoin="round" />
      </G>
    );
  }

  return (
    <G>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line x1={x(0)} x2={x(lastDay)} y1={y(tick)} y2={y(tick)} stroke={palette.soft} strokeWidth={0.5} />
          <SvgText {...LABEL} x={x(0) - 8} y={y(tick) + 4} textAnchor="end">
            {format.number(tick)}
          </SvgText>
        </G>
      ))}

      {ANCHORS.map((anchor, i) => (
        <SvgText {...LABEL} key={anchor} x={x((lastDay * i) >> 1)} y={HEIGHT - 5} textAnchor={anchor}>
          {dateLabel(points[(lastDay * i) >> 1].at)}
        </SvgText>
      ))}

      {stretchesOf(points).map(drawStretch)}

      {points.flatMap(({ at, count, isExport }, day) =>
        isExport ? (
          <Circle
            key={at}
            cx={x(day)}
            cy={y(count)}
            r={3}
            fill={palette.page}
            stroke={palette.accentInk}
            strokeWidth={1.5}
          />
        ) : (
          []
        ),
      )}
    </G>
  );
});
