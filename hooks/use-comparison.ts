import { useServices } from '@/context/app-services';
import { useComparisonStore } from '@/context/comparison-store';
import { toggleItem } from '@/lib/collections/arrays';
import {
  DRAFT_ID_KEYS,
  MAX_COMPARISON_SIZE,
  type ComparisonMode,
} from '@/lib/comparison/comparison-draft';

/** Returns a function that adds or removes an ID. It returns false when the draft is full. */
export function useToggleComparisonId(mode: ComparisonMode): (id: string) => boolean {
  const store = useComparisonStore();
  const key = DRAFT_ID_KEYS[mode];
  return (id) => {
    const ids = toggleItem(store.getState()[key], id);
    if (ids.length > MAX_COMPARISON_SIZE) return false;
    store.setState({ mode, [key]: ids });
    return true;
  };
}

/** Returns a function that removes the IDs of deleted records from the draft. It never rejects. */
export function usePruneComparisonDraft(): () => Promise<void> {
  const { repository } = useServices();
  const store = useComparisonStore();
  return async () => {
    const { eggIds, henIds } = store.getState();
    // After a failed read no ID can be confirmed, so the draft is emptied.
    const records = await Promise.all([
      repository.listEggsByIds(eggIds),
      repository.listHenSummaries(henIds),
    ]).catch(() => []);
    const storedIds = new Set(records.flat().map((record) => record.id));
    store.setState({
      eggIds: eggIds.filter((id) => storedIds.has(id)),
      henIds: henIds.filter((id) => storedIds.has(id)),
    });
  };
}
