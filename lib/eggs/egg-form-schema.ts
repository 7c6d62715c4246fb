import { z } from 'zod';
import { formatDate } from '@/lib/dates/date-format';
import type { Hen } from '@/lib/hens/hen';
import { roundHalfUp } from '@/lib/numbers/decimal';
import {
  createMeasurementInputSchema,
  formatMagnitude,
  type MeasurementUnit,
} from '@/lib/numbers/measurement-unit';
import type { DisplayOptions, WeightUnit } from '@/lib/settings/settings';
import { eggFieldsSchema, hasCharacteristic, type Egg, type EggInput } from './egg';
import { STORED_UNITS, THICKNESS_UNIT, WEIGHT_UNITS } from './egg-units';

export interface EggFormValues extends Omit<EggInput, 'weightG' | 'thicknessMm'> {
  weight: string;
  thickness: string;
  /** Holds no input. It is the path of the "at least one characteristic" error. */
  characteristics?: undefined;
}

interface EggFormContext {
  display: DisplayOptions;
  /** The hen that the form's `henId` refers to. */
  hen: Hen | undefined;
  originalEgg?: Egg;
}

function formatInputText(storedValue: number | null, unit: MeasurementUnit): string {
  return storedValue === null ? '' : formatMagnitude(storedValue, unit);
}

export function createEmptyEggFormValues(henId: string, laidDate: string): EggFormValues {
  return {
    henId,
    laidDate,
    laidTime: null,
    weight: '',
    colour: null,
    colourNote: '',
    shape: null,
    texture: null,
    defects: [],
    defectsNone: false,
    defectNote: '',
    thickness: '',
    notes: '',
    characteristics: undefined,
  };
}

export function convertEggToFormValues(egg: Egg, weightUnit: WeightUnit): EggFormValues {
  const { id, createdAt, updatedAt, weightG, thicknessMm, ...sharedFields } = egg;
  return {
    ...sharedFields,
    weight: formatInputText(weightG, WEIGHT_UNITS[weightUnit]),
    thickness: formatInputText(thicknessMm, THICKNESS_UNIT),
    colourNote: egg.colourNote ?? '',
    defectNote: egg.defectNote ?? '',
    characteristics: undefined,
  };
}

/** The date rules apply only to a date that was entered or an egg that was moved. */
function findLaidDateError(laidDate: string, context: EggFormContext): string | null {
  const { display, hen, originalEgg } = context;
  const isDateChanged = laidDate !== originalEgg?.laidDate;
  const isHenChanged = hen?.id !== originalEgg?.henId;
  if (isDateChanged && laidDate > display.today) return 'The date cannot be in the future';
  if ((isDateChanged || isHenChanged) && hen?.hatchDate && laidDate < hen.hatchDate) {
    return `${hen.name} hatched on ${formatDate(hen.hatchDate, display.dateFormat)}. Choose that date or a later one.`;
  }
  return null;
}

function convertWeightToGrams(weight: number | null, context: EggFormContext): number | null {
  if (weight === null) return null;
  const unit = WEIGHT_UNITS[context.display.weightUnit];
  const originalGrams = context.originalEgg?.weightG ?? null;
  // Ounces display less precisely than grams are stored, so converting back would alter the value.
  if (weight === Number(formatInputText(originalGrams, unit))) return originalGrams;
  return roundHalfUp(weight * unit.storedUnitRatio, STORED_UNITS.weightG.decimalCount);
}

export function createEggFormSchema(context: EggFormContext): z.ZodType<EggInput, EggFormValues> {
  const { laidDate } = eggFieldsSchema.shape;
  const schema = eggFieldsSchema
    .omit({ id: true, createdAt: true, updatedAt: true, weightG: true, thicknessMm: true })
    .extend({
      henId: z.string().min(1, 'Choose a hen'),
      laidDate: laidDate.superRefine((date, refinement) => {
        const message = findLaidDateError(date, context);
        if (message) refinement.addIssue(message);
      }),
      weight: createMeasurementInputSchema(WEIGHT_UNITS[context.display.weightUnit]),
      thickness: createMeasurementInputSchema(THICKNESS_UNIT),
    })
    .transform(({ weight, thickness, ...sharedFields }) => ({
      ...sharedFields,
      weightG: convertWeightToGrams(weight, context),
      thicknessMm: thickness,
    }))
    .refine(hasCharacteristic, {
      path: ['characteristics'],
      message: 'Record at least one of colour, shape, weight, texture, defects or thickness',
    });
  // The record fields also accept omitted values, which EggFormValues never has.
  return schema as z.ZodType<EggInput, EggFormValues>;
}
