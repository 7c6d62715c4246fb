import { getMonthKey } from '@/lib/dates/calendar-date';
import type { Egg } from './egg';

/** A YYYY-MM month heading, or an egg. */
export type EggListItem = string | Egg;

/** Inserts a month heading before the first egg of each month. `eggs` must be sorted by date. */
export function insertMonthHeadings(eggs: Egg[]): EggListItem[] {
  const items: EggListItem[] = [];
  let currentMonthKey = '';
  for (const egg of eggs) {
    const monthKey = getMonthKey(egg.laidDate);
    if (monthKey !== currentMonthKey) items.push(monthKey);
    currentMonthKey = monthKey;
    items.push(egg);
  }
  return items;
}
