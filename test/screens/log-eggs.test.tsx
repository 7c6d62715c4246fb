import { fireEvent, screen } from '@testing-library/react-native';
import * as batchEntry from '@/lib/eggs/batch-entry';
import { WRITE_STATEMENT } from '../fakes/journal';
import {
  enterText,
  expectNoText,
  expectScreen,
  expectText,
  flushUpdates,
  getControl,
  pickDateTime,
  pressButton,
  pressButtonTwice,
  renderApp,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '../support/app-driver';
import {
  createEggFixture,
  createHenFixture,
  createNumberedHens,
  JUNIPER,
  PEPPER,
  TODAY,
} from '../support/records';

const APPEARANCE = { colour: 'blue', shape: 'round', texture: 'smooth' };
const lastEgg = createEggFixture({
  ...APPEARANCE,
  laidDate: '2027-01-10',
  weightG: 70,
  thicknessMm: 0.4,
  defects: ['cracks'],
  notes: 'Old',
});

async function openLogEggs(records = {}) {
  const app = await renderApp({ hens: [PEPPER, JUNIPER], eggs: [lastEgg], ...records });
  await pressButton('Log eggs');
  return { ...app, listTodaysEggs: () => app.repository.listEggsByDate(TODAY) };
}

async function logWeight(name, weight) {
  await toggleCheckbox(name);
  await enterText(`Weight for ${name}`, weight);
}

test('eight fully described eggs take 12 taps besides the digits', async () => {
  const hens = createNumberedHens(12);
  const eggs = hens.map((hen) =>
    createEggFixture({ ...APPEARANCE, henId: hen.id, laidDate: '2027-01-10' }),
  );
  const app = await renderApp({ hens, eggs });
  const pressSpy = jest.spyOn(fireEvent, 'press');
  await pressButton('Log eggs');
  await toggleSwitch('Same as last egg');
  await toggleSwitch('No defects');
  for (const [index, hen] of hens.slice(0, 8).entries()) await logWeight(hen.name, `6${index}.5`);
  await pressButton('Save 8 eggs');

  expect(pressSpy).toHaveBeenCalledTimes(12);
  expect((await app.readRecords()).eggs.slice(12)).toMatchObject(
    hens.slice(0, 8).map((hen, index) => ({
      ...APPEARANCE,
      henId: hen.id,
      laidDate: TODAY,
      weightG: 60.5 + index,
      defectsNone: true,
    })),
  );
});

test('there is one row per active hen, in name order', async () => {
  await openLogEggs({
    hens: [PEPPER, JUNIPER, createHenFixture({ name: 'Ada', status: 'retired' })],
  });
  expect(screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel)).toEqual([
    'Juniper',
    'Pepper',
  ]);
});

test('checking a hen focuses her weight field', async () => {
  await openLogEggs();
  await toggleCheckbox('Pepper');
  expect(screen.getByLabelText('Weight for Pepper')).toHaveProp('autoFocus', true);
});

test('both switches start off, and only "Same as last egg" is remembered', async () => {
  const app = await openLogEggs();
  expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
  await toggleSwitch('Same as last egg');
  await toggleSwitch('No defects');
  await app.restartApp();
  await pressButton('Log eggs');
  expect(screen.getAllByRole('switch', { checked: true })).toEqual([
    getControl('Same as last egg', 'switch'),
  ]);
});

test('a row shows what will be saved', async () => {
  await openLogEggs();
  await toggleSwitch('Same as last egg');
  await toggleSwitch('No defects');
  await toggleCheckbox('Pepper');
  expectText('Blue · Round · Smooth · No defects');
});

test('weight, thickness, defects and notes are never copied', async () => {
  const app = await openLogEggs();
  await toggleSwitch('Same as last egg');
  await toggleCheckbox('Pepper');
  await pressButton('Save 1 egg');
  expect(await app.listTodaysEggs()).toMatchObject([
    { ...APPEARANCE, weightG: null, thicknessMm: null, defects: [], defectsNone: false, notes: '' },
  ]);
});

test('"No defects" leaves a chosen defect alone', async () => {
  const app = await openLogEggs();
  await toggleSwitch('No defects');
  await pressButton('Details for Pepper');
  await toggleCheckbox('Stains');
  await pressButton('Done');
  await pressButton('Save 1 egg');
  expect(await app.listTodaysEggs()).toMatchObject([{ defects: ['stains'], defectsNone: false }]);
});

test('a value chosen in the details stays when the copied ones are switched off', async () => {
  const app = await openLogEggs();
  await toggleSwitch('Same as last egg');
  await pressButton('Details for Pepper');
  await selectOption('Green');
  await pressButton('Close');
  await toggleSwitch('Same as last egg');
  await pressButton('Save 1 egg');
  expect(await app.listTodaysEggs()).toMatchObject([
    { colour: 'green', shape: null, texture: null },
  ]);
});

