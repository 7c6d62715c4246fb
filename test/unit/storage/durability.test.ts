import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { generateRecords } from '@/dev/sample-records';
import { createTestJournal } from '../../fakes/journal';
import { createDailyEggs, FIXTURE_RECORDS, PEPPER, TODAY } from '../../support/records';
import { setUpTemporaryDirectory } from '../../support/temporary-directory';

const resolvePath = setUpTemporaryDirectory();
const incomingRecords = {
  ...generateRecords({ henCount: 3, eggCount: 2500, today: TODAY, seed: 1 }),
  settings: { weightUnit: 'oz', dateFormat: 'iso' },
};

async function createFixtureJournal(filePath?) {
  const journal = createTestJournal(filePath);
  await journal.addRecords(FIXTURE_RECORDS);
  await journal.repository.updateSettings({ dateFormat: 'mdy' });
  return journal;
}

test.each([
  ['merge', (repository) => repository.importRecords(incomingRecords, 'merge')],
  ['replace', (repository) => repository.importRecords(incomingRecords, 'replace')],
  ['hen delete', (repository) => repository.deleteHen(FIXTURE_RECORDS.hens[0].id)],
  ['delete all', (repository) => repository.deleteAllRecords()],
])('a failure at each statement of %s leaves the database unchanged', async (_, runOperation) => {
  const referenceJournal = await createFixtureJournal();
  const expectedRecords = await referenceJournal.readRecords();
  referenceJournal.statements.length = 0;
  await runOperation(referenceJournal.repository);
  const commitIndex = referenceJournal.statements.findIndex(({ sql }) => sql === 'COMMIT');
  expect(commitIndex).toBeGreaterThanOrEqual(2);

  for (let failureIndex = 0; failureIndex <= commitIndex; failureIndex += 1) {
    const journal = await createFixtureJournal();
    let statementIndex = 0;
    journal.failStatements(() => statementIndex++ === failureIndex);
    await expect(runOperation(journal.repository)).rejects.toThrow('Injected failure');
    expect(await journal.readRecords()).toEqual(expectedRecords);
  }
});

test('a full disk during an import rolls back', async () => {
  const journal = await createFixtureJournal();
  const expectedRecords = await journal.readRecords();
  journal.database.pragma('max_page_count = 60');
  await expect(journal.repository.importRecords(incomingRecords, 'replace')).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(await journal.readRecords()).toEqual(expectedRecords);
});

test('an import runs one insert statement per 1,000 eggs', async () => {
  const { repository, statements } = createTestJournal();
  await repository.importRecords(incomingRecords, 'merge');
  expect(statements.filter(({ sql }) => sql.includes('INSERT INTO eggs'))).toHaveLength(3);
});

test.each([
  ['DELETE FROM hens', 1, [4, 11]],
  ['INSERT INTO eggs', 1, [4, 11]],
  ['INSERT INTO eggs', 15, [4, 11]],
  ['COMMIT', 1, [4, 11]],
  ['SELECT key', 1, [3, 20_000]],
])(
  'a process killed before "%s" number %i of an import leaves %p hens and eggs',
  async (sqlText, occurrence, expectedCounts) => {
    const filePath = resolvePath('journal.db');
    (await createFixtureJournal(filePath)).database.close();
    const child = spawnSync(process.execPath, [
      '--import',
      'tsx',
      'test/support/import-until-killed.ts',
      filePath,
      sqlText,
      String(occurrence),
    ]);
    expect(child.signal).toBe('SIGKILL');

    const journal = createTestJournal(filePath);
    const { hens, eggs } = await journal.readRecords();
    expect(journal.database.pragma('integrity_check', { simple: true })).toBe('ok');
    expect([hens.length, eggs.length]).toEqual(expectedCounts);
  },
);

test('deleteAllRecords leaves no deleted text in the database files', async () => {
  const journal = createTestJournal(resolvePath('journal.db'));
  const listFilesWithNote = () =>
    readdirSync(resolvePath()).filter((name) =>
      readFileSync(resolvePath(name)).includes('private note'),
    );
  await journal.addRecords({
    hens: [{ ...PEPPER, notes: 'private note' }],
    eggs: createDailyEggs(500, { notes: 'private note' }),
  });
  expect(listFilesWithNote()).not.toEqual([]);
  await journal.repository.deleteAllRecords();
  expect(listFilesWithNote()).toEqual([]);
});
