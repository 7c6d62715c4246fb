import * as fc from 'fast-check';
import { layoutChart } from '@/lib/charts/chart-layout';
import { layoutEggGrid } from '@/lib/charts/egg-grid-layout';
import { calculatePeriodMeans, createSeries } from '@/lib/charts/measurement-series';
import { findDraggedPoint, findTappedPoints } from '@/lib/charts/nearest-point';
import { createTimeAxis, createValueAxis } from '@/lib/charts/scale';
import { fromDayNumber, toDayNumber } from '@/lib/dates/calendar-date';
import { THICKNESS_UNIT, WEIGHT_UNITS } from '@/lib/eggs/egg-units';
import { createDailyEggs, createEggFixture } from '../support/records';

fc.configureGlobal({ seed: 20270111, numRuns: 300 });

const AREA = { left: 0, right: 300, top: 0, bottom: 100 };

function layoutWeights(eggsNewestFirst, unit = WEIGHT_UNITS.g) {
  const options = { decimalCount: unit.decimalCount, maxTimeTickCount: 5 };
  return layoutChart(createSeries(eggsNewestFirst, 'weightG', unit), AREA, options);
}

const createWeighedEggs = (datesOldestFirst) =>
  datesOldestFirst.map((laidDate) => createEggFixture({ laidDate, weightG: 60 })).reverse();

const layoutArbitrary = fc
  .tuple(fc.constantFrom(0, 3, 400, 9000), fc.constantFrom(200, 203, 1200))
  .chain(([maxDay, maxTenths]) =>
    fc.tuple(
      fc.array(fc.tuple(fc.nat(maxDay), fc.integer({ min: 200, max: maxTenths })), {
        minLength: 2,
        maxLength: 200,
        size: 'max',
      }),
      fc.constantFrom(WEIGHT_UNITS.g, WEIGHT_UNITS.oz),
    ),
  )
  .map(([samples, unit]) => {
    const eggs = [...samples]
      .sort(([firstDay], [secondDay]) => secondDay - firstDay)
      .map(([day, tenths]) =>
        createEggFixture({ laidDate: fromDayNumber(15_000 + day), weightG: tenths / 10 }),
      );
    return layoutWeights(eggs, unit);
  });

test('property: paths contain no NaN or Infinity', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({ dotPath, linePath }) => {
      expect(dotPath + linePath).toMatch(/^[MLh\d. ]+$/);
    }),
  );
});

test('property: every point is inside the plot', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({ points }) => {
      expect(points.filter(({ x, y }) => !(x >= 0 && x <= 300 && y >= 0 && y <= 100))).toEqual([]);
    }),
  );
});

test('property: a tap on a point returns the eggs at those coordinates', () => {
  fc.assert(
    fc.property(layoutArbitrary, fc.nat(), ({ points }, index) => {
      const target = points[index % points.length];
      const expectedPoints = points.filter(({ x, y }) => x === target.x && y === target.y);
      expect(findTappedPoints(points, target, 24)).toEqual(expectedPoints);
    }),
  );
});

test('property: the value axis has 2 to 6 ticks with distinct labels', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({ valueAxis: { ticks, decimalCount } }) => {
      const labelCount = new Set(ticks.map((tick) => tick.toFixed(decimalCount))).size;
      expect([labelCount === ticks.length, labelCount >= 2, labelCount <= 6]).toEqual([
        true,
        true,
        true,
      ]);
    }),
  );
});

test('property: the time axis has 1 to maxTickCount ticks inside its domain', () => {
  fc.assert(
    fc.property(
      fc.nat(30_000),
      fc.oneof(fc.nat(800), fc.nat(20_000)),
      fc.integer({ min: 2, max: 6 }),
      (firstDay, span, maxTickCount) => {
        const days = createTimeAxis([firstDay, firstDay + span], maxTickCount).ticks.map(
          toDayNumber,
        );
        expect(days.length).toBeGreaterThan(0);
        expect(days.length).toBeLessThanOrEqual(maxTickCount);
        expect(days.filter((day) => day < firstDay || day > firstDay + span)).toEqual([]);
      },
    ),
  );
});

test('property: every cell of the egg grid is inside its bounds', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 }), (capacity) => {
      const { cellWidth, getCellCenter } = layoutEggGrid(capacity, 28, 88);
      const margin = cellWidth / 2 - 1e-9;
      const centers = Array.from({ length: capacity }, (_, index) => getCellCenter(index));
      expect(
        centers.filter(({ x, y }) => x < margin || x > 28 - margin || y < margin || y > 88),
      ).toEqual([]);
    }),
  );
});

test('eggs on 1, 2 and 11 March sit at 0%, 10% and 100%', () => {
  const { points } = layoutWeights(createWeighedEggs(['2026-03-01', '2026-03-02', '2026-03-11']));
  expect(points.map(({ x }) => x)).toEqual([0, 30, 300]);
});

test.each([
  [[55, 61], 1, [54, 56, 58, 60, 62]],
  [[0.36, 0.42], 2, [0.36, 0.38, 0.4, 0.42]],
  [[60, 60], 1, [59.9, 60, 60.1]],
])('createValueAxis covers %p with round ticks', (extent, decimalCount, expectedTicks) => {
  expect(createValueAxis(extent, decimalCount).ticks).toEqual(expectedTicks);
});

test.each([
  ['2026-03-31', 1],
  ['2026-04-01', 2],
])('a line from 1 March to %s has %i segments', (lastDate, expectedCount) => {
  const { linePath } = layoutWeights(createWeighedEggs(['2026-03-01', lastDate]));
  expect(linePath.match(/M/g)).toHaveLength(expectedCount);
});

test('unmeasured eggs are not plotted, and keep the thickness line connected', () => {
  const eggs = createDailyEggs(60).map((egg, index) => ({
    ...egg,
    thicknessMm: index % 59 === 0 ? 0.4 : null,
  }));
  expect(createSeries(eggs, 'thicknessMm', THICKNESS_UNIT)).toMatchObject([
    { segmentIndex: 0 },
    { segmentIndex: 0 },
  ]);
});

test.each([
  [30, null],
  [200, 'week'],
  [5000, 'month'],
])('%i daily eggs use mean period %p', (eggCount, expectedPeriod) => {
  expect(layoutWeights(createDailyEggs(eggCount)).meanPeriod).toBe(expectedPeriod);
});

test('calculatePeriodMeans averages each month', () => {
  const eggs = [
    ['2026-04-02', 70],
    ['2026-03-20', 60],
    ['2026-03-10', 50],
  ].map(([laidDate, weightG]) => createEggFixture({ laidDate, weightG }));
  const means = calculatePeriodMeans(createSeries(eggs, 'weightG', WEIGHT_UNITS.g), 'month');
  expect(means.map(({ dayNumber, value }) => [fromDayNumber(dayNumber), value])).toEqual([
    ['2026-03-15', 55],
    ['2026-04-02', 70],
  ]);
});

test.each([
  [24, 1],
  [25, 0],
])('a tap %i dp from a point finds %i points', (distance, expectedCount) => {
  expect(findTappedPoints([{ x: 0, y: 0 }], { x: distance, y: 0 }, 24)).toHaveLength(expectedCount);
});

test('findDraggedPoint prefers the horizontally nearest point', () => {
  expect(
    findDraggedPoint(
      [
        { x: 10, y: 100 },
        { x: 20, y: 0 },
      ],
      { x: 12, y: 0 },
    ),
  ).toEqual({ x: 10, y: 100 });
});
