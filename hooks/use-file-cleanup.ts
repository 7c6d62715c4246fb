import { useCallback, useEffect } from 'react';
import { useServices } from '@/context/app-services';

/** A failed cleanup must not interrupt the keeper. Its files remain until the next launch. */
function runCleanup(deleteFiles: () => Promise<void>): void {
  deleteFiles().catch((error: unknown) => console.warn('Deleting unused files failed', error));
}

/**
 * Returns a function that deletes the photo files that no committed hen refers to. Its read is
 * queued behind pending writes.
 */
export function useDeleteUnusedPhotos(): () => void {
  const { repository, photoStore } = useServices();
  return useCallback(
    () =>
      runCleanup(async () => photoStore.deletePhotosExcept(await repository.listPhotoFileNames())),
    [repository, photoStore],
  );
}

/** Deletes what an earlier run left behind: shared exports, and the photo of an interrupted form. */
export function useLaunchCleanup(): void {
  const { fileSharing } = useServices();
  const deleteUnusedPhotos = useDeleteUnusedPhotos();
  useEffect(() => {
    runCleanup(async () => fileSharing.deleteCachedFiles());
    deleteUnusedPhotos();
  }, [fileSharing, deleteUnusedPhotos]);
}
