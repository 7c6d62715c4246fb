import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, useWindowDimensions } from 'react-native';
import type { AppServices } from '@/context/app-services';
import type { WeekdayIndex } from '@/lib/dates/month-grid';
import { createDefaultSettings } from '@/lib/settings/settings';
import { createJournalRepository } from '@/lib/storage/journal-repository';
import { DateTimePicker } from './date-time-picker';
import { filePicker, fileSharing } from './files';
import { haptics } from './haptics';
import { photoPicker, photoStore } from './photos';

const DATABASE_NAME = 'shellbook.db';

/** expo-localization numbers weekdays from Sunday = 1. */
function getFirstWeekday(): WeekdayIndex {
  return ((getCalendars()[0].firstWeekday ?? 2) - 1) as WeekdayIndex;
}

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Call before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createDeviceServices(): AppServices {
  void SplashScreen.preventAutoHideAsync();
  return {
    repository: createJournalRepository(
      () => openDatabaseAsync(DATABASE_NAME),
      createDefaultSettings(getLocales()[0].regionCode),
    ),
    getNow: () => new Date(),
    createId: randomUUID,
    firstWeekday: getFirstWeekday(),
    photoPicker,
    photoStore,
    filePicker,
    fileSharing,
    haptics,
    DateTimePicker,
    useFontScale,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
