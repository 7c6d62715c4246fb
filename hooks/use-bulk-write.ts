import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/context/app-services';
import { useComparisonStore } from '@/context/comparison-store';
import { EMPTY_COMPARISON_DRAFT } from '@/lib/comparison/comparison-draft';
import { refreshAllQueries } from './journal-queries';
import { usePruneComparisonDraft } from './use-comparison';
import { useDeleteUnusedPhotos } from './use-file-cleanup';

/** Returns a function that aligns the queries, the draft and the photos with the database. */
export function useRefreshAfterBulkWrite(): () => Promise<void> {
  const queryClient = useQueryClient();
  const pruneComparisonDraft = usePruneComparisonDraft();
  const deleteUnusedPhotos = useDeleteUnusedPhotos();
  return async () => {
    deleteUnusedPhotos();
    await Promise.all([pruneComparisonDraft(), refreshAllQueries(queryClient)]);
  };
}

export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const { repository, fileSharing } = useServices();
  const comparisonStore = useComparisonStore();
  const refreshAfterBulkWrite = useRefreshAfterBulkWrite();
  return useMutation({
    mutationFn: async () => {
      await repository.deleteAllRecords();
      fileSharing.deleteCachedFiles();
    },
    onSuccess: () => comparisonStore.setState(EMPTY_COMPARISON_DRAFT),
    // Also after an error: VACUUM can fail when the deletion has already committed.
    onSettled: refreshAfterBulkWrite,
  });
}
