import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import type { Egg } from '@/lib/eggs/egg';
import type { Hen, HenSummary } from '@/lib/hens/hen';
import type { DisplayOptions } from '@/lib/settings/settings';
import exportFixture from '../fixtures/export-v1.json';

export const TODAY = '2027-01-11';
export const DISPLAY: DisplayOptions = { today: TODAY, weightUnit: 'g', dateFormat: 'dmy' };

const TIMESTAMPS = { createdAt: '2026-06-01T08:00:00.000Z', updatedAt: '2026-06-01T08:00:00.000Z' };

export function createHenFixture(overrides: Partial<Hen> = {}): Hen {
  return {
    id: randomUUID(),
    name: 'Pepper',
    breed: null,
    hatchDate: null,
    photoUri: null,
    notes: '',
    status: 'active',
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function createHenSummaryFixture(overrides: Partial<HenSummary> = {}): HenSummary {
  return { ...createHenFixture(), eggCount: 0, firstLaidDate: null, lastEgg: null, ...overrides };
}

export const PEPPER = createHenFixture({ name: 'Pepper', breed: 'Sussex' });
export const JUNIPER = createHenFixture({ name: 'Juniper' });

/** A brown egg that Pepper laid today. */
export function createEggFixture(overrides: Partial<Egg> = {}): Egg {
  return {
    id: randomUUID(),
    henId: PEPPER.id,
    laidDate: TODAY,
    laidTime: null,
    colour: 'brown',
    colourNote: null,
    shape: null,
    weightG: null,
    texture: null,
    defects: [],
    defectsNone: false,
    defectNote: null,
    thicknessMm: null,
    notes: '',
    ...TIMESTAMPS,
    ...overrides,
  };
}

/** One egg a day up to today, newest first. */
export function createDailyEggs(eggCount: number, overrides: Partial<Egg> = {}): Egg[] {
  return Array.from({ length: eggCount }, (_, index) =>
    createEggFixture({
      laidDate: addCalendarDays(TODAY, -index),
      weightG: 55 + (index % 9),
      ...overrides,
    }),
  );
}

/** "Hen 1", "Hen 2" and so on. */
export function createNumberedHens(henCount: number): Hen[] {
  return Array.from({ length: henCount }, (_, index) =>
    createHenFixture({ name: `Hen ${index + 1}` }),
  );
}

export function sortById<Item extends { id: string }>(records: Item[]): Item[] {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

export const FIXTURE_RECORDS = exportFixture as unknown as { hens: Hen[]; eggs: Egg[] };
