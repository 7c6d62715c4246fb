import { createTestJournal } from '../../fakes/journal';
import { createDailyEggs, createEggFixture, JUNIPER, PEPPER, TODAY } from '../../support/records';

async function createJournalWithEggs(eggs) {
  const journal = createTestJournal();
  await journal.addRecords({ hens: [PEPPER, JUNIPER], eggs });
  return journal;
}

test('listEggsByHen sorts by date, then time with no time earliest, then createdAt', async () => {
  const expectedEggs = [
    { laidTime: '16:30' },
    { laidTime: '00:00' },
    { createdAt: '2027-01-11T10:00:00.000Z' },
    { createdAt: '2027-01-11T09:00:00.000Z' },
    { laidDate: '2027-01-10', laidTime: '23:59' },
  ].map(createEggFixture);
  const { repository } = await createJournalWithEggs(
    [3, 0, 4, 2, 1].map((index) => expectedEggs[index]),
  );
  expect(await repository.listEggsByHen(PEPPER.id)).toEqual(expectedEggs);
});

test('listHenSummaries gives the count, the first date and the last egg', async () => {
  const eggs = createDailyEggs(3);
  const { repository } = await createJournalWithEggs(eggs);
  expect(await repository.listHenSummaries()).toEqual([
    { ...PEPPER, eggCount: 3, firstLaidDate: '2027-01-09', lastEgg: eggs[0] },
    { ...JUNIPER, eggCount: 0, firstLaidDate: null, lastEgg: null },
  ]);
});

test('saving an existing hen keeps her eggs', async () => {
  const { repository } = await createJournalWithEggs(createDailyEggs(3));
  await repository.saveHen({ ...PEPPER, name: 'Salt' });
  expect(await repository.listHenSummaries([PEPPER.id])).toMatchObject([
    { name: 'Salt', eggCount: 3 },
  ]);
});

test.each(["'); DROP TABLE eggs; --", '007', '{"a":1}', 'null'])(
  'notes %p stay text',
  async (notes) => {
    const { repository } = await createJournalWithEggs([createEggFixture({ notes })]);
    expect(await repository.listEggsByDate(TODAY)).toMatchObject([{ notes }]);
  },
);

test.each([
  [{ henId: 'unknown' }, /FOREIGN KEY/],
  [{ weightG: 121 }, /CHECK/],
  [{ defects: ['cracks'], defectsNone: true }, /CHECK/],
])('saveEggs writes nothing when one egg has %j', async (overrides, expectedMessage) => {
  const { repository } = await createJournalWithEggs([]);
  await expect(
    repository.saveEggs([createEggFixture(), createEggFixture(overrides)]),
  ).rejects.toMatchObject({
    message: expect.stringMatching(expectedMessage),
  });
  expect(await repository.listEggsByDate(TODAY)).toEqual([]);
});

test('a write that overlaps a failing transaction is not rolled back with it', async () => {
  const journal = await createJournalWithEggs([]);
  journal.failStatements(/COMMIT/);
  const egg = createEggFixture();
  await Promise.allSettled([
    journal.repository.deleteHen(JUNIPER.id),
    journal.repository.saveEggs([egg]),
  ]);
  expect(await journal.repository.listEggsByDate(TODAY)).toEqual([egg]);
});

test('a write that overlaps a snapshot is not part of it', async () => {
  const journal = await createJournalWithEggs(createDailyEggs(2500));
  const [snapshot] = await Promise.all([
    journal.readRecords(),
    journal.repository.deleteHen(PEPPER.id),
  ]);
  expect([snapshot.hens.length, snapshot.eggs.length]).toEqual([2, 2500]);
});

test('a snapshot visits each egg once when a date spans batches', async () => {
  const journal = await createJournalWithEggs(createDailyEggs(2001, { laidDate: TODAY }));
  const { eggs } = await journal.readRecords();
  expect([eggs.length, new Set(eggs.map((egg) => egg.id)).size]).toEqual([2001, 2001]);
});

test.each([
  ['listHenSummaries', []],
  ['listHenSummaries', [[PEPPER.id]]],
  ['listEggsByHen', [PEPPER.id]],
  ['listEggsByDate', [TODAY]],
  ['listEggsByIds', [['id']]],
  ['countDailyColours', ['2027-01-05', TODAY]],
])('the query plan of %s searches eggs by index', async (method, methodArguments) => {
  const { repository, database, statements } = await createJournalWithEggs(createDailyEggs(20));
  await repository[method](...methodArguments);
  const { sql, parameters } = statements.at(-1);
  const steps = database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(parameters);
  const eggSteps = steps.map((step) => step.detail).filter((detail) => / eggs\b/.test(detail));
  expect(eggSteps).not.toEqual([]);
  for (const step of eggSteps) expect(step).toMatch(/^SEARCH eggs USING (COVERING )?INDEX/);
});
