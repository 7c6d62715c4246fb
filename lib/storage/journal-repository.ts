import type { Egg } from '@/lib/eggs/egg';
import type { Hen, HenSummary } from '@/lib/hens/hen';
import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/settings/preferences';
import type { Settings } from '@/lib/settings/settings';
import {
  deleteAllRecords,
  importRecords,
  measureOverlap,
  type ImportMode,
  type JournalRecords,
  type ProgressListener,
  type RecordOverlap,
} from './bulk-write';
import { createConnectionQueue } from './connection-queue';
import {
  deleteEgg,
  selectDailyColourCounts,
  selectEggsByDate,
  selectEggsByHen,
  selectEggsByIds,
  upsertEggs,
  type DailyColourCount,
} from './egg-table';
import { deleteHen, selectHenSummaries, selectPhotoFileNames, upsertHen } from './hen-table';
import { selectValues, upsertValues } from './key-value-table';
import { readSnapshot, type JournalSnapshot } from './snapshot';
import type { SqlConnection } from './sql-connection';

/** Calls run one at a time, in order. Each write is atomic. Egg lists are newest first. */
export interface JournalRepository {
  listHenSummaries(henIds?: string[]): Promise<HenSummary[]>;
  listPhotoFileNames(): Promise<string[]>;
  saveHen(hen: Hen): Promise<void>;
  deleteHen(henId: string): Promise<void>;

  listEggsByHen(henId: string): Promise<Egg[]>;
  listEggsByDate(laidDate: string): Promise<Egg[]>;
  listEggsByIds(eggIds: string[]): Promise<Egg[]>;
  countDailyColours(firstDate: string, lastDate: string): Promise<DailyColourCount[]>;
  saveEggs(eggs: Egg[]): Promise<void>;
  deleteEgg(eggId: string): Promise<void>;

  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  getPreferences(): Promise<Preferences>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;

  /** `consumeSnapshot` must not call the repository, which is occupied until it resolves. */
  readSnapshot(consumeSnapshot: (snapshot: JournalSnapshot) => Promise<void>): Promise<void>;
  measureOverlap(records: JournalRecords, onProgress?: ProgressListener): Promise<RecordOverlap>;
  importRecords(
    records: JournalRecords,
    mode: ImportMode,
    onProgress?: ProgressListener,
  ): Promise<void>;
  deleteAllRecords(): Promise<void>;
}

export function createJournalRepository(
  openConnection: () => Promise<SqlConnection>,
  defaultSettings: Settings,
): JournalRepository {
  const enqueueTask = createConnectionQueue(openConnection);

  /** Supplies the connection to `operation` and runs it through the queue. */
  function bindOperation<Arguments extends unknown[], Result>(
    operation: (connection: SqlConnection, ...operationArguments: Arguments) => Promise<Result>,
  ): (...operationArguments: Arguments) => Promise<Result> {
    return (...operationArguments) =>
      enqueueTask((connection) => operation(connection, ...operationArguments));
  }

  return {
    listHenSummaries: bindOperation(selectHenSummaries),
    listPhotoFileNames: bindOperation(selectPhotoFileNames),
    saveHen: bindOperation(upsertHen),
    deleteHen: bindOperation(deleteHen),

    listEggsByHen: bindOperation(selectEggsByHen),
    listEggsByDate: bindOperation(selectEggsByDate),
    listEggsByIds: bindOperation(selectEggsByIds),
    countDailyColours: bindOperation(selectDailyColourCounts),
    saveEggs: bindOperation(upsertEggs),
    deleteEgg: bindOperation(deleteEgg),

    getSettings: () =>
      enqueueTask((connection) => selectValues(connection, 'settings', defaultSettings)),
    updateSettings: (changes) =>
      enqueueTask((connection) => upsertValues(connection, 'settings', changes)),
    getPreferences: () =>
      enqueueTask((connection) => selectValues(connection, 'preferences', DEFAULT_PREFERENCES)),
    updatePreferences: (changes) =>
      enqueueTask((connection) => upsertValues(connection, 'preferences', changes)),

    readSnapshot: (consumeSnapshot) =>
      enqueueTask((connection) => readSnapshot(connection, defaultSettings, consumeSnapshot)),
    measureOverlap: bindOperation(measureOverlap),
    importRecords: bindOperation(importRecords),
    deleteAllRecords: bindOperation(deleteAllRecords),
  };
}
