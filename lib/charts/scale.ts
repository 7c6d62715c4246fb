import { fromDayNumber } from '@/lib/dates/calendar-date';
import { addCalendarMonths } from '@/lib/dates/month-grid';
import { roundHalfUp } from '@/lib/numbers/decimal';

export type Interval = readonly [start: number, end: number];

/** Maps `domain` linearly onto `range`. An empty domain maps to the middle of `range`. */
export function createLinearScale(domain: Interval, range: Interval): (value: number) => number {
  const [domainStart, domainEnd] = domain;
  const [rangeStart, rangeEnd] = range;
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

const MAX_VALUE_TICK_COUNT = 6;

export interface ValueAxis {
  domain: Interval;
  ticks: number[];
  /** Decimals needed to display the ticks. */
  decimalCount: number;
}

/**
 * Covers `extent` with ticks at multiples of 1, 2 or 5 times a power of ten. The step is never
 * finer than `maxDecimalCount` decimals, and equal values get a tick above and below them.
 */
export function createValueAxis(extent: Interval, maxDecimalCount: number): ValueAxis {
  const factor = 10 ** maxDecimalCount;
  const [lower = 0, upper = 0] = extent.map((value) => roundHalfUp(value * factor, 0));
  const padding = lower === upper ? 1 : 0;
  for (let magnitude = 0; ; magnitude += 1) {
    for (const multiplier of [1, 2, 5]) {
      const step = multiplier * 10 ** magnitude;
      const firstIndex = Math.floor((lower - padding) / step);
      const lastIndex = Math.ceil((upper + padding) / step);
      if (lastIndex - firstIndex >= MAX_VALUE_TICK_COUNT) continue;
      const getTick = (index: number): number => (index * step) / factor;
      return {
        domain: [getTick(firstIndex), getTick(lastIndex)],
        ticks: listIntegers(firstIndex, lastIndex, 1).map(getTick),
        decimalCount: Math.max(0, maxDecimalCount - magnitude),
      };
    }
  }
}

function listIntegers(first: number, last: number, step: number): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}

export interface TimeAxis {
  unit: 'day' | 'month' | 'year';
  /** Calendar dates inside the domain. */
  ticks: string[];
}

const DAY_STEPS = [1, 2, 3, 7, 14, 21, 28, 42, 56];
const MONTH_STEPS = [1, 2, 3, 4, 6];

/** Returns the months since January of year 0. */
function toMonthNumber(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Chooses 1 to `maxTickCount` evenly spaced days, month starts or year starts. */
export function createTimeAxis([firstDay, lastDay]: Interval, maxTickCount: number): TimeAxis {
  const dayStep = DAY_STEPS.find((step) => lastDay - firstDay < step * maxTickCount);
  if (dayStep) {
    const firstTick = firstDay + ((lastDay - firstDay) % dayStep);
    return { unit: 'day', ticks: listIntegers(firstTick, lastDay, dayStep).map(fromDayNumber) };
  }

  const firstMonth = toMonthNumber(fromDayNumber(firstDay - 1)) + 1;
  const lastMonth = toMonthNumber(fromDayNumber(lastDay));
  const minimumStep = (lastMonth - firstMonth + 1) / maxTickCount;
  const step =
    MONTH_STEPS.find((months) => months >= minimumStep) ?? 12 * Math.ceil(minimumStep / 12);
  const ticks = listIntegers(Math.ceil(firstMonth / step) * step, lastMonth, step).map(
    (monthNumber) => `${addCalendarMonths('2000-01', monthNumber - 2000 * 12)}-01`,
  );
  return { unit: step < 12 ? 'month' : 'year', ticks };
}
