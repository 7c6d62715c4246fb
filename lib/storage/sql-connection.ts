export type SqlParameter = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameter[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

/** Rows per statement in bulk reads and writes. Each statement crosses the native boundary. */
export const BATCH_SIZE = 1000;

/** Commits if `task` resolves and rolls back otherwise. The caller must hold the connection. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as SQLITE_FULL.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/** Runs a query that returns exactly one row, such as an aggregate or a pragma. */
export async function selectRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Row> {
  const [row] = await connection.getAllAsync<Row>(sql, parameters);
  if (!row) throw new Error(`Expected one row from query: ${sql}`);
  return row;
}

/**
 * Runs a query whose `json` column holds one record per row. One text cell per row crosses the
 * native boundary faster than one cell per field, and arrives with its arrays and booleans.
 */
export async function selectRecords<Item>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Item[]> {
  const rows = await connection.getAllAsync<{ json: string }>(sql, parameters);
  return rows.map(({ json }) => JSON.parse(json) as Item);
}
