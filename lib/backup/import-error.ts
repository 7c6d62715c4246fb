import type { z } from 'zod';
import { STORED_UNITS } from '@/lib/eggs/egg-units';

/** A rejected import file. `userMessage` names the cause in the keeper's words. */
export class ImportFileError extends Error {
  readonly userMessage: string;

  constructor(userMessage: string, options?: ErrorOptions) {
    super(`Import file rejected: ${userMessage}`, options);
    this.name = 'ImportFileError';
    this.userMessage = userMessage;
  }
}

const FIELD_LABELS: Record<PropertyKey, string> = {
  id: 'ID',
  henId: 'hen ID',
  hatchDate: 'hatch date',
  laidDate: 'laid date',
  laidTime: 'time',
  colourNote: 'colour note',
  weightG: `weight (expected a number, ${STORED_UNITS.weightG.rangeText})`,
  defects: 'list of defects',
  defectsNone: '“None” value for defects',
  defectNote: 'defect note',
  thicknessMm: `thickness (expected a number, ${STORED_UNITS.thicknessMm.rangeText})`,
  notes: 'note',
  createdAt: 'creation time',
  updatedAt: 'edit time',
  exportedAt: 'export time',
  settings: 'set of settings',
  hens: 'list of hens',
  eggs: 'list of eggs',
};

/** Describes the first issue of `error` as a sentence about `subject`, such as "Egg 3". */
export function createValidationError(subject: string, error: z.ZodError): ImportFileError {
  const [issue] = error.issues;
  const field = issue?.path[0];
  let predicate = 'is not a record';
  if (field !== undefined) {
    predicate = `has a missing or invalid ${FIELD_LABELS[field] ?? String(field)}`;
  } else if (issue?.code === 'custom') {
    predicate = issue.message;
  }
  return new ImportFileError(`${subject} ${predicate}.`, { cause: error });
}
