import { compareEggs } from '@/lib/comparison/egg-comparison';
import { createEggFixture } from '../support/records';

test.each([
  ['a value and an unrecorded one', { shape: 'round' }, {}, 'g', ['shape']],
  [
    'the same defects in another order',
    { defects: ['cracks', 'stains'] },
    { defects: ['stains', 'cracks'] },
    'g',
    [],
  ],
  ['"None" and unrecorded defects', { defectsNone: true }, {}, 'g', ['defects']],
  ['weights that differ in grams', { weightG: 56.7 }, { weightG: 56.8 }, 'g', ['weight']],
  ['weights that display equally in ounces', { weightG: 56.7 }, { weightG: 56.8 }, 'oz', []],
  ['different colour notes', { colourNote: 'Pink' }, { colourNote: 'Plum' }, 'g', ['colour']],
])('compareEggs with %s', (_, first, second, weightUnit, expectedDifferences) => {
  const rows = compareEggs([first, second].map(createEggFixture), weightUnit);
  expect(rows.filter((row) => row.hasDifference).map((row) => row.characteristic)).toEqual(
    expectedDifferences,
  );
});
