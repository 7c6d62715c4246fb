import type { SqlConnection } from './sql-connection';

type KeyValueTable = 'settings' | 'preferences';

/** Returns `defaults` overlaid with the JSON values stored in `table`. */
export async function selectValues<Values extends object>(
  connection: SqlConnection,
  table: KeyValueTable,
  defaults: Values,
): Promise<Values> {
  const sql = `SELECT key, value FROM ${table}`;
  const rows = await connection.getAllAsync<{ key: string; value: string }>(sql, []);
  const entries = rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]);
  return { ...defaults, ...Object.fromEntries(entries) };
}

export async function upsertValues(
  connection: SqlConnection,
  table: KeyValueTable,
  values: object,
): Promise<void> {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${table} SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}
