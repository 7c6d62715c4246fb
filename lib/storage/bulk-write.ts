import { splitIntoBatches } from '@/lib/collections/arrays';
import type { Egg } from '@/lib/eggs/egg';
import type { PortableHen } from '@/lib/hens/hen';
import type { RecordMetadata } from '@/lib/records/record-metadata';
import type { Settings } from '@/lib/settings/settings';
import { upsertValues } from './key-value-table';
import { buildUpsertSql, EGG_COLUMNS, PORTABLE_HEN_COLUMNS } from './record-sql';
import { BATCH_SIZE, runTransaction, selectRow, type SqlConnection } from './sql-connection';

export type ImportMode = 'merge' | 'replace';

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface JournalRecords {
  settings: Settings;
  hens: PortableHen[];
  eggs: Egg[];
}

/** How the incoming records of one table relate to the stored ones, by ID. */
export interface TableOverlap {
  incomingCount: number;
  storedCount: number;
  matchedCount: number;
  /** Matched records whose incoming updatedAt is later than the stored one. */
  newerCount: number;
}

export interface RecordOverlap {
  hens: TableOverlap;
  eggs: TableOverlap;
}

async function measureTableOverlap(
  connection: SqlConnection,
  table: 'hens' | 'eggs',
  records: RecordMetadata[],
  onProgress?: ProgressListener,
): Promise<TableOverlap> {
  const { storedCount } = await selectRow<{ storedCount: number }>(
    connection,
    `SELECT count(*) AS storedCount FROM ${table}`,
  );
  const overlap = { incomingCount: records.length, storedCount, matchedCount: 0, newerCount: 0 };
  if (storedCount === 0) return overlap;

  const batches = splitIntoBatches(records, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    const counts = await selectRow<{ matchedCount: number; newerCount: number }>(
      connection,
      `SELECT count(*) AS matchedCount,
              count(*) FILTER (WHERE incoming.value ->> 1 > stored.updatedAt) AS newerCount
       FROM json_each(?) AS incoming CROSS JOIN ${table} AS stored
       WHERE stored.id = incoming.value ->> 0`,
      [JSON.stringify(batch.map(({ id, updatedAt }) => [id, updatedAt]))],
    );
    overlap.matchedCount += counts.matchedCount;
    overlap.newerCount += counts.newerCount;
    onProgress?.((index + 1) / batches.length);
  }
  return overlap;
}

export async function measureOverlap(
  connection: SqlConnection,
  records: JournalRecords,
  onProgress?: ProgressListener,
): Promise<RecordOverlap> {
  return {
    hens: await measureTableOverlap(connection, 'hens', records.hens),
    eggs: await measureTableOverlap(connection, 'eggs', records.eggs, onProgress),
  };
}

/** Writes `records` in one transaction. Hens are upserted without photoUri, so photos remain. */
export function importRecords(
  connection: SqlConnection,
  records: JournalRecords,
  mode: ImportMode,
  onProgress?: ProgressListener,
): Promise<void> {
  const updateCondition = mode === 'merge' ? 'WHERE excluded.updatedAt > updatedAt' : '';
  const upsertHensSql = `${buildUpsertSql('hens', PORTABLE_HEN_COLUMNS)} ${updateCondition}`;
  const upsertEggsSql = `${buildUpsertSql('eggs', EGG_COLUMNS)} ${updateCondition}`;

  return runTransaction(connection, async () => {
    if (mode === 'replace') {
      await connection.execAsync('DELETE FROM eggs');
      await connection.runAsync(
        'DELETE FROM hens WHERE id NOT IN (SELECT value FROM json_each(?))',
        [JSON.stringify(records.hens.map((hen) => hen.id))],
      );
      await upsertValues(connection, 'settings', records.settings);
    }
    await connection.runAsync(upsertHensSql, [JSON.stringify(records.hens)]);
    const batches = splitIntoBatches(records.eggs, BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await connection.runAsync(upsertEggsSql, [JSON.stringify(batch)]);
      onProgress?.((index + 1) / batches.length);
    }
  });
}

export async function deleteAllRecords(connection: SqlConnection): Promise<void> {
  await runTransaction(connection, async () => {
    await connection.execAsync('DELETE FROM eggs');
    await connection.execAsync('DELETE FROM hens');
    await connection.execAsync('DELETE FROM settings');
  });
  // Deleted text stays in free pages and in the WAL file until both are rewritten.
  await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
