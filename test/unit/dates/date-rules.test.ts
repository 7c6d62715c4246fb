import { convertEggToFormValues, createEggFormSchema } from '@/lib/eggs/egg-form-schema';
import { createHenFormSchema, createHenFormValues } from '@/lib/hens/hen-form-schema';
import { createRecordMetadata, timestampSchema } from '@/lib/records/record-metadata';
import { createDefaultSettings } from '@/lib/settings/settings';
import {
  createEggFixture,
  createHenSummaryFixture,
  DISPLAY,
  JUNIPER,
  PEPPER,
} from '../../support/records';

const hatchedPepper = { ...PEPPER, hatchDate: '2026-05-02' };

function findEggError(egg, context) {
  const schema = createEggFormSchema({ display: DISPLAY, hen: hatchedPepper, ...context });
  return schema.safeParse(convertEggToFormValues(egg, 'g')).error?.issues[0].message;
}

function findHenError(hatchDate, originalHen) {
  const schema = createHenFormSchema({ display: DISPLAY, originalHen });
  return schema.safeParse(createHenFormValues({ ...PEPPER, hatchDate })).error?.issues[0].message;
}

test.each([
  ['2027-01-11', undefined],
  ['2027-01-12', 'The date cannot be in the future'],
  ['2026-05-02', undefined],
  ['2026-05-01', 'Pepper hatched on 02/05/2026. Choose that date or a later one.'],
])('an entered laid date of %s gives error %p', (laidDate, expectedMessage) => {
  expect(findEggError(createEggFixture({ laidDate }), {})).toBe(expectedMessage);
});

test.each(['2030-01-01', '2020-01-01'])('an untouched laid date of %s is accepted', (laidDate) => {
  const originalEgg = createEggFixture({ laidDate });
  expect(findEggError(originalEgg, { originalEgg })).toBeUndefined();
});

test('moving an egg checks its date against the new hen', () => {
  const originalEgg = createEggFixture({ henId: JUNIPER.id, laidDate: '2026-01-01' });
  expect(findEggError({ ...originalEgg, henId: PEPPER.id }, { originalEgg })).toMatch(
    /^Pepper hatched on/,
  );
});

test.each([
  ['2026-10-13', undefined],
  ['2026-10-14', 'Her first egg was laid on 13/10/2026. Choose that date or an earlier one.'],
  ['2027-01-12', 'The hatch date cannot be in the future'],
])('an entered hatch date of %s gives error %p', (hatchDate, expectedMessage) => {
  expect(findHenError(hatchDate, createHenSummaryFixture({ firstLaidDate: '2026-10-13' }))).toBe(
    expectedMessage,
  );
});

test('an untouched future hatch date is accepted', () => {
  expect(
    findHenError('2030-01-01', createHenSummaryFixture({ hatchDate: '2030-01-01' })),
  ).toBeUndefined();
});

test.each([
  ['2026-09-01T07:00:00Z', '2026-09-01T07:00:00.000Z'],
  ['2026-09-01 07:00:00Z', '2026-09-01T07:00:00.000Z'],
  ['2026-09-01T07:00:00.5Z', '2026-09-01T07:00:00.500Z'],
  ['2026-09-01T07:00:00.123456789Z', '2026-09-01T07:00:00.123Z'],
  ['2026-09-01T01:00:00.007+02:00', '2026-08-31T23:00:00.007Z'],
  ['2026-09-01T07:00:00-0530', '2026-09-01T12:30:00.000Z'],
])('timestamp %s is stored as %s', (timestamp, expectedTimestamp) => {
  expect(timestampSchema.parse(timestamp)).toBe(expectedTimestamp);
});

test.each(['2026-09-01T07:00:00', '2026-02-30T07:00:00Z', '2026-09-01'])(
  'timestamp %s is rejected',
  (timestamp) => {
    expect(timestampSchema.safeParse(timestamp).success).toBe(false);
  },
);

test('an edit advances updatedAt when the clock is behind the record', () => {
  const metadata = createRecordMetadata(PEPPER.id, new Date('2020-01-01T00:00:00Z'), PEPPER);
  expect(metadata).toMatchObject({
    createdAt: '2026-06-01T08:00:00.000Z',
    updatedAt: '2026-06-01T08:00:00.001Z',
  });
});

test.each([
  ['US', 'mdy'],
  ['GB', 'dmy'],
  ['JP', 'iso'],
  [null, 'dmy'],
])('region %s starts with grams and the %s format', (regionCode, dateFormat) => {
  expect(createDefaultSettings(regionCode)).toEqual({ weightUnit: 'g', dateFormat });
});
