import {
  convertEggToFormValues,
  createEggFormSchema,
  createEmptyEggFormValues,
} from '@/lib/eggs/egg-form-schema';
import { WEIGHT_UNITS } from '@/lib/eggs/egg-units';
import { formatMagnitude } from '@/lib/numbers/measurement-unit';
import { createEggFixture, DISPLAY, PEPPER, TODAY } from '../support/records';

function parseForm(values, weightUnit = 'g') {
  const schema = createEggFormSchema({ display: { ...DISPLAY, weightUnit }, hen: PEPPER });
  const result = schema.safeParse({ ...createEmptyEggFormValues(PEPPER.id, TODAY), ...values });
  return { egg: result.data, messages: result.error?.issues.map((issue) => issue.message) };
}

test.each([
  ['58,4', 58.4],
  ['58.4', 58.4],
  ['  58.4 ', 58.4],
  ['58.', 58],
  ['58.45', 58.5],
  ['19.95', 20],
  ['120.04', 120],
  ['  ', null],
])('weight %p is stored as %p', (weight, expectedGrams) => {
  expect(parseForm({ weight, colour: 'brown' }).egg.weightG).toBe(expectedGrams);
});

test.each([
  ['.35', 0.35],
  [',35', 0.35],
  ['0.285', 0.29],
  ['0.095', 0.1],
])('thickness %p is stored as %p', (thickness, expectedMillimetres) => {
  expect(parseForm({ thickness }).egg.thicknessMm).toBe(expectedMillimetres);
});

test.each(['58.4.1', '5e1', '-58', 'abc', '.', '5 8', '0x40'])(
  'weight %p is not a number',
  (weight) => {
    expect(parseForm({ weight }).messages).toEqual(['Enter a number, such as 58.4']);
  },
);

test.each([
  [{ weight: '19.94' }, 'g', '20–120 g'],
  [{ weight: '120.05' }, 'g', '20–120 g'],
  [{ weight: '0.70' }, 'oz', '0.71–4.23 oz'],
  [{ weight: '4.24' }, 'oz', '0.71–4.23 oz'],
  [{ thickness: '1.005' }, 'g', '0.10–1.00 mm'],
  [{ thickness: '0' }, 'g', '0.10–1.00 mm'],
])('%p in %s mode is outside %s', (values, weightUnit, expectedMessage) => {
  expect(parseForm(values, weightUnit).messages).toEqual([expectedMessage]);
});

test('2.01 oz is stored as 57.0 g', () => {
  expect(parseForm({ weight: '2.01' }, 'oz').egg.weightG).toBe(57);
});

test('every valid ounce value displays as it was typed', () => {
  const typedValues = Array.from({ length: 353 }, (_, index) => ((71 + index) / 100).toFixed(2));
  const displayedValues = typedValues.map((weight) =>
    formatMagnitude(parseForm({ weight }, 'oz').egg.weightG, WEIGHT_UNITS.oz),
  );
  expect(displayedValues).toEqual(typedValues);
});

test('an untouched ounce field keeps the stored grams', () => {
  const originalEgg = createEggFixture({ weightG: 58.5 });
  const schema = createEggFormSchema({
    display: { ...DISPLAY, weightUnit: 'oz' },
    hen: PEPPER,
    originalEgg,
  });
  expect(
    schema.parse({ ...convertEggToFormValues(originalEgg, 'oz'), notes: 'Edited' }).weightG,
  ).toBe(58.5);
});

test('notes alone are not a characteristic', () => {
  expect(parseForm({ notes: 'Text', colourNote: 'Pink' }).messages).toEqual([
    'Record at least one of colour, shape, weight, texture, defects or thickness',
  ]);
});

test('"None" alone is a characteristic', () => {
  expect(parseForm({ defectsNone: true }).egg).toMatchObject({ defectsNone: true, defects: [] });
});

test('NUL and unpaired surrogates are removed from text', () => {
  expect(parseForm({ colour: 'brown', notes: 'a\0\ud83db\udc14 🐔' }).egg.notes).toBe('ab 🐔');
});

test('a text limit counts code points', () => {
  expect(parseForm({ colour: 'brown', colourNote: '🐔'.repeat(40) }).messages).toBeUndefined();
  expect(parseForm({ colour: 'brown', colourNote: '🐔'.repeat(41) }).messages).toEqual([
    'Use 40 characters or fewer',
  ]);
});
