import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { useServices } from '@/context/app-services';
import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/settings/preferences';
import type { Settings } from '@/lib/settings/settings';
import {
  getPreferencesQuery,
  getSettingsQuery,
  PREFERENCES_KEY,
  SETTINGS_KEY,
} from './journal-queries';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useQuery(getSettingsQuery(useServices().repository));
}

export function usePreferencesQuery(): UseQueryResult<Preferences> {
  return useQuery(getPreferencesQuery(useServices().repository));
}

export function usePreferences(): Preferences {
  return usePreferencesQuery().data ?? DEFAULT_PREFERENCES;
}

function useCachePatch(queryKey: QueryKey): (changes: object) => void {
  const queryClient = useQueryClient();
  return (changes) =>
    queryClient.setQueryData<object>(queryKey, (values) => ({ ...values, ...changes }));
}

function showSaveFailure(): void {
  toast.error(SAVE_FAILED_MESSAGE);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { repository } = useServices();
  const patchCache = useCachePatch(SETTINGS_KEY);
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => repository.updateSettings(changes),
    onSuccess: (_, changes) => patchCache(changes),
    onError: showSaveFailure,
  }).mutate;
}

/** A change applies before it is written, so a full disk cannot block the first-launch screen. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { repository } = useServices();
  const patchCache = useCachePatch(PREFERENCES_KEY);
  return useMutation({
    mutationFn: (changes: Partial<Preferences>) => repository.updatePreferences(changes),
    onMutate: (changes) => patchCache(changes),
    onError: showSaveFailure,
  }).mutate;
}
