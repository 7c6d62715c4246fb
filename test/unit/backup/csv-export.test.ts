import { parse } from 'papaparse';
import { writeCsvExport } from '@/lib/backup/csv-export';
import { createTestJournal } from '../../fakes/journal';
import { createDailyEggs, createEggFixture, PEPPER } from '../../support/records';

async function exportCsv(eggs, { hen = PEPPER, weightUnit = 'g' } = {}) {
  const journal = createTestJournal();
  await journal.addRecords({ hens: [hen], eggs });
  await journal.repository.updateSettings({ weightUnit });
  let text = '';
  const appendText = async (chunk) => void (text += chunk);
  await journal.repository.readSnapshot((snapshot) =>
    writeCsvExport(snapshot, appendText, () => undefined),
  );
  return { text, rows: parse(text, { header: true, skipEmptyLines: true }).data };
}

test('the file has a byte order mark, a header with units, and ISO dates', async () => {
  const { text } = await exportCsv([
    createEggFixture({ weightG: 58, defects: ['stains', 'cracks'], thicknessMm: 0.4 }),
  ]);
  expect(text).toBe(
    '\ufeffHen,Breed,Laid date,Laid time,Weight (g),Colour,Colour note,Shape,Texture,Defects,Defect note,Thickness (mm),Notes\r\n' +
      'Pepper,Sussex,2027-01-11,,58.0,brown,,,,"cracks, stains",,0.40,\r\n',
  );
});

test("weights are in the keeper's unit", async () => {
  const { rows } = await exportCsv([createEggFixture({ weightG: 56.7 })], { weightUnit: 'oz' });
  expect(rows[0]['Weight (oz)']).toBe('2.00');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('%p stays text', async (text) => {
  const { rows } = await exportCsv([createEggFixture({ notes: text })], {
    hen: { ...PEPPER, name: text },
  });
  expect(rows[0]).toMatchObject({ Hen: `'${text}`, Notes: `'${text}` });
});

test('quotes, commas, line breaks and emoji survive', async () => {
  const notes = 'Chloé 🐔, "Mo"\nLine two';
  expect((await exportCsv([createEggFixture({ notes })])).rows[0].Notes).toBe(notes);
});

test('there is one row per egg across batches, oldest first', async () => {
  const eggs = createDailyEggs(1500);
  const { rows } = await exportCsv(eggs);
  expect(rows.map((row) => row['Laid date'])).toEqual(eggs.map((egg) => egg.laidDate).reverse());
});
