import { getMonthKey, toDayNumber } from '@/lib/dates/calendar-date';
import type { Egg } from '@/lib/eggs/egg';
import type { MeasurementField } from '@/lib/eggs/egg-units';
import { roundHalfUp } from '@/lib/numbers/decimal';
import { convertFromStoredUnit, type MeasurementUnit } from '@/lib/numbers/measurement-unit';

const MAX_CONNECTED_GAP_DAYS = 30;
const MAX_WEEKLY_SPAN_DAYS = 366;
const MIN_POINTS_PER_WEEK = 2;

interface SeriesValue {
  dayNumber: number;
  value: number;
  /** The line connects only values with the same index. */
  segmentIndex: number;
}

export interface SeriesPoint extends SeriesValue {
  egg: Egg;
}

export type MeanPeriod = 'week' | 'month';

/**
 * Lists the non-null values of `field` as displayed in `unit`, oldest first. A new segment starts
 * where the hen has no egg, measured or not, for more than MAX_CONNECTED_GAP_DAYS.
 */
export function createSeries(
  eggsNewestFirst: Egg[],
  field: MeasurementField,
  unit: MeasurementUnit,
): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  let segmentIndex = 0;
  let previousDayNumber = Infinity;
  for (const egg of [...eggsNewestFirst].reverse()) {
    const dayNumber = toDayNumber(egg.laidDate);
    if (dayNumber - previousDayNumber > MAX_CONNECTED_GAP_DAYS) segmentIndex += 1;
    previousDayNumber = dayNumber;
    const storedValue = egg[field];
    if (storedValue === null) continue;
    const value = roundHalfUp(convertFromStoredUnit(storedValue, unit), unit.decimalCount);
    points.push({ egg, dayNumber, value, segmentIndex });
  }
  return points;
}

/** Weekly means need a short span, and enough points per week to smooth anything. */
export function chooseMeanPeriod(pointCount: number, spanDays: number): MeanPeriod {
  const hasFullWeeks = pointCount >= (spanDays / 7) * MIN_POINTS_PER_WEEK;
  return spanDays <= MAX_WEEKLY_SPAN_DAYS && hasFullWeeks ? 'week' : 'month';
}

function getPeriodKey(point: SeriesPoint, period: MeanPeriod): string | number {
  return period === 'month' ? getMonthKey(point.egg.laidDate) : Math.floor(point.dayNumber / 7);
}

/** Averages the values and the days of each period. No period is long enough to span a gap. */
export function calculatePeriodMeans(points: SeriesPoint[], period: MeanPeriod): SeriesValue[] {
  const totalsByPeriod = new Map<string | number, SeriesValue & { count: number }>();
  for (const point of points) {
    const key = getPeriodKey(point, period);
    let totals = totalsByPeriod.get(key);
    if (!totals) {
      totals = { dayNumber: 0, value: 0, count: 0, segmentIndex: point.segmentIndex };
      totalsByPeriod.set(key, totals);
    }
    totals.dayNumber += point.dayNumber;
    totals.value += point.value;
    totals.count += 1;
  }
  return [...totalsByPeriod.values()].map(({ dayNumber, value, count, segmentIndex }) => ({
    dayNumber: dayNumber / count,
    value: value / count,
    segmentIndex,
  }));
}
