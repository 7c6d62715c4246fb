import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectScreen,
  expectText,
  openHen,
  pressButton,
  renderApp,
  selectOption,
  toggleCheckbox,
} from '../support/app-driver';
import { createDailyEggs, createEggFixture, JUNIPER, PEPPER } from '../support/records';

afterEach(() => onlineManager.setOnline(true));

test('1: the disclaimer appears once, then Flock is empty', async () => {
  const app = await renderApp({ isFirstLaunch: true });
  expectText(/^Records are not health diagnoses/);
  await pressButton('Get started');
  expectText('No hens yet');
  await app.restartApp();
  expectText('No hens yet');
});

test('2: a new hen is listed with 0 eggs', async () => {
  await renderApp();
  await pressButton('Add hen');
  await enterText('Name', 'Pepper');
  await enterText('Breed', 'Sussex');
  await pressButton('Save');
  expectScreen('Flock');
  expectText('Pepper', 'Sussex · 0 eggs', 'Active');
});

test('3: a blank name shows an inline error and saves nothing', async () => {
  const app = await renderApp();
  await pressButton('Add hen');
  await enterText('Name', '   ');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect((await app.readRecords()).hens).toEqual([]);
});

test('4: an egg without thickness is "not measured" and counts in the mean weight', async () => {
  await renderApp({ hens: [PEPPER] });
  await openHen('Pepper');
  await pressButton('Add egg');
  await selectOption('Brown');
  await enterText('Weight', '58.4');
  await selectOption('Smooth');
  await toggleCheckbox('None');
  await pressButton('Save');
  expectText('1', '1 of 1 weighed');
  expect(screen.getAllByText('58.4 g')).toHaveLength(2);
  await pressButton(/^Today/);
  expectScreen('Egg');
  expectText('Brown', 'Smooth', 'None', 'not measured');
});

test('5: a thickness of 1.5 shows the range and blocks the save', async () => {
  const app = await renderApp({ hens: [PEPPER] });
  await pressButton('Add egg for Pepper');
  await enterText('Thickness, measured by you', '1.5');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('0.10–1.00 mm');
  expect((await app.readRecords()).eggs).toEqual([]);
});

test('6: 2.00 oz is stored as 56.7 g and displayed as 2.00 oz', async () => {
  const app = await renderApp({ hens: [PEPPER] });
  await pressButton('Settings');
  await selectOption('Ounces (oz)');
  await pressButton('Back');
  await pressButton('Add egg for Pepper');
  await enterText('Weight', '2.00');
  await pressButton('Save');
  expect((await app.readRecords()).eggs).toMatchObject([{ weightG: 56.7 }]);
  expectText('2.00 oz');
});

test('7: the mean thickness covers measured eggs only', async () => {
  const eggs = [0.35, null, 0.41].map((thicknessMm) => createEggFixture({ thicknessMm }));
  await renderApp({ hens: [PEPPER], eggs });
  await openHen('Pepper');
  expectText('0.38 mm', '2 of 3 measured');
});

test('8: History of one egg has too few records to chart', async () => {
  await renderApp({ hens: [PEPPER], eggs: createDailyEggs(1) });
  await openHen('Pepper');
  await pressButton('History');
  expect(screen.getAllByText('Not enough records to chart.')).toHaveLength(2);
});

test('9: two eggs compare in two columns with the differing fields labelled', async () => {
  const eggs = [
    createEggFixture({ weightG: 58.4 }),
    createEggFixture({ henId: JUNIPER.id, weightG: 54.1 }),
  ];
  await renderApp({ hens: [PEPPER, JUNIPER], eggs });
  await pressButton('Compare');
  await pressButton(/^Choose eggs/);
  for (const name of [/^Pepper/, /^Juniper/]) {
    await pressButton(name);
    await toggleCheckbox(/^Today/);
    await pressButton('Back');
  }
  await pressButton('Done');
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(2);
  expect(screen.getByLabelText('Weight, differs. Pepper: 58.4 g. Juniper: 54.1 g.')).toBeVisible();
  expect(screen.getAllByText('≠ Differs')).toHaveLength(1);
});

describe('10: deleting a hen with 5 eggs', () => {
  const records = {
    hens: [PEPPER, JUNIPER],
    eggs: [...createDailyEggs(5), createEggFixture({ henId: JUNIPER.id })],
  };

  async function deleteOpenHen() {
    await pressButton('Delete');
    expectText(/^Her 5 eggs will be deleted too/);
    await pressButton('Delete');
  }

  test('removes her and her eggs, and updates the statistics', async () => {
    const app = await renderApp(records);
    expectText('6 in 7 days');
    await openHen('Pepper');
    await deleteOpenHen();
    expectNoText('Pepper');
    expectText('1 in 7 days');
    expect(await app.readRecords()).toMatchObject({
      hens: [JUNIPER],
      eggs: [{ henId: JUNIPER.id }],
    });
  });

  test('removes her and her eggs from the comparison draft', async () => {
    await renderApp(records);
    await pressButton('Compare');
    await selectOption('Hens');
    await pressButton(/^Choose hens/);
    await toggleCheckbox(/^Pepper/);
    await pressButton('Done');
    await pressButton('5 eggs');
    await pressButton(/^Today/);
    await pressButton('Add to comparison');
    await pressButton('Back');
    await deleteOpenHen();
    await pressButton('Compare');
    expectText('Choose eggs (0 of 4)');
    await selectOption('Hens');
    expectText('Choose hens (0 of 4)');
  });
});

test('11: export, delete all and import with Replace restores the same records', async () => {
  const eggs = [
    ...createDailyEggs(3, { thicknessMm: 0.35 }),
    createEggFixture({ henId: JUNIPER.id, defects: ['cracks'] }),
  ];
  const app = await renderApp({ hens: [PEPPER, JUNIPER], eggs });
  const expectedRecords = await app.readRecords();
  await pressButton('Settings');
  await pressButton('Export all records');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete');
  expectText('No hens yet');
  await app.importText(app.sharedFiles[0]!.text);
  await selectOption(/^Replace my records/);
  await pressButton('Replace');
  expectText('Added 2 hens and 4 eggs.');
  expect(await app.readRecords()).toEqual(expectedRecords);
});

test('12: an egg is added and edited while offline', async () => {
  onlineManager.setOnline(false);
  const app = await renderApp({ hens: [PEPPER] });
  await pressButton('Add egg for Pepper');
  await enterText('Weight', '58');
  await pressButton('Save');
  await pressButton(/^Today/);
  await pressButton('Edit');
  await enterText('Weight', '59');
  await pressButton('Save');
  expect((await app.readRecords()).eggs).toMatchObject([{ weightG: 59 }]);
  expectNoText(/network|offline|connection/i);
});
