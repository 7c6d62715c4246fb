import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/context/app-services';
import { refreshHensAndEggs } from './journal-queries';
import { usePruneComparisonDraft } from './use-comparison';

/** Returns a function that updates the draft and the queries after deleting a hen or her egg. */
export function useRefreshAfterDelete(): (henId: string) => Promise<void> {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  const pruneComparisonDraft = usePruneComparisonDraft();
  return async (henId) => {
    await Promise.all([
      pruneComparisonDraft(),
      refreshHensAndEggs(queryClient, repository, [henId]),
    ]);
  };
}
