import type { RangeDays } from '@/lib/dates/date-range';

export const MIN_COMPARISON_SIZE = 2;
export const MAX_COMPARISON_SIZE = 4;

export type ComparisonMode = 'eggs' | 'hens';

export interface ComparisonDraft {
  mode: ComparisonMode;
  eggIds: string[];
  henIds: string[];
  rangeDays: RangeDays;
}

export const DRAFT_ID_KEYS = { eggs: 'eggIds', hens: 'henIds' } as const;

export const EMPTY_COMPARISON_DRAFT: ComparisonDraft = {
  mode: 'eggs',
  eggIds: [],
  henIds: [],
  rangeDays: null,
};

export function formatLimitMessage(mode: ComparisonMode): string {
  return `You can compare up to four ${mode}. Remove one to add another.`;
}

/** "3 of 4", with no-break spaces. */
export function formatSelectionCount(ids: string[]): string {
  return `${ids.length}\u00a0of\u00a0${MAX_COMPARISON_SIZE}`;
}
