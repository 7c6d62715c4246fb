import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { EMPTY_COMPARISON_DRAFT, type ComparisonDraft } from '@/lib/comparison/comparison-draft';
import { useRequiredContext } from './use-required-context';

type ComparisonStore = StoreApi<ComparisonDraft>;

export function createComparisonStore(): ComparisonStore {
  return createStore(() => EMPTY_COMPARISON_DRAFT);
}

export const ComparisonStoreContext = createContext<ComparisonStore | null>(null);
ComparisonStoreContext.displayName = 'ComparisonStoreContext';

export function useComparisonStore(): ComparisonStore {
  return useRequiredContext(ComparisonStoreContext);
}

export function useComparisonDraft(): ComparisonDraft {
  return useStore(useComparisonStore());
}
