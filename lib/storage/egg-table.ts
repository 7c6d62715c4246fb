import type { Egg } from '@/lib/eggs/egg';
import type { Colour } from '@/lib/eggs/egg-options';
import { buildUpsertSql, EGG_COLUMNS, EGG_JSON_SQL } from './record-sql';
import { selectRecords, type SqlConnection } from './sql-connection';

export interface DailyColourCount {
  laidDate: string;
  colour: Colour | null;
  count: number;
}

// NULL sorts first in SQLite, so an egg without laidTime is the earliest of its day.
export const NEWEST_FIRST_SQL = 'ORDER BY laidDate DESC, laidTime DESC, createdAt DESC';

function selectEggs(
  connection: SqlConnection,
  condition: string,
  parameter: string,
): Promise<Egg[]> {
  const sql = `SELECT ${EGG_JSON_SQL} AS json FROM eggs WHERE ${condition} ${NEWEST_FIRST_SQL}`;
  return selectRecords(connection, sql, [parameter]);
}

export function selectEggsByHen(connection: SqlConnection, henId: string): Promise<Egg[]> {
  return selectEggs(connection, 'henId = ?', henId);
}

export function selectEggsByDate(connection: SqlConnection, laidDate: string): Promise<Egg[]> {
  return selectEggs(connection, 'laidDate = ?', laidDate);
}

export function selectEggsByIds(connection: SqlConnection, eggIds: string[]): Promise<Egg[]> {
  return selectEggs(connection, 'id IN (SELECT value FROM json_each(?))', JSON.stringify(eggIds));
}

export function selectDailyColourCounts(
  connection: SqlConnection,
  firstDate: string,
  lastDate: string,
): Promise<DailyColourCount[]> {
  return connection.getAllAsync(
    `SELECT laidDate, colour, count(*) AS count FROM eggs
     WHERE laidDate BETWEEN ? AND ? GROUP BY laidDate, colour`,
    [firstDate, lastDate],
  );
}

/** One statement, so either every egg is written or none. */
export async function upsertEggs(connection: SqlConnection, eggs: Egg[]): Promise<void> {
  await connection.runAsync(buildUpsertSql('eggs', EGG_COLUMNS), [JSON.stringify(eggs)]);
}

export async function deleteEgg(connection: SqlConnection, eggId: string): Promise<void> {
  await connection.runAsync('DELETE FROM eggs WHERE id = ?', [eggId]);
}
