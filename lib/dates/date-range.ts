import { addCalendarDays } from './calendar-date';

/** Length of a range that ends today; null is unbounded. */
export type RangeDays = 30 | 90 | 365 | null;

export const RANGE_OPTIONS: { value: RangeDays; label: string }[] = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
  { value: null, label: 'All' },
];

export function filterByRange<Item extends { laidDate: string }>(
  items: Item[],
  rangeDays: RangeDays,
  today: string,
): Item[] {
  if (rangeDays === null) return items;
  const firstDate = addCalendarDays(today, 1 - rangeDays);
  return items.filter(({ laidDate }) => laidDate >= firstDate && laidDate <= today);
}
