import type { Egg } from '@/lib/eggs/egg';
import type { RecordCounts } from '@/lib/records/record-counts';
import type { FlockSortOrder } from '@/lib/settings/preferences';
import { normalizeSearchText } from '@/lib/text/text-format';
import type { Hen, HenSummary } from './hen';

const MAX_HEN_COUNT_WITHOUT_SEARCH = 8;
const MAX_BREED_SUGGESTION_COUNT = 6;

// One shared instance: localeCompare with options is slow on Hermes.
const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function sortHensByName<Item extends Hen>(hens: Item[]): Item[] {
  return [...hens].sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** A missing time sorts as the earliest of its day, and a missing egg before every egg. */
function getChronologicalKey(egg: Egg | null): string {
  return egg ? `${egg.laidDate} ${egg.laidTime ?? '--:--'} ${egg.createdAt}` : '';
}

function compareByLatestEgg(first: HenSummary, second: HenSummary): number {
  const firstKey = getChronologicalKey(first.lastEgg);
  const secondKey = getChronologicalKey(second.lastEgg);
  if (firstKey === secondKey) return 0;
  return firstKey > secondKey ? -1 : 1;
}

export function sortHens(hens: HenSummary[], sortOrder: FlockSortOrder): HenSummary[] {
  const hensByName = sortHensByName(hens);
  return sortOrder === 'name' ? hensByName : hensByName.sort(compareByLatestEgg);
}

export function isActiveHen(hen: Pick<Hen, 'status'>): boolean {
  return hen.status === 'active';
}

export function isSearchOffered(hens: Hen[]): boolean {
  return hens.length > MAX_HEN_COUNT_WITHOUT_SEARCH;
}

/** Returns the hens whose name, breed and notes together contain every word of `query`. */
export function searchHens<Item extends Hen>(hens: Item[], query: string): Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return hens;
  return hens.filter((hen) => {
    const text = normalizeSearchText(`${hen.name} ${hen.breed ?? ''} ${hen.notes}`);
    return words.every((word) => text.includes(word));
  });
}

function normalizeName(name: string): string {
  return name.normalize('NFC').trim().toLowerCase();
}

/** Returns another active hen with the same name as `candidate`, if `candidate` is active. */
export function findDuplicateHen(
  hens: Hen[],
  candidate: Pick<Hen, 'id' | 'name' | 'status'>,
): Hen | undefined {
  if (!isActiveHen(candidate)) return undefined;
  const name = normalizeName(candidate.name);
  return hens.find(
    (hen) => hen.id !== candidate.id && isActiveHen(hen) && normalizeName(hen.name) === name,
  );
}

/** Lists the flock's distinct breeds that contain `input`, without an exact match. */
export function suggestBreeds(hens: Hen[], input: string): string[] {
  const query = normalizeSearchText(input.trim());
  const breedsByKey = new Map<string, string>();
  for (const { breed } of hens) {
    if (breed) breedsByKey.set(normalizeSearchText(breed), breed);
  }
  return [...breedsByKey]
    .filter(([key, breed]) => key.includes(query) && breed !== input.trim())
    .map(([, breed]) => breed)
    .sort(nameCollator.compare)
    .slice(0, MAX_BREED_SUGGESTION_COUNT);
}

export function countFlockRecords(hens: HenSummary[]): RecordCounts {
  return { henCount: hens.length, eggCount: hens.reduce((sum, hen) => sum + hen.eggCount, 0) };
}
