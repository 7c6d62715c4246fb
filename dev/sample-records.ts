import { fromDayNumber, toDayNumber } from '@/lib/dates/calendar-date';
import type { Egg } from '@/lib/eggs/egg';
import { DEFECTS, SHAPES, TEXTURES, type Colour } from '@/lib/eggs/egg-options';
import type { PortableHen } from '@/lib/hens/hen';
import { roundHalfUp } from '@/lib/numbers/decimal';
import type { JournalRecords } from '@/lib/storage/bulk-write';
import { createSeededRandom, type SeededRandom } from './seeded-random';

interface HenProfile {
  name: string;
  breed: string;
  notes: string;
  /** The usual colour, then an occasional one. */
  colours: [Colour, Colour];
  meanWeightG: number;
}

const HEN_PROFILES: HenProfile[] = [
  {
    name: 'Pepper',
    breed: 'Sussex',
    notes: 'Green leg ring. Likes the left nest box.',
    colours: ['brown', 'light brown'],
    meanWeightG: 58.5,
  },
  {
    name: 'Juniper',
    breed: 'Cream Legbar',
    notes: '',
    colours: ['blue', 'green'],
    meanWeightG: 54.5,
  },
  {
    name: 'Cocoa',
    breed: 'Marans',
    notes: 'From the spring fair.',
    colours: ['dark brown', 'brown'],
    meanWeightG: 65,
  },
  { name: 'Olive', breed: 'Olive Egger', notes: '', colours: ['olive', 'green'], meanWeightG: 57 },
  { name: 'Dot', breed: 'Welsummer', notes: '', colours: ['speckled', 'brown'], meanWeightG: 61 },
  {
    name: 'Maud',
    breed: 'Leghorn',
    notes: 'Top of the pecking order.',
    colours: ['white', 'cream'],
    meanWeightG: 60,
  },
];

const LAYING_RATE = 0.72;

function createEgg(
  random: SeededRandom,
  henId: string,
  profile: HenProfile,
  dayNumber: number,
): Egg {
  const laidDate = fromDayNumber(dayNumber);
  const seasonalWeightG = 2 * Math.sin((2 * Math.PI * dayNumber) / 365);
  const isChecked = random.getBoolean(0.93);
  const hasDefect = isChecked && random.getBoolean(0.06);
  const timestamp = `${laidDate}T00:00:00.000Z`;
  return {
    id: random.createId(),
    henId,
    laidDate,
    laidTime: random.getBoolean(0.3) ? random.pickItem(['06:50', '07:40', '08:15', '10:30']) : null,
    colour: profile.colours[random.getBoolean(0.85) ? 0 : 1],
    colourNote: null,
    shape: random.getBoolean(0.85) ? 'normal' : random.pickItem(SHAPES),
    weightG: random.getBoolean(0.96)
      ? roundHalfUp(profile.meanWeightG + seasonalWeightG + random.getDeviation(3.5), 1)
      : null,
    texture: random.getBoolean(0.82) ? 'smooth' : random.pickItem(TEXTURES),
    defects: hasDefect ? [random.pickItem(DEFECTS.slice(0, 6))] : [],
    defectsNone: isChecked && !hasDefect,
    defectNote: null,
    thicknessMm: random.getBoolean(0.2) ? roundHalfUp(0.38 + random.getDeviation(0.05), 2) : null,
    notes: random.getBoolean(0.02) ? 'Found under the hedge.' : '',
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

interface GeneratorOptions {
  henCount: number;
  eggCount: number;
  today: string;
  seed: number;
}

/** Generates exactly `eggCount` eggs, oldest first, on consecutive days that end with `today`. */
export function generateRecords({
  henCount,
  eggCount,
  today,
  seed,
}: GeneratorOptions): JournalRecords {
  const random = createSeededRandom(seed);
  const flock = Array.from({ length: Math.ceil(henCount / HEN_PROFILES.length) }, (_, round) =>
    HEN_PROFILES.map((profile) => ({
      ...profile,
      id: random.createId(),
      name: round === 0 ? profile.name : `${profile.name} ${round + 1}`,
    })),
  )
    .flat()
    .slice(0, henCount);

  const eggs: Egg[] = [];
  let dayNumber = toDayNumber(today);
  for (; eggs.length < eggCount; dayNumber -= 1) {
    const layingHens = flock
      .filter(() => random.getBoolean(LAYING_RATE))
      .slice(0, eggCount - eggs.length);
    for (const hen of layingHens) eggs.push(createEgg(random, hen.id, hen, dayNumber));
  }

  const createdAt = `${fromDayNumber(dayNumber)}T00:00:00.000Z`;
  const hens = flock.map(({ id, name, breed, notes }, index): PortableHen => ({
    id,
    name,
    breed,
    hatchDate: fromDayNumber(dayNumber - 150 - 9 * index),
    notes,
    status: 'active',
    createdAt,
    updatedAt: createdAt,
  }));
  return { settings: { weightUnit: 'g', dateFormat: 'dmy' }, hens, eggs: eggs.reverse() };
}

/** Six hens over two years. None lays during the autumn moult, and the last one has retired. */
export function generateSampleRecords(today: string): JournalRecords {
  const records = generateRecords({ henCount: 6, eggCount: 3150, today, seed: 11 });
  const retiredHenId = records.hens[5]?.id;
  const retirementDate = fromDayNumber(toDayNumber(today) - 200);
  const isMoulting = (date: string): boolean =>
    date.slice(5) >= '09-20' && date.slice(5) <= '10-28' && date < retirementDate;
  return {
    ...records,
    hens: records.hens.map((hen) =>
      hen.id === retiredHenId ? { ...hen, status: 'retired' } : hen,
    ),
    eggs: records.eggs.filter(
      ({ henId, laidDate }) =>
        !isMoulting(laidDate) && (henId !== retiredHenId || laidDate < retirementDate),
    ),
  };
}
