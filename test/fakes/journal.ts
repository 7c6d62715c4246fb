import type { Egg } from '@/lib/eggs/egg';
import type { Hen } from '@/lib/hens/hen';
import { createJournalRepository } from '@/lib/storage/journal-repository';
import { createSqliteConnection, openDatabase } from './sqlite-connection';

export const WRITE_STATEMENT = /^\s*(INSERT|DELETE)/;

/** The real repository over better-sqlite3, with a statement log and failure injection. */
export function createTestJournal(filePath?: string) {
  const database = openDatabase(filePath);
  const statements: { sql: string; parameters: unknown[] }[] = [];
  let shouldFail = (sql: string) => false;

  const connection = createSqliteConnection(database, (sql, parameters) => {
    statements.push({ sql, parameters });
    if (shouldFail(sql)) throw new Error(`Injected failure at: ${sql}`);
  });
  const repository = createJournalRepository(async () => connection, {
    weightUnit: 'g',
    dateFormat: 'dmy',
  });

  return {
    database,
    connection,
    repository,
    statements,
    failStatements(condition: RegExp | ((sql: string) => boolean)) {
      shouldFail = condition instanceof RegExp ? (sql) => condition.test(sql) : condition;
    },
    stopFailing() {
      shouldFail = () => false;
    },
    async addRecords({ hens = [], eggs = [] }: { hens?: Hen[]; eggs?: Egg[] }) {
      for (const hen of hens) await repository.saveHen(hen);
      await repository.saveEggs(eggs);
    },
    /** Returns every stored record, through the same snapshot that an export reads. */
    async readRecords() {
      const records = { settings: {}, hens: [] as Hen[], eggs: [] as Egg[] };
      await repository.readSnapshot(async ({ settings, hens, forEachEggBatch }) => {
        Object.assign(records, { settings, hens });
        await forEachEggBatch(
          async (texts) => void records.eggs.push(...texts.map((text) => JSON.parse(text))),
        );
      });
      return records;
    },
  };
}
