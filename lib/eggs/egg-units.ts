import type { MeasurementUnit } from '@/lib/numbers/measurement-unit';
import type { WeightUnit } from '@/lib/settings/settings';

export const WEIGHT_UNITS: Record<WeightUnit, MeasurementUnit> = {
  g: {
    symbol: 'g',
    decimalCount: 1,
    minimum: 20,
    maximum: 120,
    storedUnitRatio: 1,
    rangeText: '20–120 g',
    exampleText: '58.4',
  },
  oz: {
    symbol: 'oz',
    decimalCount: 2,
    minimum: 0.71,
    maximum: 4.23,
    storedUnitRatio: 28.3495,
    rangeText: '0.71–4.23 oz',
    exampleText: '2.05',
  },
};

export const THICKNESS_UNIT: MeasurementUnit = {
  symbol: 'mm',
  decimalCount: 2,
  minimum: 0.1,
  maximum: 1,
  storedUnitRatio: 1,
  rangeText: '0.10–1.00 mm',
  exampleText: '0.35',
};

export type MeasurementField = 'weightG' | 'thicknessMm';

/** The unit in which each measurement field is stored. */
export const STORED_UNITS: Record<MeasurementField, MeasurementUnit> = {
  weightG: WEIGHT_UNITS.g,
  thicknessMm: THICKNESS_UNIT,
};
