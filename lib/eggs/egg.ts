import { z } from 'zod';
import { createMeasurementSchema } from '@/lib/numbers/measurement-unit';
import {
  recordIdSchema,
  timestampSchema,
  type RecordMetadata,
} from '@/lib/records/record-metadata';
import { createOptionalTextSchema, notesSchema } from '@/lib/text/text-schema';
import { COLOURS, DEFECTS, SHAPES, TEXTURES } from './egg-options';
import { STORED_UNITS } from './egg-units';

export const MAX_COLOUR_NOTE_LENGTH = 40;
export const MAX_DEFECT_NOTE_LENGTH = 200;

export const eggFieldsSchema = z.object({
  id: recordIdSchema,
  henId: recordIdSchema,
  laidDate: z.iso.date(),
  laidTime: z.iso.time({ precision: -1 }).nullable().default(null),
  colour: z.enum(COLOURS).nullable().default(null),
  colourNote: createOptionalTextSchema(MAX_COLOUR_NOTE_LENGTH),
  shape: z.enum(SHAPES).nullable().default(null),
  weightG: createMeasurementSchema(STORED_UNITS.weightG).nullable().default(null),
  texture: z.enum(TEXTURES).nullable().default(null),
  defects: z
    .array(z.enum(DEFECTS))
    .overwrite((defects) => (defects.length > 1 ? [...new Set(defects)] : defects))
    .default(() => []),
  defectsNone: z.boolean().default(false),
  defectNote: createOptionalTextSchema(MAX_DEFECT_NOTE_LENGTH),
  thicknessMm: createMeasurementSchema(STORED_UNITS.thicknessMm).nullable().default(null),
  notes: notesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Egg = z.infer<typeof eggFieldsSchema>;

/** The fields that the keeper enters. */
export type EggInput = Omit<Egg, keyof RecordMetadata>;

/** The fields that "Same as last egg" copies. */
export const APPEARANCE_FIELDS = ['colour', 'shape', 'texture'] as const;

export type EggAppearance = Pick<Egg, (typeof APPEARANCE_FIELDS)[number]>;

export function getEggAppearance({ colour, shape, texture }: EggAppearance): EggAppearance {
  return { colour, shape, texture };
}

export function hasDefectRecord(egg: Pick<Egg, 'defects' | 'defectsNone'>): boolean {
  return egg.defectsNone || egg.defects.length > 0;
}

export function hasCharacteristic(egg: EggInput): boolean {
  const firstValue = egg.colour ?? egg.shape ?? egg.weightG ?? egg.texture ?? egg.thicknessMm;
  return firstValue !== null || hasDefectRecord(egg);
}

// Each message completes a sentence whose subject is the egg.
export const eggSchema = eggFieldsSchema
  .refine(hasCharacteristic, 'has no characteristic recorded')
  .refine((egg) => !egg.defectsNone || egg.defects.length === 0, 'has both defects and “None”');
