import * as fc from 'fast-check';
import { ImportFileError } from '@/lib/backup/import-error';
import { fromDayNumber } from '@/lib/dates/calendar-date';
import { createEggFormSchema } from '@/lib/eggs/egg-form-schema';
import { COLOURS, DEFECTS, SHAPES, TEXTURES } from '@/lib/eggs/egg-options';
import { createHenFormSchema } from '@/lib/hens/hen-form-schema';
import { createRecordMetadata } from '@/lib/records/record-metadata';
import { createTestJournal } from '../../fakes/journal';
import { exportToText, readImportText } from '../../support/backup';
import { DISPLAY, FIXTURE_RECORDS, sortById } from '../../support/records';

fc.configureGlobal({ seed: 20270111, numRuns: 150 });

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('🐔', 'é', '"', "'", '\\', '\n', '\0', '\u2028', '\ud83d', ' ', 'a'),
);
const createText = (maxLength) =>
  fc.oneof(
    fc.string({ unit: character, maxLength }),
    fc.string({ unit: character, minLength: maxLength, maxLength }),
  );
const createOption = (options) => fc.constantFrom(null, ...options);
const createDecimalText = (min, max, factor) =>
  fc.option(
    fc.integer({ min, max }).map((value) => String(value / factor)),
    { nil: '' },
  );
const createDate = (min, max) => fc.integer({ min, max }).map(fromDayNumber);
const instant = fc.integer({ min: 0, max: 3 }).map((index) => new Date(1.7e12 + index));
const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** Keeps the values that `schema` accepts, as its output. */
const parseWith = (arbitrary, schema) =>
  arbitrary.map((values) => schema.safeParse(values).data).filter(Boolean);

const henInput = parseWith(
  fc.record({
    name: createText(40),
    breed: createText(40),
    hatchDate: fc.option(createDate(15_000, 18_000)),
    photoUri: fc.constantFrom(null, 'photo.jpg'),
    notes: createText(500),
    status: fc.constantFrom('active', 'retired'),
  }),
  createHenFormSchema({ display: DISPLAY }),
);

const eggInput = parseWith(
  fc
    .record({
      henId: fc.constant('assigned below'),
      laidDate: createDate(18_000, 20_800),
      laidTime: createOption(['00:00', '07:40', '23:59']),
      weight: createDecimalText(200, 1200, 10),
      colour: createOption(COLOURS),
      colourNote: createText(40),
      shape: createOption(SHAPES),
      texture: createOption(TEXTURES),
      defects: fc.shuffledSubarray([...DEFECTS]),
      defectsNone: fc.boolean(),
      defectNote: createText(200),
      thickness: createDecimalText(10, 100, 100),
      notes: createText(500),
    })
    .map((values) => (values.defectsNone ? { ...values, defects: [] } : values)),
  createEggFormSchema({ display: DISPLAY, hen: undefined }),
);

// IDs follow the index, so two generated journals overlap.
const records = fc
  .tuple(
    fc.array(fc.tuple(henInput, instant), { minLength: 1, maxLength: 4 }),
    fc.array(fc.tuple(eggInput, instant), { maxLength: 8 }),
  )
  .map(([hens, eggs]) => ({
    hens: hens.map(([input, now], index) => ({
      ...input,
      ...createRecordMetadata(createId(index), now),
    })),
    eggs: eggs.map(([input, now], index) => ({
      ...input,
      ...createRecordMetadata(createId(index), now),
      henId: createId(index % hens.length),
    })),
  }));

async function createJournal(initialRecords) {
  const journal = createTestJournal();
  await journal.addRecords(initialRecords);
  return journal;
}

async function prepareMerge(localRecords, fileRecords) {
  const journal = await createJournal(localRecords);
  const file = await readImportText(
    await exportToText((await createJournal(fileRecords)).repository),
  );
  return async () => {
    await journal.repository.importRecords(file, 'merge');
    return journal.readRecords();
  };
}

test('form records survive export, delete all and Replace, apart from photoUri', () =>
  fc.assert(
    fc.asyncProperty(records, async ({ hens, eggs }) => {
      const journal = await createJournal({ hens, eggs });
      const text = await exportToText(journal.repository);
      await journal.repository.deleteAllRecords();
      await journal.repository.importRecords(await readImportText(text), 'replace');
      const restored = await journal.readRecords();
      expect(restored.hens).toEqual(hens.map((hen) => ({ ...hen, photoUri: null })));
      expect(sortById(restored.eggs)).toEqual(eggs);
    }),
  ));

test('merging twice equals merging once', () =>
  fc.assert(
    fc.asyncProperty(records, records, async (localRecords, fileRecords) => {
      const mergeFile = await prepareMerge(localRecords, fileRecords);
      expect(await mergeFile()).toEqual(await mergeFile());
    }),
  ));

test('a merge removes nothing', () =>
  fc.assert(
    fc.asyncProperty(records, records, async (localRecords, fileRecords) => {
      const merged = await (await prepareMerge(localRecords, fileRecords))();
      for (const table of ['hens', 'eggs']) {
        expect(merged[table].map(({ id }) => id)).toEqual(
          expect.arrayContaining(localRecords[table].map(({ id }) => id)),
        );
      }
    }),
  ));

const fixtureText = JSON.stringify(FIXTURE_RECORDS);
const splicedText = fc
  .tuple(fc.nat(fixtureText.length), fc.nat(3), fc.string({ maxLength: 3 }))
  .map(
    ([start, length, insertion]) =>
      fixtureText.slice(0, start) + insertion + fixtureText.slice(start + length),
  );
const textWithReplacedValue = fc
  .tuple(fc.nat(240), fc.jsonValue({ maxDepth: 1 }))
  .map(([targetIndex, replacement]) => {
    let valueIndex = 0;
    return JSON.stringify(
      JSON.parse(fixtureText, (_, value) => (valueIndex++ === targetIndex ? replacement : value)),
    );
  });

test('a corrupted file is either rejected with a cause or imports as a valid journal', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(splicedText, textWithReplacedValue), async (text) => {
      const result = await readImportText(text).catch((error) => error);
      if (result instanceof ImportFileError) return;
      const { repository } = createTestJournal();
      await repository.importRecords(result, 'replace');
      expect(sortById((await readImportText(await exportToText(repository))).eggs)).toEqual(
        sortById(result.eggs),
      );
    }),
    { numRuns: 600 },
  ));
