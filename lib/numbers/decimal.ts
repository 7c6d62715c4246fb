const DECIMAL_INPUT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

// Larger than the binary representation error of any scaled value in the app, and smaller than the
// distance from a rounding boundary of any mean of up to 10^8 values.
const ROUNDING_EPSILON = 1e-9;

/** Rounds a non-negative `value` half up, so that 1.005 becomes 1.01 at `decimalCount` 2. */
export function roundHalfUp(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor + ROUNDING_EPSILON) / factor;
}

/** Parses an unsigned decimal with either separator. Returns null for blank and NaN for invalid. */
export function parseDecimalInput(input: string): number | null {
  const text = input.trim();
  if (text === '') return null;
  return DECIMAL_INPUT_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function formatDecimal(value: number, decimalCount: number): string {
  return roundHalfUp(value, decimalCount).toFixed(decimalCount);
}
