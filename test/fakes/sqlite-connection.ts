import Database from 'better-sqlite3';
import type { SqlConnection } from '@/lib/storage/sql-connection';

export function openDatabase(filePath = ':memory:'): Database.Database {
  const database = new Database(filePath);
  // expo-sqlite starts with foreign keys off; better-sqlite3 does not.
  database.pragma('foreign_keys = OFF');
  return database;
}

/** `beforeStatement` runs before each statement, and fails the statement by throwing. */
export function createSqliteConnection(
  database: Database.Database,
  beforeStatement: (sql: string, parameters: unknown[]) => unknown = () => undefined,
): SqlConnection {
  return {
    async execAsync(sql) {
      await beforeStatement(sql, []);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      await beforeStatement(sql, parameters);
      return database.prepare(sql).run(parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: unknown[]) {
      await beforeStatement(sql, parameters);
      return database.prepare(sql).all(parameters) as Row[];
    },
    isInTransactionAsync: async () => database.inTransaction,
    // The caller owns `database`, so that it can inspect it or open it again.
    closeAsync: async () => undefined,
  };
}
