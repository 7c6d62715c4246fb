import type { Egg } from '@/lib/eggs/egg';
import {
  CHARACTERISTICS,
  formatCharacteristics,
  getCharacteristicNote,
  type Characteristic,
} from '@/lib/eggs/egg-format';
import type { WeightUnit } from '@/lib/settings/settings';

interface EggComparisonRow {
  characteristic: Characteristic;
  /** One per egg. `text` is null where the value is unrecorded; `caption` is its note. */
  cells: { text: string | null; caption: string | null }[];
  hasDifference: boolean;
}

/** Compares the characteristics of `eggs`, and their notes, as they are displayed. */
export function compareEggs(eggs: Egg[], weightUnit: WeightUnit): EggComparisonRow[] {
  const columns = eggs.map((egg) => ({ egg, texts: formatCharacteristics(egg, weightUnit) }));
  return CHARACTERISTICS.map((characteristic) => {
    const cells = columns.map(({ egg, texts }) => ({
      text: texts[characteristic],
      caption: getCharacteristicNote(egg, characteristic),
    }));
    const hasDifference = new Set(cells.map((cell) => JSON.stringify(cell))).size > 1;
    return { characteristic, cells, hasDifference };
  });
}
