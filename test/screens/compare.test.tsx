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
import { createDailyEggs, createNumberedHens, FIXTURE_RECORDS, PEPPER } from '../support/records';

const EGG_TITLES = [/^Today/, /^Yesterday/, /^09\/01/, /^08\/01/, /^07\/01/];
const PEPPER_RECORDS = { hens: [PEPPER], eggs: createDailyEggs(5) };

async function chooseEggs(eggCount) {
  const app = await renderApp(PEPPER_RECORDS);
  await pressButton('Compare');
  await pressButton(/^Choose eggs/);
  await pressButton(/^Pepper/);
  for (const title of EGG_TITLES.slice(0, eggCount)) await toggleCheckbox(title);
  return app;
}

async function compareEggs(eggCount) {
  const app = await chooseEggs(eggCount);
  await pressButton('Done');
  return app;
}

async function chooseHens(records, names) {
  await renderApp(records);
  await pressButton('Compare');
  await selectOption('Hens');
  await pressButton(/^Choose hens/);
  for (const name of names) await toggleCheckbox(new RegExp(`^${name}`));
}

const expectRow = (label) => expect(screen.getByLabelText(label)).toBeVisible();

test.each(['Eggs', 'Hens'])('%s mode has its empty state', async (mode) => {
  await renderApp(PEPPER_RECORDS);
  await pressButton('Compare');
  await selectOption(mode);
  expectText(`Add at least two ${mode.toLowerCase()} to compare.`);
});

test('a fifth egg explains the limit', async () => {
  await chooseEggs(5);
  expectText('You can compare up to four eggs. Remove one to add another.', '4 of 4 chosen');
});

test('a fifth hen explains the limit', async () => {
  const hens = createNumberedHens(5);
  await chooseHens(
    { hens },
    hens.map((hen) => hen.name),
  );
  expectText('You can compare up to four hens. Remove one to add another.', '4 of 4 chosen');
});

test('a column can be removed', async () => {
  await compareEggs(3);
  await pressButton('Remove Pepper, 10/01/2027');
  expectRow('Weight, differs. Pepper: 55.0 g. Pepper: 57.0 g.');
});

test('an edit shows in the comparison', async () => {
  await compareEggs(2);
  await pressButton('11/01/2027');
  await pressButton('Edit');
  await enterText('Weight', '56');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Back');
  expectRow('Weight. Pepper: 56.0 g. Pepper: 56.0 g.');
});

test('the draft does not survive a restart', async () => {
  const app = await compareEggs(2);
  await app.restartApp();
  await pressButton('Compare');
  expectText('Choose eggs (0 of 4)');
});

test('"Add egg" asks for the hen, then returns with the egg in the draft', async () => {
  await compareEggs(1);
  await pressButton('Add egg');
  await enterText('Weight', '70');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a hen');
  await pressButton('Choose hen');
  await selectOption(/^Pepper/);
  await pressButton('Save');
  expectRow('Weight, differs. Pepper: 55.0 g. Pepper: 70.0 g.');
});

describe('from Egg detail', () => {
  async function addTodaysEgg() {
    await renderApp(PEPPER_RECORDS);
    await openHen('Pepper');
    await pressButton(/^Today/);
    await pressButton('Add to comparison');
  }

  test('"Add to comparison" confirms with the count and offers Compare', async () => {
    await addTodaysEgg();
    expectText('Added to comparison (1 of 4)');
    await pressButton('Open Compare');
    expectScreen('Compare');
  });

  test('a fifth egg explains the limit', async () => {
    await compareEggs(4);
    await pressButton('Back');
    await openHen('Pepper');
    await pressButton(/^07\/01/);
    await pressButton('Add to comparison');
    expectText(/up to four eggs/);
  });

  test('a deleted egg leaves the draft and every screen of the stack', async () => {
    await addTodaysEgg();
    await pressButton('Open Compare');
    await pressButton('11/01/2027');
    await pressButton('Delete');
    await pressButton('Delete');
    expectText('Choose eggs (0 of 4)');
    await pressButton('Back');
    expectScreen('Pepper');
    expectNoText('Today');
  });
});

describe('hens', () => {
  test('show the fixture figures, a retired hen included', async () => {
    await chooseHens(FIXTURE_RECORDS, ['Pepper', 'Chloé', "O'Malley"]);
    await pressButton('Done');
    expectRow('Mean weight. Pepper: 59.0 g. Chloé 🐔: 67.6 g. O\'Malley, "Mo": not recorded.');
    expectRow(/^Min – max weight. Pepper: 56.9–61.2 g. Chloé 🐔: 20.0–120.0 g/);
    expectRow(/^Mean thickness. Pepper: 0.36 mm, 2 of 6 measured. .*"Mo": not measured/);
    expectRow(/^Most common colour. Pepper: Brown. Chloé 🐔: Dark brown, Speckled/);
    expectRow(/^Defect rate. Pepper: 40%, 2 of 5. Chloé 🐔: 67%, 2 of 3/);
  });

  test('follow the range', async () => {
    await chooseHens(FIXTURE_RECORDS, ['Pepper', 'Chloé']);
    await pressButton('Done');
    await selectOption('30 days');
    expectRow('Mean weight. Pepper: 59.3 g. Chloé 🐔: 42.2 g.');
  });
});
