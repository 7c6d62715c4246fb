import { z } from 'zod';

export const MAX_NOTES_LENGTH = 500;

// iOS truncates a bound string at NUL, and an unpaired surrogate has no UTF-8 encoding. The group
// captures valid pairs, which the replacement keeps.
const UNSTORABLE_CHARACTERS = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '$1').trim();
}

/** Sanitized text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** As `createTextSchema`; blank and omitted values become null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null | undefined> {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH)
  .nullish()
  .transform((text) => text ?? '');
