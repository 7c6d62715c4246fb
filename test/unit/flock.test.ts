import { findDuplicateHen, searchHens, sortHens, suggestBreeds } from '@/lib/hens/flock';
import { getNameInitial } from '@/lib/hens/hen-format';
import {
  createEggFixture,
  createHenFixture,
  createHenSummaryFixture,
  PEPPER,
} from '../support/records';

const listNames = (hens) => hens.map((hen) => hen.name);

test('sortHens by name ignores case and accents and orders numbers by value', () => {
  const hens = ['Hen 10', 'zoe', 'Émile', 'Hen 2', 'ada'].map((name) =>
    createHenSummaryFixture({ name }),
  );
  expect(listNames(sortHens(hens, 'name'))).toEqual(['ada', 'Émile', 'Hen 2', 'Hen 10', 'zoe']);
});

test('sortHens by latest egg uses date, then time, and puts hens without eggs last', () => {
  const hens = [
    { name: 'No egg' },
    {
      name: 'Earlier day',
      lastEgg: createEggFixture({ laidDate: '2027-01-10', laidTime: '23:00' }),
    },
    { name: 'No time', lastEgg: createEggFixture() },
    { name: 'Midnight', lastEgg: createEggFixture({ laidTime: '00:00' }) },
  ].map(createHenSummaryFixture);
  expect(listNames(sortHens(hens, 'latestEgg'))).toEqual([
    'Midnight',
    'No time',
    'Earlier day',
    'No egg',
  ]);
});

test.each([
  ['CHLOE', ['Chloé']],
  ['màrans', ['Chloé']],
  ['ring green', ["O'Malley"]],
  ['o’m', ["O'Malley"]],
  ['  ', ['Chloé', "O'Malley"]],
  ['.*', []],
])('searchHens for %p finds %p', (query, expectedNames) => {
  const hens = [
    { name: 'Chloé', breed: 'Marans' },
    { name: "O'Malley", notes: 'Green leg ring' },
  ].map(createHenFixture);
  expect(listNames(searchHens(hens, query))).toEqual(expectedNames);
});

test.each([
  [
    'another active hen in another case',
    PEPPER,
    { id: 'new', name: ' PEPPER ', status: 'active' },
    true,
  ],
  ['the same hen', PEPPER, PEPPER, false],
  ['a retired candidate', PEPPER, { id: 'new', name: 'Pepper', status: 'retired' }, false],
  [
    'a retired namesake',
    { ...PEPPER, status: 'retired' },
    { id: 'new', name: 'Pepper', status: 'active' },
    false,
  ],
])('findDuplicateHen with %s', (_, storedHen, candidate, isDuplicate) => {
  expect(findDuplicateHen([storedHen], candidate) !== undefined).toBe(isDuplicate);
});

test.each([
  ['', ['Marans', 'Sussex']],
  ['sus', ['Sussex']],
  ['Sussex', []],
])('suggestBreeds for %p lists %p', (input, expectedBreeds) => {
  const hens = ['sussex', 'Sussex', 'Marans', null].map((breed) => createHenFixture({ breed }));
  expect(suggestBreeds(hens, input)).toEqual(expectedBreeds);
});

test('getNameInitial keeps an emoji whole', () => {
  expect(getNameInitial('🐔 Hen')).toBe('🐔');
});
