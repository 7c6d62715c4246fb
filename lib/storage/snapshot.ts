import type { Hen } from '@/lib/hens/hen';
import type { Settings } from '@/lib/settings/settings';
import { selectValues } from './key-value-table';
import { buildJsonObjectSql, EGG_JSON_SQL, HEN_COLUMNS } from './record-sql';
import {
  BATCH_SIZE,
  runTransaction,
  selectRecords,
  selectRow,
  type SqlConnection,
} from './sql-connection';

export interface JournalSnapshot {
  settings: Settings;
  hens: Hen[];
  /** Calls `visitBatch` with consecutive batches of eggs as JSON text, oldest laid date first. */
  forEachEggBatch(
    visitBatch: (eggJsonTexts: string[], completedFraction: number) => Promise<void>,
  ): Promise<void>;
}

interface EggCursorRow {
  json: string;
  laidDate: string;
  rowNumber: number;
}

const SELECT_HENS_SQL = `SELECT ${buildJsonObjectSql(HEN_COLUMNS)} AS json FROM hens ORDER BY rowid`;

const SELECT_EGG_BATCH_SQL = `
  SELECT ${EGG_JSON_SQL} AS json, laidDate, rowid AS rowNumber FROM eggs
  WHERE (laidDate, rowid) > (?, ?) ORDER BY laidDate, rowid LIMIT ${BATCH_SIZE}`;

async function forEachEggBatch(
  connection: SqlConnection,
  visitBatch: Parameters<JournalSnapshot['forEachEggBatch']>[0],
): Promise<void> {
  const { eggCount } = await selectRow<{ eggCount: number }>(
    connection,
    'SELECT count(*) AS eggCount FROM eggs',
  );
  let cursor: EggCursorRow | undefined;
  for (let visitedCount = 0; visitedCount < eggCount; visitedCount += BATCH_SIZE) {
    const rows = await connection.getAllAsync<EggCursorRow>(SELECT_EGG_BATCH_SQL, [
      cursor?.laidDate ?? '',
      cursor?.rowNumber ?? 0,
    ]);
    cursor = rows[rows.length - 1];
    await visitBatch(
      rows.map(({ json }) => json),
      (visitedCount + rows.length) / eggCount,
    );
  }
}

/** Runs `consumeSnapshot` inside one read transaction. */
export function readSnapshot(
  connection: SqlConnection,
  defaultSettings: Settings,
  consumeSnapshot: (snapshot: JournalSnapshot) => Promise<void>,
): Promise<void> {
  return runTransaction(connection, async () =>
    consumeSnapshot({
      settings: await selectValues(connection, 'settings', defaultSettings),
      hens: await selectRecords<Hen>(connection, SELECT_HENS_SQL),
      forEachEggBatch: (visitBatch) => forEachEggBatch(connection, visitBatch),
    }),
  );
}
