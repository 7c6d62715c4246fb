import { useCallback } from 'react';
import { useServices } from '@/context/app-services';

/**
 * Returns a function that deletes the photo files that no committed hen refers to. Its read is
 * queued behind pending writes. After a failure the files remain until the next call or launch.
 */
export function useDeleteUnusedPhotos(): () => void {
  const { repository, photoStore } = useServices();
  return useCallback(() => {
    repository
      .listPhotoFileNames()
      .then((fileNames) => photoStore.deletePhotosExcept(fileNames))
      .catch((error: unknown) => console.warn('Deleting unreferenced photo files failed', error));
  }, [repository, photoStore]);
}
