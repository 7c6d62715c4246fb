import type { Egg } from '@/lib/eggs/egg';
import {
  calculatePeriodMeans,
  chooseMeanPeriod,
  type MeanPeriod,
  type SeriesPoint,
} from './measurement-series';
import {
  createLinearScale,
  createTimeAxis,
  createValueAxis,
  type Interval,
  type TimeAxis,
  type ValueAxis,
} from './scale';

/** Below this horizontal space per point, in dp, the line follows period means. */
const MIN_POINT_SPACING = 7;

export interface Position {
  x: number;
  y: number;
}

export interface PlottedPoint extends Position {
  egg: Egg;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartLayout {
  points: PlottedPoint[];
  /** SVG path with one near-zero-length subpath per point, which a round line cap draws as a dot. */
  dotPath: string;
  linePath: string;
  /** Null when the line connects the points themselves. */
  meanPeriod: MeanPeriod | null;
  valueAxis: ValueAxis;
  timeAxis: TimeAxis;
  scaleX(dayNumber: number): number;
  scaleY(value: number): number;
}

function findExtent(points: SeriesPoint[], key: 'dayNumber' | 'value'): Interval {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const point of points) {
    if (point[key] < minimum) minimum = point[key];
    if (point[key] > maximum) maximum = point[key];
  }
  return [minimum, maximum];
}

/** Formats an SVG coordinate pair to a tenth of a dp, which keeps long paths short. */
export function formatCoordinates(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Positions a non-empty `series`, sorted oldest first, inside `area`. */
export function layoutChart(
  series: SeriesPoint[],
  area: PlotArea,
  options: { decimalCount: number; maxTimeTickCount: number },
): ChartLayout {
  const dayExtent = findExtent(series, 'dayNumber');
  const valueAxis = createValueAxis(findExtent(series, 'value'), options.decimalCount);
  const scaleX = createLinearScale(dayExtent, [area.left, area.right]);
  const scaleY = createLinearScale(valueAxis.domain, [area.bottom, area.top]);
  const points = series.map(({ egg, dayNumber, value }) => ({
    egg,
    x: scaleX(dayNumber),
    y: scaleY(value),
  }));

  const isDense = series.length * MIN_POINT_SPACING > area.right - area.left;
  const meanPeriod = isDense ? chooseMeanPeriod(series.length, dayExtent[1] - dayExtent[0]) : null;
  const lineValues = meanPeriod ? calculatePeriodMeans(series, meanPeriod) : series;
  const lineCommands = lineValues.map(({ dayNumber, value, segmentIndex }, index) => {
    const coordinates = formatCoordinates(scaleX(dayNumber), scaleY(value));
    const isConnected = lineValues[index - 1]?.segmentIndex === segmentIndex;
    return isConnected ? `L${coordinates}` : `M${coordinates}h.01`;
  });

  return {
    points,
    dotPath: points.map(({ x, y }) => `M${formatCoordinates(x, y)}h.01`).join(''),
    linePath: lineCommands.join(''),
    meanPeriod,
    valueAxis,
    timeAxis: createTimeAxis(dayExtent, options.maxTimeTickCount),
    scaleX,
    scaleY,
  };
}
