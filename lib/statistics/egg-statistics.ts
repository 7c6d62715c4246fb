import { hasDefectRecord, type Egg } from '@/lib/eggs/egg';
import {
  COLOURS,
  DEFECTS,
  TEXTURES,
  type Colour,
  type Defect,
  type Texture,
} from '@/lib/eggs/egg-options';
import { STORED_UNITS, type MeasurementField } from '@/lib/eggs/egg-units';

/** Values are in the stored unit. `mean` is unrounded, so that display rounds it only once. */
export interface MeasurementSummary {
  count: number;
  mean: number;
  minimum: number;
  maximum: number;
}

export interface DefectRate {
  defectiveCount: number;
  /** Eggs with a defect or with "None" recorded. */
  checkedCount: number;
}

export interface ValueCount<Value> {
  value: Value;
  count: number;
}

/** Summarizes the non-null values of `field`. Returns null when there are none. */
export function summarizeMeasurements(
  eggs: Egg[],
  field: MeasurementField,
): MeasurementSummary | null {
  // Summing integers (tenths of a gram, hundredths of a millimetre) accumulates no rounding error.
  const factor = 10 ** STORED_UNITS[field].decimalCount;
  let scaledSum = 0;
  let count = 0;
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const egg of eggs) {
    const value = egg[field];
    if (value === null) continue;
    scaledSum += Math.round(value * factor);
    count += 1;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  return count === 0 ? null : { count, mean: scaledSum / count / factor, minimum, maximum };
}

/** Returns null when no egg has defects or "None" recorded. */
export function calculateDefectRate(eggs: Egg[]): DefectRate | null {
  const checkedEggs = eggs.filter(hasDefectRecord);
  if (checkedEggs.length === 0) return null;
  return {
    defectiveCount: checkedEggs.filter((egg) => egg.defects.length > 0).length,
    checkedCount: checkedEggs.length,
  };
}

/** Counts the `options` that occur in `values`, most frequent first and ties in option order. */
function countValues<Value>(
  values: (Value | null)[],
  options: readonly Value[],
): ValueCount<Value>[] {
  const countsByValue = new Map<Value | null, number>();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return options
    .map((value) => ({ value, count: countsByValue.get(value) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

export function countColours(eggs: Egg[]): ValueCount<Colour>[] {
  return countValues(
    eggs.map((egg) => egg.colour),
    COLOURS,
  );
}

export function countTextures(eggs: Egg[]): ValueCount<Texture>[] {
  return countValues(
    eggs.map((egg) => egg.texture),
    TEXTURES,
  );
}

export function countDefects(eggs: Egg[]): ValueCount<Defect>[] {
  return countValues(
    eggs.flatMap((egg) => egg.defects),
    DEFECTS,
  );
}

export function sumCounts(counts: { count: number }[]): number {
  return counts.reduce((sum, { count }) => sum + count, 0);
}

export interface EggStatistics {
  eggCount: number;
  weight: MeasurementSummary | null;
  thickness: MeasurementSummary | null;
  defectRate: DefectRate | null;
  /** Every colour that ties for the highest count. */
  mostCommonColours: Colour[];
}

export function calculateEggStatistics(eggs: Egg[]): EggStatistics {
  const colourCounts = countColours(eggs);
  return {
    eggCount: eggs.length,
    weight: summarizeMeasurements(eggs, 'weightG'),
    thickness: summarizeMeasurements(eggs, 'thicknessMm'),
    defectRate: calculateDefectRate(eggs),
    mostCommonColours: colourCounts
      .filter(({ count }) => count === colourCounts[0]?.count)
      .map(({ value }) => value),
  };
}
