import { fireEvent, screen } from '@testing-library/react-native';
import { WRITE_STATEMENT } from '../fakes/journal';
import {
  expectNoText,
  expectScreen,
  expectText,
  listTexts,
  openHen,
  pressButton,
  renderApp,
  toggleCheckbox,
} from '../support/app-driver';
import { createDailyEggs, createEggFixture, FIXTURE_RECORDS, PEPPER } from '../support/records';

async function openPepper(records = FIXTURE_RECORDS) {
  const app = await renderApp(records);
  await openHen('Pepper');
  return app;
}

test.each([
  ['Pepper', ['6', '59.0 g', '0.36 mm', '2 of 6 measured', '40%', '2 of the 5 checked']],
  ['Chloé', ['4', '67.6 g', '0.51 mm', '3 of 4 measured', '67%', '2 of the 3 checked']],
  ['Juniper', ['0', 'not recorded', 'not measured', 'No eggs recorded for this hen.']],
])("%s's statistics match the fixture", async (name, expectedTexts) => {
  await renderApp(FIXTURE_RECORDS);
  await openHen(name);
  expectText(...expectedTexts);
});

test('eggs are listed newest first under month headings', async () => {
  await openPepper();
  expect(listTexts(/^(Yesterday|\d\d\/|[A-Z]\w+ 202\d$)/)).toEqual([
    'January 2027',
    'Yesterday, 16:30',
    'Yesterday, 06:15',
    'December 2026',
    '13/12/2026, 09:05',
    '12/12/2026',
    'October 2026',
    '14/10/2026',
    '13/10/2026, 07:40',
  ]);
});

test('a list of 5,000 eggs mounts fewer than 60 rows', async () => {
  await openPepper({ hens: [PEPPER], eggs: createDailyEggs(5000) });
  const rowCount = screen.getAllByText('Brown').length;
  expect(rowCount).toBeGreaterThan(5);
  expect(rowCount).toBeLessThan(60);
});

test('the filter lists the matches with their count', async () => {
  await openPepper();
  await pressButton('Filter');
  await toggleCheckbox('Thickness measured');
  await pressButton('Show 2 eggs');
  expectText('2 of 6 eggs', '12/12/2026');
  expectNoText(/^Yesterday/);
});

test('a filter without matches says so and can be cleared', async () => {
  await openPepper();
  await pressButton('Filter');
  await toggleCheckbox('Blue');
  await pressButton('Show 0 eggs');
  expectText('No eggs match');
  await pressButton('Clear filter');
  expectText('Yesterday, 16:30');
});

test('Egg detail shows every characteristic and note', async () => {
  await openPepper();
  await pressButton(/^Yesterday, 16:30/);
  expectText(
    '58.5 g',
    'Light brown',
    'Normal',
    'Chalky',
    'Cracks, Stains',
    'Hairline, blunt end',
    'not measured',
  );
});

test('deleting an egg returns to Hen detail with updated statistics', async () => {
  await openPepper();
  await pressButton(/^Yesterday, 16:30/);
  await pressButton('Delete');
  await pressButton('Delete');
  expectScreen('Pepper');
  expectText('2 of 5 measured');
});

test('cancelling the delete keeps the hen', async () => {
  const app = await openPepper();
  await pressButton('Delete');
  await pressButton('Cancel');
  expect((await app.readRecords()).hens).toHaveLength(4);
});

describe('a hen with a photo', () => {
  const records = { hens: [{ ...PEPPER, photoUri: 'pepper.jpg' }], eggs: [createEggFixture()] };

  test('shows her initial when the file is missing', async () => {
    await renderApp(records);
    fireEvent(screen.getByTestId('hen-photo', { includeHiddenElements: true }), 'error');
    expect(screen.getByText('P', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('loses the file when she is deleted', async () => {
    const app = await openPepper(records);
    await pressButton('Delete');
    await pressButton('Delete');
    expect([...app.photoFileNames]).toEqual([]);
  });

  test('keeps the file when the delete fails', async () => {
    const app = await openPepper(records);
    app.failStatements(WRITE_STATEMENT);
    await pressButton('Delete');
    await pressButton('Delete');
    expectText('Could not save, please try again');
    expect([...app.photoFileNames]).toEqual(['pepper.jpg']);
  });
});
