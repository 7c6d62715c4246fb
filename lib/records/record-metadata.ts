import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

const ZONED_TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/;

const utcTimestampSchema = z.iso.datetime({ precision: 3 });

/** Normalizes to UTC with three fractional digits, so timestamps compare correctly as strings. */
export const timestampSchema = z.union([
  utcTimestampSchema,
  z
    .string()
    .regex(ZONED_TIMESTAMP_PATTERN)
    .transform((text) => parseISO(text).toJSON())
    .pipe(utcTimestampSchema),
]);

export const recordIdSchema = z.guid().toLowerCase();

export interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/**
 * Returns the metadata for a record saved at `now`. An edit always advances `updatedAt`, even when
 * the clock is behind `original`, so that a later merge cannot revert it.
 */
export function createRecordMetadata(
  id: string,
  now: Date,
  original?: RecordMetadata,
): RecordMetadata {
  if (!original) return { id, createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const updatedAt = new Date(Math.max(now.getTime(), Date.parse(original.updatedAt) + 1));
  return { id, createdAt: original.createdAt, updatedAt: updatedAt.toISOString() };
}
