import { readFileSync } from 'node:fs';
import { readImportFile } from '@/lib/backup/import-file';
import { createExportText, readImportText } from '../../support/backup';
import { createEggFixture, JUNIPER, PEPPER } from '../../support/records';

const fixtureText = readFileSync('test/fixtures/export-v1.json', 'utf8');

function rewriteObjects(transformObject) {
  const isObject = (value) => value && typeof value === 'object' && !Array.isArray(value);
  return JSON.stringify(
    JSON.parse(fixtureText, (_, value) => (isObject(value) ? transformObject(value) : value)),
  );
}

const isEmptyValue = (value) =>
  value === null || value === '' || value === false || value.length === 0;
const createEggFileText = (overrides) =>
  createExportText({ hens: [PEPPER], eggs: [createEggFixture(), createEggFixture(overrides)] });

test.each([
  ['a byte order mark', `\ufeff${fixtureText}`],
  ['CRLF', fixtureText.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(fixtureText), null, '\t')],
  [
    'reversed keys',
    rewriteObjects((object) => Object.fromEntries(Object.entries(object).reverse())),
  ],
  ['unknown keys', rewriteObjects((object) => ({ ...object, extra: 1 }))],
  [
    'omitted optional fields',
    rewriteObjects((object) =>
      Object.fromEntries(Object.entries(object).filter(([, value]) => !isEmptyValue(value))),
    ),
  ],
  ['UTC offsets', fixtureText.replaceAll('T18:00:00.000Z', 'T20:00:00+02:00')],
  ['nine fractional digits', fixtureText.replaceAll('.000Z', '.000000000Z')],
  ['photoUri values', fixtureText.replaceAll('"photoUri": null', '"photoUri": "../other.jpg"')],
  [
    'another settings.schemaVersion',
    fixtureText.replace('"schemaVersion": 1', '"schemaVersion": 9'),
  ],
  ['upper-case IDs', fixtureText.replace(/"[0-9a-f-]{36}"/g, (id) => id.toUpperCase())],
  ['a repeated defect', fixtureText.replace('"cracks",', '"cracks", "cracks",')],
])('a file with %s reads like the clean file', async (_, text) => {
  expect(await readImportText(text)).toEqual(await readImportText(fixtureText));
});

test.each([
  ['empty content', ' \n', 'It is empty.'],
  ['truncated content', fixtureText.slice(0, 900), 'It is incomplete or damaged.'],
  [
    'CSV content',
    'Hen,Weight\nPepper,58',
    'It is not a Shellbook backup. Choose a .json file made by “Export all records”.',
  ],
  ["another app's JSON", '{"birds": []}', 'It is not a Shellbook backup.'],
  ['JSON null', 'null', 'It is not a Shellbook backup.'],
  [
    'an unknown version',
    createExportText({ appSchemaVersion: 7 }),
    'It uses backup format 7, and this version of Shellbook reads format 1.',
  ],
  [
    'no egg list',
    createExportText({ eggs: undefined }),
    'It has a missing or invalid list of eggs.',
  ],
  [
    'a version as text',
    createExportText({ appSchemaVersion: '1' }),
    'Its format version is not a number.',
  ],
  ['a null egg', createExportText({ eggs: [null] }), 'Egg 1 is not a record.'],
  [
    'a blank name',
    createExportText({ hens: [{ ...PEPPER, name: ' ' }] }),
    'Hen 1 has a missing or invalid name.',
  ],
  [
    'a weight out of range',
    createEggFileText({ weightG: 500 }),
    'Egg 2 has a missing or invalid weight (expected a number, 20–120 g).',
  ],
  [
    'an unknown colour',
    createEggFileText({ colour: 'purple' }),
    'Egg 2 has a missing or invalid colour.',
  ],
  [
    'an impossible date',
    createEggFileText({ laidDate: '2026-02-30' }),
    'Egg 2 has a missing or invalid laid date.',
  ],
  [
    'no characteristic',
    createEggFileText({ colour: null }),
    'Egg 2 has no characteristic recorded.',
  ],
  [
    'duplicate hen IDs',
    createExportText({ hens: [PEPPER, PEPPER] }),
    'Hen 2 has the same ID as an earlier one.',
  ],
  [
    'duplicate egg IDs',
    createExportText({ hens: [PEPPER], eggs: Array(2).fill(createEggFixture()) }),
    'Egg 2 has the same ID as an earlier one.',
  ],
  [
    'an unknown hen',
    createEggFileText({ henId: JUNIPER.id }),
    'Egg 2 belongs to a hen that is not in the file.',
  ],
  [
    'defectsNone with defects',
    createEggFileText({ defectsNone: true, defects: ['cracks'] }),
    'Egg 2 has both defects and “None”.',
  ],
])('a file with %s is rejected with its cause', async (_, text, userMessage) => {
  await expect(readImportText(text)).rejects.toMatchObject({ userMessage });
});

test('a file over 100 MB is rejected without being read', async () => {
  const readText = jest.fn();
  await expect(readImportFile({ byteCount: 100_000_001, readText })).rejects.toMatchObject({
    userMessage: 'It is larger than 100 MB.',
  });
  expect(readText).not.toHaveBeenCalled();
});

test('a file that cannot be decoded is rejected', async () => {
  const readText = () => Promise.reject(new Error('Invalid encoding'));
  await expect(readImportFile({ byteCount: 10, readText })).rejects.toMatchObject({
    userMessage: 'It could not be opened as text.',
  });
});

test('an imported laid date may be in the future', async () => {
  expect(
    (await readImportText(createEggFileText({ laidDate: '2099-01-01' }))).eggs[1].laidDate,
  ).toBe('2099-01-01');
});
