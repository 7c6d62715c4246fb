import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { App } from '@/app/app';
import type { AppServices } from '@/context/app-services';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserFilePicker, browserFileSharing } from './browser-files';
import { browserPhotoStore } from './browser-photo-store';
import { applyBrowserFontScale, retainCoveredScreenLayout } from './browser-styles';
import { injectFailure } from './failure-injection';
import { generateSampleRecords } from './sample-records';

/** Long enough for the page that a reload replaces to release its lock. */
const LOCK_TIMEOUT_MS = 1500;

/** Resolves to false when another tab holds the database, which only one tab can open. */
function acquireDatabaseLock(): Promise<boolean> {
  return new Promise((resolve) => {
    const options = { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) };
    const holdUntilUnload = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('shellbook-database', options, holdUntilUnload)
      .catch(() => resolve(false));
  });
}

async function loadSampleIfEmpty({ repository, getNow }: AppServices): Promise<void> {
  if ((await repository.listHenSummaries()).length > 0) return;
  await repository.importRecords(generateSampleRecords(toCalendarDate(getNow())), 'merge');
}

/** Adds stand-ins for what a browser lacks, and applies the options in the page's address. */
async function createPreviewServices(services: AppServices): Promise<AppServices | 'locked'> {
  if (!(await acquireDatabaseLock())) return 'locked';
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('sample')) await loadSampleIfEmpty(services);
  const fontScale = Number(parameters.get('fontScale') ?? 1);
  applyBrowserFontScale(fontScale);
  retainCoveredScreenLayout();
  return {
    ...injectFailure(
      {
        ...services,
        photoStore: browserPhotoStore,
        filePicker: browserFilePicker,
        fileSharing: browserFileSharing,
      },
      parameters.get('fail'),
    ),
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    DateTimePicker: BrowserDateTimePicker,
    useFontScale: () => fontScale,
    setNativeAppearance: () => undefined,
  };
}

export function BrowserPreview({ services }: { services: AppServices }): ReactElement | null {
  const [preview, setPreview] = useState<AppServices | 'locked' | null>(null);
  useEffect(() => void createPreviewServices(services).then(setPreview), [services]);

  if (preview === 'locked') {
    return (
      <Text style={styles.message}>
        The preview is open in another tab. Close that tab, then reload this one.
      </Text>
    );
  }
  return preview && <App services={preview} />;
}

const styles = StyleSheet.create({
  message: { padding: 24, fontSize: 16 },
});