test("the details apply the Egg form's rules", async () => {
  await openLogEggs();
  await pressButton('Details for Pepper');
  await enterText('Thickness, measured by you', '1.5');
  await pressButton('Done');
  expect(screen.getByRole('alert')).toHaveTextContent('0.10–1.00 mm');
});

test('closing untouched details does not check the hen', async () => {
  await openLogEggs();
  await pressButton('Details for Pepper');
  await pressButton('Close');
  expect(getControl('Pepper', 'checkbox')).not.toBeChecked();
});

test('a hen with an egg on that date says so and can get another', async () => {
  const app = await openLogEggs();
  expectNoText(/already logged/);
  await pickDateTime('Laid', '2027-01-10');
  expectText('1 egg already logged yesterday');
  await logWeight('Pepper', '58');
  await pressButton('Save 1 egg');
  expect(await app.repository.listEggsByDate('2027-01-10')).toHaveLength(2);
});

test('an unchecked row is not saved', async () => {
  const app = await openLogEggs();
  await logWeight('Pepper', '58');
  await logWeight('Juniper', '54');
  await toggleCheckbox('Juniper');
  await pressButton('Save 1 egg');
  expect(await app.listTodaysEggs()).toMatchObject([{ henId: PEPPER.id }]);
});

test.each([
  ['an invalid weight', '580', '20–120 g'],
  ['no characteristic', '', /^Record at least one of/],
])('a row with %s shows its error and nothing is saved', async (_, weight, expectedMessage) => {
  const app = await openLogEggs();
  await logWeight('Juniper', '54');
  await logWeight('Pepper', weight);
  await pressButton('Save 2 eggs');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await app.listTodaysEggs()).toEqual([]);
});

test("a date before a hen's hatch date is her row's error", async () => {
  await openLogEggs({ hens: [{ ...PEPPER, hatchDate: '2026-05-02' }] });
  await pickDateTime('Laid', '2026-05-01');
  await logWeight('Pepper', '58');
  await pressButton('Save 1 egg');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Pepper hatched on 02\/05\/2026/);
});

test('a double tap on Save writes all eggs in one statement', async () => {
  const app = await openLogEggs();
  await logWeight('Juniper', '54');
  await logWeight('Pepper', '58');
  app.statements.length = 0;
  await pressButtonTwice('Save 2 eggs');
  expect(app.statements.filter(({ sql }) => WRITE_STATEMENT.test(sql))).toHaveLength(1);
  expect(await app.listTodaysEggs()).toHaveLength(2);
  expectScreen('Flock');
});

test('a failed write keeps every entry', async () => {
  const app = await openLogEggs();
  await logWeight('Juniper', '54');
  await logWeight('Pepper', '58');
  app.failStatements(WRITE_STATEMENT);
  await pressButton('Save 2 eggs');
  expectText('Could not save, please try again');
  expect(screen.getAllByLabelText(/^Weight for/).map((input) => input.props.value)).toEqual([
    '54',
    '58',
  ]);
});

test('leaving asks before discarding entries', async () => {
  await openLogEggs();
  await toggleCheckbox('Pepper');
  await pressButton('Cancel');
  expectText('Discard changes?');
});

describe('with 200 hens', () => {
  const records = { hens: createNumberedHens(200), eggs: [] };

  async function scrollList(offset) {
    const size = { width: 400, height: 900 };
    const nativeEvent = {
      contentOffset: { x: 0, y: offset },
      layoutMeasurement: size,
      contentSize: { ...size, height: 12_000 },
    };
    fireEvent.scroll(screen.getByText('Who laid?'), { nativeEvent });
    await flushUpdates();
  }

  test('typing a weight renders only its row', async () => {
    await openLogEggs(records);
    await toggleCheckbox('Hen 1');
    await toggleCheckbox('Hen 2');
    // Each row resolves its values once per render.
    const resolveSpy = jest.spyOn(batchEntry, 'resolveBatchValues');
    await enterText('Weight for Hen 2', '58');
    expect(resolveSpy.mock.calls.map(([hen]) => hen.name)).toEqual(['Hen 2']);
  });

  test('an entry survives scrolling off-screen and back, without taking the focus', async () => {
    await openLogEggs(records);
    await logWeight('Hen 1', '58');
    await scrollList(9000);
    expectNoText('Hen 1');
    await scrollList(0);
    expect(screen.getByLabelText('Weight for Hen 1').props).toMatchObject({
      value: '58',
      autoFocus: false,
    });
  });
});
