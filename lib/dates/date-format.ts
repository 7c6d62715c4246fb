import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';
import { intervalToDuration } from 'date-fns/intervalToDuration';
import { parseISO } from 'date-fns/parseISO';
import type { DateFormat, DisplayOptions } from '@/lib/settings/settings';
import { toDayNumber } from './calendar-date';

const DATE_PATTERNS: Record<DateFormat, string> = {
  dmy: 'dd/MM/yyyy',
  mdy: 'MM/dd/yyyy',
  iso: 'yyyy-MM-dd',
};

/** Formats a calendar date or a YYYY-MM month with a date-fns `pattern`. */
export function formatDatePattern(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function formatDate(date: string, dateFormat: DateFormat): string {
  return formatDatePattern(date, DATE_PATTERNS[dateFormat]);
}

/** Returns "today", "yesterday" or the formatted date. */
export function formatRelativeDate(date: string, { today, dateFormat }: DisplayOptions): string {
  const elapsedDayCount = toDayNumber(today) - toDayNumber(date);
  if (elapsedDayCount === 0) return 'today';
  return elapsedDayCount === 1 ? 'yesterday' : formatDate(date, dateFormat);
}

/** As `formatRelativeDate`, with "on" before a formatted date. */
export function formatDateAdverbial(date: string, display: DisplayOptions): string {
  const text = formatRelativeDate(date, display);
  return text === formatDate(date, display.dateFormat) ? `on ${text}` : text;
}

export function formatMonth(monthKey: string): string {
  return formatDatePattern(monthKey, 'MMMM yyyy');
}

/** Returns years and months, days in the first month, or an empty string without a positive age. */
export function formatAge(hatchDate: string, today: string): string {
  if (hatchDate >= today) return '';
  const age = intervalToDuration({ start: parseISO(hatchDate), end: parseISO(today) });
  return formatDuration(age, { format: age.years || age.months ? ['years', 'months'] : ['days'] });
}
