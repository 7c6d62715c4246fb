import { z } from 'zod';
import { formatDecimal, parseDecimalInput, roundHalfUp } from './decimal';

export interface MeasurementUnit {
  symbol: string;
  decimalCount: number;
  minimum: number;
  maximum: number;
  /** Size of this unit in the stored unit (grams or millimetres). */
  storedUnitRatio: number;
  rangeText: string;
  exampleText: string;
}

export function convertFromStoredUnit(storedValue: number, unit: MeasurementUnit): number {
  return storedValue / unit.storedUnitRatio;
}

/** Formats a value in the stored unit as a number in `unit`, without the symbol. */
export function formatMagnitude(storedValue: number, unit: MeasurementUnit): string {
  return formatDecimal(convertFromStoredUnit(storedValue, unit), unit.decimalCount);
}

export function formatMeasurement(storedValue: number, unit: MeasurementUnit): string {
  return `${formatMagnitude(storedValue, unit)} ${unit.symbol}`;
}

export function formatMeasurementRange(
  { minimum, maximum }: { minimum: number; maximum: number },
  unit: MeasurementUnit,
): string {
  return `${formatMagnitude(minimum, unit)}–${formatMeasurement(maximum, unit)}`;
}

/** Rounds a number to the precision of `unit`, then checks its range. */
export function createMeasurementSchema(unit: MeasurementUnit): z.ZodType<number, number> {
  return z
    .number(`Enter a number, such as ${unit.exampleText}`)
    .overwrite((value) => roundHalfUp(value, unit.decimalCount))
    .min(unit.minimum, unit.rangeText)
    .max(unit.maximum, unit.rangeText);
}

/** Parses the text of an optional field into a number in `unit`, or null when it is blank. */
export function createMeasurementInputSchema(
  unit: MeasurementUnit,
): z.ZodType<number | null, string> {
  return z.string().transform(parseDecimalInput).pipe(createMeasurementSchema(unit).nullable());
}
