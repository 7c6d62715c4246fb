// A calendar date is a local YYYY-MM-DD string. Such strings compare chronologically.
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Lists the seven consecutive dates that end with `lastDate`. */
export function listWeekEndingOn(lastDate: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(lastDate, index - 6));
}

/** Returns the days since 1970-01-01. Date-only strings parse as UTC, so no time zone applies. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the YYYY-MM month of `date`. */
export function getMonthKey(date: string): string {
  return date.slice(0, 7);
}
