// Child process of the crash test. Imports 20,000 eggs into the database at `filePath`, and sends
// itself SIGKILL before statement number `occurrence` that contains `sqlText`.
import { generateRecords } from '@/dev/sample-records';
import { createJournalRepository } from '@/lib/storage/journal-repository';
import { createSqliteConnection, openDatabase } from '../fakes/sqlite-connection';

const [filePath, sqlText, occurrence] = process.argv.slice(2);
const records = generateRecords({ henCount: 3, eggCount: 20_000, today: '2027-01-11', seed: 1 });
const database = openDatabase(filePath);
let matchCount = 0;

const connection = createSqliteConnection(database, (sql) => {
  // A small cache makes SQLite spill uncommitted pages to the WAL file before the kill.
  if (sql === 'BEGIN') database.pragma('cache_size = 10');
  if (sql.includes(sqlText) && ++matchCount === Number(occurrence))
    process.kill(process.pid, 'SIGKILL');
});
const repository = createJournalRepository(async () => connection, records.settings);

void repository.importRecords(records, 'replace').then(() => repository.getSettings());
