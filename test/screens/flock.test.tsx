import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import {
  enterText,
  expectNoText,
  expectScreen,
  expectText,
  getControl,
  listTexts,
  pressButton,
  renderApp,
  selectOption,
  toggleCheckbox,
} from '../support/app-driver';
import {
  createDailyEggs,
  createEggFixture,
  createHenFixture,
  createNumberedHens,
  JUNIPER,
  PEPPER,
  TODAY,
} from '../support/records';

const retiredPepper = { ...PEPPER, status: 'retired' };

test('hens sort by latest egg, or by name', async () => {
  await renderApp({ hens: [JUNIPER, PEPPER], eggs: [createEggFixture()] });
  expect(listTexts(/^(Pepper|Juniper)$/)).toEqual(['Pepper', 'Juniper']);
  await selectOption('Name');
  expect(listTexts(/^(Pepper|Juniper)$/)).toEqual(['Juniper', 'Pepper']);
});

test('a retired hen is hidden until the toggle is on', async () => {
  await renderApp({ hens: [JUNIPER, retiredPepper] });
  expectNoText('Pepper');
  await toggleCheckbox('Show retired');
  expectText('Pepper', 'Retired');
});

test('a flock of retired hens says so and offers the toggle', async () => {
  await renderApp({ hens: [retiredPepper] });
  expectText('All your hens are retired');
  await pressButton('Show retired hens');
  expectText('Pepper');
});

test('adding an egg for a retired hen asks first', async () => {
  await renderApp({ hens: [retiredPepper] });
  await toggleCheckbox('Show retired');
  await pressButton('Add egg for Pepper');
  expectText('Pepper is retired');
  await pressButton('Add egg');
  expectScreen('New egg');
});

describe('search', () => {
  const hens = [...createNumberedHens(8), createHenFixture({ name: 'Chloé' })];

  test('is absent with eight hens', async () => {
    await renderApp({ hens: hens.slice(0, 8) });
    expect(screen.queryByLabelText('Search hens')).toBeNull();
  });

  test('filters the list', async () => {
    await renderApp({ hens });
    await enterText('Search hens', 'chloe');
    expect(listTexts(/^(Hen \d|Chloé)$/)).toEqual(['Chloé']);
  });

  test('has a no-match state', async () => {
    await renderApp({ hens });
    await enterText('Search hens', 'turkey');
    expectText('No hens match');
  });

  test('is also in the hen picker', async () => {
    await renderApp({ hens });
    await pressButton('Compare');
    await pressButton(/^Choose eggs/);
    await enterText('Search hens', 'chloe');
    expect(listTexts(/^(Hen \d|Chloé)$/)).toEqual(['Chloé']);
  });
});

describe('summary card', () => {
  test('counts today and the six days before', async () => {
    await renderApp({ hens: [PEPPER], eggs: [...createDailyEggs(9), createEggFixture()] });
    expectText('2', '8 in 7 days');
  });

  test('draws 60 eggs as one path per colour', async () => {
    const eggs = ['brown', 'blue'].flatMap((colour) =>
      createDailyEggs(30, { laidDate: TODAY, colour }),
    );
    await renderApp({ hens: [PEPPER], eggs });
    const paths = getControl('Monday 11 January, 60 eggs').findAllByType(Path);
    const shapeCounts = paths.map(({ props }) => [props.fill, props.d.match(/Z/g).length]);
    expect(shapeCounts).toEqual([
      ['#B7DAE0', 30],
      ['#BF8655', 30],
      ['#FFFFFF', 60],
    ]);
  });

  test("lists a day's eggs across the flock, and opens one", async () => {
    await renderApp({
      hens: [PEPPER, JUNIPER],
      eggs: [createEggFixture(), createEggFixture({ henId: JUNIPER.id, colour: 'blue' })],
    });
    await pressButton('Monday 11 January, 2 eggs');
    await pressButton('Blue');
    expectScreen('Egg');
    expectText('Blue');
  });
});
