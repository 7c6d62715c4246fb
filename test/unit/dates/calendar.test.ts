// Also runs at UTC+14, UTC-11 and in Chicago: see jest.config.js.
import {
  addCalendarDays,
  fromDayNumber,
  toCalendarDate,
  toDayNumber,
} from '@/lib/dates/calendar-date';
import { formatAge, formatDate, formatRelativeDate } from '@/lib/dates/date-format';
import { filterByRange } from '@/lib/dates/date-range';
import { addCalendarMonths, listMonthWeeks } from '@/lib/dates/month-grid';
import { DISPLAY, TODAY } from '../../support/records';

test.each([
  [0, 5],
  [20, 25],
  [23, 59],
])('toCalendarDate keeps the local day at %i:%i', (hour, minute) => {
  expect(toCalendarDate(new Date(2026, 11, 30, hour, minute))).toBe('2026-12-30');
});

test.each([
  ['dmy', '30/12/2026'],
  ['mdy', '12/30/2026'],
  ['iso', '2026-12-30'],
])('formatDate does not shift the day in %s format', (dateFormat, expectedText) => {
  expect(formatDate('2026-12-30', dateFormat)).toBe(expectedText);
});

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-10', 'yesterday'],
  ['2027-01-09', '09/01/2027'],
  ['2027-01-12', '12/01/2027'],
])('formatRelativeDate shows %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, DISPLAY)).toBe(expectedText);
});

test('addCalendarDays crosses a daylight saving transition', () => {
  expect(addCalendarDays('2026-03-07', 2)).toBe('2026-03-09');
});

test('day numbers convert back to the same date', () => {
  expect(fromDayNumber(toDayNumber('2026-11-01') + 1)).toBe('2026-11-02');
});

test.each([
  [30, '2026-12-12', '2026-12-13'],
  [90, '2026-10-13', '2026-10-14'],
  [365, '2026-01-11', '2026-01-12'],
])(
  'a range of %i days excludes %s and runs from %s to today',
  (rangeDays, excludedDate, firstDate) => {
    const eggs = [excludedDate, firstDate, TODAY, '2027-01-12'].map((laidDate) => ({ laidDate }));
    expect(filterByRange(eggs, rangeDays, TODAY)).toEqual([
      { laidDate: firstDate },
      { laidDate: TODAY },
    ]);
  },
);

test.each([
  ['2025-05-02', '1 year 8 months'],
  ['2026-01-11', '1 year'],
  ['2027-01-10', '1 day'],
  ['2027-02-01', ''],
])('formatAge of a hen hatched on %s is %p', (hatchDate, expectedText) => {
  expect(formatAge(hatchDate, TODAY)).toBe(expectedText);
});

test.each([
  [1, '2026-11-30', '2027-01-03'],
  [0, '2026-11-29', '2027-01-02'],
  [6, '2026-11-28', '2027-01-01'],
])('listMonthWeeks starts on weekday %i', (weekStartsOn, expectedFirstDate, expectedLastDate) => {
  const dates = listMonthWeeks('2026-12', weekStartsOn).flat();
  expect([dates[0], dates.at(-1)]).toEqual([expectedFirstDate, expectedLastDate]);
});

test('addCalendarMonths crosses a year', () => {
  expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
});
