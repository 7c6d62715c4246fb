import { EMPTY_EGG_FILTER, filterEggs } from '@/lib/eggs/egg-filter';
import { createEggFixture } from '../support/records';

const eggs = [
  { notes: 'a', colour: 'brown', shape: 'round', defects: ['cracks'] },
  { notes: 'b', colour: 'blue', texture: 'rough', thicknessMm: 0.3 },
  { notes: 'c', colour: null, shape: 'round', defectsNone: true },
].map(createEggFixture);

test.each([
  [{}, 'abc'],
  [{ colours: ['brown', 'blue'] }, 'ab'],
  [{ shapes: ['round'] }, 'ac'],
  [{ textures: ['rough'] }, 'b'],
  [{ defects: ['cracks', 'stains'] }, 'a'],
  [{ requiresThickness: true }, 'b'],
  [{ colours: ['blue'], shapes: ['round'] }, ''],
])('filterEggs with %j matches %p', (criteria, expectedNotes) => {
  const matches = filterEggs(eggs, { ...EMPTY_EGG_FILTER, ...criteria });
  expect(matches.map((egg) => egg.notes).join('')).toBe(expectedNotes);
});
