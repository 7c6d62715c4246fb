import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, getMonthKey, listWeekEndingOn, toCalendarDate } from './calendar-date';

/** 0 is Sunday. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Lists the whole weeks that cover `monthKey`, each as seven calendar dates. */
export function listMonthWeeks(monthKey: string, weekStartsOn: WeekdayIndex): string[][] {
  const start = parseISO(monthKey);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn }).map((weekStart) =>
    listWeekEndingOn(addCalendarDays(toCalendarDate(weekStart), 6)),
  );
}

export function addCalendarMonths(monthKey: string, monthCount: number): string {
  return getMonthKey(toCalendarDate(addMonths(parseISO(monthKey), monthCount)));
}
