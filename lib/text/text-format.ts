const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats `count` with a regular English noun: "1 egg", "1,200 eggs". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${count === 1 ? noun : `${noun}s`}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. A number stays on the line of its unit. */
export function joinDetails(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join('\u00a0· ').replace(/(\d) /g, '$1\u00a0');
}

/** Removes case, accents and the typographic apostrophe that iOS keyboards insert. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}
