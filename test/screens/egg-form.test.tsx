import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { WRITE_STATEMENT } from '../fakes/journal';
import {
  enterText,
  expectNoText,
  expectScreen,
  expectText,
  flushUpdates,
  getControl,
  openHen,
  pickDateTime,
  pressButton,
  pressButtonTwice,
  renderApp,
  selectOption,
  toggleCheckbox,
} from '../support/app-driver';
import { createEggFixture, JUNIPER, PEPPER } from '../support/records';

const lastEgg = createEggFixture({
  laidDate: '2027-01-10',
  shape: 'round',
  texture: 'rough',
  weightG: 58.5,
  thicknessMm: 0.4,
  defects: ['cracks'],
  notes: 'Old',
});

async function openNewEggForm(options = {}) {
  const app = await renderApp({ hens: [PEPPER, JUNIPER], ...options });
  await pressButton('Add egg for Pepper');
  return app;
}

async function openEditForm(options = {}) {
  const app = await renderApp({ hens: [PEPPER, JUNIPER], eggs: [lastEgg], ...options });
  await openHen('Pepper');
  await pressButton(/^Yesterday/);
  await pressButton('Edit');
  return app;
}

test('the form opens with no characteristic selected or filled', async () => {
  await openNewEggForm({ eggs: [lastEgg] });
  expect(screen.queryAllByRole(/radio|checkbox/, { checked: true })).toEqual([]);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
});

test('every field is stored', async () => {
  const app = await openNewEggForm();
  await pickDateTime('Laid', '2027-01-09');
  await pickDateTime('Time', '07:40');
  await enterText('Weight', '58,4');
  await selectOption('Light brown');
  await pressButton('Add note');
  await enterText('Colour note', 'Pinkish');
  await selectOption('Pointed');
  await selectOption('Chalky');
  await toggleCheckbox('Cracks');
  await enterText('Defect note', 'Hairline');
  await enterText('Thickness, measured by you', '.35');
  await enterText('Notes', 'Under the hedge');
  await pressButton('Save');
  expect((await app.readRecords()).eggs).toMatchObject([
    {
      henId: PEPPER.id,
      laidDate: '2027-01-09',
      laidTime: '07:40',
      weightG: 58.4,
      colour: 'light brown',
      colourNote: 'Pinkish',
      shape: 'pointed',
      texture: 'chalky',
      defects: ['cracks'],
      defectsNone: false,
      defectNote: 'Hairline',
      thicknessMm: 0.35,
      notes: 'Under the hedge',
    },
  ]);
});

test('tapping a selected option clears it', async () => {
  await openNewEggForm();
  await selectOption('Brown');
  await selectOption('Brown');
  expect(getControl('Brown', 'radio')).not.toBeChecked();
});

test.each([
  ['None', 'Cracks'],
  ['Cracks', 'None'],
])('%s is cleared by %s', async (first, second) => {
  await openNewEggForm();
  await toggleCheckbox(first);
  await toggleCheckbox(second);
  expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
    getControl(second, 'checkbox'),
  ]);
});

test('the defect note appears once a defect is chosen', async () => {
  await openNewEggForm();
  expectNoText('Defect note');
  await toggleCheckbox('Stains');
  expectText('Defect note');
});

test('the no-characteristic error clears when one is chosen', async () => {
  await openNewEggForm();
  await pressButton('Save');
  expectText(/^Record at least one of/);
  await selectOption('Round');
  expectNoText(/^Record at least one of/);
});

test('an invalid Save scrolls to the error', async () => {
  await openNewEggForm();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_, onSuccess) => onSuccess(0, 700));
  await enterText('Thickness, measured by you', '9');
  await pressButton('Save');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 684 });
});

test('"Same as last egg" copies only colour, shape and texture', async () => {
  const app = await openNewEggForm({ eggs: [lastEgg] });
  await pressButton('Same as last egg');
  await pressButton('Save');
  expect((await app.readRecords()).eggs[1]).toMatchObject({
    colour: 'brown',
    shape: 'round',
    texture: 'rough',
    weightG: null,
    thicknessMm: null,
    defects: [],
    notes: '',
  });
});

test('a double tap on Save creates one egg and goes to Hen detail', async () => {
  const app = await openNewEggForm();
  await enterText('Weight', '58');
  await pressButtonTwice('Save');
  expect((await app.readRecords()).eggs).toHaveLength(1);
  expectScreen('Pepper');
});

test('a failed write keeps the form, and a retry saves it', async () => {
  const app = await openNewEggForm();
  await enterText('Weight', '58');
  app.failStatements(WRITE_STATEMENT);
  await pressButton('Save');
  expectText('Could not save, please try again');
  app.stopFailing();
  await pressButton('Save');
  expect((await app.readRecords()).eggs).toMatchObject([{ weightG: 58 }]);
});

test("a save rereads only its hen and the week's counts", async () => {
  const app = await openNewEggForm();
  await enterText('Weight', '58');
  app.statements.length = 0;
  await pressButton('Save');
  const reads = app.statements.filter(({ sql }) => sql.includes('FROM eggs'));
  expect(reads.map(({ parameters }) => parameters)).toEqual([
    [`["${PEPPER.id}"]`],
    ['2027-01-05', '2027-01-11'],
    [PEPPER.id],
  ]);
});

test("the platform's back gesture asks before discarding", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openNewEggForm();
  await enterText('Weight', '58');
  if (Platform.OS === 'android') {
    act(() => void addListener.mock.calls.forEach(([, listener]) => listener()));
  } else {
    fireEvent(screen.getByLabelText('Weight'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
  }
  await flushUpdates();
  expectText('Discard changes?');
});

test('editing only the notes in ounce mode keeps the stored grams', async () => {
  const app = await openEditForm({ settings: { weightUnit: 'oz' } });
  await enterText('Notes', 'New');
  await pressButton('Save');
  expect((await app.readRecords()).eggs).toEqual([
    { ...lastEgg, notes: 'New', updatedAt: expect.stringMatching(/^2027/) },
  ]);
});

test('changing the hen moves the egg and updates both hens', async () => {
  await openEditForm();
  await pressButton('Change hen');
  await selectOption(/^Juniper/);
  await pressButton('Save');
  expectScreen('Juniper');
  await pressButton('Back');
  expectText('Sussex · 0 eggs', '1 egg');
});

test('choosing a retired hen in the picker asks first', async () => {
  await openEditForm({ hens: [PEPPER, { ...JUNIPER, status: 'retired' }] });
  await pressButton('Change hen');
  await selectOption(/^Juniper/);
  expectText('Juniper is retired');
});
