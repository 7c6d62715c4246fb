import { filterByRange } from '@/lib/dates/date-range';
import { THICKNESS_UNIT, WEIGHT_UNITS } from '@/lib/eggs/egg-units';
import { formatMagnitude, formatMeasurementRange } from '@/lib/numbers/measurement-unit';
import {
  calculateDefectRate,
  calculateEggStatistics,
  countDefects,
  summarizeMeasurements,
} from '@/lib/statistics/egg-statistics';
import { formatDefectPercentage } from '@/lib/statistics/statistics-format';
import { createEggFixture, FIXTURE_RECORDS, TODAY } from '../support/records';

// The expected values were computed independently, in exact decimal arithmetic.
test.each([
  ['Pepper', null, 6, '59.0 (56.9–61.2 g)', '0.36, 2', ['brown'], '40% (2 of 5)'],
  ['Pepper', 90, 5, '59.2 (56.9–61.2 g)', '0.36, 1', ['brown'], '50% (2 of 4)'],
  ['Pepper', 30, 3, '59.3 (58.5–60.0 g)', null, ['brown'], '50% (1 of 2)'],
  [
    'Chloé 🐔',
    null,
    4,
    '67.6 (20.0–120.0 g)',
    '0.51, 3',
    ['dark brown', 'speckled'],
    '67% (2 of 3)',
  ],
  ['Chloé 🐔', 30, 2, '42.2 (20.0–64.3 g)', '0.10, 1', ['dark brown', 'speckled'], '100% (1 of 1)'],
  ['O\'Malley, "Mo"', null, 1, null, null, ['cream'], null],
  ['Juniper', null, 0, null, null, [], null],
])(
  'calculateEggStatistics matches the fixture for %s over %p days',
  (name, rangeDays, ...expectedFigures) => {
    const henId = FIXTURE_RECORDS.hens.find((hen) => hen.name === name).id;
    const eggs = filterByRange(
      FIXTURE_RECORDS.eggs.filter((egg) => egg.henId === henId),
      rangeDays,
      TODAY,
    );
    const { eggCount, weight, thickness, mostCommonColours, defectRate } =
      calculateEggStatistics(eggs);
    expect([
      eggCount,
      weight &&
        `${formatMagnitude(weight.mean, WEIGHT_UNITS.g)} (${formatMeasurementRange(weight, WEIGHT_UNITS.g)})`,
      thickness && `${formatMagnitude(thickness.mean, THICKNESS_UNIT)}, ${thickness.count}`,
      mostCommonColours,
      defectRate &&
        `${formatDefectPercentage(defectRate)}% (${defectRate.defectiveCount} of ${defectRate.checkedCount})`,
    ]).toEqual(expectedFigures);
  },
);

test('the mean of every pair of adjacent thicknesses rounds up', () => {
  for (let hundredths = 10; hundredths < 100; hundredths += 1) {
    const eggs = [hundredths, hundredths + 1].map((value) =>
      createEggFixture({ thicknessMm: value / 100 }),
    );
    const { mean } = summarizeMeasurements(eggs, 'thicknessMm');
    expect(formatMagnitude(mean, THICKNESS_UNIT)).toBe(((hundredths + 1) / 100).toFixed(2));
  }
});

test('calculateDefectRate excludes eggs without a defect record', () => {
  const eggs = [{ defects: ['cracks', 'stains'] }, { defectsNone: true }, {}, {}].map(
    createEggFixture,
  );
  expect(calculateDefectRate(eggs)).toEqual({ defectiveCount: 1, checkedCount: 2 });
});

test.each([
  [1, 2, '50'],
  [1, 400, '<1'],
  [0, 400, '0'],
  [1, 8, '13'],
  [399, 400, '>99'],
])('formatDefectPercentage shows %i of %i as %s', (defectiveCount, checkedCount, expectedText) => {
  expect(formatDefectPercentage({ defectiveCount, checkedCount })).toBe(expectedText);
});

test('countDefects sorts by frequency', () => {
  const eggs = [{ defects: ['cracks', 'stains'] }, { defects: ['stains'] }].map(createEggFixture);
  expect(countDefects(eggs)).toEqual([
    { value: 'stains', count: 2 },
    { value: 'cracks', count: 1 },
  ]);
});
