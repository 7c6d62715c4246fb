import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/context/app-services';
import type { Hen, HenSummary } from '@/lib/hens/hen';
import { getFlockQuery, refreshHens } from './journal-queries';
import { useRefreshAfterDelete } from './use-refresh-after-delete';
import { useDeleteUnusedPhotos } from './use-file-cleanup';

const NO_HENS: HenSummary[] = [];

export function useFlockQuery(): UseQueryResult<HenSummary[]> {
  return useQuery(getFlockQuery(useServices().repository));
}

/** The flock loads at start-up, and the Flock screen reports a failure to read it. */
export function useHens(): HenSummary[] {
  return useFlockQuery().data ?? NO_HENS;
}

export function useHen(henId: string | undefined): HenSummary | undefined {
  return useHens().find((hen) => hen.id === henId);
}

/** Returns a function that looks up the name of a hen by ID. */
export function useHenNameLookup(): (henId: string) => string {
  const hens = useHens();
  return (henId) => hens.find((hen) => hen.id === henId)?.name ?? '';
}

export function useSaveHen(): UseMutationResult<void, Error, Hen> {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (hen) => repository.saveHen(hen),
    onSuccess: (_, hen) => refreshHens(queryClient, repository, [hen.id]),
  });
}

/** `onDeleted` runs before the queries refresh, so the screen can leave before its record does. */
export function useDeleteHen(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const { repository } = useServices();
  const refreshAfterDelete = useRefreshAfterDelete();
  const deleteUnusedPhotos = useDeleteUnusedPhotos();
  return useMutation({
    mutationFn: (henId) => repository.deleteHen(henId),
    onSuccess: async (_, henId) => {
      onDeleted();
      deleteUnusedPhotos();
      await refreshAfterDelete(henId);
    },
  });
}
