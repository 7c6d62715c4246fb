import { z } from 'zod';
import { formatDate } from '@/lib/dates/date-format';
import type { DisplayOptions } from '@/lib/settings/settings';
import { portableHenSchema, type HenInput, type HenSummary } from './hen';

interface HenFormContext {
  display: DisplayOptions;
  originalHen?: HenSummary;
}

export function createHenFormValues(hen?: HenInput): HenInput {
  return {
    photoUri: hen?.photoUri ?? null,
    name: hen?.name ?? '',
    breed: hen?.breed ?? '',
    hatchDate: hen?.hatchDate ?? null,
    status: hen?.status ?? 'active',
    notes: hen?.notes ?? '',
  };
}

/** The date rules apply only to a date that was entered or changed. */
function findHatchDateError(hatchDate: string | null, context: HenFormContext): string | null {
  const { display, originalHen } = context;
  if (hatchDate === null || hatchDate === originalHen?.hatchDate) return null;
  if (hatchDate > display.today) return 'The hatch date cannot be in the future';
  if (originalHen?.firstLaidDate && hatchDate > originalHen.firstLaidDate) {
    return `Her first egg was laid on ${formatDate(originalHen.firstLaidDate, display.dateFormat)}. Choose that date or an earlier one.`;
  }
  return null;
}

export function createHenFormSchema(context: HenFormContext): z.ZodType<HenInput, HenInput> {
  const schema = portableHenSchema.omit({ id: true, createdAt: true, updatedAt: true }).extend({
    photoUri: z.string().nullable(),
    hatchDate: portableHenSchema.shape.hatchDate.superRefine((date, refinement) => {
      const message = findHatchDateError(date, context);
      if (message) refinement.addIssue(message);
    }),
  });
  // The record fields also accept omitted values, which HenInput never has.
  return schema as z.ZodType<HenInput, HenInput>;
}
