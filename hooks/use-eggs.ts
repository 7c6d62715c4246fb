import {
  keepPreviousData,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/context/app-services';
import { useDisplay } from '@/context/display-context';
import type { Egg } from '@/lib/eggs/egg';
import type { DailyColourCount } from '@/lib/storage/egg-table';
import {
  getEggsByDateQuery,
  getEggsByIdsQuery,
  getHenEggsQuery,
  getWeekColoursQuery,
  refreshHensAndEggs,
} from './journal-queries';
import { useRefreshAfterDelete } from './use-refresh-after-delete';

export function useHenEggsQuery(henId: string): UseQueryResult<Egg[]> {
  return useQuery(getHenEggsQuery(useServices().repository, henId));
}

export function useHenEggsQueries(henIds: string[]): UseQueryResult<Egg[]>[] {
  const { repository } = useServices();
  return useQueries({ queries: henIds.map((henId) => getHenEggsQuery(repository, henId)) });
}

/** Keeps the previous result while a changed `eggIds` loads. */
export function useEggsByIdsQuery(eggIds: string[]): UseQueryResult<Egg[]> {
  const { repository } = useServices();
  return useQuery({ ...getEggsByIdsQuery(repository, eggIds), placeholderData: keepPreviousData });
}

export function useEggsByDateQuery(laidDate: string): UseQueryResult<Egg[]> {
  return useQuery(getEggsByDateQuery(useServices().repository, laidDate));
}

/** The seven days up to today. Keeps the previous result while a new day loads. */
export function useWeekColoursQuery(): UseQueryResult<DailyColourCount[]> {
  const query = getWeekColoursQuery(useServices().repository, useDisplay().today);
  return useQuery({ ...query, placeholderData: keepPreviousData });
}

/** `originalEgg` is the stored record of an edited egg, whose previous hen also changes. */
export function useSaveEggs(originalEgg?: Egg): UseMutationResult<void, Error, Egg[]> {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (eggs) => repository.saveEggs(eggs),
    onSuccess: (_, eggs) => {
      const henIds = (originalEgg ? [...eggs, originalEgg] : eggs).map((egg) => egg.henId);
      return refreshHensAndEggs(queryClient, repository, [...new Set(henIds)]);
    },
  });
}

/** `onDeleted` runs before the queries refresh, so the screen can leave before its record does. */
export function useDeleteEgg(onDeleted: () => void): UseMutationResult<void, Error, Egg> {
  const { repository } = useServices();
  const refreshAfterDelete = useRefreshAfterDelete();
  return useMutation({
    mutationFn: (egg) => repository.deleteEgg(egg.id),
    onSuccess: async (_, egg) => {
      onDeleted();
      await refreshAfterDelete(egg.henId);
    },
  });
}
