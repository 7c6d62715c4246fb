import { formatRelativeDate } from '@/lib/dates/date-format';
import type { DisplayOptions } from '@/lib/settings/settings';
import { formatCount, joinDetails } from '@/lib/text/text-format';
import type { HenSummary } from './hen';

export function formatLastEgg({ lastEgg }: HenSummary, display: DisplayOptions): string {
  return lastEgg ? `Last egg ${formatRelativeDate(lastEgg.laidDate, display)}` : 'No eggs yet';
}

export function formatBreedAndEggCount(hen: HenSummary): string {
  return joinDetails([hen.breed, formatCount(hen.eggCount, 'egg')]);
}

/** Reads by code point: indexing by UTF-16 unit would split an emoji. */
export function getNameInitial(name: string): string {
  const [initial = ''] = name.normalize('NFC');
  return initial.toUpperCase();
}
