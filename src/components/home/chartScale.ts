import type { CurvePoint } from '../../history/curve';
import type { Formats } from '../../i18n/formats';
import { roundTicks } from '../../utils/axis';

export const HEIGHT = 170;
export const TOP = 8;
export const BOTTOM = HEIGHT - 24;

const RIGHT_MARGIN = 7;
const DIGIT_WIDTH = 7.5;
/** On a shorter axis, the loss of one follower would look like the loss of all. */
const SHORTEST_AXIS = 5;

/** Turns days, by their index among the points, and counts into places on the chart. */
export type ChartScale = {
  ticks: number[];
  x(day: number): number;
  y(count: number): number;
  dayAt(x: number): number;
};

export function chartScale(points: CurvePoint[], width: number, format: Formats): ChartScale {
  const counts = points.map((point) => point.count);
  const most = Math.max(...counts);
  const ticks = roundTicks(Math.max(0, Math.min(...counts, most - SHORTEST_AXIS)), most);
  const [low, high] = [ticks[0], ticks[ticks.length - 1]];

  const left = format.number(high).length * DIGIT_WIDTH + 8;
  const dayWidth = (width - left - RIGHT_MARGIN) / (points.length - 1);

  return {
    ticks,
    x: (day) => left + day * dayWidth,
    y: (count) => BOTTOM - ((count - low) / (high - low)) * (BOTTOM - TOP),
    dayAt: (x) => Math.round((x - left) / dayWidth),
  };
}
