import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path, Svg } from 'react-native-svg';
import {
  expectNoText,
  expectScreen,
  expectText,
  flushUpdates,
  getControl,
  listTexts,
  openHen,
  pressButton,
  renderApp,
  selectOption,
} from '../support/app-driver';
import { createDailyEggs, createEggFixture, FIXTURE_RECORDS, PEPPER } from '../support/records';

async function openHistory(records = FIXTURE_RECORDS) {
  await renderApp({ hens: [PEPPER], ...records });
  await openHen('Pepper');
  await pressButton('History');
}

const getWeightChart = () => screen.getByLabelText(/^Weight chart/);

/** Returns the coordinates of the oldest point, from the path that draws the dots. */
function getFirstPointPosition() {
  const [, x, y] = getWeightChart()
    .findAllByType(Path)
    .at(-1)
    .props.d.match(/M([\d.]+) ([\d.]+)/);
  return { x: Number(x), y: Number(y) };
}

async function tapWeightChart(position) {
  act(() => fireGestureHandler(getByGestureTestId('weightG-chart-tap'), [position]));
  await flushUpdates();
}

test.each([
  ['30 days', 'Weight chart. Mean 59.3 g, range 58.5–60.0 g, 2 of 3 weighed.'],
  ['90 days', 'Weight chart. Mean 59.2 g, range 56.9–61.2 g, 4 of 5 weighed.'],
  ['All', 'Weight chart. Mean 59.0 g, range 56.9–61.2 g, 5 of 6 weighed.'],
])('the %s range summarizes its chart', async (range, expectedSummary) => {
  await openHistory();
  await selectOption(range);
  expect(getWeightChart()).toHaveAccessibleName(expectedSummary);
});

test('each chart counts its own points', async () => {
  await openHistory();
  await selectOption('90 days');
  expect(screen.getAllByText('Not enough records to chart.')).toHaveLength(1);
});

test('a hen without a recent egg opens on All', async () => {
  await openHistory({ eggs: [createEggFixture({ laidDate: '2025-01-01' })] });
  expect(getControl('All', 'radio')).toBeChecked();
});

test.each([
  ['Colour', 'ColourBrown4Light brown2'],
  ['Texture', 'TextureSmooth2Slightly rough1Chalky1Not recorded2'],
  ['Defects', 'DefectsOn 2 of the 5 checkedCracks1Calcium deposits1Stains1Not recorded1'],
])('the %s table counts values, with unrecorded ones apart', async (title, expectedText) => {
  await openHistory();
  await selectOption('All');
  expect(screen.getByLabelText(title)).toHaveTextContent(expectedText);
});

test('a tap near a point opens its egg', async () => {
  await openHistory({ eggs: createDailyEggs(3) });
  const { x, y } = getFirstPointPosition();
  await tapWeightChart({ x: x + 12, y: y + 12 });
  expectScreen('Egg');
  expectText('57.0 g');
});

test('a tap on eggs at the same coordinates opens a choice', async () => {
  await openHistory({
    eggs: ['07:00', '15:00'].map((laidTime) => createEggFixture({ laidTime, weightG: 60 })),
  });
  await tapWeightChart(getFirstPointPosition());
  expect(listTexts(/^Today, /)).toEqual(['Today, 15:00', 'Today, 07:00']);
});

test('a drag shows the date and value until it ends', async () => {
  await openHistory({ eggs: createDailyEggs(3) });
  const { handlers } = getByGestureTestId('weightG-chart-drag');
  act(() => handlers.onStart(getFirstPointPosition()));
  expect(within(getWeightChart()).getByText('09/01/2027 · 57.0 g')).toBeVisible();
  act(() => handlers.onFinalize());
  expectNoText('09/01/2027 · 57.0 g');
});

test('"List eggs" reaches the eggs of a chart without a gesture', async () => {
  await openHistory();
  await selectOption('All');
  await pressButton('List eggs of the thickness chart');
  await pressButton(/^12\/12\/2026/);
  expectText('0.36 mm');
});

test('a dense chart explains its line', async () => {
  await openHistory({ eggs: createDailyEggs(800) });
  await selectOption('All');
  expectText('Dots are eggs. The line joins monthly means.');
});

test.each([
  [2, 5],
  [300, 4],
  [5000, 4],
])('a chart of %i eggs has %i SVG shapes', async (eggCount, expectedCount) => {
  await openHistory({ eggs: createDailyEggs(eggCount) });
  await selectOption('All');
  expect(getWeightChart().findByType(Svg).props.children.filter(Boolean)).toHaveLength(
    expectedCount,
  );
});

describe('calendar', () => {
  test('opens the only egg of a day', async () => {
    await openHistory();
    await pressButton('Previous month');
    await pressButton('12 December, 1 egg');
    expectText('56.9 g');
  });

  test('opens a choice for a day with several eggs', async () => {
    await openHistory();
    await pressButton('10 January, 2 eggs');
    expectText('Choose an egg', 'Yesterday, 16:30', 'Yesterday, 06:15');
  });

  test.each([
    [1, 'MTWTFSS'],
    [0, 'SMTWTFS'],
  ])('starts weeks on weekday %i', async (firstWeekday, expectedInitials) => {
    await openHistory({ services: { firstWeekday } });
    expect(listTexts(/^[MTWFS]$/).join('')).toBe(expectedInitials);
  });
});
