export type AppearancePreference = 'system' | 'light' | 'dark';
export type FlockSortOrder = 'latestEgg' | 'name';

/** Per-device choices. Unlike Settings, they are not exported, imported or reset. */
export interface Preferences {
  appearance: AppearancePreference;
  flockSortOrder: FlockSortOrder;
  showsRetiredHens: boolean;
  copiesLastEgg: boolean;
  isDisclaimerAcknowledged: boolean;
  lastExportAt: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  flockSortOrder: 'latestEgg',
  showsRetiredHens: false,
  copiesLastEgg: false,
  isDisclaimerAcknowledged: false,
  lastExportAt: null,
};
