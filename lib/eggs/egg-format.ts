import { NOT_MEASURED, NOT_RECORDED } from '@/constants/messages';
import { formatRelativeDate } from '@/lib/dates/date-format';
import { formatMeasurement } from '@/lib/numbers/measurement-unit';
import type { DisplayOptions, WeightUnit } from '@/lib/settings/settings';
import { capitalizeText } from '@/lib/text/text-format';
import type { Egg, EggAppearance } from './egg';
import { DEFECTS } from './egg-options';
import { THICKNESS_UNIT, WEIGHT_UNITS } from './egg-units';

export const CHARACTERISTICS = [
  'weight',
  'colour',
  'shape',
  'texture',
  'defects',
  'thickness',
] as const;

export type Characteristic = (typeof CHARACTERISTICS)[number];

/** Lists defects in option order, so equal sets produce equal text. */
export function formatDefects(egg: Pick<Egg, 'defects' | 'defectsNone'>): string | null {
  if (egg.defectsNone) return 'None';
  const defects = DEFECTS.filter((defect) => egg.defects.includes(defect));
  return defects.map(capitalizeText).join(', ') || null;
}

/** Returns the display text of each characteristic, or null where it is unrecorded. */
export function formatCharacteristics(
  egg: Egg,
  weightUnit: WeightUnit,
): Record<Characteristic, string | null> {
  return {
    weight: egg.weightG === null ? null : formatMeasurement(egg.weightG, WEIGHT_UNITS[weightUnit]),
    colour: egg.colour && capitalizeText(egg.colour),
    shape: egg.shape && capitalizeText(egg.shape),
    texture: egg.texture && capitalizeText(egg.texture),
    defects: formatDefects(egg),
    thickness: egg.thicknessMm === null ? null : formatMeasurement(egg.thicknessMm, THICKNESS_UNIT),
  };
}

export function getCharacteristicNote(egg: Egg, characteristic: Characteristic): string | null {
  if (characteristic === 'colour') return egg.colourNote;
  return characteristic === 'defects' ? egg.defectNote : null;
}

export function getUnrecordedText(characteristic: Characteristic): string {
  return characteristic === 'thickness' ? NOT_MEASURED : NOT_RECORDED;
}

export function listAppearanceValues({ colour, shape, texture }: EggAppearance): string[] {
  return [colour, shape, texture].filter((value) => value !== null);
}

export function appendLaidTime(dateText: string, { laidTime }: Egg): string {
  return laidTime ? `${dateText}, ${laidTime}` : dateText;
}

/** "Today, 07:40" or "08/01/2027". */
export function formatLaidDate(egg: Egg, display: DisplayOptions): string {
  return appendLaidTime(capitalizeText(formatRelativeDate(egg.laidDate, display)), egg);
}
