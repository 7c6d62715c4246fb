import { calculateImportChanges, formatImportPlan } from '@/lib/backup/import-plan';
import { createTestJournal } from '../../fakes/journal';
import { createExportText, exportToText, readImportText } from '../../support/backup';
import {
  createEggFixture,
  createHenFixture,
  FIXTURE_RECORDS,
  JUNIPER,
  PEPPER,
  sortById,
} from '../../support/records';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-12-01T00:00:00.000Z';

const localEggs = ['newer', 'older', 'tie', 'local only'].map((notes) =>
  createEggFixture({ notes: `local: ${notes}` }),
);
const fileText = createExportText({
  settings: { weightUnit: 'oz', dateFormat: 'iso' },
  hens: [{ ...PEPPER, name: 'Salt', updatedAt: LATER }, createHenFixture({ name: 'Juniper' })],
  eggs: [
    { ...localEggs[0], notes: 'file: newer', updatedAt: LATER },
    { ...localEggs[1], notes: 'file: older', updatedAt: EARLIER },
    { ...localEggs[2], notes: 'file: tie' },
    createEggFixture({ notes: 'file: file only' }),
  ],
});

async function importIntoLocalRecords(mode) {
  const journal = createTestJournal();
  await journal.addRecords({
    hens: [{ ...PEPPER, photoUri: 'pepper.jpg' }, JUNIPER],
    eggs: localEggs,
  });
  const file = await readImportText(fileText);
  const overlap = await journal.repository.measureOverlap(file);
  await journal.repository.importRecords(file, mode);
  return {
    ...(await journal.readRecords()),
    planText: formatImportPlan(calculateImportChanges(overlap, mode), mode),
  };
}

test.each([
  ['merge', ['file: file only', 'file: newer', 'local: local only', 'local: older', 'local: tie']],
  ['replace', ['file: file only', 'file: newer', 'file: older', 'file: tie']],
])('%s keeps the expected version of each egg', async (mode, expectedNotes) => {
  const { eggs } = await importIntoLocalRecords(mode);
  expect(eggs.map((egg) => egg.notes).sort()).toEqual(expectedNotes);
});

test.each([
  ['merge', ['Salt', 'Juniper', 'Juniper']],
  ['replace', ['Salt', 'Juniper']],
])('%s matches hens by ID, not by name', async (mode, expectedNames) => {
  expect((await importIntoLocalRecords(mode)).hens.map((hen) => hen.name)).toEqual(expectedNames);
});

test.each(['merge', 'replace'])('%s keeps the photo of a hen that remains', async (mode) => {
  expect((await importIntoLocalRecords(mode)).hens[0].photoUri).toBe('pepper.jpg');
});

test.each([
  ['merge', { weightUnit: 'g', dateFormat: 'dmy' }],
  ['replace', { weightUnit: 'oz', dateFormat: 'iso' }],
])('%s ends with settings %p', async (mode, expectedSettings) => {
  expect((await importIntoLocalRecords(mode)).settings).toEqual(expectedSettings);
});

test.each([
  ['merge', 'Adds 1 hen and 1 egg, updates 1 hen and 1 egg. Nothing is removed.'],
  [
    'replace',
    'Adds 1 hen and 1 egg, overwrites 1 hen and 3 eggs. Removes 1 hen and 1 egg found only on this phone. Uses the file’s settings.',
  ],
])('the %s plan states its counts', async (mode, expectedText) => {
  expect((await importIntoLocalRecords(mode)).planText).toBe(expectedText);
});

test('the frozen format 1 export imports and exports again with equal records', async () => {
  const { repository } = createTestJournal();
  await repository.importRecords(await readImportText(JSON.stringify(FIXTURE_RECORDS)), 'replace');
  const exportedFile = JSON.parse(await exportToText(repository));
  expect({ ...exportedFile, eggs: sortById(exportedFile.eggs) }).toEqual({
    ...FIXTURE_RECORDS,
    eggs: sortById(FIXTURE_RECORDS.eggs),
  });
});

test('an export has null photoUri values and no preferences', async () => {
  const journal = createTestJournal();
  await journal.addRecords({ hens: [{ ...PEPPER, photoUri: 'pepper.jpg' }] });
  await journal.repository.updatePreferences({ appearance: 'dark' });
  expect(JSON.parse(await exportToText(journal.repository))).toEqual(
    JSON.parse(createExportText({ hens: [PEPPER] })),
  );
});
