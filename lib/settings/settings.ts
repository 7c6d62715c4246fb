import { z } from 'zod';

export const settingsSchema = z.object({
  weightUnit: z.enum(['g', 'oz']),
  dateFormat: z.enum(['dmy', 'mdy', 'iso']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type WeightUnit = Settings['weightUnit'];
export type DateFormat = Settings['dateFormat'];

/** Everything that determines how a date or a weight is displayed. */
export interface DisplayOptions extends Settings {
  today: string;
}

const MONTH_FIRST_REGIONS = ['AS', 'FM', 'GU', 'MH', 'MP', 'PA', 'PH', 'PR', 'PW', 'US', 'VI'];
const YEAR_FIRST_REGIONS = ['CA', 'CN', 'HU', 'JP', 'KR', 'LT', 'MN', 'SE', 'TW', 'ZA'];

function getRegionDateFormat(regionCode: string): DateFormat {
  if (MONTH_FIRST_REGIONS.includes(regionCode)) return 'mdy';
  return YEAR_FIRST_REGIONS.includes(regionCode) ? 'iso' : 'dmy';
}

export function createDefaultSettings(regionCode: string | null): Settings {
  return { weightUnit: 'g', dateFormat: getRegionDateFormat(regionCode ?? '') };
}
