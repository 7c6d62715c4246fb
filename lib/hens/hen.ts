import { z } from 'zod';
import type { Egg } from '@/lib/eggs/egg';
import {
  recordIdSchema,
  timestampSchema,
  type RecordMetadata,
} from '@/lib/records/record-metadata';
import { createOptionalTextSchema, createTextSchema, notesSchema } from '@/lib/text/text-schema';

export const MAX_NAME_LENGTH = 40;
export const MAX_BREED_LENGTH = 40;

/** The fields of a hen that an export carries. An import ignores `photoUri`. */
export const portableHenSchema = z.object({
  id: recordIdSchema,
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name'),
  breed: createOptionalTextSchema(MAX_BREED_LENGTH),
  hatchDate: z.iso.date().nullable().default(null),
  notes: notesSchema,
  status: z.enum(['active', 'retired']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type PortableHen = z.infer<typeof portableHenSchema>;

export interface Hen extends PortableHen {
  /** File name in the photo store. It is relative because the iOS container path can change. */
  photoUri: string | null;
}

/** The fields that the keeper enters. */
export type HenInput = Omit<Hen, keyof RecordMetadata>;

export interface HenSummary extends Hen {
  eggCount: number;
  firstLaidDate: string | null;
  lastEgg: Egg | null;
}
