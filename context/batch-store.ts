import { createStore, type StoreApi } from 'zustand';
import type { BatchEntry } from '@/lib/eggs/batch-entry';

interface BatchState {
  entriesByHenId: Record<string, BatchEntry>;
  errorsByHenId: Record<string, string | undefined>;
  toggleEntry(henId: string): void;
  /** Merges `overrides` into the entry and checks it. */
  editEntry(henId: string, overrides: BatchEntry['overrides']): void;
}

export type BatchStore = StoreApi<BatchState>;

/** Holds the rows of one "Log eggs" screen outside the list, which recycles its row components. */
export function createBatchStore(createId: () => string): BatchStore {
  return createStore((set) => {
    function updateEntry(
      henId: string,
      getChanges: (entry: BatchEntry) => Partial<BatchEntry>,
    ): void {
      set(({ entriesByHenId, errorsByHenId }) => {
        const entry = entriesByHenId[henId] ?? {
          eggId: createId(),
          isChecked: false,
          overrides: {},
        };
        return {
          entriesByHenId: { ...entriesByHenId, [henId]: { ...entry, ...getChanges(entry) } },
          errorsByHenId: { ...errorsByHenId, [henId]: undefined },
        };
      });
    }

    return {
      entriesByHenId: {},
      errorsByHenId: {},
      toggleEntry: (henId) => updateEntry(henId, (entry) => ({ isChecked: !entry.isChecked })),
      editEntry: (henId, overrides) =>
        updateEntry(henId, (entry) => ({
          isChecked: true,
          overrides: { ...entry.overrides, ...overrides },
        })),
    };
  });
}
