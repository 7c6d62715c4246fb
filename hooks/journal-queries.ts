// Every query key and every invalidation rule is defined in this module.
import { QueryClient, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import type { Egg } from '@/lib/eggs/egg';
import type { HenSummary } from '@/lib/hens/hen';
import type { Preferences } from '@/lib/settings/preferences';
import type { Settings } from '@/lib/settings/settings';
import type { DailyColourCount } from '@/lib/storage/egg-table';
import type { JournalRepository } from '@/lib/storage/journal-repository';

export const SETTINGS_KEY = ['settings'];
export const PREFERENCES_KEY = ['preferences'];
const FLOCK_KEY = ['flock'];
const HEN_EGGS_KEY = ['henEggs'];
/** Prefix of the small egg queries that span hens. */
const FLOCK_EGGS_KEY = ['flockEggs'];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only this app writes to the database, so data is fresh until a write invalidates it.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

export function getSettingsQuery(repository: JournalRepository): UseQueryOptions<Settings> {
  return { queryKey: SETTINGS_KEY, queryFn: () => repository.getSettings() };
}

export function getPreferencesQuery(repository: JournalRepository): UseQueryOptions<Preferences> {
  return { queryKey: PREFERENCES_KEY, queryFn: () => repository.getPreferences() };
}

export function getFlockQuery(repository: JournalRepository): UseQueryOptions<HenSummary[]> {
  return { queryKey: FLOCK_KEY, queryFn: () => repository.listHenSummaries() };
}

export function getHenEggsQuery(
  repository: JournalRepository,
  henId: string,
): UseQueryOptions<Egg[]> {
  return { queryKey: [...HEN_EGGS_KEY, henId], queryFn: () => repository.listEggsByHen(henId) };
}

export function getEggsByIdsQuery(
  repository: JournalRepository,
  eggIds: string[],
): UseQueryOptions<Egg[]> {
  return {
    queryKey: [...FLOCK_EGGS_KEY, 'ids', eggIds],
    queryFn: () => repository.listEggsByIds(eggIds),
  };
}

export function getEggsByDateQuery(
  repository: JournalRepository,
  laidDate: string,
): UseQueryOptions<Egg[]> {
  return {
    queryKey: [...FLOCK_EGGS_KEY, 'date', laidDate],
    queryFn: () => repository.listEggsByDate(laidDate),
  };
}

export function getWeekColoursQuery(
  repository: JournalRepository,
  lastDate: string,
): UseQueryOptions<DailyColourCount[]> {
  return {
    queryKey: [...FLOCK_EGGS_KEY, 'week', lastDate],
    queryFn: () => repository.countDailyColours(addCalendarDays(lastDate, -6), lastDate),
  };
}

/** Refetches mounted queries and drops the others, so that no screen opens with stale data. */
function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  return queryClient.invalidateQueries({ queryKey });
}

/** Rereads only `henIds`, so that the cost of a save does not grow with the rest of the flock. */
export async function refreshHens(
  queryClient: QueryClient,
  repository: JournalRepository,
  henIds: string[],
): Promise<void> {
  // Patching a failed query would mark its stale entries as fresh.
  if (queryClient.getQueryState(FLOCK_KEY)?.status !== 'success') {
    return refreshQueries(queryClient, FLOCK_KEY);
  }
  try {
    const changedHens = await repository.listHenSummaries(henIds);
    queryClient.setQueryData<HenSummary[]>(FLOCK_KEY, (hens = []) => [
      ...hens.filter((hen) => !henIds.includes(hen.id)),
      ...changedHens,
    ]);
  } catch {
    // The write has committed. The flock query reports the read failure.
    await refreshQueries(queryClient, FLOCK_KEY);
  }
}

export async function refreshHensAndEggs(
  queryClient: QueryClient,
  repository: JournalRepository,
  henIds: string[],
): Promise<void> {
  await Promise.all([
    refreshHens(queryClient, repository, henIds),
    refreshQueries(queryClient, FLOCK_EGGS_KEY),
    ...henIds.map((henId) => refreshQueries(queryClient, [...HEN_EGGS_KEY, henId])),
  ]);
}

export function refreshAllQueries(queryClient: QueryClient): Promise<void> {
  return refreshQueries(queryClient, []);
}
