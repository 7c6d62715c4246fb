import type { HenSummary } from '@/lib/hens/hen';
import type { DisplayOptions } from '@/lib/settings/settings';
import { capitalizeText, joinDetails } from '@/lib/text/text-format';
import { getEggAppearance, type EggInput } from './egg';
import {
  createEggFormSchema,
  createEmptyEggFormValues,
  type EggFormValues,
} from './egg-form-schema';
import { formatDefects, listAppearanceValues } from './egg-format';

/** The options that apply to every row of the batch. */
export interface BatchOptions {
  laidDate: string;
  copiesLastEgg: boolean;
  recordsNoDefects: boolean;
}

export interface BatchEntry {
  /** Assigned once, so that a repeated save writes the same record. */
  eggId: string;
  isChecked: boolean;
  /** The fields that the keeper set for this hen. They take precedence over copied values. */
  overrides: Partial<EggFormValues>;
}

interface BatchValidation {
  eggInputs: (EggInput & { id: string })[];
  errorsByHenId: Record<string, string>;
}

const FIELD_ERROR_PREFIXES: Record<PropertyKey, string> = {
  thickness: 'Thickness: ',
  colourNote: 'Colour note: ',
  defectNote: 'Defect note: ',
  notes: 'Notes: ',
};

/** Returns the values that a row displays and saves. */
export function resolveBatchValues(
  hen: HenSummary,
  overrides: BatchEntry['overrides'],
  options: BatchOptions,
): EggFormValues {
  const values = {
    ...createEmptyEggFormValues(hen.id, options.laidDate),
    ...(options.copiesLastEgg && hen.lastEgg && getEggAppearance(hen.lastEgg)),
    ...overrides,
  };
  const isNoneImplied = options.recordsNoDefects && values.defects.length === 0;
  return isNoneImplied ? { ...values, defectsNone: true } : values;
}

/** Summarizes what a row saves, apart from the weight, which has its own field. */
export function formatBatchValues(values: EggFormValues): string {
  return joinDetails([
    ...listAppearanceValues(values).map(capitalizeText),
    values.defectsNone ? 'No defects' : formatDefects(values),
    values.thickness.trim() && `${values.thickness.trim()} mm`,
    values.laidTime,
    Boolean(values.colourNote || values.defectNote || values.notes) && 'Note',
  ]);
}

export function getChangedValues(
  before: EggFormValues,
  after: EggFormValues,
): Partial<EggFormValues> {
  const changedEntries = Object.entries(after).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(before[name as keyof EggFormValues]),
  );
  return Object.fromEntries(changedEntries);
}

/** True when leaving the screen would lose something from `entry`. */
export function hasBatchInput(entry: BatchEntry): boolean {
  return entry.isChecked || Object.values(entry.overrides).some(Boolean);
}

export function validateBatch(
  hens: HenSummary[],
  entriesByHenId: Record<string, BatchEntry>,
  options: BatchOptions,
  display: DisplayOptions,
): BatchValidation {
  const validation: BatchValidation = { eggInputs: [], errorsByHenId: {} };
  for (const hen of hens) {
    const entry = entriesByHenId[hen.id];
    if (!entry?.isChecked) continue;
    const values = resolveBatchValues(hen, entry.overrides, options);
    const result = createEggFormSchema({ display, hen }).safeParse(values);
    if (result.success) {
      validation.eggInputs.push({ ...result.data, id: entry.eggId });
    } else {
      validation.errorsByHenId[hen.id] = result.error.issues
        .map(({ path: [field = ''], message }) => (FIELD_ERROR_PREFIXES[field] ?? '') + message)
        .join('\n');
    }
  }
  return validation;
}
