import { unparse } from 'papaparse';
import type { Egg } from '@/lib/eggs/egg';
import { formatDefects } from '@/lib/eggs/egg-format';
import { THICKNESS_UNIT, WEIGHT_UNITS } from '@/lib/eggs/egg-units';
import { formatMagnitude, type MeasurementUnit } from '@/lib/numbers/measurement-unit';
import type { ProgressListener } from '@/lib/storage/bulk-write';
import type { JournalSnapshot } from '@/lib/storage/snapshot';
import type { AppendText } from './export-format';

type CsvCell = string | null | undefined;

const BYTE_ORDER_MARK = '\ufeff';

// papaparse's default pattern does not match a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatRows(rows: CsvCell[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function formatMeasurementCell(storedValue: number | null, unit: MeasurementUnit): CsvCell {
  return storedValue === null ? null : formatMagnitude(storedValue, unit);
}

/** Writes one row per egg, oldest first, with weights in the keeper's unit. */
export async function writeCsvExport(
  snapshot: JournalSnapshot,
  appendText: AppendText,
  onProgress: ProgressListener,
): Promise<void> {
  const weightUnit = WEIGHT_UNITS[snapshot.settings.weightUnit];
  const hensById = new Map(snapshot.hens.map((hen) => [hen.id, hen]));
  const columns: Record<string, (egg: Egg) => CsvCell> = {
    Hen: (egg) => hensById.get(egg.henId)?.name,
    Breed: (egg) => hensById.get(egg.henId)?.breed,
    'Laid date': (egg) => egg.laidDate,
    'Laid time': (egg) => egg.laidTime,
    [`Weight (${weightUnit.symbol})`]: (egg) => formatMeasurementCell(egg.weightG, weightUnit),
    Colour: (egg) => egg.colour,
    'Colour note': (egg) => egg.colourNote,
    Shape: (egg) => egg.shape,
    Texture: (egg) => egg.texture,
    Defects: (egg) => formatDefects(egg)?.toLowerCase(),
    'Defect note': (egg) => egg.defectNote,
    'Thickness (mm)': (egg) => formatMeasurementCell(egg.thicknessMm, THICKNESS_UNIT),
    Notes: (egg) => egg.notes,
  };
  const cellGetters = Object.values(columns);

  await appendText(BYTE_ORDER_MARK + formatRows([Object.keys(columns)]));
  await snapshot.forEachEggBatch(async (eggJsonTexts, completedFraction) => {
    const eggs = eggJsonTexts.map((json) => JSON.parse(json) as Egg);
    await appendText(formatRows(eggs.map((egg) => cellGetters.map((getCell) => getCell(egg)))));
    onProgress(completedFraction);
  });
}
