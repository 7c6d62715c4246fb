import type { Hen, HenSummary } from '@/lib/hens/hen';
import { NEWEST_FIRST_SQL } from './egg-table';
import { buildJsonObjectSql, buildUpsertSql, EGG_JSON_SQL, HEN_COLUMNS } from './record-sql';
import { runTransaction, selectRecords, type SqlConnection } from './sql-connection';

const HEN_EGGS_SQL = 'FROM eggs WHERE henId = hens.id';

const SELECT_SUMMARIES_SQL = `SELECT ${buildJsonObjectSql(HEN_COLUMNS, {
  eggCount: `(SELECT count(*) ${HEN_EGGS_SQL})`,
  firstLaidDate: `(SELECT min(laidDate) ${HEN_EGGS_SQL})`,
  lastEgg: `json((SELECT ${EGG_JSON_SQL} ${HEN_EGGS_SQL} ${NEWEST_FIRST_SQL} LIMIT 1))`,
})} AS json FROM hens`;

/** Selects the summaries of `henIds`, or of every hen when it is omitted. */
export function selectHenSummaries(
  connection: SqlConnection,
  henIds?: string[],
): Promise<HenSummary[]> {
  if (!henIds) return selectRecords(connection, SELECT_SUMMARIES_SQL);
  const sql = `${SELECT_SUMMARIES_SQL} WHERE id IN (SELECT value FROM json_each(?))`;
  return selectRecords(connection, sql, [JSON.stringify(henIds)]);
}

export async function selectPhotoFileNames(connection: SqlConnection): Promise<string[]> {
  const sql = 'SELECT photoUri FROM hens WHERE photoUri IS NOT NULL';
  const rows = await connection.getAllAsync<{ photoUri: string }>(sql, []);
  return rows.map(({ photoUri }) => photoUri);
}

export async function upsertHen(connection: SqlConnection, hen: Hen): Promise<void> {
  await connection.runAsync(buildUpsertSql('hens', HEN_COLUMNS), [JSON.stringify([hen])]);
}

export async function deleteHen(connection: SqlConnection, henId: string): Promise<void> {
  await runTransaction(connection, () =>
    connection.runAsync('DELETE FROM hens WHERE id = ?', [henId]),
  );
}
