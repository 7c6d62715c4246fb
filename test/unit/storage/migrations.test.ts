import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { MIGRATIONS, NewerDatabaseError, prepareDatabase } from '@/lib/storage/migrations';
import { createTestJournal } from '../../fakes/journal';
import { FIXTURE_RECORDS, sortById } from '../../support/records';
import { setUpTemporaryDirectory } from '../../support/temporary-directory';

const resolvePath = setUpTemporaryDirectory();

async function prepareWithExtraMigrations(journal, extraMigrations) {
  await journal.addRecords(FIXTURE_RECORDS);
  return prepareDatabase(journal.connection, [...MIGRATIONS, ...extraMigrations]);
}

test('the frozen version 1 database opens whole', async () => {
  copyFileSync('test/fixtures/database-v1.db', resolvePath('journal.db'));
  const journal = createTestJournal(resolvePath('journal.db'));
  const { settings, hens, eggs } = await journal.readRecords();
  expect(settings).toEqual({ weightUnit: 'oz', dateFormat: 'iso' });
  expect(await journal.repository.getPreferences()).toMatchObject({ appearance: 'dark' });
  expect(hens).toEqual([
    { ...FIXTURE_RECORDS.hens[0], photoUri: 'pepper.jpg' },
    ...FIXTURE_RECORDS.hens.slice(1),
  ]);
  expect(sortById(eggs)).toEqual(sortById(FIXTURE_RECORDS.eggs));
});

test('a pending migration runs and advances user_version', async () => {
  const journal = createTestJournal();
  await prepareWithExtraMigrations(journal, ['CREATE TABLE extra (id)']);
  expect(journal.database.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length + 1);
});

test('a failing migration rolls back with its version', async () => {
  const journal = createTestJournal();
  await expect(
    prepareWithExtraMigrations(journal, ['DELETE FROM eggs; SELECT missing']),
  ).rejects.toBeDefined();
  expect(journal.database.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length);
  expect((await journal.readRecords()).eggs).toHaveLength(11);
});

test('a database from a newer version is refused byte for byte unchanged', async () => {
  const journal = createTestJournal(resolvePath('journal.db'));
  journal.database.pragma('user_version = 99');
  const expectedBytes = readFileSync(resolvePath('journal.db'));
  await expect(journal.repository.getSettings()).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(resolvePath('journal.db'))).toEqual(expectedBytes);
});

test('a corrupt database file is not recreated', async () => {
  const content = 'not a database '.repeat(100);
  writeFileSync(resolvePath('journal.db'), content);
  const journal = createTestJournal(resolvePath('journal.db'));
  await expect(journal.repository.getSettings()).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  expect(readFileSync(resolvePath('journal.db'), 'utf8')).toBe(content);
});

test('the connection uses WAL, full synchronization and foreign keys', async () => {
  const { repository, database } = createTestJournal(resolvePath('journal.db'));
  await repository.getSettings();
  const values = ['journal_mode', 'synchronous', 'foreign_keys'].map((name) =>
    database.pragma(name, { simple: true }),
  );
  expect(values).toEqual(['wal', 2, 1]);
});
